import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the app's pressed and disabled appearance. */
export default function Touchable({ role = 'button', disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, (pressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.6 },
});
