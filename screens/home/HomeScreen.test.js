import { screen } from '@testing-library/react-native';

import { createChangedContent, getEventTime } from '../../test/content';
import { advanceTime, launchApp, pressControl } from '../../test/launchApp';
import { launchWithStars } from '../../test/stars';
import { MINUTE_MS } from '../../util/time/durations';

const DAY_1_TITLES = ['Vascular occlusion', 'Midface anatomy', 'Lunch', 'Lip rejuvenation'];

function getUpNextTitles() {
  return screen.getAllByRole('checkbox').map((star) => star.props.accessibilityLabel.slice(5));
}

test('counts down to the first session before the event', async () => {
  await launchApp({ now: '2026-11-22T02:41:00+02:00' });

  expect(screen.getByLabelText('Starts in 12 days, 6 hours, 19 minutes')).toBeOnTheScreen();
});

test('shows Today from midnight in Cairo', async () => {
  await launchApp({ now: '2026-12-03T22:00:00Z' });

  expect(screen.getByText('Today · Day 1')).toBeOnTheScreen();
});

test('thanks the attendee after the event', async () => {
  await launchApp({ now: '2026-12-06T00:00:00+02:00' });

  expect(screen.getByText('Thank you for attending')).toBeOnTheScreen();
});

test('without stars it leads to the agenda', async () => {
  await launchApp();
  expect(screen.getByText('Star sessions to see them here')).toBeOnTheScreen();

  await pressControl('button', 'Browse the agenda');

  expect(screen.getByText('Midface anatomy')).toBeOnTheScreen();
});

test('Up next lists the next three starred sessions in time order', async () => {
  await launchWithStars(DAY_1_TITLES);

  expect(getUpNextTitles()).toEqual(['Midface anatomy', 'Lip rejuvenation', 'Vascular occlusion']);
});

test('a session leaves Up next in the minute that it ends', async () => {
  await launchWithStars(DAY_1_TITLES, { now: getEventTime(1, '09:44') });

  await advanceTime(MINUTE_MS);

  expect(getUpNextTitles()).toEqual(['Lip rejuvenation', 'Vascular occlusion', 'Lunch']);
});

test('a running session shows its remaining time and progress', async () => {
  await launchWithStars(['Lip rejuvenation'], { now: getEventTime(1, '10:24') });

  expect(screen.getByText('Now · 36 min left')).toBeOnTheScreen();
  expect(parseFloat(screen.getByTestId('session-progress').props.style[1].width)).toBeCloseTo(
    40,
    0,
  );
});

test('a session within the hour shows the time until it starts', async () => {
  await launchWithStars(['Vascular occlusion'], { now: getEventTime(1, '10:24') });

  expect(screen.getByText('In 6 min')).toBeOnTheScreen();
});

test('says when every starred session has ended', async () => {
  await launchWithStars(['Midface anatomy'], { now: getEventTime(1, '12:00') });

  expect(screen.getByText('Your starred sessions have all ended')).toBeOnTheScreen();
});

test('says when a starred session has moved', async () => {
  const { publishContent } = await launchWithStars(['Midface anatomy']);

  await publishContent(createChangedContent('anatomy', { hallId: 'nile' }));

  expect(screen.getByText('Midface anatomy has moved')).toBeOnTheScreen();
});
