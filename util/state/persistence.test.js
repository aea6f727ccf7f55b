import { screen } from '@testing-library/react-native';

import { createChangedContent } from '../../test/content';
import storedState from '../../test/fixtures/storedStateV1.json';
import { advanceTime, flushPendingWork, launchApp, pressControl } from '../../test/launchApp';
import { createTestServer } from '../../test/testServer';
import { createMemoryStorage } from '../../test/testServices';
import { sleep } from '../time/durations';

const path = 'agenda';
const STARS_KEY = 'persist:personal';
const NOTE_TEXT = 'Ask about cannula size';
const RETRY_DURATION_MS = 500;

/** Returns a storage that holds what release 1.0 writes, with "Midface anatomy" starred. */
function createFilledStorage() {
  const storage = createMemoryStorage();
  for (const [key, value] of Object.entries(storedState)) {
    storage.values.set(key, JSON.stringify(value));
  }
  return storage;
}

/** Makes the next `failureCount` reads of `failingKey` reject. */
function failReads(storage, failingKey, failureCount = Infinity) {
  let remainingCount = failureCount;
  storage.getItem.mockImplementation(async (key) => {
    if (key === failingKey && remainingCount-- > 0) throw new Error(`cannot read ${key}`);
    return storage.values.get(key) ?? null;
  });
}

async function launchAndWait(options, durationMs = RETRY_DURATION_MS) {
  const app = await launchApp({ path, ...options });
  await advanceTime(durationMs);
  await flushPendingWork();
  return app;
}

const getStar = (title) => screen.getByRole('checkbox', { name: `Star ${title}` });

