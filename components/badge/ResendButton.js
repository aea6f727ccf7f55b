import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { SECOND_MS } from '../../util/time/durations';
import Button from '../ui/Button';
import Text from '../ui/Text';

/** Returns "0:24". */
function formatCountdown(secondCount) {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

/** A countdown that becomes a button at `resendAtMs`. Use `resendAtMs` as its key. */
export default function ResendButton({ resendAtMs, isLoading, onPress }) {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now());
  const remainingSeconds = Math.ceil((resendAtMs - nowMs) / SECOND_MS);
  const isWaiting = remainingSeconds > 0;

  // Timers pause while the user is in the mail app, so each tick reads the clock.
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setNowMs(clock.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock, isWaiting]);

  if (isWaiting) {
    return (
      <Text color="textMuted" isTabular>
        Resend in {formatCountdown(remainingSeconds)}
      </Text>
    );
  }
  return <Button label="Resend code" variant="text" isLoading={isLoading} onPress={onPress} />;
}
