import { fireEvent, screen } from '@testing-library/react-native';

import {
  createErrorReply,
  createRegistration,
  launchSignedIn,
  PORTAL_PAGE,
  queryQrCode,
  signIn,
} from '../../test/account';
import { getEventTime } from '../../test/content';
import { advanceTime, flushPendingWork, pressControl, setAppState } from '../../test/launchApp';
import { stallUntilAborted } from '../../test/testServer';
import { REQUEST_TIMEOUT_MS } from '../../util/api/apiClient';
import { MINUTE_MS, SECOND_MS } from '../../util/time/durations';

const BEFORE_EVENT = '2026-12-03T22:00:00+02:00';
const CHECKED_IN = createRegistration({
  attendance: [{ day: 1, checkedInAt: getEventTime(1, '08:42') }],
});

async function openTab(name) {
  fireEvent.press(screen.getAllByLabelText(name).at(-1));
  await flushPendingWork();
}

describe('content', () => {
  test('a confirmed badge opens with no network and no cached content', async () => {
    await launchSignedIn({ registration: CHECKED_IN, isOnline: false });

    expect(queryQrCode()).toBeOnTheScreen();
    for (const text of [
      'Dr Nadia Hassan',
      'Physician',
      'REG-20418',
      'Confirmed',
      'Congress',
      'Advanced masterclass',
      'Checked in 08:42 Cairo time',
      'Not checked in yet',
      'Synced Thu 3 Dec, 21:14 Cairo time',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test.each([
    ['pending_payment', 'Payment pending — complete on the registration website'],
    ['cancelled', 'Registration cancelled'],
    ['status_from_a_newer_server', 'Registration not confirmed'],
  ])('status %s shows its message and no QR code', async (status, expectedMessage) => {
    await launchSignedIn({ registration: createRegistration({ status }) });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText('Dr Nadia Hassan')).toBeOnTheScreen();
    expect(queryQrCode()).not.toBeOnTheScreen();
  });

  test('a product from a newer server is listed by its kind', async () => {
    const products = ['congress', 'gala_dinner'];
    await launchSignedIn({ registration: createRegistration({ products }) });

    expect(screen.getByText('Gala dinner')).toBeOnTheScreen();
  });
});

describe('display', () => {
  test('is restored on another tab and brightened on return', async () => {
    const { display } = (await launchSignedIn()).services;
    expect(display.brighten).toHaveBeenCalledTimes(1);

    await openTab('Agenda');
    expect(display.restore).toHaveBeenCalledTimes(1);

    await openTab('Badge');
    expect(display.brighten).toHaveBeenCalledTimes(2);
  });

  test.each(['inactive', 'background'])('is restored while the app is %s', async (appState) => {
    const { display } = (await launchSignedIn()).services;

    await setAppState(appState);
    expect(display.restore).toHaveBeenCalledTimes(1);

    await setAppState('active');
    expect(display.brighten).toHaveBeenCalledTimes(2);
  });

  test('is left alone when there is no QR code to scan', async () => {
    const registration = createRegistration({ status: 'pending_payment' });
    const { services } = await launchSignedIn({ registration });

    expect(services.display.brighten).not.toHaveBeenCalled();
  });

  test('a failure to brighten leaves the badge on screen', async () => {
    const rejectCall = () => Promise.reject(new Error('brightness is unavailable'));
    await launchSignedIn({ display: { brighten: rejectCall, restore: rejectCall } });

    expect(queryQrCode()).toBeOnTheScreen();
  });
});

describe('automatic refresh', () => {
  test('runs once on launch', async () => {
    const { server } = await launchSignedIn();

    expect(server.getRegistration).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Synced 08:00 Cairo time')).toBeOnTheScreen();
  });

  test.each([
    ['foreground', () => setAppState('background'), () => setAppState('active')],
    ['reconnect', (network) => network.setIsOnline(false), (network) => network.setIsOnline(true)],
    ['focus', () => openTab('Agenda'), () => openTab('Badge')],
  ])('runs on %s', async (_, suspend, resume) => {
    const { server, services } = await launchSignedIn({ now: BEFORE_EVENT });
    await suspend(services.network);
    server.registration = createRegistration({ status: 'cancelled' });

    await resume(services.network);
    await flushPendingWork();

    expect(screen.getByText('Registration cancelled')).toBeOnTheScreen();
  });

  test('a reconnect does not wait for a request that stalled on the old connection', async () => {
    const { server, services } = await launchSignedIn({ now: BEFORE_EVENT });
    server.getRegistration.mockImplementationOnce((_, config) => stallUntilAborted(config));
    await pressControl('button', 'Refresh badge');
    server.registration = CHECKED_IN;

    await services.network.setIsOnline(false);
    await services.network.setIsOnline(true);
    await flushPendingWork();

    expect(screen.getByText('Checked in 08:42 Cairo time')).toBeOnTheScreen();
  });

  test('shows a scan within 10 seconds on an event day', async () => {
    const { server } = await launchSignedIn();
    server.registration = CHECKED_IN;

    await advanceTime(10 * SECOND_MS);

    expect(screen.getByText('Checked in 08:42 Cairo time')).toBeOnTheScreen();
  });

  test("polls on Day 2 although Day 1's attendance is known", async () => {
    const now = getEventTime(2, '08:00');
    const { server } = await launchSignedIn({ registration: CHECKED_IN, now });
    server.getRegistration.mockClear();

    await advanceTime(30 * SECOND_MS);

    expect(server.getRegistration).toHaveBeenCalledTimes(3);
  });

  test.each([
    ["with today's attendance", { registration: CHECKED_IN }, () => {}],
    ['before the event', { now: BEFORE_EVENT }, () => {}],
    ['with an expired token', { token: 'expired-token' }, () => {}],
    ['offline', { isOnline: false }, () => {}],
    ['on another tab', {}, () => openTab('Agenda')],
    ['in the background', {}, () => setAppState('background')],
  ])('does not poll %s', async (_, options, prepare) => {
    const { server } = await launchSignedIn(options);
    await prepare();
    server.getRegistration.mockClear();

    await advanceTime(MINUTE_MS);

    expect(server.getRegistration).not.toHaveBeenCalled();
  });

  test('fails silently', async () => {
    const { server } = await launchSignedIn();
    server.getRegistration.mockRejectedValue(new Error('Network Error'));

    await advanceTime(10 * SECOND_MS);

    expect(server.getRegistration).toHaveBeenCalledTimes(2);
    expect(screen.queryByText(/Couldn't/)).not.toBeOnTheScreen();
  });
});

describe('failed refresh', () => {
  test.each([
    ["a captive portal's 200", [200, PORTAL_PAGE]],
    ["a captive portal's 401", [401, PORTAL_PAGE]],
    ["a captive portal's 404", [404, PORTAL_PAGE]],
    ['a 404 with another code', createErrorReply(404, 'not_found')],
    ['a 503', createErrorReply(503, 'service_unavailable')],
    ['a reply without a badge code', [200, createRegistration({ badgeCode: undefined })]],
  ])('%s changes nothing', async (_, reply) => {
    const { server, services } = await launchSignedIn();
    const expectedValues = new Map(services.secureStorage.values);
    server.getRegistration.mockReturnValue(reply);

    await pressControl('button', 'Refresh badge');

    expect(screen.getByText("Couldn't refresh your badge")).toBeOnTheScreen();
    expect(queryQrCode()).toBeOnTheScreen();
    expect(services.secureStorage.values).toEqual(expectedValues);
  });

  test('a stalled request times out, and Retry repeats it', async () => {
    const { server } = await launchSignedIn({ now: BEFORE_EVENT });
    server.getRegistration.mockImplementationOnce((_, config) => stallUntilAborted(config));
    await pressControl('button', 'Refresh badge');
    await advanceTime(REQUEST_TIMEOUT_MS);

    await pressControl('button', 'Retry');

    expect(screen.getByText('Your badge is up to date')).toBeOnTheScreen();
  });

  test('offline, Refresh says that the saved badge is shown', async () => {
    await launchSignedIn({ isOnline: false });

    await pressControl('button', 'Refresh badge');

    expect(screen.getByText(/No internet connection/)).toBeOnTheScreen();
  });
});

describe('expired token', () => {
  const token = 'expired-token';

  test('keeps the badge and offers to sign in again', async () => {
    await launchSignedIn({ token });

    expect(queryQrCode()).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Sign in again/ })).toBeOnTheScreen();
  });

  test('leaving the sign-in form returns to the badge', async () => {
    await launchSignedIn({ token });
    await pressControl('button', /Sign in again/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('nadia@example.com');

    await pressControl('button', 'Back');

    expect(queryQrCode()).toBeOnTheScreen();
  });

  test('signing in again stores a token that works after a restart', async () => {
    const { restartApp } = await launchSignedIn({ token });
    await pressControl('button', /Sign in again/);
    await signIn();

    await restartApp();

    expect(queryQrCode()).toBeOnTheScreen();
    expect(screen.queryByText(/Sign in again/)).not.toBeOnTheScreen();
  });
});

describe('deleted registration', () => {
  test('removes the badge and the token after a prompt', async () => {
    const { server, services } = await launchSignedIn();
    server.registration = null;
    await pressControl('button', 'Refresh badge');
    expect(screen.getByText('Registration not found')).toBeOnTheScreen();

    await pressControl('button', 'OK');

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
    expect(services.secureStorage.values.size).toBe(0);
  });

  test('the prompt closes when the organisers restore the registration', async () => {
    const { server } = await launchSignedIn();
    server.registration = null;
    await pressControl('button', 'Refresh badge');

    server.registration = createRegistration();
    await advanceTime(10 * SECOND_MS);

    expect(screen.queryByText('Registration not found')).not.toBeOnTheScreen();
    expect(queryQrCode()).toBeOnTheScreen();
  });
});
