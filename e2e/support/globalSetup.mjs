import { buildPreview } from '../../dev/scripts/stack/preview.mjs';
import { buildServer } from '../../dev/scripts/stack/server.mjs';
import { PREVIEW_DIRECTORY, SERVER_BINARY_PATH } from './buildPaths.mjs';

export default async function buildTestTargets() {
  if (!process.env.E2E_SKIP_SERVER_BUILD) await buildServer(SERVER_BINARY_PATH);
  if (!process.env.E2E_SKIP_PREVIEW_BUILD) await buildPreview(PREVIEW_DIRECTORY);
}
