import { getScreenText } from '../appLocators.mjs';
import { test } from '../fixtures.mjs';
import { waitUntilRendered } from '../waitUntilRendered.mjs';
import { visitBadgeScenes, visitSignInScenes } from './badge.mjs';
import { visitEmptyScenes, visitFailureScenes, visitFirstLaunchScenes } from './contentStates.mjs';
import { visitHomeScenes } from './home.mjs';
import { visitLongTextScenes } from './longText.mjs';
import { visitAgendaScenes, visitFacultyScenes, visitPersonalScenes } from './programme.mjs';
import { visitSettingsScenes, visitVenueScenes } from './visit.mjs';

/**
 * Every screen and state of the app. Each function takes the fixtures and `recordScene`, opens its
 * scenes in turn, and awaits `recordScene(sceneName, expectedText)` at each.
 */
const SCENE_GROUPS = [
  { groupName: 'first-launch', visitScenes: visitFirstLaunchScenes, hasSample: false },
  { groupName: 'home', visitScenes: visitHomeScenes },
  { groupName: 'agenda', visitScenes: visitAgendaScenes },
  { groupName: 'personal', visitScenes: visitPersonalScenes },
  { groupName: 'faculty', visitScenes: visitFacultyScenes },
  { groupName: 'sign-in', visitScenes: visitSignInScenes },
  { groupName: 'badge', visitScenes: visitBadgeScenes },
  { groupName: 'visit', visitScenes: visitVenueScenes },
  { groupName: 'settings', visitScenes: visitSettingsScenes },
  { groupName: 'long-text', visitScenes: visitLongTextScenes },
  { groupName: 'empty', visitScenes: visitEmptyScenes },
  { groupName: 'failure', visitScenes: visitFailureScenes },
];

/** Shorter than a toast's duration and a request's deadline. */
const MAX_TIMEOUT_MS = 3000;

/** Runs in the page. It keeps toasts and loading states on the screen during an inspection. */
function disableLongTimeouts(maxTimeoutMs) {
  const originalSetTimeout = window.setTimeout;
  window.setTimeout = (callback, delayMs, ...callbackArguments) =>
    originalSetTimeout(delayMs > maxTimeoutMs ? () => {} : callback, delayMs, ...callbackArguments);
}

/** Declares a test for each scene group. It awaits `inspectScene(page, sceneName)` at each scene. */
export function declareSceneTests(inspectScene) {
  for (const { groupName, visitScenes, hasSample = true } of SCENE_GROUPS) {
    test.describe(() => {
      test.use({ hasSample });

      test(`${groupName} scenes`, async ({ api, openApp, page, readSignInCode, setOffline }) => {
        test.slow();
        await page.addInitScript(disableLongTimeouts, MAX_TIMEOUT_MS);

        /** `expected` is a text on the focused screen, or a locator. */
        async function recordScene(sceneName, expected) {
          const locator = typeof expected === 'string' ? getScreenText(page, expected) : expected;
          await locator.first().waitFor();
          await waitUntilRendered(page);
          await inspectScene(page, `${groupName}/${sceneName}`);
        }

        await visitScenes({ api, openApp, page, readSignInCode, setOffline }, recordScene);
      });
    });
  }
}
