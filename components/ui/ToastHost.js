import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useToast, useToastState } from '../../context/ToastContext';
import { useContentPadding, useKeyboardHeight } from './layout';
import { PINNED_MAX_FONT_SCALE, RADIUS } from './theme';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

export default function ToastHost() {
  const { toast, bottomOffset } = useToastState();
  const { hideToast } = useToast();
  const paddingHorizontal = useContentPadding();
  const bottom = Math.max(bottomOffset, useKeyboardHeight());

  // The Snackbar's live region announces on Android only.
  useEffect(() => {
    if (toast && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  return (
    <Snackbar
      key={toast.id}
      visible
      action={toast.action && { ...toast.action, maxFontSizeMultiplier: PINNED_MAX_FONT_SCALE }}
      duration={toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      elevation={0}
      maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
      onDismiss={() => hideToast(toast.id)}
      wrapperStyle={{ bottom, paddingBottom: 0, paddingHorizontal }}
      style={styles.snackbar}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: 0, borderRadius: RADIUS.control },
});
