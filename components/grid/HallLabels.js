import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { selectZoneLabel } from '../../util/state/contentSlice';
import HallDot from '../agenda/HallDot';
import Text from '../ui/Text';
import { useTheme } from '../ui/theme';
import { GUTTER_WIDTH } from './TimeLines';
import { GRID_MAX_FONT_SCALE } from './useGridFontScale';

/** The fixed row of hall names. It follows the columns' horizontal `scrollOffset`. */
export default function HallLabels({ columns, scrollOffset }) {
  const { colors } = useTheme();
  const zoneLabel = useSelector(selectZoneLabel);
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollOffset.get() }],
  }));

  return (
    <View style={[styles.row, styles.header, { borderColor: colors.outline }]}>
      <Text variant="caption" color="textMuted" allowFontScaling={false} style={styles.zone}>
        {zoneLabel}
      </Text>
      <View style={styles.viewport}>
        <Animated.View style={[styles.row, scrollStyle]}>
          {columns.map(({ hall, width }) => (
            <View key={hall.id} style={[styles.label, { width }]}>
              <HallDot hall={hall} />
              <Text
                variant="captionStrong"
                numberOfLines={2}
                maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
                style={styles.name}
              >
                {hall.name}
              </Text>
            </View>
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 36 },
  header: { paddingBottom: 2, borderBottomWidth: 1 },
  zone: { width: GUTTER_WIDTH, paddingLeft: 16, fontSize: 11, lineHeight: 13 },
  viewport: { flex: 1, overflow: 'hidden' },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 6 },
  name: { flexShrink: 1 },
});
