import { fireEvent, screen } from '@testing-library/react-native';

import { createContent, getEventTime, SESSIONS } from '../../test/content';
import { advanceTime, launchApp, pressControl, setAppState } from '../../test/launchApp';
import { createTestServer } from '../../test/testServer';
import { DAY_MS, MINUTE_MS } from '../../util/time/durations';

const path = 'agenda';

test('lists Day 1 under a heading for each start time', async () => {
  await launchApp({ path });

  const headings = screen.getAllByRole('heading', { name: /^\d\d:\d\d$/ });
  expect(headings.map((heading) => heading.props.children)).toEqual(['09:00', '10:00', '10:30']);
});

test('a row names its time, hall and speakers', async () => {
  await launchApp({ path });

  const name = 'Midface anatomy, Fri 09:00–09:45, Main Hall, Dr Inès Moreau, Prof. Karim Saleh';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('the day switch shows Day 2', async () => {
  await launchApp({ path });

  await pressControl('radio', 'Day 2 · Sat 5 Dec');

  expect(screen.getByText('Toxin in the neck')).toBeOnTheScreen();
  expect(screen.queryByText('Midface anatomy')).not.toBeOnTheScreen();
});

test('a hall chip hides the other halls', async () => {
  await launchApp({ path });

  await pressControl('radio', 'Nile Hall');

  expect(screen.getByText('Vascular occlusion')).toBeOnTheScreen();
  expect(screen.queryByText('Midface anatomy')).not.toBeOnTheScreen();
});

test('a hall with no session on the chosen day offers all halls', async () => {
  await launchApp({ path });
  await pressControl('radio', 'Day 2 · Sat 5 Dec');
  await pressControl('radio', 'Nile Hall');
  expect(screen.getByText('No sessions in Nile Hall on Day 2')).toBeOnTheScreen();

  await pressControl('button', 'Show all halls');

  expect(screen.getByText('Toxin in the neck')).toBeOnTheScreen();
});

test('a day with no sessions says so', async () => {
  await launchApp({
    path,
    server: createTestServer(createContent({ sessions: [SESSIONS.toxin] })),
  });

  expect(screen.getByText('No sessions on Day 1 yet')).toBeOnTheScreen();
});

test('opens on Day 2 when that is today', async () => {
  await launchApp({ path, now: getEventTime(2, '00:30') });

  expect(screen.getByRole('radio', { name: 'Day 2 · Sat 5 Dec' })).toBeChecked();
});

test('an app left open overnight shows Day 2 in the morning', async () => {
  await launchApp({ path });
  await pressControl('radio', 'Day 1 · Fri 4 Dec');

  await setAppState('background');
  await advanceTime(DAY_MS);
  await setAppState('active');

  expect(screen.getByRole('radio', { name: 'Day 2 · Sat 5 Dec' })).toBeChecked();
});

test('marks the slots that are running', async () => {
  await launchApp({ path, now: getEventTime(1, '10:40') });

  expect(screen.getAllByText('Now')).toHaveLength(2);
});

test('the hall grid is remembered after a restart', async () => {
  const { restartApp } = await launchApp({ path });
  await pressControl('button', 'Show hall grid');

  await restartApp();

  expect(screen.getByRole('button', { name: 'Show list' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Vascular occlusion/ })).toBeOnTheScreen();
});

test('the hall grid marks the current time', async () => {
  await launchApp({ path, now: getEventTime(1, '10:24') });

  await pressControl('button', 'Show hall grid');

  expect(screen.getByLabelText('Now, 10:24')).toBeOnTheScreen();
});

test('the hall grid marks a starred session', async () => {
  await launchApp({ path });
  await pressControl('checkbox', 'Star Lip rejuvenation');

  await pressControl('button', 'Show hall grid');

  expect(screen.getByRole('button', { name: /^Lip rejuvenation.*starred$/ })).toBeOnTheScreen();
});

test('pressing the open Agenda tab returns to today', async () => {
  await launchApp({ path });
  await pressControl('radio', 'Day 2 · Sat 5 Dec');

  fireEvent.press(screen.getByLabelText('Agenda'));

  expect(screen.getByRole('radio', { name: 'Day 1 · Fri 4 Dec' })).toBeChecked();
});

test('a short absence keeps the chosen day', async () => {
  await launchApp({ path });
  await pressControl('radio', 'Day 2 · Sat 5 Dec');

  await setAppState('background');
  await advanceTime(5 * MINUTE_MS);
  await setAppState('active');

  expect(screen.getByRole('radio', { name: 'Day 2 · Sat 5 Dec' })).toBeChecked();
});
