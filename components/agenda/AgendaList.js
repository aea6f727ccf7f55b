import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useMemo, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { createSlotRows, findCurrentRowIndex } from '../../util/agenda/listRows';
import Button from '../ui/Button';
import StatusView from '../ui/StatusView';
import SessionList from './SessionList';

/** One day's `sessions` by time slot, limited to `hall` when given. It opens at the current slot. */
export default function AgendaList({ day, sessions, hall, onShowAllHalls }) {
  const { clock } = useServices();
  const rows = useMemo(
    () => createSlotRows(sessions.filter((session) => !hall || session.hallId === hall.id)),
    [hall, sessions],
  );
  const [initialIndex] = useState(() => findCurrentRowIndex(rows, clock.now()));

  return (
    <SessionList
      rows={rows}
      anchorsVisibleRow
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      emptyState={
        hall && (
          <StatusView
            icon={DoorClosed}
            title={`No sessions in ${hall.name} on Day ${day}`}
            message="Try the other day, or look in every hall."
          >
            <Button label="Show all halls" onPress={onShowAllHalls} />
          </StatusView>
        )
      }
    />
  );
}
