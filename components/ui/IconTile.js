import { StyleSheet, View } from 'react-native';

import { RADIUS, useTheme } from './theme';

export default function IconTile({ icon: Icon, tone = 'plain', size = 40, isRound = false }) {
  const { color, backgroundColor } = useTheme().tones[tone];
  const borderRadius = isRound ? size / 2 : RADIUS.control;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon size={Math.max(20, Math.round(size * 0.42))} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
