import { fireEvent, screen } from '@testing-library/react-native';

import {
  createDeferredReply,
  createErrorReply,
  createRegistration,
  createSignedInStorage,
  launchSignedIn,
  launchSignedOut,
  logOut,
  queryQrCode,
  signIn,
} from '../../test/account';
import storedAccountV1 from '../../test/fixtures/storedAccountV1.json';
import { advanceTime, flushPendingWork, pressControl, setAppState } from '../../test/launchApp';
import { createMemoryStorage } from '../../test/testServices';
import { SECOND_MS, sleep } from '../../util/time/durations';

const STORAGE_ERROR = new Error('storage is unavailable');

function waitForStorageRetries() {
  return advanceTime(SECOND_MS);
}

/** Makes every call of the Jest mock `method` reject, and returns a function that undoes this. */
function failCalls(method) {
  const implementation = method.getMockImplementation();
  method.mockRejectedValue(STORAGE_ERROR);
  return () => method.mockImplementation(implementation);
}

/** Makes the calls of the Jest mock `method` reject for `failingKey` only. */
function failCallsForKey(method, failingKey) {
  const implementation = method.getMockImplementation();
  method.mockImplementation((key, value) =>
    key === failingKey ? Promise.reject(STORAGE_ERROR) : implementation(key, value),
  );
}

function delayCalls(method, delayMs) {
  const implementation = method.getMockImplementation();
  method.mockImplementation((key, value) => sleep(delayMs).then(() => implementation(key, value)));
}

