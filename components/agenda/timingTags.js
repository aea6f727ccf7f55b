import Radio from 'lucide-react-native/icons/radio';

import { isRunning } from '../../util/agenda/programme';
import { formatDuration, HOUR_MS } from '../../util/time/durations';

/** Returns a tag for a session that is running or starts within an hour, else none. */
export function createTimingTags(session, nowMs) {
  if (isRunning(session, nowMs)) {
    const label = `Now · ${formatDuration(session.endMs - nowMs)} left`;
    return [{ label, icon: Radio, tone: 'primary' }];
  }
  const untilStartMs = session.startMs - nowMs;
  const startsSoon = untilStartMs > 0 && untilStartMs <= HOUR_MS;
  return startsSoon ? [{ label: `In ${formatDuration(untilStartMs)}` }] : [];
}
