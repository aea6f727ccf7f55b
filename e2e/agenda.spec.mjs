import {
  BEFORE_EVENT,
  getButton,
  getHeading,
  getRadio,
  getScreenText,
  getSessionButton,
  getSessionButtons,
  openTab,
  readNamesInVisualOrder,
} from './support/appLocators.mjs';
import { expect, test } from './support/fixtures.mjs';

test('acceptance check 1: a fresh install lists Day 1 by time, with every hall as a filter', async ({
  openApp,
  page,
}) => {
  await openApp('/', { now: BEFORE_EVENT });
  await openTab(page, 'Agenda');

  await expect(getRadio(page, 'Day 1 · Fri 4 Dec')).toBeChecked();
  await expect(page.getByRole('radiogroup', { name: 'Hall' }).getByRole('radio')).toHaveText([
    'All',
    'Main Hall',
    'Nile Hall',
    'Lotus Room',
    'Papyrus Room',
  ]);
  const rows = page.getByRole('heading', { name: /^\d\d:\d\d$/ }).or(getSessionButtons(page));
  await expect
    .poll(async () => (await readNamesInVisualOrder(rows)).slice(0, 6))
    .toEqual([
      '09:00',
      expect.stringContaining('Midface anatomy for safer injections, Fri 09:00–09:45, Main Hall'),
      expect.stringContaining('Lasers in darker skin types, Fri 09:00–10:00, Nile Hall'),
      expect.stringContaining('Welcome for first-time delegates, Fri 09:00–09:30, Papyrus Room'),
      '09:15',
      expect.stringContaining('Thread lifting hands-on, Fri 09:15–10:45, Lotus Room'),
    ]);
});

test('a hall filter lists the sessions of that hall only', async ({ openApp, page }) => {
  await openApp('/agenda', { now: BEFORE_EVENT });
  await getRadio(page, 'Nile Hall').click();

  await expect(getSessionButton(page, 'Managing vascular occlusion')).toBeVisible();
  await expect(getSessionButtons(page).filter({ hasNotText: 'Nile Hall' })).toHaveCount(0);
});

test('a hall without sessions on the selected day offers every hall', async ({
  api,
  openApp,
  page,
}) => {
  await api.updateContent((content) => {
    content.sessions = content.sessions.filter(({ hallId }) => hallId !== 'nile-hall');
  });
  await openApp('/agenda', { now: BEFORE_EVENT });
  await getRadio(page, 'Nile Hall').click();

  await expect(getScreenText(page, 'No sessions in Nile Hall on Day 1')).toBeVisible();
  await getButton(page, 'Show all halls').click();
  await expect(getSessionButton(page, 'Midface anatomy for safer injections')).toBeVisible();
});

test('on an event day the agenda opens on that day at the current slot', async ({
  openApp,
  page,
}) => {
  await openApp('/agenda', { now: '2026-12-05T13:50:00+02:00' });

  await expect(getRadio(page, 'Day 2 · Sat 5 Dec')).toBeChecked();
  await expect(getSessionButton(page, 'The face after weight-loss medication')).toBeInViewport();
});

test('a session links to its speakers, and a speaker to their sessions in time order', async ({
  openApp,
  page,
}) => {
  await openApp('/agenda', { now: BEFORE_EVENT });
  await getSessionButton(page, 'Midface anatomy for safer injections').click();
  await page.getByRole('button', { name: /^Prof\. Karim Saleh/ }).click();

  await expect(getHeading(page, 'Prof. Karim Saleh')).toBeVisible();
  await expect(getSessionButtons(page)).toHaveText([
    /^Fri 09:00/,
    /^Fri 10:30/,
    /^Fri 17:00/,
    /^Sat 11:45/,
  ]);
});

test('a panel lists all twelve of its speakers', async ({ openApp, page }) => {
  await openApp('/sessions/complications-board');

  await expect(page.getByRole('button', { name: /^(Dr|Prof\.|د\.) / })).toHaveCount(12);
});

test('the list is where it was left after a session and another tab', async ({ openApp, page }) => {
  await openApp('/agenda', { now: '2026-12-04T11:20:00+02:00' });
  const session = getSessionButton(page, 'Biostimulators: the evidence');
  await expect(session).toBeInViewport();
  const { y: previousTop } = await session.boundingBox();

  await session.click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Faculty');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await openTab(page, 'Agenda');

  await expect.poll(async () => (await session.boundingBox()).y).toBeCloseTo(previousTop, -1);
});

test('on an event day a hall filter keeps the current slot at the top', async ({
  openApp,
  page,
}) => {
  await openApp('/agenda', { now: '2026-12-04T13:05:00+02:00' });
  await expect(getHeading(page, '13:00')).toBeInViewport();
  const { y: listTop } = await getHeading(page, '13:00').boundingBox();

  await getRadio(page, 'Lotus Room').click();

  await expect(getSessionButtons(page).filter({ hasNotText: 'Lotus Room' })).toHaveCount(0);
  await expect
    .poll(async () => (await getHeading(page, '13:00').boundingBox()).y)
    .toBeCloseTo(listTop, -1);
});

test('the other day opens at its top, and today at its current slot', async ({ openApp, page }) => {
  await openApp('/agenda', { now: '2026-12-04T13:05:00+02:00' });
  await expect(getHeading(page, '13:00')).toBeInViewport();
  const { y: listTop } = await getHeading(page, '13:00').boundingBox();

  await getRadio(page, 'Day 2 · Sat 5 Dec').click();
  await expect(getHeading(page, '09:00')).toBeInViewport();
  await getRadio(page, 'Day 1 · Fri 4 Dec').click();

  await expect
    .poll(async () => (await getHeading(page, '13:00').boundingBox()).y)
    .toBeCloseTo(listTop, -1);
});
