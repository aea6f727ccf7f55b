import { fireEvent, screen } from '@testing-library/react-native';

import { createAccountServer, launchSignedIn } from '../../test/account';
import { flushPendingWork, launchApp, pressControl, setAppState } from '../../test/launchApp';
import { createVisitContent } from '../../test/visitContent';

const FALLBACK_TITLE = 'Something went wrong';
const CONTENT_KEY = 'persist:content';

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  console.error.mockRestore();
});

/** A tab's role differs between the platforms. */
async function openTab(name) {
  fireEvent.press(screen.getByLabelText(name));
  await flushPendingWork();
}

/** Signs in, stars a session and restarts on Visit with a cached hotel that throws when it renders. */
async function launchWithDamagedCache() {
  const server = Object.assign(createAccountServer(), { content: createVisitContent() });
  const app = await launchSignedIn({ path: 'agenda', server });
  await pressControl('checkbox', /Midface anatomy/);
  await setAppState('background');

  const { values } = app.services.storage;
  const storedContent = JSON.parse(values.get(CONTENT_KEY));
  storedContent.document.hotels = [null];
  values.set(CONTENT_KEY, JSON.stringify(storedContent));
  return app.restartApp({ path: 'visit' });
}

test('Try again renders the screen after a transient error', async () => {
  const NativeMap = jest.fn(() => {
    throw new Error('map failed to mount');
  });
  await launchApp({ path: 'visit', NativeMap });
  expect(screen.getByText(FALLBACK_TITLE)).toBeOnTheScreen();
  NativeMap.mockImplementation(() => null);

  await pressControl('button', 'Try again');

  expect(screen.getByText('Enter by the east gate.')).toBeOnTheScreen();
});

test('Reload the programme replaces cached content that throws', async () => {
  await launchWithDamagedCache();
  await pressControl('button', 'Try again');
  expect(screen.getByText(FALLBACK_TITLE)).toBeOnTheScreen();

  await pressControl('button', 'Reload the programme');
  await flushPendingWork();

  expect(screen.getByRole('button', { name: /Garden Hotel/ })).toBeOnTheScreen();
});

test('Reload the programme keeps the stars', async () => {
  await launchWithDamagedCache();

  await pressControl('button', 'Reload the programme');
  await openTab('Agenda');

  expect(screen.getByRole('checkbox', { name: /Midface anatomy/ })).toBeChecked();
});

test('offline, Reload the programme keeps the badge', async () => {
  const { services } = await launchWithDamagedCache();
  await services.network.setIsOnline(false);

  await pressControl('button', 'Reload the programme');
  await openTab('Badge');

  expect(screen.getByText('Dr Nadia Hassan')).toBeOnTheScreen();
});

test('the badge opens while another tab shows the fallback', async () => {
  await launchWithDamagedCache();
  expect(screen.getByText(FALLBACK_TITLE)).toBeOnTheScreen();

  await openTab('Badge');

  expect(screen.getByText('Dr Nadia Hassan')).toBeOnTheScreen();
});

test('a newer content version replaces the fallback', async () => {
  const { publishContent } = await launchWithDamagedCache();

  await publishContent(createVisitContent({ contentVersion: 2 }));

  expect(screen.getByRole('button', { name: /Garden Hotel/ })).toBeOnTheScreen();
});
