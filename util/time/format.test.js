import {
  createTimestamp,
  formatDateRange,
  formatPastInstant,
  formatShortDate,
  formatTimeRange,
  formatZoneLabel,
} from './format';

const CAIRO = 'Africa/Cairo';

test('a time range is read from the timestamps', () => {
  const session = { startsAt: '2026-12-04T23:30:00+02:00', endsAt: '2026-12-05T00:15:00+02:00' };

  expect(formatTimeRange(session)).toBe('23:30–00:15');
});

test('a date is the local date of the timestamp', () => {
  expect(formatShortDate('2026-12-05T00:15:00+02:00')).toBe('Sat 5 Dec');
});

test.each([
  ['2026-12-04', '2026-12-05', '4–5 December 2026'],
  ['2026-11-30', '2026-12-01', '30 November – 1 December 2026'],
])('the range %s to %s is "%s"', (startDate, endDate, expectedText) => {
  expect(formatDateRange(startDate, endDate)).toBe(expectedText);
});

test.each([
  ['winter', '2026-12-04T07:00:00Z', '2026-12-04T09:00:00+02:00'],
  ['summer', '2026-07-04T07:00:00Z', '2026-07-04T10:00:00+03:00'],
])("an instant gets Cairo's %s offset", (_, instant, expectedTimestamp) => {
  expect(createTimestamp(instant, CAIRO)).toBe(expectedTimestamp);
});

test.each([
  ['2026-12-03T22:30:00Z', '00:30'],
  ['2026-12-03T21:30:00Z', 'Thu 3 Dec, 23:30'],
])('on Day 1 the past instant %s is "%s"', (instant, expectedText) => {
  expect(formatPastInstant(instant, Date.parse('2026-12-04T08:00:00Z'), CAIRO)).toBe(expectedText);
});

test('the zone label names the city', () => {
  expect(formatZoneLabel('America/Los_Angeles')).toBe('Los Angeles time');
});
