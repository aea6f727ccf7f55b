import jsQR from 'jsqr';
import sharp from 'sharp';
import { ATTENDEES, expect, test } from './support/fixtures.mjs';
import { requestSignInCode, signIn } from './support/signIn.mjs';

const { confirmed, paymentPending } = ATTENDEES;

function getQrCode(page) {
  return page.getByRole('img', { name: 'Badge QR code' });
}

async function decodeQrCode(screenshot) {
  const { data, info } = await sharp(screenshot)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  // Door scanners do not all read a code that is white on black.
  const options = { inversionAttempts: 'dontInvert' };
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, options);
}

/** Returns the lowest channel value within four modules around the decoded `qrCode`. */
async function getDarkestQuietZoneValue(screenshot, { location, version }) {
  const { topLeftCorner, bottomRightCorner } = location;
  const margin = (4 * (bottomRightCorner.x - topLeftCorner.x)) / (17 + 4 * version);
  const { data, info } = await sharp(screenshot)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });

  return data.reduce((darkestValue, value, index) => {
    const x = index % info.width;
    const y = Math.floor(index / info.width);
    const distance = Math.max(
      topLeftCorner.x - x,
      x - bottomRightCorner.x,
      topLeftCorner.y - y,
      y - bottomRightCorner.y,
    );
    // The decoder locates the corners to within about a pixel.
    return distance > 2 && distance <= margin ? Math.min(darkestValue, value) : darkestValue;
  }, 255);
}

test.beforeEach(({ openApp }) => openApp('/badge'));

test('acceptance check 7: the badge opens in airplane mode after a restart', async ({
  page,
  openApp,
  readSignInCode,
  setOffline,
}) => {
  await signIn({ page, readSignInCode }, confirmed.email);

  await setOffline(true);
  await openApp('/');
  await page.getByRole('tab', { name: 'Badge' }).click();

  await expect(getQrCode(page)).toBeVisible();
  for (const text of [
    confirmed.fullName,
    confirmed.registrationId,
    confirmed.category,
    'Confirmed',
    'Advanced masterclass',
  ]) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
  await expect(page.getByText(/^Synced .* Cairo time$/)).toBeVisible();
});

test('acceptance check 8: an unregistered email gets links to Registration and Contact', async ({
  page,
  readSignInCode,
}) => {
  await signIn({ page, readSignInCode }, 'unregistered@example.com');
  await expect(page.getByText('No registration found for this email')).toBeVisible();

  await page.getByRole('button', { name: 'Open registration' }).click();
  await expect(page.getByRole('heading', { name: 'Registration', exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Contact the team' }).click();
  await expect(
    page.getByRole('button', { name: /^WhatsApp the organising team/ }),
  ).toBeInViewport();
});

test('acceptance check 9: a pending payment shows its message and no QR code', async ({
  page,
  readSignInCode,
}) => {
  await signIn({ page, readSignInCode }, paymentPending.email);

  await expect(
    page.getByText('Payment pending — complete on the registration website'),
  ).toBeVisible();
  await expect(getQrCode(page)).toHaveCount(0);
});

test('acceptance check 12: after logout the Badge tab shows sign-in, offline too', async ({
  page,
  openApp,
  readSignInCode,
  setOffline,
}) => {
  await signIn({ page, readSignInCode }, confirmed.email);

  await page.getByRole('button', { name: 'Log out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Log out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();

  await setOffline(true);
  await openApp('/badge');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(getQrCode(page)).toHaveCount(0);
  const storedKeys = await page.evaluate(() => Object.keys(localStorage));
  expect(storedKeys.filter((key) => key.startsWith('secure:'))).toEqual([]);
});

test('a wrong code is refused, and the mailed one then works when typed', async ({
  page,
  readSignInCode,
}) => {
  await requestSignInCode(page, confirmed.email);
  const code = await readSignInCode(confirmed.email);
  const codeField = page.getByRole('textbox', { name: 'Six-digit code' });

  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await codeField.pressSequentially(code);

  await expect(getQrCode(page)).toBeVisible();
});

test('a scan at the door appears on the open badge', async ({ page, api, readSignInCode }) => {
  const { badgeCode } = await api.putRegistration(confirmed);
  await signIn({ page, readSignInCode }, confirmed.email);
  await expect(page.getByText('Not checked in yet')).toHaveCount(2);

  await api.postCheckIn({ badgeCode, scannedAt: '2026-12-04T08:42:00+02:00' });

  await expect(page.getByText('Checked in 08:42 Cairo time')).toBeVisible({ timeout: 45_000 });
});

test('a deleted registration removes the badge after a prompt', async ({
  page,
  api,
  openApp,
  readSignInCode,
}) => {
  await signIn({ page, readSignInCode }, confirmed.email);
  await api.deleteRegistration(confirmed.registrationId);

  await openApp('/badge');
  await page.getByRole('alertdialog').getByRole('button', { name: 'OK' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test.describe('in dark mode on a 320-point phone', () => {
  test.use({ colorScheme: 'dark', viewport: { width: 320, height: 568 } });

  for (const [description, suppliedCode] of [
    ["the server's own code", undefined],
    ["a registration website's code", 'https://tickets.example.com/b?id=Ab-20418&name=نادية'],
  ]) {
    test(`a screenshot decodes to ${description}`, async ({ page, api, readSignInCode }) => {
      const { badgeCode } = await api.putRegistration({ ...confirmed, badgeCode: suppliedCode });
      await signIn({ page, readSignInCode }, confirmed.email);

      const screenshot = await page.screenshot();

      const qrCode = await decodeQrCode(screenshot);
      expect(qrCode?.data).toBe(badgeCode);
      expect(await getDarkestQuietZoneValue(screenshot, qrCode)).toBe(255);
    });
  }
});
