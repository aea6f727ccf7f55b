import { number } from 'yup';

import { parseStrictly, registrationSchema, tokenSchema } from '../api/accountSchema';
import { timestamp } from '../api/fieldSchemas';
import { retryStorageOperation } from '../async/storageRetry';
import { createTaskQueue } from '../async/taskQueue';

/**
 * @typedef {import('../api/apiTypes').components['schemas']['Registration']
 *   & { syncedAt: string }} Badge
 * @typedef {{ token: string | null, badge: Badge | null }} Account
 */

// Separate keys keep each value under the secure store's limit of 2,048 bytes.
const TOKEN_KEY = 'account.token';
const BADGE_KEY = 'account.badge';

/** In ordinary storage, which an uninstall deletes. The iOS keychain outlives an uninstall. */
const INSTALL_MARKER_KEY = 'account.installMarker';

/** To change the format, raise this number and convert the earlier versions in `readValue`. */
const FORMAT_VERSION = 1;

const versionField = { version: number().required().oneOf([FORMAT_VERSION]) };
const storedTokenSchema = tokenSchema.shape(versionField);
const storedBadgeSchema = registrationSchema.shape({ ...versionField, syncedAt: timestamp });

const queuesByStorage = new WeakMap();

/** Operations run in call order, so that a slow write cannot follow a later deletion. */
function enqueueOperation(secureStorage, runOperation) {
  if (!queuesByStorage.has(secureStorage)) queuesByStorage.set(secureStorage, createTaskQueue());
  return queuesByStorage.get(secureStorage)(runOperation);
}

/** Resolves to null for an absent or corrupt value, and rejects when the read fails. */
async function readValue(secureStorage, key, schema) {
  const text = await retryStorageOperation(() => secureStorage.getItem(key));
  try {
    const { version, ...fields } = parseStrictly(schema, JSON.parse(text));
    return fields;
  } catch {
    return null;
  }
}

function writeValue(secureStorage, key, fields) {
  const text = JSON.stringify({ version: FORMAT_VERSION, ...fields });
  return retryStorageOperation(() => secureStorage.setItem(key, text));
}

async function deleteValues(secureStorage) {
  await retryStorageOperation(() => secureStorage.removeItem(TOKEN_KEY));
  await retryStorageOperation(() => secureStorage.removeItem(BADGE_KEY));
}

/** @returns {Promise<'unnecessary' | 'present' | 'absent' | 'unreadable'>} */
async function getInstallMarkerStatus({ storage, secureStorage }) {
  // Android recreates ordinary storage when it fails to open, which must not delete the badge.
  if (secureStorage.isDeletedOnUninstall) return 'unnecessary';
  try {
    const marker = await retryStorageOperation(() => storage.getItem(INSTALL_MARKER_KEY));
    return marker === null ? 'absent' : 'present';
  } catch {
    return 'unreadable';
  }
}

/**
 * Deletes an account that an earlier installation left behind. Rejects when the badge is unreadable.
 * @returns {Promise<Account>}
 */
export function readStoredAccount({ storage, secureStorage }) {
  return enqueueOperation(secureStorage, async () => {
    if ((await getInstallMarkerStatus({ storage, secureStorage })) === 'absent') {
      await deleteValues(secureStorage);
      return { token: null, badge: null };
    }
    const [storedToken, badge] = await Promise.all([
      // The badge opens without the token, which only a refresh needs.
      readValue(secureStorage, TOKEN_KEY, storedTokenSchema).catch(() => null),
      readValue(secureStorage, BADGE_KEY, storedBadgeSchema),
    ]);
    return { token: storedToken?.token ?? null, badge };
  });
}

/**
 * Rejects unless the next launch can read `account`, for which the install marker is needed too.
 * @param {Account} account
 */
export function writeStoredAccount({ storage, secureStorage }, { token, badge }) {
  return enqueueOperation(secureStorage, async () => {
    await writeValue(secureStorage, BADGE_KEY, badge);
    await writeValue(secureStorage, TOKEN_KEY, { token });
    const markerStatus = await getInstallMarkerStatus({ storage, secureStorage });
    if (markerStatus === 'absent' || markerStatus === 'unreadable') {
      await retryStorageOperation(() => storage.setItem(INSTALL_MARKER_KEY, 'true'));
    }
  });
}

export function deleteStoredAccount({ secureStorage }) {
  return enqueueOperation(secureStorage, () => deleteValues(secureStorage));
}
