import { execa } from 'execa';
import { waitUntil } from './waitUntil.mjs';

/**
 * Starts a long-running program and resolves once `isReady` returns true.
 *
 * @param {object} options
 * @param {string} options.executablePath
 * @param {string[]} [options.args]
 * @param {Record<string, string>} [options.env] Added to this process's environment.
 * @param {() => Promise<boolean>} options.isReady
 * @param {(line: string) => void} [options.onLogLine] Receives each line of stdout and stderr.
 */
export async function startSubprocess({ executablePath, args = [], env, isReady, onLogLine }) {
  const logLines = [];
  const recordLine = function* (line) {
    logLines.push(line);
    onLogLine?.(line);
    yield line;
  };
  const subprocess = execa(executablePath, args, {
    env,
    stdio: ['ignore', recordLine, recordLine],
    buffer: false,
    reject: false,
  });

  let exitResult;
  const exited = subprocess.then((result) => (exitResult = result));
  const getLog = () => logLines.join('\n');
  const stop = async (signal = 'SIGTERM') => {
    subprocess.kill(signal);
    await exited;
  };

  try {
    await waitUntil(`${executablePath} to become ready`, () => {
      if (exitResult) throw new Error(`${exitResult.shortMessage}\n${getLog()}`);
      return isReady();
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return { pid: subprocess.pid, exited, getLog, stop };
}
