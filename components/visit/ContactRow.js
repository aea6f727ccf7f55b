import { StyleSheet, View } from 'react-native';

import { createContactUrl } from '../../util/links/externalLinks';
import { useOpenLink } from '../content/useExternalLinks';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';
import { SPACING, TOUCH_TARGET } from '../ui/theme';
import { CONTACT_KINDS } from './contactKinds';

/** The value is selectable, for a phone that lacks the app. An unknown kind has no button. */
export default function ContactRow({ channel }) {
  const openLink = useOpenLink();
  const kind = CONTACT_KINDS.get(channel.kind);
  const label = channel.label || kind?.actionLabel;

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        {label ? <Text variant="bodyStrong">{label}</Text> : null}
        <Text color="textMuted" selectable>
          {channel.value}
        </Text>
      </View>
      {kind && (
        <IconButton
          icon={kind.icon}
          label={`${label}, ${channel.value}`}
          color="primary"
          size={20}
          isFilled
          onPress={() => openLink(createContactUrl(channel))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, minHeight: TOUCH_TARGET },
  texts: { flex: 1 },
});
