import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import SyncRefreshControl from '../content/SyncRefreshControl';
import List from '../ui/List';
import { SPACING } from '../ui/theme';
import BreakRow from './BreakRow';
import DayHeader from './DayHeader';
import SessionCard from './SessionCard';
import SlotHeader from './SlotHeader';

function renderDefaultSession(session) {
  return session.type === 'break' ? (
    <BreakRow session={session} />
  ) : (
    <SessionCard session={session} />
  );
}

const getRowKey = (row) => row.key;
const getRowType = (row) => (row.session?.type === 'break' ? 'break' : row.type);

/** Renders the `rows` of `createSlotRows` or `createDayRows`. */
export default function SessionList({ rows, renderSession = renderDefaultSession, ...props }) {
  const renderRow = useCallback(
    ({ item: row, index }) => (
      <View style={styles.row}>
        {row.type === 'slot' && <SlotHeader sessions={row.sessions} isFirst={index === 0} />}
        {row.type === 'day' && <DayHeader day={row.day} />}
        {row.type === 'session' && renderSession(row.session)}
      </View>
    ),
    [renderSession],
  );

  return (
    <List
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      refreshControl={<SyncRefreshControl />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.gap },
});
