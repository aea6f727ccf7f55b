import { expect, test } from './support/fixtures.mjs';

const MASTERCLASS_URL = 'https://example.com/register/masterclass';
const REGISTER_BUTTON = { name: 'Register for Advanced masterclass' };
const EXTERNAL_BUTTON = { name: 'Open Advanced masterclass in your browser' };

const readDeviceCalls = (page) => page.evaluate(() => window.deviceCalls);

test.beforeEach(async ({ openApp, page }) => {
  // The preview would otherwise load the sample's registration URL in a new tab.
  await page.addInitScript(() => {
    window.open = () => null;
  });
  await openApp('/');
  await page.getByRole('button', { name: 'Registration' }).click();
});

test('acceptance check 10: offline, Register says that it needs a connection and opens no browser', async ({
  page,
  setOffline,
}) => {
  await setOffline(true);
  await page.waitForFunction(() => !navigator.onLine);

  await page.getByRole('button', REGISTER_BUTTON).click();

  await expect(page.getByText('Registration needs an internet connection')).toBeVisible();
  expect(await readDeviceCalls(page)).toEqual([]);
});

test('each product has a card with its date', async ({ page }) => {
  await expect(page.getByRole('button', { name: /^Register for/ })).toHaveCount(3);
  await expect(page.getByText('6 December 2026')).toBeVisible();
});

test('Register opens the in-app browser, and the external-link button the system one', async ({
  page,
}) => {
  await page.getByRole('button', REGISTER_BUTTON).click();
  await page.getByRole('button', EXTERNAL_BUTTON).click();

  expect(await readDeviceCalls(page)).toEqual([
    { name: 'browser.open', argument: MASTERCLASS_URL },
    { name: 'links.open', argument: MASTERCLASS_URL },
  ]);
});
