import { getButton, getHeading, getScreenText } from './support/appLocators.mjs';
import { expect, test } from './support/fixtures.mjs';

const HEADINGS_BY_PATH = {
  '/agenda': 'Agenda',
  '/my-agenda': 'My agenda',
  '/sessions/melasma': 'Melasma update',
  '/faculty': 'Faculty',
  '/speakers/karim-saleh': 'Prof. Karim Saleh',
  '/badge': /^(Badge|Sign in)$/,
  '/visit': 'Visit',
  '/registration': 'Registration',
  '/settings': 'Settings',
};

for (const [path, expectedHeading] of Object.entries(HEADINGS_BY_PATH)) {
  test(`${path} opens its screen on a fresh install`, async ({ openApp, page }) => {
    await openApp(path);

    await expect(getHeading(page, expectedHeading)).toBeVisible();
  });
}

test('Back from a deep link opens Home', async ({ openApp, page }) => {
  await openApp('/sessions/melasma');
  await getButton(page, 'Back').click();

  await expect(getHeading(page, 'Home')).toBeVisible();
});

test('a link to an unknown session offers the agenda', async ({ openApp, page }) => {
  await openApp('/sessions/unknown');

  await expect(getScreenText(page, 'This session is not in the programme')).toBeVisible();
  await getButton(page, 'Browse the agenda').click();
  await expect(getHeading(page, 'Agenda')).toBeVisible();
});
