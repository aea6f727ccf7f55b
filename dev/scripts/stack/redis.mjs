import getPort from 'get-port';
import { createClient } from 'redis';
import { findExecutable, PrerequisiteError } from './prerequisites.mjs';
import { startSubprocess } from './subprocess.mjs';

/** Throws a PrerequisiteError unless the Redis of `redisUrl` accepts a connection. */
export async function assertRedisReachable(redisUrl) {
  const error = await getConnectionError(redisUrl);
  if (error) {
    throw new PrerequisiteError(
      `Cannot use Redis at ${new URL(redisUrl).host} (${error.message || error.code}): ` +
        'start Redis, or set REDIS_URL.',
      { cause: error },
    );
  }
}

/** Starts a Redis process without persistence, so that no other mail worker shares its queue. */
export async function startTemporaryRedis() {
  const port = await getPort({ host: '127.0.0.1' });
  const url = `redis://127.0.0.1:${port}/0`;
  const { stop } = await startSubprocess({
    executablePath: findExecutable(['redis-server'], 'install Redis'),
    args: ['--bind', '127.0.0.1', '--port', String(port), '--save', ''],
    isReady: async () => !(await getConnectionError(url)),
  });
  return { url, stop };
}

async function getConnectionError(url) {
  const client = createClient({ url, socket: { reconnectStrategy: false } });
  try {
    await client.connect();
    await client.close();
    return undefined;
  } catch (error) {
    return error;
  }
}
