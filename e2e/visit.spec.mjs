import { openTab } from './support/appLocators.mjs';
import { findById } from './support/contentEdits.mjs';
import { expect, test } from './support/fixtures.mjs';

async function expectLoadedPicture(page, url) {
  const image = page.locator(`img[src$="${url}"]`).last();
  await expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
}

test('a hotel opens with its distance, pin and booking link', async ({ openApp, page }) => {
  await openApp('/visit');

  await page.getByRole('button', { name: 'Riverside Palace, 2.4 km from the venue' }).click();

  await expect(page.getByRole('heading', { name: 'Riverside Palace' })).toBeVisible();
  await expect(
    page.getByRole('img', { name: /Centre\. Riverside Palace: 2\.4 km from the venue$/ }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book a room' })).toBeVisible();
});

test('a contact that no app opens says so', async ({ openApp, page }) => {
  await openApp('/visit');

  await page.getByRole('button', { name: 'WhatsApp', exact: true }).click();

  await expect(page.getByText('No app available')).toBeVisible();
});

test('each request for the contact section scrolls to it', async ({ api, openApp, page }) => {
  await api.updateContent((content) => {
    content.products = [];
  });
  await openApp('/');
  const lastContact = page.getByText('team@example.com');

  for (let requestIndex = 0; requestIndex < 2; requestIndex += 1) {
    await page.getByRole('button', { name: 'Registration' }).click();
    await page.getByRole('button', { name: 'Contact the team' }).click();
    await expect(lastContact).toBeInViewport();

    await page.getByRole('img', { name: /^Map of/ }).scrollIntoViewIfNeeded();
    await expect(lastContact).not.toBeInViewport();
    await openTab(page, 'Home');
  }
});

test('pictures that were never opened show offline', async ({ api, openApp, page, setOffline }) => {
  const { speakers, attractions } = await api.getContent();
  const speaker = speakers.find(({ photoUrl }) => photoUrl);
  const attraction = attractions.findLast(({ imageUrl }) => imageUrl);
  const lastPrefetch = page.waitForEvent('requestfinished', (request) =>
    request.url().endsWith(attraction.imageUrl),
  );
  await openApp('/settings');
  await lastPrefetch;

  await setOffline(true);

  await openApp(`/speakers/${speaker.id}`);
  await expectLoadedPicture(page, speaker.photoUrl);
  await openApp(`/attractions/${attraction.id}`);
  await expectLoadedPicture(page, attraction.imageUrl);
});

test('a picture that fails to load falls back to its placeholder', async ({
  api,
  openApp,
  page,
}) => {
  const missingUrl = `/files/${'0'.repeat(32)}.jpg`;
  await api.updateContent(({ attractions }) => {
    findById(attractions, 'giza-plateau').imageUrl = missingUrl;
  });

  await openApp('/visit');

  const failedTile = page.getByRole('button', { name: 'Giza plateau' });
  await expect(failedTile.locator('svg')).toBeVisible();
  await expect(failedTile.locator('img')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Nile felucca' }).locator('svg')).toHaveCount(0);
});
