import {
  BEFORE_EVENT,
  getButton,
  getScreenText,
  getSessionButton,
  getStar,
  openTab,
} from './support/appLocators.mjs';
import { findById } from './support/contentEdits.mjs';
import { expect, test } from './support/fixtures.mjs';

const SESSION_TITLE = 'Midface anatomy for safer injections';

test.describe('with cached content', () => {
  test.beforeEach(async ({ openApp, page }) => {
    await openApp('/agenda', { now: '2026-12-03T21:14:00+02:00' });
    await expect(getSessionButton(page, SESSION_TITLE)).toBeVisible();
  });

  test('acceptance check 6: after an offline restart, Agenda and Faculty show the content and "Last updated"', async ({
    openApp,
    page,
    setOffline,
  }) => {
    const banner = getScreenText(page, /Last updated Thu 3 Dec, 21:1\d Cairo time/);
    await setOffline(true);
    await openApp('/', { now: '2026-12-04T07:00:00+02:00' });

    await openTab(page, 'Agenda');
    await expect(getSessionButton(page, SESSION_TITLE)).toBeVisible();
    await expect(banner).toBeVisible();

    await openTab(page, 'Faculty');
    await expect(page.getByRole('button', { name: /^Prof\. Adel Ramzy/ })).toBeVisible();
    await expect(banner).toBeVisible();
  });

  test('a star survives an offline restart', async ({ openApp, page, setOffline }) => {
    await getStar(page, SESSION_TITLE).check();
    await setOffline(true);
    await openApp('/my-agenda');

    await expect(getStar(page, SESSION_TITLE)).toBeChecked();
  });

  test('reconnecting downloads what was published meanwhile', async ({
    api,
    openApp,
    page,
    setOffline,
  }) => {
    await setOffline(true);
    await openApp('/sessions/midface-anatomy');
    await api.updateContent(({ sessions }) => {
      findById(sessions, 'midface-anatomy').room = 'Sculpture court';
    });
    await expect(getScreenText(page, 'Auditorium, ground floor')).toBeVisible();

    await setOffline(false);
    await expect(getScreenText(page, 'Sculpture court')).toBeVisible();
  });

  test('a stopped server keeps the cache', async ({ backend, openApp, page }) => {
    await backend.server.stop();
    await openApp('/agenda', { now: '2026-12-04T07:00:00+02:00' });

    await expect(getScreenText(page, 'Last updated')).toBeVisible();
    await expect(getSessionButton(page, SESSION_TITLE)).toBeVisible();
  });
});

test('a first launch offline asks for a connection, and loads on reconnect', async ({
  openApp,
  page,
  setOffline,
}) => {
  await setOffline(true);
  await openApp('/agenda', { now: BEFORE_EVENT });
  await expect(getScreenText(page, 'Agenda unavailable — connect once to download')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();

  await setOffline(false);
  await expect(getSessionButton(page, SESSION_TITLE)).toBeVisible();
});

test.describe('with an empty database', () => {
  test.use({ hasSample: false });

  test('the agenda reports that nothing is published', async ({ openApp, page }) => {
    await openApp('/agenda');

    await expect(getScreenText(page, 'Not published yet')).toBeVisible();
  });
});
