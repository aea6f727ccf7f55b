import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { selectIsInForeground, selectIsOnline } from '../../util/state/deviceSlice';
import { selectIsSyncing, selectLastSyncOutcome } from '../../util/state/syncSlice';
import { applyJitter, MINUTE_MS } from '../../util/time/durations';
import { useSync } from './useSync';

const POLL_INTERVAL_MS = 6 * MINUTE_MS;
const RETRY_INTERVAL_MS = MINUTE_MS;

/** Syncs on launch, on return to the foreground, on reconnect, and periodically while open. */
export function useAutomaticSync() {
  const sync = useSync();
  const isOnline = useSelector(selectIsOnline);
  const isInForeground = useSelector(selectIsInForeground);
  const isSyncing = useSelector(selectIsSyncing);
  const hasFailed = useSelector(selectLastSyncOutcome) === 'failed';
  const isSyncDueRef = useRef(false);

  useEffect(() => {
    if (isInForeground) isSyncDueRef.current = true;
  }, [isInForeground]);

  useEffect(() => {
    if (isOnline) isSyncDueRef.current = true;
  }, [isOnline]);

  useEffect(() => {
    // A running sync may be stalled on the previous connection, so a due one follows it.
    if (!isInForeground || isSyncing) return undefined;
    if (isSyncDueRef.current) {
      isSyncDueRef.current = false;
      sync();
      return undefined;
    }
    // Polling covers a socket that is blocked, or that has died without closing.
    const timer = setTimeout(sync, applyJitter(hasFailed ? RETRY_INTERVAL_MS : POLL_INTERVAL_MS));
    return () => clearTimeout(timer);
  }, [hasFailed, isInForeground, isOnline, isSyncing, sync]);
}
