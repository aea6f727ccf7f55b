import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import Text from './Text';
import { ANIMATION_MS, FONTS, RADIUS, TOUCH_TARGET, useTheme } from './theme';
import Touchable from './Touchable';

/** Shorter labels get segments of equal width. */
const MIN_SEGMENT_WEIGHT = 9;

/** The narrowest window in which every label fits on one line at a font scale of 1. */
const MIN_WINDOW_WIDTH = 290;

/** Returns the width of each segment as a percentage. A long label gets a wider segment. */
function getSegmentPercents(options) {
  const weights = options.map(({ label }) => Math.max(label.length, MIN_SEGMENT_WEIGHT));
  return weights.map((weight) => (100 * weight) / getSum(weights));
}

function getSum(numbers) {
  return numbers.reduce((sum, number) => sum + number, 0);
}

/** @param {{ label: string, options: { value: any, label: string }[], value: any }} props */
export default function SegmentedControl({ label, options, value, onChange }) {
  const { colors } = useTheme();
  const maxFontScale = Math.max(1, useWindowDimensions().width / MIN_WINDOW_WIDTH);
  const segmentPercents = getSegmentPercents(options);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const offsetPercent = getSum(segmentPercents.slice(0, selectedIndex));
  const widthPercent = segmentPercents[selectedIndex];
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withTiming(`${offsetPercent}%`, { duration: ANIMATION_MS }),
    width: withTiming(`${widthPercent}%`, { duration: ANIMATION_MS }),
  }));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      <Animated.View style={[styles.indicator, indicatorStyle]}>
        <View style={[styles.indicatorFill, { backgroundColor: colors.primary }]} />
      </Animated.View>
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, { width: `${segmentPercents[index]}%` }]}
        >
          <Text
            color={option.value === value ? 'onPrimary' : 'textMuted'}
            isCentered
            maxFontSizeMultiplier={maxFontScale}
            style={styles.label}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.card },
  indicator: { position: 'absolute', top: 0, bottom: 0, padding: 3 },
  indicatorFill: { flex: 1, borderRadius: RADIUS.control },
  segment: { minHeight: TOUCH_TARGET, justifyContent: 'center', padding: 4 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14 },
});
