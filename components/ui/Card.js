import { StyleSheet, View } from 'react-native';

import { RADIUS, useTheme } from './theme';

export default function Card({ style, ...props }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
});
