import { StyleSheet, View } from 'react-native';

import Text from './Text';
import { useTheme } from './theme';

export default function Tag({ label, icon: Icon, tone = 'neutral', maxLineCount }) {
  const { color, backgroundColor } = useTheme().tones[tone];
  return (
    <View style={[styles.tag, backgroundColor && [styles.filled, { backgroundColor }]]}>
      {Icon && (
        <View>
          <Icon size={13} color={color} />
        </View>
      )}
      <Text variant="tag" numberOfLines={maxLineCount} style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
  },
  filled: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: 11 },
  label: { flexShrink: 1 },
});
