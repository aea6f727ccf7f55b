import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { formatTime } from '../time/format';

function getHourStartMs(session) {
  const minuteOfHour = Number(formatTime(session.startsAt).slice(3));
  return Math.floor(session.startMs / MINUTE_MS - minuteOfHour) * MINUTE_MS;
}

/**
 * Maps the instants of one day's time-ordered `sessions` to vertical offsets. The scale is
 * `hourHeight` per hour, stretched only where a session would be lower than `getMinHeight(session)`.
 * It runs from the hour in which the first session starts to the hour after the last one ends.
 */
export function createTimeScale(sessions, { hourHeight, getMinHeight }) {
  const startMs = getHourStartMs(sessions[0]);
  const hourCount = Math.ceil(
    (Math.max(...sessions.map((session) => session.endMs)) - startMs) / HOUR_MS,
  );
  const hours = Array.from({ length: hourCount + 1 }, (_, index) => startMs + index * HOUR_MS);
  const endMs = hours.at(-1);

  const boundaries = [
    ...new Set([
      startMs,
      endMs,
      ...sessions.flatMap((session) => [session.startMs, session.endMs]),
    ]),
  ].sort((left, right) => left - right);

  const offsets = new Map([[startMs, 0]]);
  boundaries.slice(1).forEach((boundaryMs, index) => {
    const previousMs = boundaries[index];
    const linearOffset =
      offsets.get(previousMs) + ((boundaryMs - previousMs) * hourHeight) / HOUR_MS;
    const minOffsets = sessions
      .filter((session) => session.endMs === boundaryMs)
      .map((session) => offsets.get(session.startMs) + getMinHeight(session));
    offsets.set(boundaryMs, Math.max(linearOffset, ...minOffsets));
  });

  /** `instantMs` must lie between `startMs` and `endMs`. */
  function getOffset(instantMs) {
    if (offsets.has(instantMs)) return offsets.get(instantMs);
    const nextIndex = boundaries.findIndex((boundaryMs) => boundaryMs > instantMs);
    const [previousMs, nextMs] = [boundaries[nextIndex - 1], boundaries[nextIndex]];
    const fraction = (instantMs - previousMs) / (nextMs - previousMs);
    return offsets.get(previousMs) + fraction * (offsets.get(nextMs) - offsets.get(previousMs));
  }

  return { startMs, endMs, hours, height: offsets.get(endMs), getOffset };
}
