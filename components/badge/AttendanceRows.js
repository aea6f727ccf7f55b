import LogIn from 'lucide-react-native/icons/log-in';
import { useSelector } from 'react-redux';

import { getCheckInTime } from '../../util/account/badge';
import { selectZoneLabel } from '../../util/state/contentSlice';
import { EVENT_DAYS } from '../../util/time/eventDays';
import { formatTime } from '../../util/time/format';
import DetailRow from '../ui/DetailRow';

const NO_CHECK_IN_TEXT = 'Not checked in yet';

/** One row for each event day, or a single row for an unconfirmed badge with no check-in. */
export default function AttendanceRows({ badge }) {
  const zoneLabel = useSelector(selectZoneLabel);

  if (badge.status !== 'confirmed' && badge.attendance.length === 0) {
    return <DetailRow icon={LogIn} label="Attendance" value={NO_CHECK_IN_TEXT} isMuted />;
  }
  return EVENT_DAYS.map((day) => {
    const checkInTime = getCheckInTime(badge, day);
    return (
      <DetailRow
        key={day}
        icon={LogIn}
        label={`Day ${day} attendance`}
        value={
          checkInTime ? `Checked in ${formatTime(checkInTime)} ${zoneLabel}` : NO_CHECK_IN_TEXT
        }
        isMuted={!checkInTime}
      />
    );
  });
}
