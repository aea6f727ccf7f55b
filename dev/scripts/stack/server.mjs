import { execa } from 'execa';
import { CONSOLE_EMAILS } from '../../sample/testLogins.mjs';
import { SERVER_DIRECTORY } from './paths.mjs';
import { findExecutable } from './prerequisites.mjs';
import { startSubprocess } from './subprocess.mjs';

const SAMPLE_SETTINGS = {
  MAIL_FROM: 'Congress Agenda <no-reply@example.com>',
  ORGANISER_EMAILS: CONSOLE_EMAILS.organiser,
  CHECK_IN_STAFF_EMAILS: CONSOLE_EMAILS.checkInStaff,
};

/** Compiles the production server to the absolute path `binaryPath`. */
export async function buildServer(binaryPath) {
  const goPath = findExecutable(['go'], 'install Go');
  await execa(goPath, ['build', '-o', binaryPath, './cmd/server'], { cwd: SERVER_DIRECTORY });
}

/**
 * Starts the server and resolves once it reports PostgreSQL and Redis ready.
 *
 * @param {object} options
 * @param {string} options.binaryPath
 * @param {string} [options.host] Listen address; it must include loopback.
 * @param {number} options.port
 * @param {Record<string, string>} options.settings The server's environment variables.
 * @param {(line: string) => void} [options.onLogLine]
 */
export async function startServer({ binaryPath, host = '127.0.0.1', port, settings, onLogLine }) {
  const url = `http://127.0.0.1:${port}`;
  const subprocess = await startSubprocess({
    executablePath: binaryPath,
    env: { ...SAMPLE_SETTINGS, ...settings, LISTEN_ADDRESS: `${host}:${port}` },
    isReady: () =>
      fetch(`${url}/health/ready`).then(
        (response) => response.ok,
        () => false,
      ),
    onLogLine,
  });
  return { url, ...subprocess };
}