describe('format version 1', () => {
  test('opens its content and stars', async () => {
    await launchApp({ path, storage: createFilledStorage(), isOnline: false });

    expect(getStar('Midface anatomy')).toBeChecked();
  });

  test('opens its notes', async () => {
    await launchApp({ path: 'notes', storage: createFilledStorage(), isOnline: false });

    expect(screen.getByText(NOTE_TEXT)).toBeOnTheScreen();
  });

  test('opens its settings', async () => {
    await launchApp({ path: 'settings', storage: createFilledStorage(), isOnline: false });

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});

test('a launch does not rewrite unchanged content', async () => {
  const storage = createFilledStorage();

  await launchApp({ path, storage });

  expect(storage.setItem).not.toHaveBeenCalledWith('persist:content', expect.anything());
});

test('a read that takes a minute keeps the stars', async () => {
  const storage = createFilledStorage();
  storage.getItem.mockImplementation(async (key) => {
    if (key === STARS_KEY) await sleep(60_000);
    return storage.values.get(key) ?? null;
  });

  await launchAndWait({ storage }, 60_000);

  expect(getStar('Midface anatomy')).toBeChecked();
});

test('a read that throws once keeps the stars', async () => {
  const storage = createFilledStorage();
  failReads(storage, STARS_KEY, 1);

  await launchAndWait({ storage });

  expect(getStar('Midface anatomy')).toBeChecked();
});

test('unreadable stars are reported and never overwritten', async () => {
  const storage = createFilledStorage();
  failReads(storage, STARS_KEY);
  await launchAndWait({ storage });

  await pressControl('checkbox', 'Star Lip rejuvenation');

  expect(screen.getByText(/^Couldn't open your stars and notes/)).toBeOnTheScreen();
  expect(JSON.parse(storage.values.get(STARS_KEY))).toEqual(storedState[STARS_KEY]);
});

test('unreadable content is downloaded and stored again', async () => {
  const storage = createFilledStorage();
  failReads(storage, 'persist:content');

  await launchAndWait({ storage });

  expect(storage.setItem).toHaveBeenCalledWith(
    'persist:content',
    expect.stringContaining('Midface anatomy'),
  );
});

test.each(['{"document":{"eve', '{"document":{"sessions":7}}', 'null'])(
  'corrupt content %s is replaced, with the stars kept',
  async (corruptText) => {
    const storage = createFilledStorage();
    storage.values.set('persist:content', corruptText);

    await launchApp({ path, storage });

    expect(getStar('Midface anatomy')).toBeChecked();
  },
);

test.each(['{"stars":[{"sess', '{"stars":[null],"notes":[]}'])(
  'corrupt stars %s are backed up, and new stars are kept',
  async (corruptText) => {
    const storage = createFilledStorage();
    storage.values.set(STARS_KEY, corruptText);
    const { restartApp } = await launchApp({ path, storage });

    await pressControl('checkbox', 'Star Lip rejuvenation');
    await restartApp();

    expect(storage.values.get(`${STARS_KEY}:corrupt`)).toBe(corruptText);
    expect(getStar('Lip rejuvenation')).toBeChecked();
  },
);

test('one corrupt star is reported and does not remove the others', async () => {
  const storage = createFilledStorage();
  const personal = storedState[STARS_KEY];
  storage.values.set(STARS_KEY, JSON.stringify({ ...personal, stars: [{}, ...personal.stars] }));

  await launchApp({ path, storage });

  expect(getStar('Midface anatomy')).toBeChecked();
  expect(screen.getByText("Some of your stars or notes couldn't be read")).toBeOnTheScreen();
});

test('a read that throws once keeps the notes', async () => {
  const storage = createFilledStorage();
  failReads(storage, STARS_KEY, 1);

  await launchAndWait({ storage, path: 'notes' });

  expect(screen.getByText(NOTE_TEXT)).toBeOnTheScreen();
});

test('one corrupt note does not remove the others', async () => {
  const storage = createFilledStorage();
  const personal = storedState[STARS_KEY];
  const notes = [{ sessionId: 'lips', text: 7 }, ...personal.notes];
  storage.values.set(STARS_KEY, JSON.stringify({ ...personal, notes }));

  await launchApp({ path: 'notes', storage });

  expect(screen.getByText(NOTE_TEXT)).toBeOnTheScreen();
});

test('corrupt settings return to their defaults', async () => {
  const storage = createFilledStorage();
  storage.values.set('persist:settings', '{"theme":');

  await launchApp({ path: 'settings', storage });

  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});

test('a write that throws once is repeated', async () => {
  const { services, restartApp } = await launchApp({ path });
  services.storage.setItem.mockRejectedValueOnce(new Error('database is locked'));

  await pressControl('checkbox', 'Star Lip rejuvenation');
  await advanceTime(RETRY_DURATION_MS);
  await restartApp();

  expect(getStar('Lip rejuvenation')).toBeChecked();
});

describe('with full storage', () => {
  let errorSpy;

  // redux-persist logs each failed write.
  beforeEach(() => {
    errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  afterEach(() => {
    errorSpy.mockRestore();
  });

  async function starWithFullStorage() {
    const app = await launchApp({ path, storage: createFilledStorage() });
    const { setItem } = app.services.storage;
    const writeValue = setItem.getMockImplementation();
    setItem.mockRejectedValue(new Error('disk is full'));
    await pressControl('checkbox', 'Star Lip rejuvenation');
    await advanceTime(RETRY_DURATION_MS);
    return { ...app, freeStorage: () => setItem.mockImplementation(writeValue) };
  }

  test('the failed save is reported', async () => {
    await starWithFullStorage();

    expect(screen.getByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
  });

  test('the star is saved when the app is next left with space available', async () => {
    const { freeStorage, restartApp } = await starWithFullStorage();

    freeStorage();
    await restartApp();

    expect(getStar('Lip rejuvenation')).toBeChecked();
  });

  test('a download that cannot be saved leaves the stored content, stars and notes', async () => {
    const storage = createFilledStorage();
    const storedValues = new Map(storage.values);
    storage.setItem.mockRejectedValue(new Error('disk is full'));
    const server = createTestServer(createChangedContent('anatomy', { title: 'Midface layers' }));

    await launchAndWait({ storage, server });

    expect(getStar('Midface layers')).toBeChecked();
    expect(screen.getByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
    expect(storage.values).toEqual(storedValues);
  });
});
