import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../util/state/deviceSlice';
import Notice from '../ui/Notice';

/** Points to the desk while the phone is offline, or when the last request `hasFailed`. */
export default function SignInFailureNotice({ hasFailed }) {
  const isOnline = useSelector(selectIsOnline);
  if (isOnline && !hasFailed) return null;

  const problem = isOnline ? "Can't sign in?" : 'Signing in needs an internet connection.';
  return (
    <Notice
      icon={isOnline ? Info : WifiOff}
      tone="warning"
      message={`${problem} At the venue, the desk can find you by name.`}
    />
  );
}
