import { StyleSheet, View } from 'react-native';

import Card from './Card';
import { useContentPadding } from './layout';
import { SPACING, useTheme } from './theme';

/** Enough to fill a tablet. */
const ROW_COUNT = 16;

/** @param {{ shape?: 'cards' | 'people' }} props The shape of the list that is loading. */
export default function Skeleton({ shape = 'cards' }) {
  const paddingHorizontal = useContentPadding();
  const fill = { backgroundColor: useTheme().colors.outline };
  const renderLine = (width) => <View style={[styles.line, fill, { width }]} />;

  const renderRow = (_, index) =>
    shape === 'cards' ? (
      <Card key={index} style={styles.card}>
        {renderLine('42%')}
        {renderLine(index % 2 ? '68%' : '84%')}
        {renderLine('52%')}
      </Card>
    ) : (
      <View key={index} style={styles.person}>
        <View style={[styles.avatar, fill]} />
        <View style={styles.personLines}>
          {renderLine(index % 2 ? '48%' : '62%')}
          {renderLine('36%')}
        </View>
      </View>
    );

  return (
    <View role="progressbar" aria-label="Loading" style={[styles.list, { paddingHorizontal }]}>
      {Array.from({ length: ROW_COUNT }, renderRow)}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: SPACING.gap, overflow: 'hidden', opacity: 0.7 },
  card: { gap: 12, padding: 16 },
  line: { height: 12, borderRadius: 6 },
  person: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: 4 },
  avatar: { width: 48, height: 48, borderRadius: 24 },
  personLines: { flex: 1, gap: 10 },
});
