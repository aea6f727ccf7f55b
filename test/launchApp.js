import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import App from '../App';
import { LINK_PREFIX } from '../util/links/deepLinks';
import { createTestServer } from './testServer';
import { createTestServices } from './testServices';

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});

afterEach(() => {
  jest.clearAllTimers();
});

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending promises, storage writes and animation frames finish. */
export async function flushPendingWork() {
  await advanceTime(20);
  await advanceTime(20);
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
  await flushPendingWork();
}

/** Presses the control with this accessible role and name. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushPendingWork();
}

/** Types `query` into the screen's search field and waits for the debounce. */
export async function searchFor(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime(200);
  await flushPendingWork();
}

/**
 * Renders the whole app on fake timers, opened at the deep link `path`.
 *
 * @param {object} [options] Other options go to `createTestServices`.
 * @param {string} [options.path]
 * @param {ReturnType<typeof createTestServer>} [options.server]
 * @returns The `server`, the `services`, `publishContent(content)`, which also syncs, and
 *   `restartApp(options)`, which launches again on the same storage.
 */
export async function launchApp({ path = '', server = createTestServer(), ...options } = {}) {
  const services = createTestServices(options);
  server.isReachable = services.network.getIsOnline;
  Linking.getInitialURL.mockResolvedValue(LINK_PREFIX + path);
  render(<App services={services} />);
  await flushPendingWork();
  await flushPendingWork();

  async function publishContent(content) {
    server.content = content;
    await setAppState('background');
    await setAppState('active');
  }

  async function restartApp(restartOptions) {
    await setAppState('background');
    screen.unmount();
    await setAppState('active');
    const { storage, secureStorage } = services;
    return launchApp({ path, server, now: options.now, storage, secureStorage, ...restartOptions });
  }

  return { server, services, publishContent, restartApp };
}
