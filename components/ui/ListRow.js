import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import Text from './Text';
import { SPACING, TOUCH_TARGET, useTheme } from './theme';
import Touchable from './Touchable';

/**
 * A row with a `leading` picture or icon tile, a title, an optional subtitle and an optional
 * `trailingText`, which joins the subtitle when `isNarrow`. With `onPress` it is a button and shows
 * a chevron.
 */
export default function ListRow({
  leading,
  title,
  subtitle,
  trailingText,
  isNarrow = false,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const caption = isNarrow ? [subtitle, trailingText].filter(Boolean).join(' · ') : subtitle;
  const body = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {caption ? (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        ) : null}
      </View>
      {trailingText && !isNarrow ? (
        <Text variant="caption" color="textMuted" style={styles.trailingText}>
          {trailingText}
        </Text>
      ) : null}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{body}</View>;
  return (
    <Touchable
      aria-label={[title, subtitle, trailingText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, style]}
    >
      {body}
      <ChevronRight size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, minHeight: TOUCH_TARGET },
  texts: { flex: 1, gap: 1 },
  trailingText: { maxWidth: '28%', textAlign: 'right' },
});
