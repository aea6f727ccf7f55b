import { shallowEqual } from 'react-redux';

import { retryStorageOperation } from '../async/storageRetry';
import { createTaskQueue } from '../async/taskQueue';

/** Returns the result of `getValue`, or null when it throws. */
function getOrNull(getValue) {
  try {
    return getValue();
  } catch {
    return null;
  }
}

function getComparableFields({ _persist, ...fields }) {
  return { ...fields, _version: _persist?.version };
}

/**
 * Returns the redux-persist storage engine for one slice. It stores one JSON text, because
 * redux-persist's nested encoding would push large content past Android's 2 MB row limit.
 *
 * @param {object} options
 * @param {import('../../context/ServicesContext').KeyValueStorage} options.storage
 * @param {(state: object) => boolean} options.isValid Returns false, or throws, for a corrupt value.
 * @param {(state: object) => object} [options.recover] Returns the valid part of a corrupt value.
 *   When given, the corrupt text is also backed up under `<key>:corrupt`.
 * @param {() => void} options.onCorrupt
 * @param {() => boolean} options.isWritable
 */
export function createSliceStorage({ storage, isValid, recover, onCorrupt, isWritable }) {
  // Writes run in order, so that a repeated one cannot overwrite a newer value.
  const enqueueWrite = createTaskQueue();
  let storedFields = null;
  let lastWrite = null;

  async function getItem(key) {
    const text = await retryStorageOperation(() => storage.getItem(key));
    if (text === null) return null;

    const state = getOrNull(() => JSON.parse(text));
    if (getOrNull(() => isValid(state))) {
      storedFields = getComparableFields(state);
      return state;
    }
    onCorrupt();
    if (!recover) return null;
    await retryStorageOperation(() => storage.setItem(`${key}:corrupt`, text));
    return getOrNull(() => recover(state));
  }

  async function writeState({ key, state }) {
    // redux-persist writes every slice once after reading it, even when nothing has changed.
    if (!isWritable() || shallowEqual(getComparableFields(state), storedFields)) return;
    await retryStorageOperation(() => storage.setItem(key, JSON.stringify(state)));
    storedFields = getComparableFields(state);
  }

  function setItem(key, state) {
    // redux-persist mutates `state` later.
    lastWrite = { key, state: { ...state } };
    return enqueueWrite(() => writeState(lastWrite));
  }

  /** Repeats the last write if it failed. That failure was reported, so another one is not. */
  function retryWrite() {
    if (lastWrite) enqueueWrite(() => writeState(lastWrite)).catch(() => {});
  }

  return { getItem, setItem, retryWrite };
}
