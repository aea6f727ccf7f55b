import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useEffect, useState } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from './theme';

const TABLET_MIN_WIDTH = 768;
const NARROW_MAX_WIDTH = 360;
const COLUMN_MAX_WIDTH = 680;

export function useIsTablet() {
  return useWindowDimensions().width >= TABLET_MIN_WIDTH;
}

/** Returns true on a small phone, and where large text leaves a line as few characters. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_MAX_WIDTH;
}

/** Returns the horizontal padding that clears the safe area and centres the text column. */
export function useContentPadding() {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.max(SPACING.screen + Math.max(left, right), (width - COLUMN_MAX_WIDTH) / 2);
}

/** Returns the height of the tab bar under the current screen, or 0 outside the tabs. */
export function useTabBarHeight() {
  return useContext(BottomTabBarHeightContext) ?? 0;
}

/** Returns the bottom safe-area inset that the current screen has to clear itself. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useTabBarHeight() > 0 ? 0 : bottom;
}

/** Returns the distance from the bottom of the window to the top of the keyboard, or 0. */
export function useKeyboardHeight() {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android reports the height without the navigation bar under the keyboard.
  return height > 0 && Platform.OS === 'android' ? height + bottom : height;
}
