import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { clearContent } from '../../util/state/contentSlice';
import { useSync } from '../content/useSync';
import ConfirmDialog from '../ui/ConfirmDialog';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';

export default function ClearCacheRow() {
  const dispatch = useDispatch();
  const sync = useSync();
  const { images } = useServices();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function clearCache() {
    setIsConfirming(false);
    dispatch(clearContent());
    showToast('Cached content cleared');
    try {
      await images.clearCache();
    } catch {
      showToast("Couldn't remove the saved pictures");
    }
    sync();
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={Trash} />}
        title="Clear cached content"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Clear cached content?"
        message="You will need the internet to download the programme again. Your stars, notes and badge stay on this phone."
        confirmLabel="Clear"
        onConfirm={clearCache}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
