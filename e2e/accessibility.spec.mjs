import { AxeBuilder } from '@axe-core/playwright';
import { expect } from './support/fixtures.mjs';
import { declareSceneTests } from './support/scenes/index.mjs';
import { waitUntilRendered } from './support/waitUntilRendered.mjs';

async function findSeriousViolations(axeBuilder) {
  // The app has no frames, so axe needs no second page to merge their results.
  const { violations } = await axeBuilder.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

function createAxeBuilder(page) {
  return new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
}

async function expectAccessibleScene(page, sceneName) {
  expect.soft(await findSeriousViolations(createAxeBuilder(page)), sceneName).toEqual([]);

  // The themes differ only in colour.
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitUntilRendered(page);
  const contrastBuilder = createAxeBuilder(page).withRules('color-contrast');
  expect.soft(await findSeriousViolations(contrastBuilder), `${sceneName} in dark`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
}

declareSceneTests(expectAccessibleScene);
