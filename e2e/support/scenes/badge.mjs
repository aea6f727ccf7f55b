import { getButton, openTab } from '../appLocators.mjs';
import { ATTENDEES } from '../fixtures.mjs';
import { requestSignInCode, signIn } from '../signIn.mjs';
import {
  failSecureStorageReads,
  failStorageWrites,
  rejectNextRequest,
  stallRequests,
} from './faults.mjs';

const UNREGISTERED_EMAIL = 'unregistered@example.com';

export async function visitSignInScenes(fixtures, recordScene) {
  const { openApp, page, readSignInCode, setOffline } = fixtures;
  const codeField = page.getByRole('textbox', { name: 'Six-digit code' });
  await openApp('/badge');
  await recordScene('email', 'Get your badge');
  await setOffline(true);
  await requestSignInCode(page, 'nadia@');
  await recordScene('email-invalid-offline', 'Enter an email address like');
  await setOffline(false);

  await requestSignInCode(page, UNREGISTERED_EMAIL);
  const code = await readSignInCode(UNREGISTERED_EMAIL);
  await codeField.fill('481');
  await recordScene('code', 'Check your email');
  await rejectNextRequest(page, '**/auth/verify', { status: 401, code: 'invalid_code' });
  await codeField.pressSequentially('000');
  await recordScene('code-wrong', 'wrong or has expired');

  const abortStalledRequests = await stallRequests(page, '**/registration');
  await codeField.fill(code);
  await recordScene('registration-loading', 'Getting your badge');
  await abortStalledRequests();
  await recordScene('registration-failed', "Couldn't get your badge");
  await getButton(page, 'Retry').last().click();
  await recordScene('registration-missing', 'No registration found');

  await getButton(page, 'Use another email').click();
  const rateLimit = { status: 429, code: 'too_many_code_requests', retryAfterSeconds: 600 };
  await rejectNextRequest(page, '**/auth/request-code', rateLimit);
  await requestSignInCode(page, UNREGISTERED_EMAIL);
  await recordScene('code-rate-limited', 'too soon for another code');
  await rejectNextRequest(page, '**/auth/verify', { ...rateLimit, code: 'too_many_attempts' });
  await codeField.fill('000000');
  await recordScene('locked', 'Too many attempts');

  await getButton(page, 'Use another email').click();
  const abortCodeRequest = await stallRequests(page, '**/auth/request-code');
  await requestSignInCode(page, UNREGISTERED_EMAIL);
  await recordScene('email-sending', page.locator('[aria-busy="true"]'));
  await abortCodeRequest();
  await recordScene('email-failed', "Couldn't connect");
}

export async function visitBadgeScenes(fixtures, recordScene) {
  const { api, openApp, page, setOffline } = fixtures;
  const attendee = ATTENDEES.checkedIn;
  await openApp('/badge');
  await signIn(fixtures, attendee.email);
  await recordScene('confirmed', 'Checked in 08:42');
  await getButton(page, 'Log out').click();
  await recordScene('log-out-dialog', 'Log out?');
  await getButton(page, 'Cancel').click();
  await setOffline(true);
  await getButton(page, 'Refresh badge').click();
  await recordScene('offline', 'Showing your saved badge');
  await setOffline(false);

  await rejectNextRequest(page, '**/registration', { status: 401, code: 'unauthorized' });
  await openApp('/badge');
  await recordScene('sign-in-expired', 'Sign in again');

  for (const [sceneName, status, expectedText] of [
    ['payment-pending', 'pending_payment', 'Payment pending'],
    ['cancelled', 'cancelled', 'Registration cancelled'],
  ]) {
    await api.putRegistration({ ...attendee, status });
    await openApp('/badge');
    await recordScene(sceneName, expectedText);
  }

  await page.route('**/registration', async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), status: 'waitlisted', attendance: [] };
    await route.fulfill({ response, json });
  });
  await openApp('/badge');
  await recordScene('unknown-status', 'Registration not confirmed');
  await page.unroute('**/registration');

  await api.putRegistration(attendee);
  await failStorageWrites(page);
  await getButton(page, 'Refresh badge').click();
  await recordScene('unsaved', "Couldn't save your badge");

  await api.deleteRegistration(attendee.registrationId);
  await openApp('/badge');
  await recordScene('registration-deleted', 'Registration not found');

  await failSecureStorageReads(page, 'error');
  await openApp('/badge');
  await recordScene('unreadable', "Couldn't open your badge");
  await failSecureStorageReads(page, 'stall');
  await openApp('/');
  await openTab(page, 'Badge');
  await recordScene('loading', page.getByLabel('Opening your badge'));
}
