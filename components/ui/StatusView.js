import { StyleSheet, View } from 'react-native';

import IconTile from './IconTile';
import Text from './Text';
import { SPACING } from './theme';

/** An empty, error or waiting state. Its children are the buttons that say what to do next. */
export default function StatusView({
  icon,
  tone = 'primary',
  title,
  message,
  isCompact = false,
  children,
}) {
  return (
    <View style={[styles.container, !isCompact && styles.fullHeight]}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 56 : 88} isRound />
      <View style={[styles.texts, !isCompact && styles.spacedTexts]}>
        <Text role="heading" variant={isCompact ? 'title' : 'section'} isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 22,
  },
  fullHeight: { flexGrow: 1 },
  texts: { gap: 6, maxWidth: '100%', width: 340 },
  spacedTexts: { marginVertical: 6 },
  actions: { gap: 8, minWidth: 200, maxWidth: '100%' },
});
