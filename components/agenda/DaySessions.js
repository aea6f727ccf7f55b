import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { memo, useMemo } from 'react';

import SyncRefreshControl from '../content/SyncRefreshControl';
import HallGrid from '../grid/HallGrid';
import ScrollArea from '../ui/ScrollArea';
import StatusView from '../ui/StatusView';
import AgendaList from './AgendaList';

/** The sessions of `day`, as the hall grid or as a list that `hallId` filters. */
function DaySessions({ programme: { halls, sessions }, day, hallId, isGrid, onHallChange }) {
  const daySessions = useMemo(
    () => sessions.filter((session) => session.day === day),
    [day, sessions],
  );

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
  if (isGrid) return <HallGrid halls={halls} sessions={daySessions} />;
  return (
    <AgendaList
      day={day}
      sessions={daySessions}
      hall={halls.find(({ id }) => id === hallId)}
      onShowAllHalls={() => onHallChange(null)}
    />
  );
}

export default memo(DaySessions);
