const DEFAULT_START_TIME = '2026-12-04T10:24:00+02:00';

export function getApiUrl(hostname) {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

/**
 * Returns a running clock that starts at `startTime`. Without one it starts on Day 1 of the sample
 * congress, or follows the real clock when EXPO_PUBLIC_REAL_CLOCK is set.
 */
export function createClock(startTime) {
  if (!startTime && process.env.EXPO_PUBLIC_REAL_CLOCK) return { now: Date.now };

  const startMs = Date.parse(startTime ?? DEFAULT_START_TIME);
  if (Number.isNaN(startMs)) throw new Error(`now must be an ISO 8601 time, got "${startTime}"`);
  const offsetMs = startMs - Date.now();
  return { now: () => Date.now() + offsetMs };
}
