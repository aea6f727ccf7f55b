import { useDeferredValue, useState } from 'react';
import { useSelector } from 'react-redux';

import DaySessions from '../../components/agenda/DaySessions';
import HallFilter from '../../components/agenda/HallFilter';
import { useAgendaDay } from '../../components/agenda/useAgendaDay';
import LastUpdatedBanner from '../../components/content/LastUpdatedBanner';
import Screen from '../../components/ui/Screen';
import SegmentedControl from '../../components/ui/SegmentedControl';
import { selectProgramme } from '../../util/state/contentSlice';
import { selectAgendaView } from '../../util/state/settingsSlice';
import { EVENT_DAYS, formatDayLabel } from '../../util/time/eventDays';

export default function AgendaScreen() {
  const programme = useSelector(selectProgramme);
  const { event, halls } = programme;
  const { day, setDay, resetCount } = useAgendaDay(event);
  const [selectedHallId, setSelectedHallId] = useState(null);
  const hallId = halls.some(({ id }) => id === selectedHallId) ? selectedHallId : null;

  // The controls respond at once, and the sessions follow in a render that can be interrupted.
  const deferredProgramme = useDeferredValue(programme);
  const deferredDay = useDeferredValue(day);
  const deferredHallId = useDeferredValue(hallId);
  const deferredResetCount = useDeferredValue(resetCount);
  const isGrid = useDeferredValue(useSelector(selectAgendaView) === 'grid');

  return (
    <Screen
      header={<LastUpdatedBanner />}
      footer={
        <SegmentedControl
          label="Day"
          options={EVENT_DAYS.map((value) => ({ value, label: formatDayLabel(event, value) }))}
          value={day}
          onChange={setDay}
        />
      }
    >
      {!isGrid && <HallFilter halls={halls} selectedHallId={hallId} onChange={setSelectedHallId} />}
      <DaySessions
        key={`${deferredDay} ${deferredHallId} ${deferredResetCount}`}
        programme={deferredProgramme}
        day={deferredDay}
        hallId={deferredHallId}
        isGrid={isGrid}
        onHallChange={setSelectedHallId}
      />
    </Screen>
  );
}
