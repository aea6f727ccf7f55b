import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import { formatDuration } from '../../util/time/durations';
import Button from '../ui/Button';
import StatusScreen from '../ui/StatusScreen';
import ContactButton from './ContactButton';

/** Shown when the server refuses further codes for an address. `retryDelayMs` may be null. */
export default function LockedStep({ retryDelayMs, onChangeEmail }) {
  const retryTime = retryDelayMs ? `in ${formatDuration(retryDelayMs)}` : 'later';
  return (
    <StatusScreen
      icon={LockKeyhole}
      tone="error"
      title="Too many attempts"
      message={`Try again ${retryTime}, or ask the organising team to unlock your email. At the venue, the desk can find you by name.`}
    >
      <ContactButton variant="primary" />
      <Button label="Use another email" variant="text" onPress={onChangeEmail} />
    </StatusScreen>
  );
}
