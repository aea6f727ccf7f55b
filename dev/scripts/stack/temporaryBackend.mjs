import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { createApiClient } from './apiClient.mjs';
import { createCleanupStack } from './cleanupStack.mjs';
import { createTemporaryDatabase } from './postgres.mjs';
import { startTemporaryRedis } from './redis.mjs';
import { generateSecrets } from './secrets.mjs';
import { startServer } from './server.mjs';
import { startSmtpSink } from './smtpSink.mjs';

/**
 * Starts the server on an empty database, with its own Redis, SMTP sink and files directory.
 * `stop` removes all of them.
 *
 * @param {object} options
 * @param {string} options.binaryPath
 * @param {Record<string, string>} [options.settings] Additional server environment variables.
 */
export async function startTemporaryBackend({ binaryPath, settings: additionalSettings }) {
  const cleanupStack = createCleanupStack();
  try {
    const database = await createTemporaryDatabase();
    cleanupStack.defer(database.drop);
    const redis = await startTemporaryRedis();
    cleanupStack.defer(redis.stop);
    const smtpSink = await startSmtpSink();
    cleanupStack.defer(smtpSink.stop);
    const filesDirectory = await mkdtemp(path.join(tmpdir(), 'congress-agenda-files-'));
    cleanupStack.defer(() => rm(filesDirectory, { recursive: true }));

    const settings = {
      ...generateSecrets(),
      DATABASE_URL: database.url,
      REDIS_URL: redis.url,
      SMTP_URL: smtpSink.url,
      FILES_DIRECTORY: filesDirectory,
      ...additionalSettings,
    };
    const port = await getPort({ host: '127.0.0.1' });
    const server = await startServer({ binaryPath, port, settings });
    cleanupStack.defer(server.stop);

    const api = createApiClient(server.url, settings);
    return { url: server.url, api, server, settings, smtpSink, stop: cleanupStack.dispose };
  } catch (error) {
    await cleanupStack.dispose();
    throw error;
  }
}
