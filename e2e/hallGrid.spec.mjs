import {
  BEFORE_EVENT,
  getHeading,
  getScreenText,
  getSessionButton,
  getSessionButtons,
  showHallGrid,
} from './support/appLocators.mjs';
import { expect, test } from './support/fixtures.mjs';

const TOUCH_TARGET = 48;

test.use({ viewport: { width: 360, height: 800 } });

async function openGrid({ openApp, page }, now) {
  await openApp('/agenda', { now });
  await showHallGrid(page);
}

/** Publishes Day 1 sessions given as `[hallNumber, start, end]`, titled "Talk 1" onwards. */
function publishSlots(api, slots) {
  return api.updateContent((content) => {
    const hallNumbers = [...new Set(slots.map(([hallNumber]) => hallNumber))];
    content.halls = hallNumbers.map((order) => ({
      id: `hall-${order}`,
      name: `Hall ${order}`,
      order,
    }));
    content.sessions = slots.map(([hallNumber, start, end], index) => ({
      id: `talk-${index + 1}`,
      title: `Talk ${index + 1}`,
      type: 'lecture',
      hallId: `hall-${hallNumber}`,
      room: '',
      startsAt: `2026-12-04T${start}:00+02:00`,
      endsAt: `2026-12-04T${end}:00+02:00`,
      speakerIds: [],
    }));
  });
}

async function scrollGrid(page, deltaX, deltaY) {
  await page.mouse.move(200, 200);
  await page.mouse.wheel(deltaX, deltaY);
}

test('the grid opens at the current time', async ({ openApp, page }) => {
  await openGrid({ openApp, page }, '2026-12-04T15:24:00+02:00');

  await expect(getScreenText(page, /^15:2[45]$/)).toBeInViewport();
});

test('the hall labels stay in view while the grid scrolls down', async ({ openApp, page }) => {
  await openGrid({ openApp, page }, BEFORE_EVENT);
  await expect(getSessionButton(page, 'Midface anatomy for safer injections')).toBeInViewport();

  await scrollGrid(page, 0, 600);

  await expect(getSessionButton(page, 'Midface anatomy for safer injections')).not.toBeInViewport();
  await expect(getScreenText(page, 'Main Hall')).toBeInViewport();
});

test('six 10-minute talks in a row are each readable and tappable', async ({
  api,
  openApp,
  page,
}) => {
  const times = ['09:00', '09:10', '09:20', '09:30', '09:40', '09:50', '10:00'];
  await publishSlots(
    api,
    times.slice(1).map((end, index) => [1, times[index], end]),
  );
  await openGrid({ openApp, page }, BEFORE_EVENT);

  await expect(getSessionButtons(page)).toHaveCount(6);
  for (const talk of await getSessionButtons(page).all()) {
    await expect(talk.getByText(/^Talk/)).toBeInViewport({ ratio: 1 });
    expect((await talk.boundingBox()).height).toBeGreaterThanOrEqual(TOUCH_TARGET);
  }
});

test('a 10-minute talk shows the whole of its title', async ({ openApp, page }) => {
  await openGrid({ openApp, page }, '2026-12-04T14:35:00+02:00');
  const title = getScreenText(page, 'Toxin in ten minutes: the gummy smile');
  await expect(title).toBeInViewport();

  const hiddenHeight = await title.evaluate((text) => text.scrollHeight - text.clientHeight);

  expect(hiddenHeight).toBeLessThanOrEqual(1);
});

test('the seventh hall is reachable, under its label and beside the hours', async ({
  api,
  openApp,
  page,
}) => {
  await publishSlots(
    api,
    [1, 2, 3, 4, 5, 6, 7].map((hallNumber) => [hallNumber, '09:00', '10:00']),
  );
  await openGrid({ openApp, page }, BEFORE_EVENT);
  await expect(getSessionButton(page, 'Talk 1')).toBeVisible();

  await scrollGrid(page, 2000, 0);

  await expect(getScreenText(page, 'Hall 7')).toBeInViewport({ ratio: 1 });
  await expect(getScreenText(page, /^09:00$/)).toBeInViewport();
  await getSessionButton(page, 'Talk 7').click();
  await expect(getHeading(page, 'Talk 7')).toBeVisible();
});
