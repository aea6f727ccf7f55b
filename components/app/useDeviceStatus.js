import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { setIsInForeground, setIsOnline } from '../../util/state/deviceSlice';

/** Mirrors the connection and the app state into the store, and saves before the app is left. */
export function useDeviceStatus(saveState) {
  const { network } = useServices();
  const dispatch = useDispatch();

  useEffect(
    () => network.subscribe((isOnline) => dispatch(setIsOnline(isOnline))),
    [dispatch, network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') saveState();
      dispatch(setIsInForeground(appState !== 'background'));
    });
    return () => subscription.remove();
  }, [dispatch, saveState]);
}
