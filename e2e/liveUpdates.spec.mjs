import {
  getButton,
  getScreenText,
  getSessionButton,
  starSessions,
} from './support/appLocators.mjs';
import { findById } from './support/contentEdits.mjs';
import { expect, test } from './support/fixtures.mjs';
import { shortenDownloadDelay } from './support/shortenDownloadDelay.mjs';

test.beforeEach(({ page }) => page.addInitScript(shortenDownloadDelay));

function updateSession(api, sessionId, changes) {
  return api.updateContent(({ sessions }) => {
    Object.assign(findById(sessions, sessionId), changes);
  });
}

test('a publish appears in an open app with no refresh', async ({ api, openApp, page }) => {
  await openApp('/agenda');
  await expect(getSessionButton(page, 'Lip and perioral rejuvenation')).toBeVisible();

  await updateSession(api, 'lip-rejuvenation', { title: 'Lips, live on stage' });

  await expect(getSessionButton(page, 'Lips, live on stage')).toBeVisible();
});

test('the list keeps its scroll position when earlier sessions are removed', async ({
  api,
  openApp,
  page,
}) => {
  await openApp('/agenda', { now: '2026-12-04T11:20:00+02:00' });
  const session = getSessionButton(page, 'Biostimulators: the evidence');
  await expect(session).toBeInViewport();
  const { y: previousTop } = await session.boundingBox();

  await api.updateContent((content) => {
    content.sessions = content.sessions.filter(({ startsAt }) => !startsAt.includes('04T09:00'));
    content.halls[0].name = 'Great Hall';
  });

  await expect(session).toContainText('Great Hall');
  await expect.poll(async () => (await session.boundingBox()).y).toBeCloseTo(previousTop, -1);
});

test('Home says that a starred session has moved', async ({ api, openApp, page }) => {
  await starSessions({ page, openApp }, ['lip-rejuvenation']);
  await getButton(page, 'Back').click();

  await updateSession(api, 'lip-rejuvenation', { hallId: 'papyrus-room' });

  await expect(getScreenText(page, 'Lip and perioral rejuvenation has moved')).toBeVisible();
});

test('with sockets blocked, a launch still brings a publish', async ({ api, openApp, page }) => {
  await page.routeWebSocket(/\/content\/updates/, (socket) => socket.close());
  await openApp('/agenda');
  await expect(getSessionButton(page, 'Lip and perioral rejuvenation')).toBeVisible();
  await updateSession(api, 'lip-rejuvenation', { title: 'Lips, live on stage' });

  await openApp('/agenda');

  await expect(getSessionButton(page, 'Lips, live on stage')).toBeVisible();
});
