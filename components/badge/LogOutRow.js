import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectBadge, selectIsSignedIn } from '../../util/state/accountSlice';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import LogOutDialog from './LogOutDialog';

export default function LogOutRow() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const badge = useSelector(selectBadge);
  const [isConfirming, setIsConfirming] = useState(false);

  if (!isSignedIn) return null;
  return (
    <>
      <ListRow
        leading={<IconTile icon={LogOut} />}
        title="Log out"
        subtitle={badge?.email}
        onPress={() => setIsConfirming(true)}
      />
      <LogOutDialog isVisible={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}
