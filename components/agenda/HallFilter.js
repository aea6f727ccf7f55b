import { ScrollView, StyleSheet, View } from 'react-native';

import { useContentPadding } from '../ui/layout';
import Text from '../ui/Text';
import { PINNED_MAX_FONT_SCALE, RADIUS, TOUCH_TARGET, useTheme } from '../ui/theme';
import Touchable from '../ui/Touchable';
import HallDot from './HallDot';

function HallChip({ hall, isSelected, onPress }) {
  const { colors } = useTheme();
  const label = hall?.name ?? 'All';

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View
        style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.surfaceVariant }]}
      >
        {hall && !isSelected && <HallDot hall={hall} />}
        {hall && isSelected && (
          <View style={[styles.dotBackground, { backgroundColor: colors.background }]}>
            <HallDot hall={hall} />
          </View>
        )}
        <Text
          variant="captionStrong"
          color={isSelected ? 'background' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A `selectedHallId` of null selects "All". */
export default function HallFilter({ halls, selectedHallId, onChange }) {
  const paddingHorizontal = useContentPadding();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <View role="radiogroup" aria-label="Hall" style={[styles.row, { paddingHorizontal }]}>
        <HallChip isSelected={selectedHallId === null} onPress={() => onChange(null)} />
        {halls.map((hall) => (
          <HallChip
            key={hall.id}
            hall={hall}
            isSelected={hall.id === selectedHallId}
            onPress={() => onChange(hall.id)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: 8 },
  touchArea: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingVertical: 6 },
  chip: {
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADIUS.pill,
  },
  label: { maxWidth: 200 },
  dotBackground: { padding: 2, margin: -2, borderRadius: RADIUS.pill },
});
