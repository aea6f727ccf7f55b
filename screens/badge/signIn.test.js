import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import {
  createAccountServer,
  createDeferredReply,
  createErrorReply,
  createRegistration,
  enterCode,
  launchSignedIn,
  launchSignedOut,
  PORTAL_PAGE,
  pressTopmostButton,
  queryQrCode,
  SIGN_IN_CODE,
  signIn,
  submitEmail,
  TOKEN,
} from '../../test/account';
import { advanceTime, flushPendingWork, pressControl, setAppState } from '../../test/launchApp';
import { SECOND_MS } from '../../util/time/durations';

const WRONG_CODE = '000000';

describe('email step', () => {
  test('sends a trimmed, lower-case address and shows it on the code step', async () => {
    const { server } = await launchSignedOut();

    await submitEmail(' Nadia@Example.com ');

    expect(server.requestCode).toHaveBeenCalledWith({ email: 'nadia@example.com' });
    expect(screen.getByText('nadia@example.com')).toBeOnTheScreen();
  });

  test('refuses a malformed address without a request', async () => {
    const { server } = await launchSignedOut();

    await submitEmail('nadia@example');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
    expect(server.requestCode).not.toHaveBeenCalled();
  });

  test("shows the server's refusal of an address beside the field", async () => {
    const { server } = await launchSignedOut();
    server.requestCode.mockReturnValueOnce(createErrorReply(422, 'invalid_email'));

    await submitEmail('nadia@example..com');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
  });

  test('with no network, says that the desk can find the attendee by name', async () => {
    await launchSignedOut({ isOnline: false });

    expect(screen.getByText(/needs an internet.*the desk can find you by name/)).toBeOnTheScreen();
  });

  test('a network error shows a toast whose Retry sends the code', async () => {
    const { server } = await launchSignedOut();
    server.requestCode.mockRejectedValueOnce(new Error('Network Error'));
    await submitEmail();
    expect(screen.getByText("Couldn't connect")).toBeOnTheScreen();

    await pressControl('button', 'Retry');

    expect(screen.getByText('Check your email')).toBeOnTheScreen();
  });

  test("a captive portal's 200 does not count as a sent code", async () => {
    const { server } = await launchSignedOut();
    server.requestCode.mockReturnValueOnce([200, PORTAL_PAGE]);

    await submitEmail();

    expect(screen.getByText("Couldn't connect")).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('nadia@example.com');
  });

  test.each([
    ['mail_unavailable', /We can't send codes right now/],
    ['service_unavailable', /Sign-in is unavailable right now/],
  ])('explains a 503 %s', async (code, expectedMessage) => {
    const { server } = await launchSignedOut();
    server.requestCode.mockReturnValueOnce(createErrorReply(503, code));

    await submitEmail();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a 429 opens the code step for the earlier code and counts down Retry-After', async () => {
    const { server } = await launchSignedOut();
    server.requestCode.mockReturnValueOnce(
      createErrorReply(429, 'too_many_code_requests', { 'Retry-After': '125' }),
    );

    await submitEmail();

    expect(screen.getByText(/too soon for another code/)).toBeOnTheScreen();
    expect(screen.getByText('Resend in 2:05')).toBeOnTheScreen();
  });

  test('the tab keeps the name Badge', async () => {
    await launchSignedOut();

    expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Badge')).toHaveTextContent('Badge');
  });
});

describe('code step', () => {
  test('submits on the sixth digit, not before', async () => {
    const { server } = await launchSignedOut();
    await submitEmail();
    await enterCode(SIGN_IN_CODE.slice(0, 5));
    expect(server.verifyCode).not.toHaveBeenCalled();

    await enterCode(SIGN_IN_CODE);

    expect(queryQrCode()).toBeOnTheScreen();
  });

  test('sends Arabic-Indic digits as ASCII', async () => {
    const { server } = await launchSignedOut();
    await submitEmail();

    await enterCode('٤٨١٩٢٦');

    expect(server.verifyCode).toHaveBeenCalledWith({ email: 'nadia@example.com', code: '481926' });
  });

  test("asks for the platform's code autofill", async () => {
    await launchSignedOut();

    await submitEmail();

    const expectedHint = { ios: 'one-time-code', android: 'email-otp' }[Platform.OS];
    expect(screen.getByLabelText('Six-digit code')).toHaveProp('autoComplete', expectedHint);
  });

  test('the button asks for the missing digits', async () => {
    await launchSignedOut();
    await submitEmail();
    await enterCode('48');

    await pressControl('button', 'Get my badge');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter all six digits.');
  });

  test('a wrong code is explained and cleared for another try', async () => {
    await launchSignedOut();
    await submitEmail();

    await enterCode(WRONG_CODE);

    expect(screen.getByRole('alert')).toHaveTextContent('That code is wrong or has expired.');
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  test('the fifth wrong code asks for a new one', async () => {
    await launchSignedOut();
    await submitEmail();

    for (let attempt = 1; attempt <= 5; attempt += 1) await enterCode(WRONG_CODE);

    expect(screen.getByRole('alert')).toHaveTextContent(/Ask for a new code/);
  });

  test('too many attempts says how long to wait', async () => {
    const { server } = await launchSignedOut();
    server.verifyCode.mockReturnValueOnce(
      createErrorReply(429, 'too_many_attempts', { 'Retry-After': '7500' }),
    );

    await signIn();

    expect(screen.getByText('Too many attempts')).toBeOnTheScreen();
    expect(screen.getByText(/Try again in 2 h 5 min/)).toBeOnTheScreen();
  });

  test.each([200, 401])("a captive portal's %i keeps the code for Retry", async (status) => {
    const { server } = await launchSignedOut();
    server.verifyCode.mockReturnValueOnce([status, PORTAL_PAGE]);
    await signIn();
    expect(screen.queryByText(/wrong or has expired/)).not.toBeOnTheScreen();

    await pressControl('button', 'Retry');

    expect(queryQrCode()).toBeOnTheScreen();
  });

  test('offers to resend after 30 seconds, then counts down again', async () => {
    const { server } = await launchSignedOut();
    await submitEmail();
    expect(screen.getByText('Resend in 0:30')).toBeOnTheScreen();

    await advanceTime(31 * SECOND_MS);
    await pressControl('button', 'Resend code');

    expect(server.requestCode).toHaveBeenCalledTimes(2);
    expect(screen.getByText('Resend in 0:30')).toBeOnTheScreen();
  });

  test('keeps its digits while the user is in the mail app', async () => {
    await launchSignedOut();
    await submitEmail();
    await enterCode('481');

    await setAppState('background');
    await advanceTime(20 * SECOND_MS);
    await setAppState('active');

    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('481');
    expect(screen.getByText('Resend in 0:10')).toBeOnTheScreen();
  });

  test('a reply that arrives after "Use another email" signs nobody in', async () => {
    const { server, services } = await launchSignedOut();
    const verification = createDeferredReply();
    server.verifyCode.mockImplementationOnce(verification.reply);
    await signIn();
    await pressControl('button', 'Use another email');

    verification.resolve([200, { token: TOKEN }]);
    await flushPendingWork();

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('nadia@example.com');
    expect(services.secureStorage.values.size).toBe(0);
  });

  test("the platform's back action returns to the email step", async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchSignedOut();
    await submitEmail();

    if (Platform.OS === 'android') await act(async () => addBackListener.mock.lastCall[1]());
    else await pressControl('button', 'Back');

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });
});

describe('after an accepted code', () => {
  test('the badge opens offline after a restart', async () => {
    const { restartApp } = await launchSignedOut();
    await signIn();

    await restartApp({ isOnline: false });

    expect(queryQrCode()).toBeOnTheScreen();
  });

  test('the token and the badge stay out of ordinary storage', async () => {
    const { services } = await launchSignedOut();

    await signIn();
    await setAppState('background');

    const storedText = [...services.storage.values.values()].join();
    expect(storedText).not.toMatch(new RegExp(`${TOKEN}|${createRegistration().badgeCode}|nadia`));
  });

  test('a failed registration request is retried without a new code', async () => {
    const { server } = await launchSignedOut();
    server.getRegistration.mockRejectedValueOnce(new Error('Network Error'));
    await signIn();
    expect(screen.getByText("Couldn't get your badge")).toBeOnTheScreen();

    await pressTopmostButton('Retry');

    expect(queryQrCode()).toBeOnTheScreen();
    expect(server.verifyCode).toHaveBeenCalledTimes(1);
  });

  test("a captive portal's 404 is not reported as a missing registration", async () => {
    const { server } = await launchSignedOut();
    server.getRegistration.mockReturnValueOnce([404, PORTAL_PAGE]);

    await signIn();

    expect(screen.getByText("Couldn't get your badge")).toBeOnTheScreen();
  });

  test('an address with no registration is told so, and nothing is stored', async () => {
    const { services } = await launchSignedOut({ server: createAccountServer(null) });

    await signIn();

    expect(screen.getByText('No registration found for this email')).toBeOnTheScreen();
    expect(services.secureStorage.values.size).toBe(0);
  });

  test('"Check again" finds a new registration without a new code', async () => {
    const { server } = await launchSignedOut({ server: createAccountServer(null) });
    await signIn();
    server.registration = createRegistration();

    await pressControl('button', 'Check again');

    expect(queryQrCode()).toBeOnTheScreen();
  });
});

describe('invitation on Home', () => {
  const beforeEvent = { path: '', now: '2026-11-22T09:00:00+02:00' };

  test('leads a guest to sign-in', async () => {
    await launchSignedOut(beforeEvent);

    await pressControl('button', /Get your badge before you travel/);

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });

  test('is absent for a badge holder', async () => {
    await launchSignedIn(beforeEvent);

    expect(screen.getByText('Up next')).toBeOnTheScreen();
    expect(screen.queryByText('Get your badge before you travel')).not.toBeOnTheScreen();
  });
});
