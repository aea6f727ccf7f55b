import { StyleSheet } from 'react-native';

import { RADIUS, TOUCH_TARGET, useTheme } from './theme';
import Touchable from './Touchable';

export default function IconButton({
  icon: Icon,
  label,
  color = 'text',
  size = 22,
  isFilled = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isFilled && { backgroundColor: colors.surfaceVariant }, style]}
      {...props}
    >
      <Icon size={size} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
