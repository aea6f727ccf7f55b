import LogIn from 'lucide-react-native/icons/log-in';
import { useSelector } from 'react-redux';

import { getCheckInTime } from '../../util/account/badge';
import { selectZoneLabel } from '../../util/state/contentSlice';
import { EVENT_DAYS } from '../../util/time/eventDays';
import { formatTime } from '../../util/time/format';
import DetailRow from '../ui/DetailRow';

/** One row for each event day that has a check-in or on which the badge admits its holder. */
export default function AttendanceRows({ badge }) {
  const zoneLabel = useSelector(selectZoneLabel);
  const isAdmissible = badge.status === 'confirmed' && badge.products.includes('congress');

  return EVENT_DAYS.map((day) => {
    const checkInTime = getCheckInTime(badge, day);
    if (!checkInTime && !isAdmissible) return null;
    return (
      <DetailRow
        key={day}
        icon={LogIn}
        label={`Day ${day} attendance`}
        value={
          checkInTime ? `Checked in ${formatTime(checkInTime)} ${zoneLabel}` : 'Not checked in yet'
        }
        isMuted={!checkInTime}
      />
    );
  });
}
