import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useToast } from '../../context/ToastContext';
import {
  selectStorageWriteFailureCount,
  selectUnreadableStorageKeys,
} from '../../util/state/deviceSlice';

export function useStorageWarnings() {
  const { showToast } = useToast();
  const writeFailureCount = useSelector(selectStorageWriteFailureCount);
  const areStarsUnreadable = useSelector(selectUnreadableStorageKeys).includes('personal');
  // Each change made while the stored stars are unreadable is unsaved, and repeats the warning.
  const unsavedStars = useSelector((state) => (areStarsUnreadable ? state.personal.stars : null));

  useEffect(() => {
    if (writeFailureCount > 0) showToast("Couldn't save on this phone. Free up some storage.");
  }, [showToast, writeFailureCount]);

  useEffect(() => {
    if (unsavedStars) {
      showToast("Couldn't open your stars and notes. Restart the app before you change them.");
    }
  }, [showToast, unsavedStars]);
}
