import { BEFORE_EVENT, getSessionButton, showHallGrid } from './support/appLocators.mjs';
import { expect, test } from './support/fixtures.mjs';

const ORIENTATIONS = {
  portrait: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};

function countLeftEdges(locator) {
  return locator.evaluateAll(
    (rows) => new Set(rows.map((row) => row.getBoundingClientRect().left)).size,
  );
}

for (const [orientation, viewport] of Object.entries(ORIENTATIONS)) {
  test.describe(`a tablet in ${orientation}`, () => {
    test.use({ viewport });

    test('the agenda keeps a centred 680-point column', async ({ openApp, page }) => {
      await openApp('/agenda', { now: BEFORE_EVENT });

      const box = await getSessionButton(page, 'Lasers in darker skin types').boundingBox();

      expect(box.width).toBeCloseTo(680, -1);
      expect(box.x + box.width / 2).toBeCloseTo(viewport.width / 2, -1);
    });

    test('Faculty has two columns', async ({ openApp, page }) => {
      await openApp('/faculty');
      const speakers = page.getByRole('button', { name: /^(Dr|Prof\.) / });
      await expect(speakers.nth(3)).toBeVisible();

      expect(await countLeftEdges(speakers)).toBe(2);
    });

    test('Faculty keeps its columns aligned after a search', async ({ openApp, page }) => {
      await openApp('/faculty');
      const speakers = page.getByRole('button', { name: /^(Dr|Prof\.) / });
      await expect(speakers.nth(3)).toBeVisible();

      await page.getByRole('searchbox').fill('dermatolog');
      await expect(page.getByRole('button', { name: /^Prof\. Adel Ramzy/ })).toHaveCount(0);

      expect(await countLeftEdges(speakers)).toBe(2);
    });

    test('the hall grid fills the width', async ({ openApp, page }) => {
      await openApp('/agenda', { now: BEFORE_EVENT });
      await showHallGrid(page);

      const box = await getSessionButton(page, 'Welcome for first-time delegates').boundingBox();

      expect(viewport.width - (box.x + box.width)).toBeCloseTo(14, -1);
    });
  });
}
