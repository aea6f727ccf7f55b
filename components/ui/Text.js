import { Text as NativeText, StyleSheet } from 'react-native';

import { MAX_FONT_SCALES, TYPOGRAPHY, useTheme } from './theme';

/**
 * @param {object} props
 * @param {keyof typeof TYPOGRAPHY} [props.variant]
 * @param {string} [props.color] A palette token such as "textMuted".
 * @param {boolean} [props.isParagraph] Keeps the natural alignment, which is right for Arabic.
 * @param {boolean} [props.isTabular] Uses figures of equal width, for times.
 */
export default function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isParagraph = false,
  isTabular = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered ? styles.centered : !isParagraph && styles.leftAligned,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // Without this an Arabic name would align to the right of its row.
  leftAligned: { textAlign: 'left' },
  tabular: { fontVariant: ['tabular-nums'] },
});
