import { test as baseTest, expect } from '@playwright/test';
import { DEFAULT_START_DATE } from '../../dev/sample/sampleDates.mjs';
import { buildPreviewUrl, servePreview } from '../../dev/scripts/stack/preview.mjs';
import { seedSample } from '../../dev/scripts/stack/seed.mjs';
import { startTemporaryBackend } from '../../dev/scripts/stack/temporaryBackend.mjs';
import { createAirplaneMode } from './airplaneMode.mjs';
import { PREVIEW_DIRECTORY, SERVER_BINARY_PATH } from './buildPaths.mjs';

export { expect };
export { ATTENDEES, CONSOLE_EMAILS } from '../../dev/sample/testLogins.mjs';

export const test = baseTest.extend({
  /** Option: false leaves the database empty. */
  hasSample: [true, { option: true }],

  /** Option: the sample's Day 1, as YYYY-MM-DD. */
  startDate: [DEFAULT_START_DATE, { option: true }],

  /** Option: additional environment variables of the server. */
  serverSettings: [{}, { option: true }],

  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const preview = await servePreview(PREVIEW_DIRECTORY);
      await use(preview.url);
      await preview.stop();
    },
    { scope: 'worker' },
  ],

  /** The test's own server; see startTemporaryBackend. A failed test gets its log attached. */
  backend: async ({ previewUrl, hasSample, startDate, serverSettings }, use, testInfo) => {
    const backend = await startTemporaryBackend({
      binaryPath: SERVER_BINARY_PATH,
      settings: { CORS_ORIGINS: previewUrl, ...serverSettings },
    });
    try {
      if (hasSample) await seedSample(backend.api, startDate);
      await use(backend);
      if (testInfo.status !== testInfo.expectedStatus) {
        await testInfo.attach('server log', { body: backend.server.getLog() });
      }
    } finally {
      await backend.stop();
    }
  },

  /** The client of the organiser and check-in routes; see createApiClient. */
  api: ({ backend }, use) => use(backend.api),

  /** `readSignInCode(email)` waits for the next unread mail to `email` and returns its code. */
  readSignInCode: ({ backend }, use) =>
    use(async (email) => (await backend.smtpSink.readMessage(email)).code),

  /** Fails the test when any of its pages throws an uncaught error. */
  context: async ({ context }, use) => {
    const uncaughtErrors = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    await use(context);
    expect(uncaughtErrors, 'uncaught page errors').toEqual([]);
  },

  /**
   * `openApp(path, { now })` launches the app at a deep link, with its clock starting at the ISO
   * time `now`. Calling it again is a restart, online or offline: only persisted state remains.
   */
  openApp: ({ backend, page, previewUrl }, use) =>
    use(async (appPath = '/', { now } = {}) => {
      await page.goto(buildPreviewUrl(previewUrl, appPath, { apiUrl: backend.url, now }));
    }),

  /** `setOffline(true)` is airplane mode: NetInfo reports offline and the API is unreachable. */
  setOffline: async ({ page, previewUrl }, use) => use(await createAirplaneMode(page, previewUrl)),
});
