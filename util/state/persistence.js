import { createMigrate, persistReducer } from 'redux-persist';

import { contentOutlineSchema } from '../api/contentSchema';
import { recordStorageWriteFailure, selectUnreadableStorageKeys } from './deviceSlice';
import { createSliceStorage } from './sliceStorage';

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
    isValid: ({ stars, notes }) => Array.isArray(stars) && Array.isArray(notes),
  },
  settings: {
    version: 1,
    migrations: {},
    isCache: false,
    isValid: ({ theme }) => typeof theme === 'string',
  },
};

/** Wraps `reducer` so that its state is stored under `key`. */
export function persistSlice(key, reducer, { storage, getStore }) {
  const { version, migrations, isCache, isValid } = STORED_SLICES[key];

  // After a failed read or migration the slice holds defaults, which must not replace the user's
  // stored data. A cache can be downloaded again, so it may be replaced.
  const isWritable = () =>
    isCache || !selectUnreadableStorageKeys(getStore().getState()).includes(key);

  return persistReducer(
    {
      key,
      version,
      migrate: async (state) => createMigrate(migrations)(state, version),
      storage: createSliceStorage({ storage, isValid, keepsDamagedCopy: !isCache, isWritable }),
      serialize: false,
      deserialize: false,
      // The default timeout would replace slowly read state with defaults.
      timeout: 0,
      writeFailHandler: () => getStore().dispatch(recordStorageWriteFailure()),
    },
    reducer,
  );
}
