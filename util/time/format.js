import dayjs from './dayjs';

// The server writes every timestamp with the event zone's offset, so its text already holds the
// local date and time. Reading the text avoids the phone's zone and its time zone database.

/** Returns the "YYYY-MM-DD" part of a server timestamp or date. */
export function getDate(timestamp) {
  return timestamp.slice(0, 10);
}

/** Returns "09:00". */
export function formatTime(timestamp) {
  return timestamp.slice(11, 16);
}

/** Returns "09:00–09:45". */
export function formatTimeRange({ startsAt, endsAt }) {
  return `${formatTime(startsAt)}–${formatTime(endsAt)}`;
}

function formatDate(timestamp, pattern) {
  return dayjs.utc(getDate(timestamp)).format(pattern);
}

/** Returns "Fri". */
export function formatWeekday(timestamp) {
  return formatDate(timestamp, 'ddd');
}

/** Returns "Fri 4 Dec". */
export function formatShortDate(timestamp) {
  return formatDate(timestamp, 'ddd D MMM');
}

/** Returns "Fri 4 Dec, 09:00". */
export function formatDateTime(timestamp) {
  return `${formatShortDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** Returns "Friday 4 December". */
export function formatLongDate(timestamp) {
  return formatDate(timestamp, 'dddd D MMMM');
}

/** Returns "4–5 December 2026", or "30 November – 1 December 2026" across two months. */
export function formatDateRange(startDate, endDate) {
  const end = formatDate(endDate, 'D MMMM YYYY');
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return isSameMonth
    ? `${formatDate(startDate, 'D')}–${end}`
    : `${formatDate(startDate, 'D MMMM')} – ${end}`;
}

/** Converts an instant made on the phone to a timestamp with the offset of `timeZone`. */
export function createTimestamp(instant, timeZone) {
  return dayjs(instant).tz(timeZone).format();
}

/** Returns "08:43" for an instant on the current date in `timeZone`, else "Thu 3 Dec, 21:14". */
export function formatPastInstant(instant, nowMs, timeZone) {
  const timestamp = createTimestamp(instant, timeZone);
  const isToday = getDate(timestamp) === getDate(createTimestamp(nowMs, timeZone));
  return isToday ? formatTime(timestamp) : formatDateTime(timestamp);
}

/** Returns "Cairo" for "Africa/Cairo". */
export function getZoneCity(timeZone) {
  return timeZone.split('/').pop().replaceAll('_', ' ');
}

/** Returns "Cairo time" for "Africa/Cairo". */
export function formatZoneLabel(timeZone) {
  return `${getZoneCity(timeZone)} time`;
}
