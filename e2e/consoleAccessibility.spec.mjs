import { AxeBuilder } from '@axe-core/playwright';
import { getCurrentEventZoneDate } from '../dev/sample/sampleDates.mjs';
import { test } from './support/console.mjs';
import {
  visitDeskStates,
  visitFirstRunStates,
  visitProgrammeStates,
  visitRegistrationStates,
} from './support/consoleStates.mjs';
import { expect } from './support/fixtures.mjs';

const APPEARANCES = [
  { colorScheme: 'light', width: 1200 },
  { colorScheme: 'dark', width: 320 },
];

/** Returns a function that checks the current state of `page` in each appearance. */
function createInspector(page) {
  const policyViolations = [];
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) policyViolations.push(message.text());
  });

  return async (stateName) => {
    expect.soft(policyViolations.splice(0), stateName).toEqual([]);
    for (const { colorScheme, width } of APPEARANCES) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize({ width, height: 800 });
      const description = `${stateName} in ${colorScheme} at ${width} px`;

      // Preloading fetches the style sheets, which the content security policy refuses.
      const { violations } = await new AxeBuilder({ page }).options({ preload: false }).analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect.soft(seriousViolations, description).toEqual([]);
      const scrollWidth = await page.evaluate(() => document.documentElement.scrollWidth);
      expect.soft(scrollWidth, description).toBeLessThanOrEqual(width);
    }
  };
}

test.use({ startDate: getCurrentEventZoneDate() });
test.slow();

test.describe('with an empty database', () => {
  test.use({ hasSample: false });

  test('the first-run pages are accessible', async ({ consolePage, readSignInCode, backend }) => {
    await visitFirstRunStates(
      { consolePage, readSignInCode, backend },
      createInspector(consolePage),
    );
  });
});

for (const [name, visitStates] of [
  ['programme', visitProgrammeStates],
  ['registration', visitRegistrationStates],
  ['check-in', visitDeskStates],
]) {
  test(`the ${name} pages are accessible`, async ({ consolePage, signInToConsole, api }) => {
    await signInToConsole();

    await visitStates({ consolePage, api }, createInspector(consolePage));
  });
}
