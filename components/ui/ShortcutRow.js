import { StyleSheet, View } from 'react-native';

import Text from './Text';
import { RADIUS, TOUCH_TARGET, useTheme } from './theme';
import Touchable from './Touchable';

/**
 * A wrapping row of icon buttons. `isCompact` puts each icon beside its label instead of above it.
 *
 * @param {object} props
 * @param {{ label: string, icon: import('react').ComponentType, onPress: () => void }[]} props.shortcuts
 * @param {boolean} [props.isCompact]
 */
export default function ShortcutRow({ shortcuts, isCompact = false }) {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      {shortcuts.map(({ label, icon: Icon, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={onPress}
          style={[
            styles.shortcut,
            isCompact ? styles.compact : styles.stacked,
            { backgroundColor: colors.surfaceVariant },
          ]}
        >
          <Icon size={isCompact ? 18 : 22} color={colors.primary} />
          <Text variant="captionStrong" isCentered={!isCompact}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  shortcut: { flexGrow: 1, alignItems: 'center', gap: 6 },
  stacked: {
    minWidth: '30%',
    paddingVertical: 12,
    paddingHorizontal: 4,
    borderRadius: RADIUS.card,
  },
  compact: {
    minWidth: '28%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
  },
});
