import { ActivityIndicator, StyleSheet } from 'react-native';

import Text from './Text';
import { RADIUS, TOUCH_TARGET, useTheme } from './theme';
import Touchable from './Touchable';

/** Keeps the longest label on one line of a 320-point phone. */
const MAX_FONT_SCALE = 1.5;

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surfaceVariant' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  destructive: { foreground: 'error', background: 'errorContainer' },
  text: { foreground: 'primary' },
};

/** @param {{ label: string, variant?: keyof typeof VARIANTS, isLoading?: boolean }} props */
export default function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isLoading = false,
  disabled = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && Icon && <Icon size={20} color={colors[foreground]} />}
      <Text
        variant={background ? 'title' : 'bodyStrong'}
        color={foreground}
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  filled: {
    minHeight: 50,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
