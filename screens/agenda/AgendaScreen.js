import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import AgendaList from '../../components/agenda/AgendaList';
import HallFilter from '../../components/agenda/HallFilter';
import { useAgendaDay } from '../../components/agenda/useAgendaDay';
import LastUpdatedBanner from '../../components/content/LastUpdatedBanner';
import SyncRefreshControl from '../../components/content/SyncRefreshControl';
import HallGrid from '../../components/grid/HallGrid';
import Screen from '../../components/ui/Screen';
import ScrollArea from '../../components/ui/ScrollArea';
import SegmentedControl from '../../components/ui/SegmentedControl';
import StatusView from '../../components/ui/StatusView';
import { selectProgramme } from '../../util/state/contentSlice';
import { selectAgendaView } from '../../util/state/settingsSlice';
import { EVENT_DAYS, formatDayLabel } from '../../util/time/eventDays';

export default function AgendaScreen() {
  const { event, halls, sessions } = useSelector(selectProgramme);
  const isGrid = useSelector(selectAgendaView) === 'grid';
  const { day, setDay, resetCount } = useAgendaDay(event);
  const [hallId, setHallId] = useState(null);
  const hall = halls.find(({ id }) => id === hallId);
  const daySessions = useMemo(
    () => sessions.filter((session) => session.day === day),
    [day, sessions],
  );

  function renderSessions() {
    if (daySessions.length === 0) {
      return (
        <ScrollArea refreshControl={<SyncRefreshControl />}>
          <StatusView
            icon={CalendarClock}
            title={`No sessions on Day ${day} yet`}
            message="They will appear here as soon as the organisers publish them."
          />
        </ScrollArea>
      );
    }
    if (isGrid)
      return <HallGrid key={`${day} ${resetCount}`} halls={halls} sessions={daySessions} />;
    return (
      <>
        <HallFilter halls={halls} selectedHallId={hall?.id ?? null} onChange={setHallId} />
        <AgendaList
          key={`${day} ${resetCount} ${hall?.id}`}
          day={day}
          sessions={daySessions}
          hall={hall}
          onShowAllHalls={() => setHallId(null)}
        />
      </>
    );
  }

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
      {renderSessions()}
    </Screen>
  );
}
