import { getCurrentEventZoneDate } from '../dev/sample/sampleDates.mjs';
import { getButton } from './support/appLocators.mjs';
import { followLink, getScanResult, test, typeScan } from './support/console.mjs';
import { ATTENDEES, CONSOLE_EMAILS, expect } from './support/fixtures.mjs';

const { confirmed, paymentPending } = ATTENDEES;
const BADGE_CODE = '204180000000000000000001';
const SCANS_URL = '**/console/check-in/scans';
const ADMITTED_TEXT = new RegExp(`Admitted at \\d\\d:\\d\\d\\s+${confirmed.fullName}`);
const REFUSAL_TEXT = `${paymentPending.fullName}: Payment pending`;

function getRecentScan(page, fullName) {
  return page.getByRole('table', { name: 'Recent scans' }).getByRole('row', { name: fullName });
}

/** Scans BADGE_CODE while scans cannot reach the server, and returns the body that was sent. */
async function scanWhileOffline(page) {
  await page.route(SCANS_URL, (route) => route.abort());
  const requestPromise = page.waitForRequest(SCANS_URL);
  await typeScan(page, BADGE_CODE);
  await expect(getScanResult(page)).toContainText('Not sent yet');
  return (await requestPromise).postDataJSON();
}

/** Scans `badgeCode`, and delays its request until the next scan, of BADGE_CODE, is admitted. */
async function scanWithLateResponse(page, badgeCode) {
  const routes = [];
  await page.route(SCANS_URL, (route) => routes.push(route));
  await typeScan(page, badgeCode);
  await typeScan(page, BADGE_CODE);
  await expect.poll(() => routes.length).toBe(2);
  await routes[1].continue();
  await expect(getScanResult(page)).toContainText(ADMITTED_TEXT);
  await routes[0].continue();
}

test.use({ startDate: getCurrentEventZoneDate() });

test.beforeEach(async ({ api, consolePage, signInToConsole }) => {
  await api.putRegistration({ ...confirmed, badgeCode: BADGE_CODE });
  await signInToConsole(CONSOLE_EMAILS.checkInStaff);
  await consolePage.waitForLoadState();
});

test('a failed scan survives a reload and is sent again unchanged', async ({ consolePage }) => {
  const failedScan = await scanWhileOffline(consolePage);

  await consolePage.reload();
  await expect(consolePage.getByText('1 scan has not been sent yet')).toBeVisible();
  const responsePromise = consolePage.waitForResponse(SCANS_URL);
  await consolePage.unroute(SCANS_URL);

  expect((await responsePromise).request().postDataJSON()).toEqual(failedScan);
  await expect(getRecentScan(consolePage, confirmed.fullName)).toContainText('Admitted');
  await expect(consolePage.getByText('not been sent yet')).toBeHidden();
});

test('a scan is sent, with a warning, when localStorage is full', async ({ consolePage }) => {
  await consolePage.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota is exceeded.', 'QuotaExceededError');
    };
  });

  await typeScan(consolePage, BADGE_CODE);

  await expect(getScanResult(consolePage)).toContainText(ADMITTED_TEXT);
  await expect(consolePage.getByText('storage is full or blocked')).toBeVisible();
});

test('a failed scan is sent again when localStorage is blocked', async ({ consolePage }) => {
  await consolePage.addInitScript(() => {
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied.', 'SecurityError');
      },
    });
  });
  await consolePage.reload();
  await scanWhileOffline(consolePage);
  await expect(consolePage.getByText('1 scan has not been sent yet')).toBeVisible();

  await consolePage.unroute(SCANS_URL);

  await expect(getScanResult(consolePage)).toContainText(ADMITTED_TEXT);
  await expect(consolePage.getByText('not been sent yet')).toBeHidden();
});

test('a scan made after the sign-in ended is sent after the next sign-in', async ({
  consolePage,
  context,
  signInToConsole,
}) => {
  await context.clearCookies();
  await typeScan(consolePage, BADGE_CODE);
  await expect(getScanResult(consolePage)).toContainText('Not sent yet');

  await followLink(consolePage, 'sign in again');
  await signInToConsole(CONSOLE_EMAILS.organiser);

  await expect(getRecentScan(consolePage, confirmed.fullName)).toContainText('Admitted');
});

test('an open desk keeps working after a new sign-in in another tab', async ({
  consolePage,
  context,
  signInToConsole,
}) => {
  const deskPage = await context.newPage();
  await deskPage.goto(consolePage.url());
  await getButton(consolePage, 'Log out').click();
  await getButton(consolePage, 'Email me a code').waitFor();
  await typeScan(deskPage, BADGE_CODE);
  await expect(deskPage.getByText('Your sign-in has ended')).toBeVisible();

  await signInToConsole(CONSOLE_EMAILS.organiser);

  await expect(getScanResult(deskPage)).toContainText(ADMITTED_TEXT);
  await expect(deskPage.getByText('Your sign-in has ended')).toBeHidden();
});

