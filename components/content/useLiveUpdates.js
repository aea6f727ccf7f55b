import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { subscribeToContentUpdates } from '../../util/api/contentUpdates';
import { selectContentVersion } from '../../util/state/contentSlice';
import { selectIsInForeground, selectIsOnline } from '../../util/state/deviceSlice';
import { selectIsSyncing } from '../../util/state/syncSlice';
import { SECOND_MS } from '../../util/time/durations';
import { useSync } from './useSync';

/** Spreads the downloads of every phone in the venue over this interval. */
const MAX_DOWNLOAD_DELAY_MS = 30 * SECOND_MS;
const DOWNLOAD_ATTEMPT_COUNT = 3;

/** Listens for publishes while the app is in the foreground, and syncs after a random delay. */
export function useLiveUpdates() {
  const { apiUrl, network } = useServices();
  const sync = useSync();
  const isOnline = useSelector(selectIsOnline);
  const isInForeground = useSelector(selectIsInForeground);
  const isSyncing = useSelector(selectIsSyncing);
  const cachedVersion = useSelector(selectContentVersion);
  const [announcement, setAnnouncement] = useState({ version: 0, attemptCount: 0 });

  const isListening = isOnline && isInForeground;
  const isDownloadDue =
    isListening &&
    !isSyncing &&
    announcement.version > cachedVersion &&
    announcement.attemptCount < DOWNLOAD_ATTEMPT_COUNT;

  useEffect(() => {
    if (!isListening) return undefined;
    return subscribeToContentUpdates({
      apiUrl,
      openSocket: network.openSocket,
      onVersion: (version) => setAnnouncement({ version, attemptCount: 0 }),
    });
  }, [apiUrl, isListening, network]);

  const { attemptCount } = announcement;
  useEffect(() => {
    if (!isDownloadDue) return undefined;
    const timer = setTimeout(() => {
      setAnnouncement((current) => ({ ...current, attemptCount: attemptCount + 1 }));
      sync();
    }, Math.random() * MAX_DOWNLOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [attemptCount, isDownloadDue, sync]);
}
