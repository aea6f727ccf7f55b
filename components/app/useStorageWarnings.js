import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useToast } from '../../context/ToastContext';
import {
  selectCorruptStorageKeys,
  selectStorageWriteFailureCount,
  selectUnreadableStorageKeys,
} from '../../util/state/deviceSlice';

export function useStorageWarnings() {
  const { showToast } = useToast();
  const writeFailureCount = useSelector(selectStorageWriteFailureCount);
  const isCorrupt = useSelector(selectCorruptStorageKeys).includes('personal');
  const isUnreadable = useSelector(selectUnreadableStorageKeys).includes('personal');
  // Each change made while the stored records are unreadable is unsaved, and repeats the warning.
  const unsavedRecords = useSelector((state) => (isUnreadable ? state.personal : null));

  useEffect(() => {
    if (writeFailureCount > 0) showToast("Couldn't save on this phone. Free up some storage.");
  }, [showToast, writeFailureCount]);

  useEffect(() => {
    if (isCorrupt) showToast("Some of your stars or notes couldn't be read");
  }, [isCorrupt, showToast]);

  useEffect(() => {
    if (unsavedRecords) {
      showToast("Couldn't open your stars and notes. Restart the app before you change them.");
    }
  }, [showToast, unsavedRecords]);
}
