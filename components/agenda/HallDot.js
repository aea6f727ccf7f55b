import { StyleSheet, View } from 'react-native';

import { useTheme } from '../ui/theme';

export default function HallDot({ hall }) {
  const { color } = useTheme().getAccent(hall.colorIndex);
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
});
