import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectTimeZone } from '../../util/state/contentSlice';
import { createTimestamp, formatTime } from '../../util/time/format';
import Text from '../ui/Text';
import { RADIUS, useTheme } from '../ui/theme';

export const GUTTER_WIDTH = 58;
const LINE_BOX_HEIGHT = 20;

function TimeLine({ instantMs, top, isNow = false }) {
  const { colors } = useTheme();
  const timeZone = useSelector(selectTimeZone);
  const time = formatTime(createTimestamp(instantMs, timeZone));

  return (
    <View style={[styles.line, { top: top - LINE_BOX_HEIGHT / 2 }]}>
      <View style={[styles.label, isNow && { backgroundColor: colors.primary }]}>
        <Text
          variant={isNow ? 'tag' : 'caption'}
          color={isNow ? 'onPrimary' : 'textMuted'}
          accessibilityLabel={isNow ? `Now, ${time}` : undefined}
          allowFontScaling={false}
          isTabular
          style={styles.time}
        >
          {time}
        </Text>
      </View>
      <View
        style={[
          styles.rule,
          isNow && styles.nowRule,
          { backgroundColor: isNow ? colors.primary : colors.outline },
        ]}
      />
    </View>
  );
}

export const HourLines = memo(function HourLines({ scale }) {
  return scale.hours.map((hourMs) => (
    <TimeLine key={hourMs} instantMs={hourMs} top={scale.getOffset(hourMs)} />
  ));
});

export function NowLine({ nowMs, top }) {
  return <TimeLine instantMs={nowMs} top={top} isNow />;
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 10,
    right: 0,
    height: LINE_BOX_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: {
    width: GUTTER_WIDTH - 12,
    height: LINE_BOX_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  time: { fontSize: 12 },
  rule: { flex: 1, height: 1 },
  // The titles that the line crosses stay legible through it.
  nowRule: { height: 2, opacity: 0.55 },
});
