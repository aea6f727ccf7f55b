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

/** Listens for publishes while the app is in the foreground, and syncs after a random delay. */
export function useLiveUpdates() {
  const { apiUrl, network } = useServices();
  const sync = useSync();
  const isOnline = useSelector(selectIsOnline);
  const isInForeground = useSelector(selectIsInForeground);
  const isSyncing = useSelector(selectIsSyncing);
  const cachedVersion = useSelector(selectContentVersion);
  const [announcedVersion, setAnnouncedVersion] = useState(0);

  const isListening = isOnline && isInForeground;
  const isDownloadDue = isListening && !isSyncing && announcedVersion > cachedVersion;

  useEffect(() => {
    if (!isListening) return undefined;
    return subscribeToContentUpdates({
      apiUrl,
      openSocket: network.openSocket,
      onVersion: setAnnouncedVersion,
    });
  }, [apiUrl, isListening, network]);

  useEffect(() => {
    if (!isDownloadDue) return undefined;
    const timer = setTimeout(() => {
      setAnnouncedVersion(0);
      sync();
    }, Math.random() * MAX_DOWNLOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDownloadDue, sync]);
}
