import { StyleSheet, View } from 'react-native';

import IconTile from './IconTile';
import Text from './Text';
import { SPACING } from './theme';

/** A labelled value beside an icon tile. Renders nothing without a `value`. */
export default function DetailRow({ icon, label, value, isMuted = false }) {
  if (!value) return null;
  return (
    <View style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant={isMuted ? 'body' : 'bodyStrong'} color={isMuted ? 'textMuted' : 'text'}>
          {value}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1 },
});
