import {
  getButton,
  getHeading,
  getScreenText,
  getSessionButton,
  getSessionButtons,
  starSessions,
} from './support/appLocators.mjs';
import { findById } from './support/contentEdits.mjs';
import { expect, test } from './support/fixtures.mjs';

const LIP_TITLE = 'Lip and perioral rejuvenation';
const OCCLUSION_TITLE = 'Managing vascular occlusion';

const SWIPE_STEP_COUNT = 10;

test.use({ hasTouch: true });

/** Playwright's touchscreen only taps, so the touch events go through the DevTools protocol. */
async function swipeLeft(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let remainingCount = SWIPE_STEP_COUNT; remainingCount >= 0; remainingCount--) {
    await session.send('Input.dispatchTouchEvent', {
      type: remainingCount === SWIPE_STEP_COUNT ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + (0.7 * width * remainingCount) / SWIPE_STEP_COUNT, y: y + height / 2 },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance check 4: sessions at 10:00–11:00 and 10:30–11:30 are both flagged as overlapping', async ({
  openApp,
  page,
}) => {
  await starSessions({ page, openApp }, ['lip-rejuvenation', 'vascular-occlusion']);
  await openApp('/');
  await getButton(page, 'My agenda').click();

  const sessions = getSessionButtons(page);
  await expect(sessions.filter({ hasText: '10:00–11:00' })).toContainText(
    `Overlaps with ${OCCLUSION_TITLE}`,
  );
  await expect(sessions.filter({ hasText: '10:30–11:30' })).toContainText(
    `Overlaps with ${LIP_TITLE}`,
  );
});

test('consecutive sessions do not overlap', async ({ openApp, page }) => {
  await starSessions({ page, openApp }, ['glabella', 'forehead']);
  await openApp('/my-agenda');

  await expect(getSessionButtons(page)).toHaveCount(2);
  await expect(getScreenText(page, 'Overlaps with')).toHaveCount(0);
});

test('a swipe removes the star, and Undo restores it', async ({ openApp, page }) => {
  await starSessions({ page, openApp }, ['lip-rejuvenation']);
  await openApp('/my-agenda');

  await swipeLeft(page, getSessionButton(page, LIP_TITLE));
  await expect(getScreenText(page, 'Your agenda is empty')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getSessionButton(page, LIP_TITLE)).toBeVisible();
});

test('a swipe with a mouse removes the star without opening the session', async ({
  openApp,
  page,
}) => {
  await starSessions({ page, openApp }, ['lip-rejuvenation']);
  await openApp('/my-agenda');
  const { x, y, width, height } = await getSessionButton(page, LIP_TITLE).boundingBox();

  await page.mouse.move(x + 0.7 * width, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 0.2 * width, y + height / 2, { steps: SWIPE_STEP_COUNT });
  await page.mouse.up();

  await expect(getButton(page, 'Undo')).toBeVisible();
  await expect(getScreenText(page, 'Your agenda is empty')).toBeVisible();
  await expect(getHeading(page, LIP_TITLE)).toHaveCount(0);
});

test('a rescheduled session is tagged Updated until it is opened', async ({
  api,
  openApp,
  page,
}) => {
  await starSessions({ page, openApp }, ['lip-rejuvenation']);
  await api.updateContent(({ sessions }) => {
    findById(sessions, 'lip-rejuvenation').startsAt = '2026-12-04T10:15:00+02:00';
  });
  await openApp('/my-agenda');

  const session = getSessionButton(page, LIP_TITLE);
  await expect(session).toHaveAccessibleName(/10:15–11:00.*Updated, was 10:00–11:00/);
  await session.click();
  await expect(getHeading(page, LIP_TITLE)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(session).not.toContainText('Updated');
});

test("a removed session's star disappears, and returns with the session", async ({
  api,
  openApp,
  page,
}) => {
  await starSessions({ page, openApp }, ['lip-rejuvenation']);
  const originalContent = await api.getContent();

  await api.updateContent((content) => {
    content.sessions = content.sessions.filter(({ id }) => id !== 'lip-rejuvenation');
  });
  await openApp('/my-agenda');
  await expect(getScreenText(page, 'Your agenda is empty')).toBeVisible();

  await api.publishContent(originalContent);
  await openApp('/my-agenda');
  await expect(getSessionButton(page, LIP_TITLE)).toBeVisible();
});
