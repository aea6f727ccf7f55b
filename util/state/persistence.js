import { createMigrate, persistReducer } from 'redux-persist';

import { shallowContentSchema } from '../api/contentSchema';
import {
  recordCorruptStorageKey,
  recordStorageWriteFailure,
  selectUnreadableStorageKeys,
} from './deviceSlice';
import { createSliceStorage } from './sliceStorage';

function hasStringFields(record, ...fieldNames) {
  return fieldNames.every((fieldName) => typeof record?.[fieldName] === 'string');
}

const isStar = (star) =>
  hasStringFields(star, 'sessionId') && hasStringFields(star.seenSchedule, 'startsAt', 'endsAt');
const isNote = (note) => hasStringFields(note, 'sessionId', 'text', 'startsAt');

/**
 * Each slice has its own storage key. To change a stored format, raise its `version`, add the
 * migration under that number, and keep `isValid` true for every earlier version.
 */
const STORED_SLICES = {
  content: {
    version: 1,
    migrations: {},
    isCache: true,
    isValid: ({ document }) => document === null || shallowContentSchema.isValidSync(document),
  },
  personal: {
    version: 1,
    migrations: {},
    isValid: ({ stars, notes }) => stars.every(isStar) && notes.every(isNote),
    recover: (state) => ({
      ...state,
      stars: state.stars.filter(isStar),
      notes: state.notes.filter(isNote),
    }),
  },
  settings: {
    version: 1,
    migrations: {},
    isValid: (settings) => hasStringFields(settings, 'theme'),
  },
};

/** Returns a `reducer` whose state is stored under `key`, and its storage's `retryWrite`. */
export function persistSlice(key, reducer, { storage, getStore }) {
  const { version, migrations, isCache, isValid, recover } = STORED_SLICES[key];

  const sliceStorage = createSliceStorage({
    storage,
    isValid,
    recover,
    onCorrupt: () => getStore().dispatch(recordCorruptStorageKey(key)),
    // After a failed read or migration the slice holds defaults, which must not replace the user's
    // stored data. A cache can be downloaded again, so it may be replaced.
    isWritable: () => isCache || !selectUnreadableStorageKeys(getStore().getState()).includes(key),
  });
  const config = {
    key,
    version,
    // `async` turns a migration that throws into a rejection, which redux-persist reports.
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
