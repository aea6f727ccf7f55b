import { fireEvent, screen } from '@testing-library/react-native';

import { createContentWithout } from '../../test/content';
import { flushPendingWork, launchApp, pressControl } from '../../test/launchApp';

const NOTE = 'Aspirate first; dose <5 U';

async function launchWithNote(options) {
  const { restartApp } = await launchApp({ path: 'sessions/anatomy' });
  fireEvent.changeText(screen.getByLabelText('My note'), NOTE);
  await flushPendingWork();
  return restartApp({ path: 'notes', ...options });
}

test('My agenda leads to an empty Notes screen', async () => {
  await launchApp({ path: 'my-agenda' });

  await pressControl('button', 'Notes');

  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});

test('a typed note is in its session after a restart', async () => {
  await launchWithNote({ path: 'sessions/anatomy' });

  expect(screen.getByLabelText('My note')).toHaveDisplayValue(NOTE);
});

test('a note is never uploaded', async () => {
  const { server } = await launchWithNote();

  expect(server.mock.history.filter(({ method }) => method !== 'get')).toEqual([]);
});

test('a note outlives its session', async () => {
  const { publishContent } = await launchWithNote();

  await publishContent(createContentWithout('anatomy'));

  expect(screen.getByText('Midface anatomy')).toBeOnTheScreen();
  expect(screen.getByText('No longer in the programme')).toBeOnTheScreen();
  expect(screen.getByText(NOTE)).toBeOnTheScreen();
});

test('a note opens with no content at all', async () => {
  const { restartApp } = await launchWithNote({ path: 'settings', isOnline: false });
  await pressControl('button', 'Clear cached content');
  await pressControl('button', 'Clear');

  await restartApp({ path: 'notes', isOnline: false });

  expect(screen.getByText(NOTE)).toBeOnTheScreen();
});

test('shares the notes as text', async () => {
  const { services } = await launchWithNote();

  await pressControl('button', 'Share notes');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    `Midface anatomy\nFri 4 Dec, 09:00 Cairo time\n\n${NOTE}`,
  );
});

test('Undo restores a deleted note', async () => {
  await launchWithNote();
  await pressControl('button', 'Delete note on Midface anatomy');
  expect(screen.queryByText(NOTE)).not.toBeOnTheScreen();

  await pressControl('button', 'Undo');

  expect(screen.getByText(NOTE)).toBeOnTheScreen();
});
