import { getButton, getRadio, getStar, openTab } from '../appLocators.mjs';
import { findById } from '../contentEdits.mjs';
import { failStorageWrites, stallRequests } from './faults.mjs';

const CONTENT_ROUTES = /\/content(\/version)?$/;

/** Needs an empty database. */
export async function visitFirstLaunchScenes({ openApp, page, setOffline }, recordScene) {
  const skeleton = page.getByRole('progressbar', { name: 'Loading' });
  const abortStalledRequests = await stallRequests(page, CONTENT_ROUTES);
  await openApp('/faculty');
  await recordScene('faculty-loading', skeleton);
  await openTab(page, 'Agenda');
  await recordScene('agenda-loading', skeleton);
  await abortStalledRequests();
  await recordScene('failed', "We couldn't reach the congress");
  await getButton(page, 'Retry').click();
  await recordScene('not-published', 'Not published yet');
  await setOffline(true);
  await recordScene('offline', 'After that it works without internet');
}

export async function visitEmptyScenes({ api, openApp, page }, recordScene) {
  await api.updateContent((content) => {
    const session = findById(content.sessions, 'midface-anatomy');
    content.sessions = [{ ...session, speakerIds: [], description: '', room: '' }];
    content.speakers = content.speakers.filter(({ id }) => id === 'karim-saleh');
    Object.assign(content, { products: [], hotels: [], attractions: [] });
  });
  await openApp('/agenda');
  await getRadio(page, 'Nile Hall').click();
  await recordScene('hall', 'No sessions in Nile Hall');
  await getRadio(page, 'Day 2 · Sat 5 Dec').click();
  await recordScene('day', 'No sessions on Day 2');
  await openTab(page, 'Faculty');
  await getRadio(page, 'International').click();
  await recordScene('faculty', 'No international speakers yet');
  await openTab(page, 'Visit');
  await recordScene('visit', 'Open in maps');
  await openApp('/speakers/karim-saleh');
  await recordScene('speaker', 'No sessions announced yet');
  await openApp('/registration');
  await recordScene('registration', 'Registration is not open');
}

export async function visitFailureScenes({ openApp, page }, recordScene) {
  const star = getStar(page, 'Lip and perioral rejuvenation');
  await openApp('/agenda');
  await star.waitFor();
  await page.waitForFunction(() => localStorage.getItem('persist:content')?.includes('hotels'));
  await failStorageWrites(page);
  await star.click();
  await recordScene('storage-full', "Couldn't save on this phone");

  await page.route(CONTENT_ROUTES, (route) => route.abort());
  await openApp('/agenda');
  await recordScene('sync', "Couldn't update content");

  await page.evaluate(() => {
    const storedContent = JSON.parse(localStorage.getItem('persist:content'));
    storedContent.document.hotels = [null];
    localStorage.setItem('persist:content', JSON.stringify(storedContent));
  });
  await page.unroute(CONTENT_ROUTES);
  await openApp('/visit');
  await recordScene('screen-crash', 'Something went wrong');
}
