import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { selectIsInForeground, selectIsOnline } from '../../util/state/deviceSlice';
import { selectIsSyncing } from '../../util/state/syncSlice';
import { useSync } from './useSync';

/** Syncs on launch, on return to the foreground and on reconnect. */
export function useAutomaticSync() {
  const sync = useSync();
  const isOnline = useSelector(selectIsOnline);
  const isInForeground = useSelector(selectIsInForeground);
  const isSyncing = useSelector(selectIsSyncing);
  const canSync = isOnline && isInForeground;
  const isSyncDueRef = useRef(false);

  useEffect(() => {
    isSyncDueRef.current = canSync;
  }, [canSync]);

  // A running sync may be stalled on the previous connection, so a due one follows it.
  useEffect(() => {
    if (!isSyncDueRef.current || isSyncing) return;
    isSyncDueRef.current = false;
    sync();
  }, [canSync, isSyncing, sync]);
}
