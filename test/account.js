// Every person here is fictional.
import { fireEvent, screen } from '@testing-library/react-native';

import { writeStoredAccount } from '../util/account/accountStorage';
import { flushPendingWork, launchApp, pressControl } from './launchApp';
import { createTestServer } from './testServer';
import { createMemoryStorage } from './testServices';

export const SIGN_IN_CODE = '481926';
export const TOKEN = 'attendee-token';
export const PORTAL_PAGE = '<html><body>Welcome to the venue Wi-Fi</body></html>';

/** @returns {import('../util/api/apiTypes').components['schemas']['Registration']} */
export function createRegistration(fields) {
  return {
    registrationId: 'REG-20418',
    badgeCode: '730164829573016482482915',
    fullName: 'Dr Nadia Hassan',
    email: 'nadia@example.com',
    category: 'Physician',
    products: ['congress', 'masterclass'],
    status: 'confirmed',
    attendance: [],
    ...fields,
  };
}

export function createErrorReply(status, code, headers) {
  return [status, { code, message: 'The request was refused.', details: [] }, headers];
}

/** Returns a mock `reply` function and `resolve`, which completes every request that it received. */
export function createDeferredReply() {
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { reply: () => promise, resolve };
}

/**
 * A test server with the account routes. Assign `registration` (null for none), or program the Jest
 * mocks `requestCode`, `verifyCode` and `getRegistration`, which return axios mock replies.
 */
export function createAccountServer(registration = createRegistration()) {
  const server = Object.assign(createTestServer(), {
    registration,
    requestCode: jest.fn(() => [202]),
    verifyCode: jest.fn(({ code }) =>
      code === SIGN_IN_CODE ? [200, { token: TOKEN }] : createErrorReply(401, 'invalid_code'),
    ),
    getRegistration: jest.fn((authorization) => {
      if (authorization !== `Bearer ${TOKEN}`) return createErrorReply(401, 'unauthorized');
      if (!server.registration) return createErrorReply(404, 'registration_not_found');
      return [200, server.registration];
    }),
  });

  server.mock
    .onPost('/auth/request-code')
    .reply(({ data }) => server.requestCode(JSON.parse(data)));
  server.mock.onPost('/auth/verify').reply(({ data }) => server.verifyCode(JSON.parse(data)));
  server.mock
    .onGet('/registration')
    .reply((config) => server.getRegistration(config.headers.Authorization, config));
  return server;
}

/** Returns the `storage` and `secureStorage` of a phone that holds an account. */
export async function createSignedInStorage({
  registration = createRegistration(),
  token = TOKEN,
} = {}) {
  const storages = { storage: createMemoryStorage(), secureStorage: createMemoryStorage() };
  const badge = { ...registration, syncedAt: '2026-12-03T19:14:00.000Z' };
  await writeStoredAccount(storages, { token, badge });
  return storages;
}

/** Launches on the Badge tab with no account. Options go to `launchApp`. */
export function launchSignedOut(options) {
  return launchApp({ path: 'badge', server: options?.server ?? createAccountServer(), ...options });
}

/** Launches on the Badge tab with a stored account. Other options go to `launchApp`. */
export async function launchSignedIn({ registration, token, ...options } = {}) {
  return launchApp({
    path: 'badge',
    server: options.server ?? createAccountServer(registration),
    ...(await createSignedInStorage({ registration, token })),
    ...options,
  });
}

export async function submitEmail(email = 'nadia@example.com') {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressControl('button', 'Send code');
}

export async function enterCode(text = SIGN_IN_CODE) {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), text);
  await flushPendingWork();
}

export async function signIn(email) {
  await submitEmail(email);
  await enterCode();
}

/** Presses the last button named `name`: that of a dialog or a toast, if the screen has one too. */
export async function pressTopmostButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await flushPendingWork();
}

export async function logOut() {
  await pressControl('button', /^Log out/);
  await pressTopmostButton('Log out');
}

export function queryQrCode() {
  return screen.queryByRole('img', { name: 'Badge QR code' });
}
