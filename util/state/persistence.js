import { createMigrate, persistReducer } from 'redux-persist';

import { contentOutlineSchema } from '../api/contentSchema';
import { recordStorageWriteFailure, selectUnreadableStorageKeys } from './deviceSlice';
import { createSliceStorage } from './sliceStorage';

function hasTexts(record, ...fieldNames) {
  return fieldNames.every((fieldName) => typeof record[fieldName] === 'string');
}

/**
 * Each slice has its own storage key. To change a stored format, raise its `version`, add the
 * migration under that number, and keep `isValid` true for every earlier version.
 */
const STORED_SLICES = {
  content: {
    version: 1,
    migrations: {},
    isCache: true,
    isValid: ({ document }) => document === null || contentOutlineSchema.isValidSync(document),
  },
  personal: {
    version: 1,
    migrations: {},
    isCache: false,
    isValid: ({ stars, notes }) =>
      stars.every(
        (star) => hasTexts(star, 'sessionId') && hasTexts(star.seenSchedule, 'startsAt', 'endsAt'),
      ) && notes.every((note) => hasTexts(note, 'sessionId', 'text', 'startsAt')),
  },
  settings: {
    version: 1,
    migrations: {},
    isCache: false,
    isValid: (settings) => hasTexts(settings, 'theme'),
  },
};

/** Returns a `reducer` whose state is stored under `key`, and its storage's `retryWrite`. */
export function persistSlice(key, reducer, { storage, getStore }) {
  const { version, migrations, isCache, isValid } = STORED_SLICES[key];

  // After a failed read or migration the slice holds defaults, which must not replace the user's
  // stored data. A cache can be downloaded again, so it may be replaced.
  const isWritable = () =>
    isCache || !selectUnreadableStorageKeys(getStore().getState()).includes(key);

  const sliceStorage = createSliceStorage({
    storage,
    isValid,
    keepsDamagedCopy: !isCache,
    isWritable,
  });
  const config = {
    key,
    version,
    migrate: async (state) => createMigrate(migrations)(state, version),
    storage: sliceStorage,
    serialize: false,
    deserialize: false,
    // The default timeout would replace slowly read state with defaults.
    timeout: 0,
    writeFailHandler: () => getStore().dispatch(recordStorageWriteFailure()),
  };

  return { reducer: persistReducer(config, reducer), retryWrite: sliceStorage.retryWrite };
}
