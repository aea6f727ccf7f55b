import {
  AFTER_EVENT,
  BEFORE_EVENT,
  getButton,
  getHeading,
  getRadio,
  getScreenText,
  getSessionButtons,
  getStar,
  openTab,
  starSessions,
} from './support/appLocators.mjs';
import { expect, test } from './support/fixtures.mjs';

test('acceptance check 3: two starred Day 2 sessions appear in Up next in time order', async ({
  openApp,
  page,
}) => {
  await openApp('/agenda', { now: BEFORE_EVENT });
  await getRadio(page, 'Day 2 · Sat 5 Dec').click();
  await getStar(page, 'Hair loss in women').click();
  await getStar(page, 'Breakfast with the faculty: devices').click();
  await openTab(page, 'Home');

  await expect(getHeading(page, 'Up next')).toBeVisible();
  await expect(getSessionButtons(page)).toHaveText([
    /^Sat 08:15.*Breakfast with the faculty: devices/,
    /^Sat 09:00.*Hair loss in women/,
  ]);
});

test('before the event Home counts down', async ({ openApp, page }) => {
  await openApp('/', { now: BEFORE_EVENT });

  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Starts in 12 days, 6 hours/);
});

test('on an event day Home names the day', async ({ openApp, page }) => {
  await openApp('/', { now: '2026-12-05T09:00:00+02:00' });

  await expect(getScreenText(page, 'Today · Day 2')).toBeVisible();
});

test('after the event Home thanks the attendee', async ({ openApp, page }) => {
  await openApp('/', { now: AFTER_EVENT });

  await expect(getScreenText(page, 'Thank you for attending')).toBeVisible();
});

test('without stars Home links to the agenda', async ({ openApp, page }) => {
  await openApp('/');

  await expect(getScreenText(page, 'Star sessions to see them here')).toBeVisible();
  await getButton(page, 'Browse the agenda').click();
  await expect(getHeading(page, 'Agenda')).toBeVisible();
});

test('Home reports when every starred session has ended', async ({ openApp, page }) => {
  await starSessions({ page, openApp }, ['midface-anatomy']);
  await openApp('/', { now: '2026-12-04T09:45:00+02:00' });

  await expect(getScreenText(page, 'Your starred sessions have all ended')).toBeVisible();
});
