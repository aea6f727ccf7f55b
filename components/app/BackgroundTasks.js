import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useAccountSync } from '../badge/useAccountSync';
import { useAutomaticSync } from '../content/useAutomaticSync';
import { useLiveUpdates } from '../content/useLiveUpdates';
import { usePicturePrefetch } from '../content/usePicturePrefetch';
import { useDeviceStatus } from './useDeviceStatus';
import { useStorageWarnings } from './useStorageWarnings';

/** Runs the work that belongs to no screen. Mount it once, after stored state has loaded. */
export default function BackgroundTasks({ saveState }) {
  const { splashScreen } = useServices();

  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  useDeviceStatus(saveState);
  useStorageWarnings();
  useAutomaticSync();
  useLiveUpdates();
  usePicturePrefetch();
  useAccountSync();

  return null;
}
