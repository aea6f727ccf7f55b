import { screen } from '@testing-library/react-native';

import { createChangedContent } from '../../test/content';
import { launchApp, pressControl } from '../../test/launchApp';
import { createTestServer } from '../../test/testServer';

const path = 'sessions/anatomy';

test('shows the type, day, Cairo time, hall, room and description', async () => {
  await launchApp({ path });

  for (const text of [
    'Lecture',
    'Day 1 · Friday 4 December',
    '09:00–09:45 Cairo time',
    'Main Hall',
    'Auditorium',
    'Fat compartments and retaining ligaments.',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a speaker row opens the speaker', async () => {
  await launchApp({ path });

  await pressControl('button', /^Prof. Karim Saleh/);

  expect(screen.getByText('Leads a clinic for filler complications.')).toBeOnTheScreen();
});

test('the star survives an offline restart', async () => {
  const { restartApp } = await launchApp({ path });
  await pressControl('checkbox', 'Add to My agenda');

  await restartApp({ isOnline: false });

  expect(screen.getByRole('checkbox', { name: 'In My agenda' })).toBeChecked();
});

test('a link to a removed session says so', async () => {
  await launchApp({ path: 'sessions/removed' });

  expect(screen.getByText('This session is not in the programme')).toBeOnTheScreen();
});

test('a type from a newer server shows as a session', async () => {
  const server = createTestServer(createChangedContent('anatomy', { type: 'poster' }));

  await launchApp({ path, server });

  expect(screen.getByText('Midface anatomy')).toBeOnTheScreen();
  expect(screen.queryByText('poster')).not.toBeOnTheScreen();
});

test('Add to calendar passes the instant and the location', async () => {
  const { services } = await launchApp({ path });

  await pressControl('button', 'Add to calendar');

  expect(services.calendar.addEvent).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'Midface anatomy',
      startDate: new Date('2026-12-04T07:00:00Z'),
      endDate: new Date('2026-12-04T07:45:00Z'),
      timeZone: 'Africa/Cairo',
      location: 'Main Hall, Auditorium, Museum Conference Centre',
    }),
  );
});

test('a calendar that cannot open is reported', async () => {
  const { services } = await launchApp({ path });
  services.calendar.addEvent.mockRejectedValue(new Error('calendar permission is denied'));

  await pressControl('button', 'Add to calendar');

  expect(screen.getByText(/^Couldn't open your calendar/)).toBeOnTheScreen();
});

test('Share passes the title, Cairo time, hall and deep link', async () => {
  const { services } = await launchApp({ path });

  await pressControl('button', 'Share session');

  expect(services.sharing.shareText.mock.lastCall[0].split('\n')).toEqual([
    'Midface anatomy',
    'Fri 4 Dec, 09:00–09:45 Cairo time',
    'Main Hall · Test Congress',
    'congressagenda://sessions/anatomy',
  ]);
});
