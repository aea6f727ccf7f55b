import { createMemoryStorage } from '../../test/testServices';
import { readStoredAccount, writeStoredAccount } from './accountStorage';

const SECURE_STORE_MAX_BYTES = 2048;

// Every text has the maximum length that the server accepts.
const LARGEST_ACCOUNT = {
  token: 't'.repeat(600),
  badge: {
    registrationId: 'ع'.repeat(100),
    badgeCode: 'ع'.repeat(256),
    fullName: 'ع'.repeat(200),
    email: `${'a'.repeat(242)}@example.com`,
    category: 'ع'.repeat(100),
    products: ['congress', 'cadaveric_course', 'masterclass'],
    status: 'pending_payment',
    attendance: [
      { day: 1, checkedInAt: '2026-12-04T08:42:00.123456+02:00' },
      { day: 2, checkedInAt: '2026-12-05T08:42:00.123456+02:00' },
    ],
    syncedAt: '2026-12-05T06:43:00.000Z',
  },
};

function createStorages() {
  return { storage: createMemoryStorage(), secureStorage: createMemoryStorage() };
}

test('each value of the largest Arabic account fits the secure store', async () => {
  const storages = createStorages();

  await writeStoredAccount(storages, LARGEST_ACCOUNT);

  const values = [...storages.secureStorage.values.values()];
  const byteCounts = values.map((value) => Buffer.byteLength(value));
  expect(byteCounts).toHaveLength(2);
  expect(Math.max(...byteCounts)).toBeLessThan(SECURE_STORE_MAX_BYTES);
});

test('a written account reads back unchanged', async () => {
  const storages = createStorages();

  await writeStoredAccount(storages, LARGEST_ACCOUNT);

  expect(await readStoredAccount(storages)).toEqual(LARGEST_ACCOUNT);
});

test('the loss of ordinary storage keeps an account that an uninstall would have deleted', async () => {
  const storages = createStorages();
  storages.secureStorage.isDeletedOnUninstall = true;
  await writeStoredAccount(storages, LARGEST_ACCOUNT);

  storages.storage.values.clear();

  expect(await readStoredAccount(storages)).toEqual(LARGEST_ACCOUNT);
});

test('the badge is read when only the token is unreadable', async () => {
  jest.useFakeTimers();
  const storages = createStorages();
  await writeStoredAccount(storages, LARGEST_ACCOUNT);
  storages.secureStorage.getItem.mockImplementation(async (key) => {
    if (key === 'account.token') throw new Error('decryption failed');
    return storages.secureStorage.values.get(key);
  });

  const accountPromise = readStoredAccount(storages);
  await jest.runAllTimersAsync();

  expect(await accountPromise).toEqual({ token: null, badge: LARGEST_ACCOUNT.badge });
});

test('a write that throws once is repeated', async () => {
  const storages = createStorages();
  storages.secureStorage.setItem.mockRejectedValueOnce(new Error('keystore is busy'));
  jest.useFakeTimers();

  await Promise.all([writeStoredAccount(storages, LARGEST_ACCOUNT), jest.runAllTimersAsync()]);

  expect(await readStoredAccount(storages)).toEqual(LARGEST_ACCOUNT);
});
