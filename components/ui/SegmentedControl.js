import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import Text from './Text';
import { ANIMATION_MS, FONTS, RADIUS, TOUCH_TARGET, useTheme } from './theme';
import Touchable from './Touchable';

/** @param {{ label: string, options: { value: any, label: string }[], value: any }} props */
export default function SegmentedControl({ label, options, value, onChange }) {
  const { colors } = useTheme();
  const segmentPercent = 100 / options.length;
  const offsetPercent = segmentPercent * options.findIndex((option) => option.value === value);
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withTiming(`${offsetPercent}%`, { duration: ANIMATION_MS }),
  }));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      <Animated.View style={[styles.indicator, { width: `${segmentPercent}%` }, indicatorStyle]}>
        <View style={[styles.indicatorFill, { backgroundColor: colors.primary }]} />
      </Animated.View>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <Text
            color={option.value === value ? 'onPrimary' : 'textMuted'}
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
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
  segment: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', padding: 4 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14 },
});
