import { DAY_MS, formatDuration, HOUR_MS, MINUTE_MS, splitDuration } from './durations';

test.each([
  [1, '1 min'],
  [36 * MINUTE_MS, '36 min'],
  [2 * HOUR_MS, '2 h'],
  [65 * MINUTE_MS, '1 h 5 min'],
])('%d ms is "%s"', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test('a countdown rounds up to the minute', () => {
  expect(splitDuration(DAY_MS - 1)).toEqual({ days: 1, hours: 0, minutes: 0 });
});
