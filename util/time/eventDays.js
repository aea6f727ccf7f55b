import dayjs from './dayjs';
import { createTimestamp, formatShortDate, getDate } from './format';

export const EVENT_DAYS = [1, 2];

function getDateOfDay(event, day) {
  return day === 1 ? event.startDate : event.endDate;
}

/** Returns "Day 1 · Fri 4 Dec". */
export function formatDayLabel(event, day) {
  return `Day ${day} · ${formatShortDate(getDateOfDay(event, day))}`;
}

function getCurrentDate(event, nowMs) {
  return getDate(createTimestamp(nowMs, event.timeZone));
}

/** Returns 1 or 2 when `nowMs` is on an event day in the event's zone, else null. */
export function getCurrentDay(event, nowMs) {
  const currentDate = getCurrentDate(event, nowMs);
  return EVENT_DAYS.find((day) => getDateOfDay(event, day) === currentDate) ?? null;
}

/**
 * A session that runs past the last midnight extends the event.
 * @returns {'before' | 'during' | 'after'}
 */
export function getEventPhase({ event, sessions }, nowMs) {
  const currentDate = getCurrentDate(event, nowMs);
  if (currentDate < event.startDate) return 'before';
  const isOver = currentDate > event.endDate && sessions.every(({ endMs }) => endMs <= nowMs);
  return isOver ? 'after' : 'during';
}

/** Returns the start of the first session, or of Day 1 when there are no sessions. */
export function getOpeningMs({ event, sessions }) {
  return sessions[0]?.startMs ?? dayjs.tz(event.startDate, event.timeZone).valueOf();
}
