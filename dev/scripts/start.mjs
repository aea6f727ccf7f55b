// `npm run dev [-- --today]`: starts the SMTP sink, the server and Expo, until one of them exits.

import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import getPort, { portNumbers } from 'get-port';
import { printDevSummary } from './printDevSummary.mjs';
import { resolveDevTarget } from './resolveDevTarget.mjs';
import { createApiClient } from './stack/apiClient.mjs';
import { createCleanupStack } from './stack/cleanupStack.mjs';
import { runExpo } from './stack/expo.mjs';
import { DEV_DATA_DIRECTORY } from './stack/paths.mjs';
import { ensureDatabase, getDatabaseName } from './stack/postgres.mjs';
import { assertRedisReachable } from './stack/redis.mjs';
import { loadSecrets } from './stack/secrets.mjs';
import { seedSample } from './stack/seed.mjs';
import { buildServer, startServer } from './stack/server.mjs';
import { startSmtpSink } from './stack/smtpSink.mjs';

const cleanupStack = createCleanupStack();
const shutdown = new AbortController();
process.on('SIGINT', () => shutdown.abort());
process.on('SIGTERM', () => shutdown.abort());

try {
  const { values } = parseArgs({ options: { today: { type: 'boolean', default: false } } });
  await runDevStack({ isToday: values.today });
} catch (error) {
  if (!shutdown.signal.aborted) {
    console.error(error.message);
    process.exitCode = 1;
  }
} finally {
  await cleanupStack.dispose();
}

async function runDevStack({ isToday }) {
  const { startDate, databaseUrl, redisUrl } = resolveDevTarget({ isToday });
  await assertRedisReachable(redisUrl);
  await ensureDatabase(databaseUrl, 'DATABASE_URL');

  const filesDirectory = path.join(DEV_DATA_DIRECTORY, 'files');
  await mkdir(filesDirectory, { recursive: true });
  const secrets = loadSecrets(path.join(DEV_DATA_DIRECTORY, 'secrets.json'));

  console.log('Building the server...');
  const binaryPath = path.join(DEV_DATA_DIRECTORY, 'server');
  await buildServer(binaryPath);

  const smtpSink = await startSmtpSink({ onMessage: printMessage });
  cleanupStack.defer(smtpSink.stop);

  const apiPort = await getPort({ port: [8080, ...portNumbers(8090, 8099)] });
  const expoPort = await getPort({ port: portNumbers(8081, 8089) });
  const server = await startServer({
    binaryPath,
    host: '0.0.0.0', // Phones connect over the local network.
    port: apiPort,
    settings: {
      ...secrets,
      DATABASE_URL: databaseUrl,
      REDIS_URL: redisUrl,
      SMTP_URL: smtpSink.url,
      FILES_DIRECTORY: filesDirectory,
      CORS_ORIGINS: `http://localhost:${expoPort},http://127.0.0.1:${expoPort}`,
    },
    onLogLine: printNonInfoLogLine,
  });
  cleanupStack.defer(server.stop);

  const api = createApiClient(server.url, secrets);
  if (!(await api.hasPublishedContent())) {
    console.log('Publishing the sample congress...');
    await seedSample(api, startDate);
  }

  shutdown.signal.throwIfAborted();
  const databaseName = getDatabaseName(databaseUrl);
  printDevSummary({ apiPort, expoPort, startDate, databaseName, secrets });
  const expo = startExpo({ apiPort, expoPort, isToday });

  const { failed, shortMessage } = await Promise.race([expo, server.exited]);
  if (failed) throw new Error(shortMessage);
}

function startExpo({ apiPort, expoPort, isToday }) {
  const expo = runExpo(['start', 'dev', '--port', String(expoPort)], {
    env: {
      EXPO_PUBLIC_API_PORT: String(apiPort),
      EXPO_PUBLIC_REAL_CLOCK: isToday ? '1' : undefined,
    },
    stdio: 'inherit',
    cancelSignal: shutdown.signal,
    reject: false,
  });
  cleanupStack.defer(async () => {
    expo.kill();
    await expo;
  });
  return expo;
}

function printMessage({ recipient, subject, code }) {
  console.log(code ? `Sign-in code for ${recipient}: ${code}` : `Mail to ${recipient}: ${subject}`);
}

/** Omits INFO records, whose access log would scroll the sign-in codes out of view. */
function printNonInfoLogLine(line) {
  if (!line.includes('"level":"INFO"')) console.error(`server: ${line}`);
}
