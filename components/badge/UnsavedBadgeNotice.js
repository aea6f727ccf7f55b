import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useDispatch, useSelector } from 'react-redux';

import { useToast } from '../../context/ToastContext';
import { saveAccount } from '../../util/account/accountThunks';
import { selectHasSaveFailed } from '../../util/state/accountSlice';
import Notice from '../ui/Notice';

export default function UnsavedBadgeNotice() {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const hasSaveFailed = useSelector(selectHasSaveFailed);

  async function retrySave() {
    const isSaved = await dispatch(saveAccount());
    showToast(isSaved ? 'Badge saved on this phone' : 'Still not saved. Free up some storage.');
  }

  if (!hasSaveFailed) return null;
  return (
    <Notice
      icon={TriangleAlert}
      tone="error"
      message="Couldn't save your badge, so it may not open offline. Tap to try again."
      onPress={retrySave}
    />
  );
}
