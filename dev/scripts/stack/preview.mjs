import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { runExpo } from './expo.mjs';
import { DEV_DIRECTORY } from './paths.mjs';

/** Exports the browser preview in production mode, replacing the absolute `outputDirectory`. */
export async function buildPreview(outputDirectory) {
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: DEV_DIRECTORY,
  });
}

/** Serves an exported preview on a free loopback port. Unknown routes get index.html. */
export async function servePreview(directory) {
  const httpServer = createServer(sirv(directory, { single: true, dotfiles: true }));
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}

/** Returns the preview's URL for `appPath`, talking to `apiUrl`, with its clock starting at `now`. */
export function buildPreviewUrl(previewUrl, appPath, { apiUrl, now }) {
  const url = new URL(appPath, previewUrl);
  url.searchParams.set('api', apiUrl);
  if (now) url.searchParams.set('now', now);
  return url.href;
}
