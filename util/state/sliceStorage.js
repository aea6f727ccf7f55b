import { shallowEqual } from 'react-redux';

import { retryStorageOperation } from './retry';

/**
 * Returns the redux-persist storage engine for one slice. It stores one JSON text, because
 * redux-persist's nested encoding would push large content past Android's 2 MB row limit.
 *
 * @param {object} options
 * @param {import('../../context/ServicesContext').KeyValueStorage} options.storage
 * @param {(state: object) => boolean} options.isValid Returns false, or throws, for a damaged value.
 * @param {boolean} options.keepsDamagedCopy Copies a damaged value to `<key>:damaged` before the
 *   slice starts again from its defaults.
 * @param {() => boolean} options.isWritable
 */
export function createSliceStorage({ storage, isValid, keepsDamagedCopy, isWritable }) {
  let storedFields = null;
  let lastWrite = Promise.resolve();
  let runLastWrite = null;

  function parseState(text) {
    try {
      const state = JSON.parse(text);
      return isValid(state) ? state : null;
    } catch {
      return null;
    }
  }

  function getFields({ _persist, ...fields }) {
    return { ...fields, _version: _persist?.version };
  }

  async function getItem(key) {
    const text = await retryStorageOperation(() => storage.getItem(key));
    if (text === null) return null;
    const state = parseState(text);
    if (state) {
      storedFields = getFields(state);
    } else if (keepsDamagedCopy) {
      await retryStorageOperation(() => storage.setItem(`${key}:damaged`, text));
    }
    return state;
  }

  async function writeState(key, state) {
    // redux-persist writes every slice once after reading it, even when nothing has changed.
    if (!isWritable() || shallowEqual(getFields(state), storedFields)) return;
    await retryStorageOperation(() => storage.setItem(key, JSON.stringify(state)));
    storedFields = getFields(state);
  }

  function setItem(key, state) {
    // redux-persist mutates `state` later. Writes are queued so that a retry cannot overwrite a
    // newer value.
    const snapshot = { ...state };
    runLastWrite = () => writeState(key, snapshot);
    lastWrite = lastWrite.then(runLastWrite, runLastWrite);
    return lastWrite;
  }

  /** Repeats the last write if it failed. That failure was reported, so another one is not. */
  function retryWrite() {
    lastWrite = lastWrite.catch(runLastWrite);
    return lastWrite.catch(() => {});
  }

  return { getItem, setItem, retryWrite };
}
