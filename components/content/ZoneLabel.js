import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectZoneLabel } from '../../util/state/contentSlice';
import Text from '../ui/Text';
import { useTheme } from '../ui/theme';

export default function ZoneLabel() {
  const { colors } = useTheme();
  const zoneLabel = useSelector(selectZoneLabel);
  return (
    <View style={styles.label}>
      <Clock size={14} color={colors.textMuted} />
      <Text variant="caption" color="textMuted">
        {zoneLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
