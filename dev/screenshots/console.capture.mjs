import { test } from '../../e2e/support/console.mjs';
import {
  visitDeskStates,
  visitFirstRunStates,
  visitProgrammeStates,
  visitRegistrationStates,
} from '../../e2e/support/consoleStates.mjs';
import { getCurrentEventZoneDate } from '../sample/sampleDates.mjs';
import { captureScene, combineWithColorSchemes } from './captureScene.mjs';

const APPEARANCES = combineWithColorSchemes([
  { width: 1200, height: 800 },
  { width: 390, height: 844 },
]);

function createInspector(page) {
  return (stateName) => captureScene(page, `console/${stateName}`, APPEARANCES);
}

test.use({ startDate: getCurrentEventZoneDate() });
test.slow();

test.describe(() => {
  test.use({ hasSample: false });

  test('first-run pages', ({ consolePage, readSignInCode, backend }) =>
    visitFirstRunStates({ consolePage, readSignInCode, backend }, createInspector(consolePage)));
});

test('signed-in pages', async ({ consolePage, signInToConsole, api }) => {
  await signInToConsole();
  for (const visitStates of [visitProgrammeStates, visitRegistrationStates, visitDeskStates]) {
    await visitStates({ consolePage, api }, createInspector(consolePage));
  }
});
