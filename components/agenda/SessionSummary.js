import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useSelector } from 'react-redux';

import { useNow } from '../../context/NowContext';
import { selectZoneLabel } from '../../util/state/contentSlice';
import { formatLongDate, formatTimeRange } from '../../util/time/format';
import DetailRow from '../ui/DetailRow';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import WrapRow from '../ui/WrapRow';
import { getSessionType } from './sessionTypes';
import { createTimingTags } from './timingTags';
import { useAcknowledgedScheduleChange } from './useAcknowledgedScheduleChange';
import { createUpdatedTags } from './useUpdatedTags';

/** The tags, title, time and hall at the top of the session screen. */
export default function SessionSummary({ session }) {
  const nowMs = useNow();
  const zoneLabel = useSelector(selectZoneLabel);
  const scheduleChange = useAcknowledgedScheduleChange(session);
  const tags = [
    { ...getSessionType(session), tone: 'primary' },
    ...createTimingTags(session, nowMs),
    ...createUpdatedTags(scheduleChange),
  ];

  return (
    <>
      <WrapRow>
        {tags.map((tag) => (
          <Tag key={tag.label} {...tag} />
        ))}
      </WrapRow>
      <Text role="heading" variant="display" selectable>
        {session.title}
      </Text>
      <DetailRow
        icon={Clock}
        label={`Day ${session.day} · ${formatLongDate(session.startsAt)}`}
        value={`${formatTimeRange(session)} ${zoneLabel}`}
      />
      <DetailRow
        icon={DoorOpen}
        label={session.room ? session.hall.name : 'Hall'}
        value={session.room || session.hall.name}
      />
    </>
  );
}
