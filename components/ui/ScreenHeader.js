import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from './IconButton';
import Text from './Text';
import { PINNED_MAX_FONT_SCALE, TOUCH_TARGET, useTheme } from './theme';

export const HEADER_HEIGHT = 56;

/** The header of both navigators. It reads `title`, `headerLeft` and `headerRight` from options. */
export default function ScreenHeader({ options, navigation, back }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right };

  return (
    <View style={[insets, { backgroundColor: colors.background }]}>
      <View style={styles.bar}>
        <View style={styles.side}>
          {back ? (
            <IconButton icon={ChevronLeft} size={26} label="Back" onPress={navigation.goBack} />
          ) : (
            options.headerLeft?.()
          )}
        </View>
        <Text
          role="heading"
          variant="header"
          numberOfLines={1}
          maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
          style={styles.title}
        >
          {options.title}
        </Text>
        <View style={[styles.side, styles.rightSide]}>{options.headerRight?.()}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 3 },
  side: { flex: 1, minWidth: TOUCH_TARGET, flexDirection: 'row' },
  rightSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
