export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function sleep(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Returns a random duration between half of `durationMs` and all of it. */
export function applyJitter(durationMs) {
  return durationMs * (0.5 + Math.random() / 2);
}

/** Returns the whole minutes in `durationMs`, rounded up as a countdown shows them. */
function countMinutes(durationMs) {
  return Math.ceil(durationMs / MINUTE_MS);
}

export function splitDuration(durationMs) {
  const minuteCount = Math.max(0, countMinutes(durationMs));
  return {
    days: Math.floor(minuteCount / (24 * 60)),
    hours: Math.floor(minuteCount / 60) % 24,
    minutes: minuteCount % 60,
  };
}

/** Returns "36 min", "2 h" or "1 h 5 min". */
export function formatDuration(durationMs) {
  const minuteCount = countMinutes(durationMs);
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
