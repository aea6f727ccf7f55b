import {
  BEFORE_EVENT,
  getRadio,
  getScreenText,
  getSessionButton,
  starSessions,
} from './support/appLocators.mjs';
import { expect, test } from './support/fixtures.mjs';

const SESSION_TITLE = 'Midface anatomy for safer injections';

test.describe('in Europe/London', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('acceptance check 2: a session at 09:00 in Cairo shows 09:00, labelled Cairo time', async ({
    openApp,
    page,
  }) => {
    await openApp('/agenda', { now: BEFORE_EVENT });
    await getSessionButton(page, SESSION_TITLE).click();

    await expect(getScreenText(page, '09:00–09:45 Cairo time')).toBeVisible();
  });
});

for (const timezoneId of ['Europe/London', 'America/Los_Angeles', 'Asia/Tokyo']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a July clock does not shift a December session', async ({ openApp, page }) => {
      const now = '2026-07-15T12:00:00Z';
      // Date is set as well as the app's clock, since time zone libraries read it directly.
      await page.clock.setSystemTime(now);
      await openApp('/sessions/midface-anatomy', { now });

      await expect(getScreenText(page, 'Day 1 · Friday 4 December')).toBeVisible();
      await expect(getScreenText(page, '09:00–09:45 Cairo time')).toBeVisible();
    });

    test('the agenda changes day at midnight in Cairo', async ({ openApp, page }) => {
      await openApp('/agenda', { now: '2026-12-04T23:50:00+02:00' });
      await expect(getRadio(page, 'Day 1 · Fri 4 Dec')).toBeChecked();

      await openApp('/agenda', { now: '2026-12-05T00:10:00+02:00' });
      await expect(getRadio(page, 'Day 2 · Sat 5 Dec')).toBeChecked();
    });

    test('Up next drops the ended session and marks the running one', async ({ openApp, page }) => {
      await starSessions({ page, openApp }, ['midface-anatomy', 'lip-rejuvenation']);
      await openApp('/', { now: '2026-12-04T10:24:00+02:00' });

      await expect(getSessionButton(page, 'Lip and perioral rejuvenation')).toHaveAccessibleName(
        /10:00–11:00.*Now · 3\d min left/,
      );
      await expect(getSessionButton(page, SESSION_TITLE)).toBeHidden();
    });
  });
}
