import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { readSampleYaml } from './readSampleFile.mjs';

dayjs.extend(utc);
dayjs.extend(timezone);

const { timeZone } = readSampleYaml('event.yaml');
const ISO_DATE_FORMAT = 'YYYY-MM-DD';

export const DEFAULT_START_DATE = '2026-12-04';

/** Returns the current date in the event's time zone, as YYYY-MM-DD. */
export function getCurrentEventZoneDate() {
  return dayjs().tz(timeZone).format(ISO_DATE_FORMAT);
}

/** Returns the date of congress day `day`, where day 1 is `startDate`. */
export function getDayDate(startDate, day) {
  return dayjs
    .utc(startDate)
    .add(day - 1, 'day')
    .format(ISO_DATE_FORMAT);
}

/** Returns the ISO timestamp of `time` (HH:mm) on `date`, with the event zone's offset. */
export function formatTimestamp(date, time) {
  return dayjs.tz(`${date} ${time}`, timeZone).format();
}

/** Formats an inclusive range of YYYY-MM-DD dates, such as "4–5 December 2026". */
export function formatDateRange(firstDate, lastDate) {
  return new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' })
    .formatRange(new Date(firstDate), new Date(lastDate))
    .replace(/\s–\s/u, '–');
}
