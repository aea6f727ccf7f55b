import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import Text from './Text';
import { PINNED_MAX_FONT_SCALE, RADIUS, TOUCH_TARGET, useTheme } from './theme';
import Touchable from './Touchable';

/** A banner with an icon and a message. With `onPress` it is a button and shows a chevron. */
export default function Notice({ icon: Icon, message, tone = 'neutral', onPress, style }) {
  const { color, backgroundColor } = useTheme().tones[tone];
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.notice, onPress && styles.pressable, { backgroundColor }, style]}
    >
      <Icon size={16} color={color} />
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
        style={[styles.message, { color }]}
      >
        {message}
      </Text>
      {onPress && <ChevronRight size={18} color={color} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  pressable: { minHeight: TOUCH_TARGET },
  message: { flex: 1 },
});
