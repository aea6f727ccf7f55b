import path from 'node:path';
import { waitUntilRendered } from '../../e2e/support/waitUntilRendered.mjs';
import { REPOSITORY_DIRECTORY } from '../scripts/stack/paths.mjs';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');

async function applyAppearance(page, { width, height, colorScheme, fontScale = 1 }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  // A text's maximum font scale may depend on the window's width.
  await waitUntilRendered(page);
  // The console's pages have no font scale.
  await page.evaluate((scale) => window.setFontScale?.(scale), fontScale);
  await waitUntilRendered(page);
}

/**
 * Writes screenshots/<sceneName>/<appearance>.png for each of `appearances` without reloading
 * `page`, and then restores the page's appearance.
 *
 * @param {{ width: number, height: number, colorScheme: string, fontScale?: number }[]} appearances
 */
export async function captureScene(page, sceneName, appearances) {
  const initialAppearance = { ...page.viewportSize(), colorScheme: 'light' };
  for (const appearance of appearances) {
    const { width, colorScheme, fontScale } = appearance;
    const fileName = `${width}-${colorScheme}${fontScale ? '-large-text' : ''}.png`;
    await applyAppearance(page, appearance);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, sceneName, fileName),
    });
  }
  await applyAppearance(page, initialAppearance);
}

/** Returns each of `viewports` in light and in dark. */
export function combineWithColorSchemes(viewports) {
  return viewports.flatMap((viewport) =>
    ['light', 'dark'].map((colorScheme) => ({ ...viewport, colorScheme })),
  );
}
