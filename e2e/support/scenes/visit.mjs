import { getButton } from '../appLocators.mjs';
import { ATTENDEES } from '../fixtures.mjs';
import { signIn } from '../signIn.mjs';

export async function visitVenueScenes({ openApp, page, setOffline }, recordScene) {
  await openApp('/visit');
  await recordScene('venue', 'Partner hotels');
  await page.getByRole('button', { name: /^WhatsApp the organising team/ }).click();
  await page.getByRole('button', { name: /^Email the secretariat/ }).scrollIntoViewIfNeeded();
  await recordScene('contacts', 'No app available');

  await openApp('/hotels/riverside-palace');
  await recordScene('hotel', 'Book a room');
  await openApp('/hotels/citadel-view');
  await recordScene('hotel-without-booking', 'Distance');
  await openApp('/hotels/unknown');
  await recordScene('hotel-missing', 'not listed');
  await openApp('/attractions/giza-plateau');
  await recordScene('attraction', 'More things to do');
  await openApp('/attractions/coptic-cairo');
  await recordScene('attraction-without-picture', 'More things to do');
  await openApp('/attractions/unknown');
  await recordScene('attraction-missing', 'not listed');

  await openApp('/registration');
  await recordScene('registration', 'You pay on');
  await setOffline(true);
  await getButton(page, 'Register for Congress').click();
  await recordScene('registration-offline', 'needs an internet connection');
}

export async function visitSettingsScenes(fixtures, recordScene) {
  const { openApp, page } = fixtures;
  await openApp('/settings');
  await recordScene('guest', 'App version');

  await openApp('/badge');
  await signIn(fixtures, ATTENDEES.confirmed.email);
  await openApp('/settings');
  await recordScene('signed-in', 'Log out');
  await getButton(page, 'Clear cached content').click();
  await recordScene('clear-cache-dialog', 'Clear cached content?');
}
