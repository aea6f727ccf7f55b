import { findExecutable } from './prerequisites.mjs';

/** Returns CHROMIUM_PATH, or else the path of Chromium on PATH. */
export function findChromium() {
  return (
    process.env.CHROMIUM_PATH ||
    findExecutable(
      ['chromium', 'chromium-browser', 'google-chrome'],
      'install Chromium, or set CHROMIUM_PATH',
    )
  );
}
