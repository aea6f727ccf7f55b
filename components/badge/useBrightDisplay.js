import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../context/ServicesContext';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// iOS ignores a brightness change from the background, so "inactive" already counts as hidden.
function getIsAppHidden() {
  return ['inactive', 'background'].includes(AppState.currentState);
}

// The QR code also scans at the user's own brightness.
function ignoreDisplayError() {}

/** Keeps the display bright and awake while the calling component is visible. */
export function useBrightDisplay() {
  const { display } = useServices();
  const isFocused = useIsFocused();
  const isAppHidden = useSyncExternalStore(subscribeToAppState, getIsAppHidden);
  const isVisible = isFocused && !isAppHidden;

  useEffect(() => {
    if (!isVisible) return undefined;
    display.brighten().catch(ignoreDisplayError);
    return () => {
      display.restore().catch(ignoreDisplayError);
    };
  }, [display, isVisible]);
}
