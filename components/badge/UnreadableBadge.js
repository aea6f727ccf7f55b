import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useToast } from '../../context/ToastContext';
import { loadAccount } from '../../util/account/accountThunks';
import Button from '../ui/Button';
import StatusScreen from '../ui/StatusScreen';
import { useTabHeader } from './useTabHeader';

/** Shown when secure storage fails to read. The stored badge may still be intact. */
export default function UnreadableBadge({ onSignIn }) {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const [isRetrying, setIsRetrying] = useState(false);

  useTabHeader({ title: 'Badge' });

  async function retryLoad() {
    setIsRetrying(true);
    const isLoaded = await dispatch(loadAccount());
    setIsRetrying(false);
    if (!isLoaded) showToast('Still unavailable. Restarting your phone may help.');
  }

  return (
    <StatusScreen
      icon={LockKeyhole}
      tone="warning"
      title="Couldn't open your badge"
      message="This phone's secure storage didn't respond. At the venue, the desk can find you by name."
    >
      <Button label="Retry" icon={RefreshCw} isLoading={isRetrying} onPress={retryLoad} />
      <Button label="Sign in again" variant="text" onPress={onSignIn} />
    </StatusScreen>
  );
}
