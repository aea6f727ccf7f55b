// `npm run check:bundle`: exports the iOS and Android release bundles, prints their bytecode
// sizes, and fails if either contains a module from dev/.

import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { exportReleaseBundles, readBundlePath } from './stack/releaseBundles.mjs';

const PLATFORMS = ['ios', 'android'];

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'congress-agenda-bundle-'));
const mappedDirectory = path.join(temporaryDirectory, 'mapped');
const plainDirectory = path.join(temporaryDirectory, 'plain');
try {
  // --source-maps moves debug information out of the bytecode, so sizes need a plain export.
  await exportReleaseBundles(mappedDirectory, PLATFORMS, ['--source-maps']);
  await exportReleaseBundles(plainDirectory, PLATFORMS);

  for (const platform of PLATFORMS) {
    const mappedBundlePath = await readBundlePath(mappedDirectory, platform);
    const moduleCount = await assertNoDevModules(platform, `${mappedBundlePath}.map`);
    const { size } = await stat(await readBundlePath(plainDirectory, platform));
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

/** Throws if the source map lists a module from dev/. Returns its module count. */
async function assertNoDevModules(platform, sourceMapPath) {
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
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
