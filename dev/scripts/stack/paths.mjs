import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');
export const DEV_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev');

/** Git-ignored state of `npm run dev`: secrets, uploaded files and the server binary. */
export const DEV_DATA_DIRECTORY = path.join(DEV_DIRECTORY, '.data');