test('a slow response neither blocks nor replaces the next scan', async ({ api, consolePage }) => {
  const pending = await api.putRegistration(paymentPending);
  const delayedRoutes = [];
  await consolePage.route(SCANS_URL, (route) => delayedRoutes.push(route), { times: 1 });
  await typeScan(consolePage, BADGE_CODE);
  await expect.poll(() => delayedRoutes.length).toBe(1);

  await typeScan(consolePage, pending.badgeCode);
  await expect(getScanResult(consolePage)).toContainText('Payment pending');
  await delayedRoutes[0].continue();

  await expect(getRecentScan(consolePage, confirmed.fullName)).toContainText('Admitted');
  await expect(getScanResult(consolePage)).toContainText(paymentPending.fullName);
});

test('a refusal that arrives after the next scan stays listed until it is dismissed', async ({
  api,
  consolePage,
}) => {
  const pending = await api.putRegistration(paymentPending);
  const refusal = consolePage.getByText(REFUSAL_TEXT);

  await scanWithLateResponse(consolePage, pending.badgeCode);
  await expect(refusal).toBeVisible();

  await getButton(consolePage, 'Dismiss').click();
  await expect(refusal).toBeHidden();
});

test('a late refusal is readable without scrolling on a phone', async ({ api, consolePage }) => {
  await consolePage.setViewportSize({ width: 390, height: 844 });
  const pending = await api.putRegistration(paymentPending);

  await scanWithLateResponse(consolePage, pending.badgeCode);

  await expect(consolePage.getByText(REFUSAL_TEXT)).toBeInViewport({ ratio: 1 });
  await expect(getButton(consolePage, 'Dismiss')).toBeInViewport({ ratio: 1 });
});

test("a scan has the server's date on a computer whose clock is wrong", async ({ consolePage }) => {
  await consolePage.clock.setSystemTime('2020-01-01T09:00:00Z');
  await consolePage.reload();

  await typeScan(consolePage, BADGE_CODE);

  await expect(getScanResult(consolePage)).toContainText(ADMITTED_TEXT);
});

test('an unknown badge does not block the next scan', async ({ consolePage }) => {
  await typeScan(consolePage, 'https://example.org/menu');
  await expect(getScanResult(consolePage)).toContainText('Unknown badge');

  await typeScan(consolePage, BADGE_CODE);

  await expect(getScanResult(consolePage)).toContainText(ADMITTED_TEXT);
});

test('a scan reaches the field while a link has the focus', async ({ consolePage }) => {
  await consolePage.getByRole('link', { name: 'Check-in' }).focus();

  await typeScan(consolePage, BADGE_CODE);

  await expect(getScanResult(consolePage)).toContainText(ADMITTED_TEXT);
});

test('an attendee with no phone is found by name and admitted by keyboard', async ({
  consolePage,
}) => {
  await consolePage.keyboard.type(confirmed.fullName.toLowerCase());
  await getButton(consolePage, `Admit ${confirmed.fullName}`).waitFor();

  await consolePage.keyboard.press('Tab');
  await consolePage.keyboard.press('Enter');

  await expect(getScanResult(consolePage)).toContainText(ADMITTED_TEXT);
  await expect(consolePage.getByRole('textbox')).toBeFocused();
  await expect(consolePage.getByRole('textbox')).toBeEmpty();
});

test('a scan after an abandoned search is still read', async ({ consolePage }) => {
  await consolePage.keyboard.type('zz');
  await consolePage.getByText('Nobody matches “zz”').waitFor();
  // The pause between the search and the scan is the input under test.
  await consolePage.waitForTimeout(600);

  await consolePage.keyboard.insertText(BADGE_CODE);
  await consolePage.keyboard.press('Enter');

  await expect(getScanResult(consolePage)).toContainText(ADMITTED_TEXT);
});

test('an admission and a refusal sound different', async ({ consolePage }) => {
  await consolePage.evaluate(() => {
    window.playedWaveforms = [];
    const { start } = OscillatorNode.prototype;
    OscillatorNode.prototype.start = function recordStart(startTime) {
      window.playedWaveforms.push(this.type);
      start.call(this, startTime);
    };
  });

  await typeScan(consolePage, BADGE_CODE);
  await expect(getScanResult(consolePage)).toContainText('Admitted');
  await typeScan(consolePage, '9990001');
  await expect(getScanResult(consolePage)).toContainText('Unknown badge');

  const waveforms = await consolePage.evaluate(() => window.playedWaveforms);
  expect(waveforms).toEqual(['sine', 'sine', 'sawtooth']);
});
