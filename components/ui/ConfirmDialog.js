import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import Button from './Button';
import Text from './Text';
import { RADIUS } from './theme';

/** Asks before a destructive action. Without `onCancel` it offers only the confirm button. */
export default function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}) {
  if (!isVisible) return null;
  return (
    <Portal>
      <Dialog visible dismissable={Boolean(onCancel)} onDismiss={onCancel} style={styles.dialog}>
        <View role="alertdialog" aria-label={title} aria-modal style={styles.body}>
          <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
            <Text role="heading" variant="section">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
          </ScrollView>
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={onCancel ? 'destructive' : 'primary'}
              onPress={onConfirm}
            />
            {onCancel && <Button label="Cancel" variant="secondary" onPress={onCancel} />}
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '86%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: RADIUS.hero,
  },
  body: { flexShrink: 1 },
  content: { gap: 8, paddingHorizontal: 22 },
  actions: { gap: 8, padding: 22, paddingTop: 18 },
});
