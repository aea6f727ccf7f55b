// `npm run check:bundle`: exports the iOS and Android release bundles, prints their bytecode
// sizes, and fails if either contains a module from dev/.

import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from './stack/expo.mjs';

const PLATFORMS = ['ios', 'android'];
const API_URL = 'https://api.example.com';

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'congress-agenda-bundle-'));
try {
  // --source-maps moves debug information out of the bytecode, so sizes need a plain export.
  const mappedBundlePaths = await exportBundles('mapped', ['--source-maps']);
  const bytecodePaths = await exportBundles('plain', []);

  for (const platform of PLATFORMS) {
    const moduleCount = await assertNoDevModules(platform, `${mappedBundlePaths[platform]}.map`);
    const { size } = await stat(bytecodePaths[platform]);
    console.log(
      `${platform}: ${size.toLocaleString('en')} bytes of bytecode, ${moduleCount} modules, none from dev/`,
    );
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await rm(temporaryDirectory, { recursive: true });
}

/** Runs `expo export` with `additionalArgs` and returns the bundle path of each platform. */
async function exportBundles(directoryName, additionalArgs) {
  const outputDirectory = path.join(temporaryDirectory, directoryName);
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(['export', ...platformArgs, '--output-dir', outputDirectory, ...additionalArgs], {
    // Metro caches inlined variables under TMPDIR, where API_URL must not reach a later release.
    env: { EXPO_PUBLIC_API_URL: API_URL, TMPDIR: temporaryDirectory },
  });

  const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
  return Object.fromEntries(
    PLATFORMS.map((platform) => [
      platform,
      path.join(outputDirectory, fileMetadata[platform].bundle),
    ]),
  );
}

/** Throws if the source map lists a module from dev/. Returns its module count. */
async function assertNoDevModules(platform, sourceMapPath) {
  const { sources } = await readJson(sourceMapPath);
  if (!sources.includes('/App.js')) {
    throw new Error(
      `The ${platform} source map lacks /App.js; expected repository-relative paths.`,
    );
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${devSources.join(', ')}.`);
  }
  return sources.length;
}

async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}
