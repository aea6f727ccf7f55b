import { useNavigation } from '@react-navigation/native';

import { formatSpeakerNames } from '../../util/agenda/programme';
import { formatTimeRange, formatWeekday } from '../../util/time/format';
import Touchable from '../ui/Touchable';

/** A button that opens `session`. A screen reader hears `statusLabels` after its details. */
export default function SessionLink({ session, statusLabels = [], ...props }) {
  const navigation = useNavigation();
  const label = [
    session.title,
    `${formatWeekday(session.startsAt)} ${formatTimeRange(session)}`,
    session.hall.name,
    formatSpeakerNames(session),
    ...statusLabels,
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Session', { id: session.id })}
      {...props}
    />
  );
}