describe('reading the account', () => {
  test('format version 1 opens with its badge and its token', async () => {
    const storages = { storage: createMemoryStorage(), secureStorage: createMemoryStorage() };
    for (const [name, { values }] of Object.entries(storages)) {
      Object.entries(storedAccountV1[name]).forEach(([key, value]) => values.set(key, value));
    }

    const { server } = await launchSignedOut(storages);

    expect(queryQrCode()).toBeOnTheScreen();
    expect(screen.getByText('Dr Tarek Aziz')).toBeOnTheScreen();
    expect(screen.getByText('Checked in 08:42 Cairo time')).toBeOnTheScreen();
    expect(server.getRegistration).toHaveBeenCalledWith('Bearer stored-token', expect.anything());
  });

  test('slow storage shows no sign-in form before the badge', async () => {
    const storages = await createSignedInStorage();
    delayCalls(storages.secureStorage.getItem, 8 * SECOND_MS);
    await launchSignedIn(storages);
    expect(screen.getByLabelText('Opening your badge')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Email')).not.toBeOnTheScreen();

    await advanceTime(8 * SECOND_MS);

    expect(queryQrCode()).toBeOnTheScreen();
  });

  test('a read that throws once is repeated', async () => {
    const storages = await createSignedInStorage();
    storages.secureStorage.getItem.mockRejectedValueOnce(STORAGE_ERROR);

    await launchSignedIn({ ...storages, isOnline: false });
    await waitForStorageRetries();

    expect(queryQrCode()).toBeOnTheScreen();
  });

  test.each([
    ['Retry', () => pressControl('button', 'Retry')],
    ['a return to the app', () => setAppState('background').then(() => setAppState('active'))],
  ])('a read that keeps throwing is no logout, and %s repeats it', async (_, retryRead) => {
    const storages = await createSignedInStorage();
    const restoreReads = failCalls(storages.secureStorage.getItem);
    await launchSignedIn({ ...storages, isOnline: false });
    await waitForStorageRetries();
    expect(screen.getByText("Couldn't open your badge")).toBeOnTheScreen();

    restoreReads();
    await retryRead();

    expect(queryQrCode()).toBeOnTheScreen();
  });

  test('storage that never reads again still allows a sign-in', async () => {
    const storages = await createSignedInStorage();
    failCalls(storages.secureStorage.getItem);
    await launchSignedIn(storages);
    await waitForStorageRetries();

    await pressControl('button', 'Sign in again');
    await signIn();

    expect(queryQrCode()).toBeOnTheScreen();
  });

  test('a corrupt token keeps the badge and offers to sign in again', async () => {
    const storages = await createSignedInStorage();
    storages.secureStorage.values.set('account.token', '{"vers');

    await launchSignedIn(storages);

    expect(queryQrCode()).toBeOnTheScreen();
    expect(screen.getByText(/Sign in again/)).toBeOnTheScreen();
  });

  test('a corrupt badge is downloaded again with the stored token', async () => {
    const storages = await createSignedInStorage();
    storages.secureStorage.values.set('account.badge', '{"version":1,"fullName":7}');

    await launchSignedIn(storages);

    expect(queryQrCode()).toBeOnTheScreen();
  });
});

test('the badge outlives "Clear cached content"', async () => {
  const { restartApp } = await launchSignedIn({ path: 'settings' });
  await pressControl('button', 'Clear cached content');
  await pressControl('button', 'Clear');

  await restartApp({ path: 'badge', isOnline: false });

  expect(queryQrCode()).toBeOnTheScreen();
});

describe('reinstall', () => {
  test('deletes the account that the keychain kept', async () => {
    const { services } = await launchSignedIn({ storage: createMemoryStorage() });

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
    expect(services.secureStorage.values.size).toBe(0);
  });

  test('is not assumed when the install marker fails to read', async () => {
    const storages = await createSignedInStorage();
    failCallsForKey(storages.storage.getItem, 'account.installMarker');

    await launchSignedIn({ ...storages, isOnline: false });
    await waitForStorageRetries();

    expect(queryQrCode()).toBeOnTheScreen();
  });
});

describe('saving the account', () => {
  test.each([
    ['secureStorage', 'account.badge'],
    ['secureStorage', 'account.token'],
    ['storage', 'account.installMarker'],
  ])('a failed write to %s of %s is shown above the badge', async (storageName, key) => {
    const { services } = await launchSignedOut();
    failCallsForKey(services[storageName].setItem, key);

    await signIn();
    await waitForStorageRetries();

    expect(screen.getByText(/Couldn't save your badge/)).toBeOnTheScreen();
    expect(queryQrCode()).toBeOnTheScreen();
  });

  test('pressing the warning saves the badge once storage has space', async () => {
    const { services, restartApp } = await launchSignedOut();
    const restoreWrites = failCalls(services.secureStorage.setItem);
    await signIn();
    await waitForStorageRetries();
    restoreWrites();

    await pressControl('button', /Couldn't save your badge/);
    expect(screen.queryByText(/Couldn't save your badge/)).not.toBeOnTheScreen();

    await restartApp({ isOnline: false });
    expect(queryQrCode()).toBeOnTheScreen();
  });
});

describe('logout', () => {
  test.each(['badge', 'settings'])('from %s deletes the token and the badge', async (path) => {
    const { services } = await launchSignedIn({ path });

    await logOut();

    expect(services.secureStorage.values.size).toBe(0);
    expect(screen.queryByRole('button', { name: /Log out/ })).not.toBeOnTheScreen();
  });

  test('keeps stars and notes', async () => {
    const app = await launchSignedIn({ path: 'sessions/anatomy' });
    await pressControl('checkbox', 'Add to My agenda');
    fireEvent.changeText(screen.getByLabelText('My note'), 'Aspirate first');
    await app.restartApp({ path: 'badge' });

    await logOut();
    await app.restartApp();

    expect(screen.getByRole('checkbox', { name: 'In My agenda' })).toBeChecked();
    expect(screen.getByLabelText('My note')).toHaveDisplayValue('Aspirate first');
  });

  test('can be cancelled', async () => {
    const { services } = await launchSignedIn();
    await pressControl('button', 'Log out');

    await pressControl('button', 'Cancel');

    expect(queryQrCode()).toBeOnTheScreen();
    expect(services.secureStorage.values.size).toBe(2);
  });

  test('a failed deletion is shown, and Retry completes it', async () => {
    const { services } = await launchSignedIn();
    const restoreDeletions = failCalls(services.secureStorage.removeItem);
    await logOut();
    await waitForStorageRetries();
    expect(screen.getByText("Couldn't remove your badge from this phone")).toBeOnTheScreen();
    expect(queryQrCode()).toBeOnTheScreen();

    restoreDeletions();
    await pressControl('button', 'Retry');

    expect(services.secureStorage.values.size).toBe(0);
  });

  test('during a refresh is not undone by the reply', async () => {
    const { server, services } = await launchSignedIn();
    const refresh = createDeferredReply();
    server.getRegistration.mockImplementationOnce(refresh.reply);
    await pressControl('button', 'Refresh badge');
    await logOut();

    refresh.resolve([200, createRegistration()]);
    await flushPendingWork();

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
    expect(services.secureStorage.values.size).toBe(0);
  });

  test('during a slow write is not undone by that write or by a poll', async () => {
    const { services } = await launchSignedIn();
    delayCalls(services.secureStorage.setItem, 6 * SECOND_MS);
    await pressControl('button', 'Refresh badge');

    await logOut();
    await advanceTime(30 * SECOND_MS);

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
    expect(services.secureStorage.values.size).toBe(0);
  });

  test.each([
    ['200', [200, createRegistration()]],
    ['401', createErrorReply(401, 'unauthorized')],
    ['404', createErrorReply(404, 'registration_not_found')],
  ])("a late %s does not affect the next person's account", async (_, lateReply) => {
    const { server, services } = await launchSignedIn();
    const refresh = createDeferredReply();
    server.getRegistration.mockImplementationOnce(refresh.reply);
    await pressControl('button', 'Refresh badge');
    await logOut();
    server.registration = createRegistration({ fullName: 'Dr Tarek Aziz' });
    await signIn('tarek@example.com');
    const expectedValues = new Map(services.secureStorage.values);

    refresh.resolve(lateReply);
    await flushPendingWork();

    expect(screen.getByText('Dr Tarek Aziz')).toBeOnTheScreen();
    expect(screen.queryByText(/Sign in again|Registration not found/)).not.toBeOnTheScreen();
    expect(services.secureStorage.values).toEqual(expectedValues);
  });
});
