import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { runExpo } from './expo.mjs';

const API_URL = 'https://api.example.com';

/**
 * Runs `expo export` of the release app, replacing `outputDirectory`. Metro's cache goes to the
 * parent of `outputDirectory`: it holds the inlined API_URL, which must not reach a later release.
 */
export async function exportReleaseBundles(outputDirectory, platforms, additionalArgs = []) {
  const cacheDirectory = path.dirname(outputDirectory);
  await mkdir(cacheDirectory, { recursive: true });
  const platformArgs = platforms.flatMap((platform) => ['--platform', platform]);
  await runExpo(['export', ...platformArgs, '--output-dir', outputDirectory, ...additionalArgs], {
    env: { EXPO_PUBLIC_API_URL: API_URL, TMPDIR: cacheDirectory },
  });
}

export async function readBundlePath(outputDirectory, platform) {
  const metadata = JSON.parse(await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}
