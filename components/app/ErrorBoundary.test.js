import { screen } from '@testing-library/react-native';

import { flushPendingWork, launchApp, press, setAppState } from '../../test/launchApp';
import { createTestServer } from '../../test/testServer';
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

/** Stars a session, then restarts on Visit with a cached hotel that throws when it renders. */
async function launchWithDamagedCache() {
  const app = await launchApp({ path: 'agenda', server: createTestServer(createVisitContent()) });
  await press('checkbox', /Midface anatomy/);
  await setAppState('background');

  const { values } = app.services.storage;
  const storedContent = JSON.parse(values.get(CONTENT_KEY));
  storedContent.document.hotels = [null];
  values.set(CONTENT_KEY, JSON.stringify(storedContent));
  return app.restart({ path: 'visit' });
}

test('Try again renders the screen after a transient error', async () => {
  const NativeMap = jest.fn(() => {
    throw new Error('map failed to mount');
  });
  await launchApp({ path: 'visit', NativeMap });
  expect(screen.getByText(FALLBACK_TITLE)).toBeOnTheScreen();
  NativeMap.mockImplementation(() => null);

  await press('button', 'Try again');

  expect(screen.getByText('Enter by the east gate.')).toBeOnTheScreen();
});

test('Reload the programme replaces cached content that throws', async () => {
  await launchWithDamagedCache();
  await press('button', 'Try again');
  expect(screen.getByText(FALLBACK_TITLE)).toBeOnTheScreen();

  await press('button', 'Reload the programme');
  await flushPendingWork();

  expect(screen.getByRole('button', { name: /Garden Hotel/ })).toBeOnTheScreen();
});

test('Reload the programme keeps the stars and the secure storage', async () => {
  const { services } = await launchWithDamagedCache();
  services.secureStorage.removeItem.mockClear();

  await press('button', 'Reload the programme');
  await press('button', 'Agenda');

  expect(screen.getByRole('checkbox', { name: /Midface anatomy/ })).toBeChecked();
  expect(services.secureStorage.removeItem).not.toHaveBeenCalled();
});

test('offline, Reload the programme returns to the tabs', async () => {
  const { services } = await launchWithDamagedCache();
  await services.network.setIsOnline(false);

  await press('button', 'Reload the programme');

  expect(screen.queryByText(FALLBACK_TITLE)).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Badge')).toBeOnTheScreen();
});

test('a newer content version replaces the fallback', async () => {
  const { publish } = await launchWithDamagedCache();

  await publish(createVisitContent({ contentVersion: 2 }));

  expect(screen.getByRole('button', { name: /Garden Hotel/ })).toBeOnTheScreen();
});
