import { StyleSheet, View } from 'react-native';

import { createContactUrl } from '../../util/links/externalLinks';
import { useOpenLink } from '../content/useExternalLinks';
import Text from '../ui/Text';
import { RADIUS, TOUCH_TARGET, useTheme } from '../ui/theme';
import Touchable from '../ui/Touchable';
import { CONTACT_KINDS } from './contactKinds';

/** One button for the first of `channels` of each known kind. */
export default function ContactShortcuts({ channels }) {
  const { colors } = useTheme();
  const openLink = useOpenLink();
  const shortcuts = [...CONTACT_KINDS]
    .map(([kind, fields]) => ({ ...fields, channel: channels.find((item) => item.kind === kind) }))
    .filter(({ channel }) => channel);

  if (shortcuts.length === 0) return null;
  return (
    <View style={styles.row}>
      {shortcuts.map(({ icon: Icon, actionLabel, channel }) => (
        <Touchable
          key={channel.kind}
          aria-label={actionLabel}
          onPress={() => openLink(createContactUrl(channel))}
          style={[styles.shortcut, { backgroundColor: colors.surfaceVariant }]}
        >
          <Icon size={18} color={colors.primary} />
          <Text variant="captionStrong">{actionLabel}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  shortcut: {
    flexGrow: 1,
    minWidth: '28%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
  },
});
