import { nanoid } from '@reduxjs/toolkit';

import { fetchRegistration } from '../api/accountApi';
import { getErrorCode } from '../api/apiClient';
import {
  clearAccount,
  completeRefresh,
  failLogOut,
  failRefresh,
  recordReadFailure,
  selectAccountStorageStatus,
  selectActiveRefreshId,
  selectBadge,
  selectIsLoggingOut,
  selectToken,
  setAccount,
  setHasSaveFailed,
  startLogOut,
  startRefresh,
} from '../state/accountSlice';
import { selectIsOnline } from '../state/deviceSlice';
import { deleteStoredAccount, readStoredAccount, writeStoredAccount } from './accountStorage';

/** Only the API's own error codes count: a captive portal also answers 401 and 404. */
const REFRESH_OUTCOMES_BY_ERROR_CODE = new Map([
  ['unauthorized', 'tokenRejected'],
  ['registration_not_found', 'registrationMissing'],
]);

function createBadge(registration, clock) {
  return { ...registration, syncedAt: new Date(clock.now()).toISOString() };
}

/** Reads the account from secure storage, unless it is loaded. Resolves to whether it now is. */
export function loadAccount() {
  return async (dispatch, getState, { services }) => {
    const isLoaded = () => selectAccountStorageStatus(getState()) === 'loaded';
    if (isLoaded()) return true;

    const action = await readStoredAccount(services).then(setAccount, () => recordReadFailure());
    // A sign-in during the read is newer than the stored account.
    if (!isLoaded()) dispatch(action);
    return isLoaded();
  };
}

/** Writes the account to secure storage. Resolves to whether that succeeded. */
export function saveAccount() {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    if (selectIsLoggingOut(state)) return false;
    try {
      await writeStoredAccount(services, { token: selectToken(state), badge: selectBadge(state) });
      dispatch(setHasSaveFailed(false));
      return true;
    } catch {
      dispatch(setHasSaveFailed(true));
      return false;
    }
  };
}

export function completeSignIn(token, registration) {
  return (dispatch, _, { services }) => {
    dispatch(setAccount({ token, badge: createBadge(registration, services.clock) }));
    dispatch(saveAccount());
  };
}

/**
 * Fetches the registration again. It supersedes a running refresh, which may be stalled on an
 * earlier connection. Resolves to 'refreshed', 'offline', 'tokenRejected', 'registrationMissing',
 * 'failed' or 'superseded'. Only 'refreshed' changes the badge.
 */
export function refreshBadge() {
  return async (dispatch, getState, { api, services }) => {
    const token = selectToken(getState());
    if (selectIsLoggingOut(getState())) return 'superseded';
    if (token === null) return 'tokenRejected';
    if (!selectIsOnline(getState())) return 'offline';

    const refreshId = nanoid();
    const isSuperseded = () => selectActiveRefreshId(getState()) !== refreshId;
    dispatch(startRefresh(refreshId));
    try {
      const registration = await fetchRegistration(api, token);
      if (isSuperseded()) return 'superseded';
      dispatch(completeRefresh(createBadge(registration, services.clock)));
      dispatch(saveAccount());
      return 'refreshed';
    } catch (error) {
      if (isSuperseded()) return 'superseded';
      const outcome = REFRESH_OUTCOMES_BY_ERROR_CODE.get(getErrorCode(error)) ?? 'failed';
      dispatch(failRefresh(outcome));
      return outcome;
    }
  };
}

export function refreshBadgeIfIdle() {
  return (dispatch, getState) => {
    if (selectActiveRefreshId(getState()) === null) dispatch(refreshBadge());
  };
}

/** Resolves to false, and keeps the badge on screen, when secure storage still holds it. */
export function logOut() {
  return async (dispatch, _, { services }) => {
    dispatch(startLogOut());
    try {
      await deleteStoredAccount(services);
      dispatch(clearAccount());
      return true;
    } catch {
      dispatch(failLogOut());
      return false;
    }
  };
}
