import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../../dev/scripts/stack/paths.mjs';

const customDirectory = process.env.E2E_BUILD_DIRECTORY;
const buildDirectory = path.resolve(
  REPOSITORY_DIRECTORY,
  customDirectory || 'node_modules/.cache/congress-agenda',
);

export const SERVER_BINARY_PATH = path.join(buildDirectory, 'server');
export const PREVIEW_DIRECTORY = path.join(buildDirectory, 'preview');

/** Playwright empties this directory at start, so concurrent runs each need their own. */
export const RESULTS_DIRECTORY = path.join(
  customDirectory ? buildDirectory : REPOSITORY_DIRECTORY,
  'test-results',
);
