import { useSelector } from 'react-redux';

import { selectEvent } from '../../util/state/contentSlice';
import { formatDayLabel } from '../../util/time/eventDays';
import ZoneLabel from '../content/ZoneLabel';
import SectionHeader from '../ui/SectionHeader';

export default function DayHeader({ day }) {
  const event = useSelector(selectEvent);
  return (
    <SectionHeader title={formatDayLabel(event, day)}>
      <ZoneLabel />
    </SectionHeader>
  );
}
