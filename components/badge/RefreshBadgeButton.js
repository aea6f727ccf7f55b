import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDispatch } from 'react-redux';

import { useToast } from '../../context/ToastContext';
import { refreshBadge } from '../../util/account/accountThunks';
import IconButton from '../ui/IconButton';

function Spinner({ color }) {
  return <ActivityIndicator aria-hidden color={color} />;
}

export default function RefreshBadgeButton({ onSignIn }) {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh() {
    setIsRefreshing(true);
    const outcome = await dispatch(refreshBadge());
    setIsRefreshing(false);

    const retryAction = { label: 'Retry', onPress: runRefresh };
    if (outcome === 'refreshed') showToast('Your badge is up to date');
    if (outcome === 'offline') showToast('No internet connection. Showing your saved badge.');
    if (outcome === 'failed') showToast("Couldn't refresh your badge", retryAction);
    if (outcome === 'tokenRejected') {
      showToast('Your sign-in has expired', { label: 'Sign in', onPress: onSignIn });
    }
  }

  return (
    <IconButton
      icon={isRefreshing ? Spinner : RefreshCw}
      label="Refresh badge"
      aria-busy={isRefreshing}
      disabled={isRefreshing}
      onPress={runRefresh}
    />
  );
}
