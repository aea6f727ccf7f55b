import { createSlice } from '@reduxjs/toolkit';

const SIGNED_OUT_STATE = {
  /** @type {'loading' | 'loaded' | 'unreadable'} */
  storageStatus: 'loaded',
  token: null,
  /** @type {import('../account/accountStorage').Badge | null} */
  badge: null,
  isTokenRejected: false,
  isRegistrationMissing: false,
  hasSaveFailed: false,
  isLoggingOut: false,
  /** The only refresh whose reply may change the account. */
  activeRefreshId: null,
};

// Not persisted by redux-persist: the thunks in util/account keep the account in secure storage.
const accountSlice = createSlice({
  name: 'account',
  initialState: { ...SIGNED_OUT_STATE, storageStatus: 'loading' },
  reducers: {
    setAccount: (_, { payload: { token, badge } }) => ({ ...SIGNED_OUT_STATE, token, badge }),
    clearAccount: () => SIGNED_OUT_STATE,
    recordReadFailure(state) {
      state.storageStatus = 'unreadable';
    },
    setHasSaveFailed(state, { payload }) {
      state.hasSaveFailed = payload && state.badge !== null;
    },
    startRefresh(state, { payload }) {
      state.activeRefreshId = payload;
    },
    completeRefresh(state, { payload }) {
      state.activeRefreshId = null;
      state.badge = payload;
      state.isTokenRejected = false;
      state.isRegistrationMissing = false;
    },
    failRefresh(state, { payload: outcome }) {
      state.activeRefreshId = null;
      if (outcome === 'tokenRejected') state.isTokenRejected = true;
      if (outcome === 'registrationMissing') state.isRegistrationMissing = true;
    },
    startLogOut(state) {
      state.activeRefreshId = null;
      state.isLoggingOut = true;
    },
    failLogOut(state) {
      state.isLoggingOut = false;
    },
  },
  selectors: {
    selectAccountStorageStatus: (state) => state.storageStatus,
    selectToken: (state) => state.token,
    selectBadge: (state) => state.badge,
    selectIsSignedIn: (state) => state.badge !== null || state.token !== null,
    selectNeedsSignIn: (state) => state.token === null || state.isTokenRejected,
    selectIsRegistrationMissing: (state) => state.isRegistrationMissing,
    selectHasSaveFailed: (state) => state.hasSaveFailed,
    selectIsLoggingOut: (state) => state.isLoggingOut,
    selectActiveRefreshId: (state) => state.activeRefreshId,
  },
});

export const {
  setAccount,
  clearAccount,
  recordReadFailure,
  setHasSaveFailed,
  startRefresh,
  completeRefresh,
  failRefresh,
  startLogOut,
  failLogOut,
} = accountSlice.actions;
export const {
  selectAccountStorageStatus,
  selectToken,
  selectBadge,
  selectIsSignedIn,
  selectNeedsSignIn,
  selectIsRegistrationMissing,
  selectHasSaveFailed,
  selectIsLoggingOut,
  selectActiveRefreshId,
} = accountSlice.selectors;
export default accountSlice.reducer;
