import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToast } from '../../context/ToastContext';
import { useBottomInset, useContentPadding, useKeyboardHeight, useTabBarHeight } from './layout';
import { HEADER_HEIGHT } from './ScreenHeader';
import { SPACING } from './theme';

/**
 * The frame of every screen. `header` and `footer` stay fixed above and below the children, the
 * content clears the keyboard, and toasts clear the footer and the tab bar. The footer is hidden
 * while the keyboard is open, which leaves a small screen room for the focused field.
 */
export default function Screen({ header, footer, children }) {
  const paddingHorizontal = useContentPadding();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const tabBarHeight = useTabBarHeight();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const [footerHeight, setFooterHeight] = useState(0);
  const { setBottomOffset } = useToast();

  // Without a tab bar or an inset, a margin keeps the footer and toasts off the bottom edge.
  const bottomMargin = tabBarHeight > 0 ? 0 : Math.max(bottomInset, 8);
  const toastOffset = tabBarHeight + (footer ? footerHeight : bottomMargin);
  useFocusEffect(useCallback(() => setBottomOffset(toastOffset), [setBottomOffset, toastOffset]));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={topInset + HEADER_HEIGHT}
      style={styles.fill}
    >
      {header ? <View style={[styles.header, { paddingHorizontal }]}>{header}</View> : null}
      <View style={styles.fill}>{children}</View>
      {footer && !isKeyboardOpen ? (
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingHorizontal, paddingBottom: bottomMargin + 8 }]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: SPACING.gap, paddingBottom: 4 },
  footer: { paddingTop: 8 },
});
