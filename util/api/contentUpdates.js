import { applyJitter, MINUTE_MS, SECOND_MS } from '../time/durations';
import { resolveUrl } from './apiClient';
import { contentVersionSchema } from './contentSchema';

const FIRST_RECONNECT_DELAY_MS = 2 * SECOND_MS;
const MAX_RECONNECT_DELAY_MS = MINUTE_MS;

function getReconnectDelayMs(failureCount) {
  return applyJitter(
    Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS),
  );
}

function parseContentVersion(message) {
  try {
    return contentVersionSchema.validateSync(JSON.parse(message)).contentVersion;
  } catch {
    return null;
  }
}

/** Calls `onVersion` with each version that the server announces. Returns the unsubscriber. */
export function subscribeToContentUpdates({ apiUrl, openSocket, onVersion }) {
  const url = resolveUrl(apiUrl, '/content/updates').replace(/^http/, 'ws');
  let socket;
  let reconnectTimer;
  let failureCount = 0;

  function connect() {
    socket = openSocket(url);
    socket.onmessage = ({ data }) => {
      const contentVersion = parseContentVersion(data);
      if (contentVersion === null) return;
      failureCount = 0;
      onVersion(contentVersion);
    };
    socket.onclose = () => {
      reconnectTimer = setTimeout(connect, getReconnectDelayMs(failureCount));
      failureCount += 1;
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
