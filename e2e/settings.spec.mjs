import {
  getButton,
  getHeading,
  getRadio,
  getScreenText,
  getStar,
  starSessions,
} from './support/appLocators.mjs';
import { expect, test } from './support/fixtures.mjs';

const LIGHT_COLORS = { text: 'rgb(34, 26, 27)', background: 'rgb(255, 251, 249)' };
const DARK_COLORS = { text: 'rgb(238, 234, 232)', background: 'rgb(17, 18, 20)' };

async function selectTheme(page, themeName) {
  await getButton(page, 'Settings').click();
  await getRadio(page, themeName).click();
  await getButton(page, 'Back').click();
}

/** Returns the text colour of "Up next" and the background colour of its nearest opaque ancestor. */
function readHomeColors(page) {
  return getHeading(page, 'Up next').evaluate((heading) => {
    let ancestor = heading;
    while (getComputedStyle(ancestor).backgroundColor === 'rgba(0, 0, 0, 0)') {
      ancestor = ancestor.parentElement;
    }
    return {
      text: getComputedStyle(heading).color,
      background: getComputedStyle(ancestor).backgroundColor,
    };
  });
}

test('acceptance check 11: Dark applies on a light device, and System reverts it', async ({
  openApp,
  page,
}) => {
  await openApp('/');

  await selectTheme(page, 'Dark');
  await expect.poll(() => readHomeColors(page)).toEqual(DARK_COLORS);

  await selectTheme(page, 'System');
  await expect.poll(() => readHomeColors(page)).toEqual(LIGHT_COLORS);
});

test('the selected theme survives a restart', async ({ openApp, page }) => {
  await openApp('/');
  await selectTheme(page, 'Dark');
  await openApp('/');

  await expect.poll(() => readHomeColors(page)).toEqual(DARK_COLORS);
});

test('the System theme follows a dark device', async ({ openApp, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openApp('/');

  await expect.poll(() => readHomeColors(page)).toEqual(DARK_COLORS);
});

test('"Clear cached content" removes the content and keeps the stars', async ({
  openApp,
  page,
  setOffline,
}) => {
  await starSessions({ page, openApp }, ['lip-rejuvenation']);
  await setOffline(true);
  await openApp('/');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Clear cached content').click();
  await getButton(page.getByRole('alertdialog'), 'Clear').click();
  await getButton(page, 'Back').click();
  await expect(getScreenText(page, 'Agenda unavailable')).toBeVisible();

  await setOffline(false);
  await expect(getStar(page, 'Lip and perioral rejuvenation')).toBeChecked();
});
