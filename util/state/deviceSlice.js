import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isOnline: true,
    isInForeground: true,
    unreadableStorageKeys: [],
    corruptStorageKeys: [],
    storageWriteFailureCount: 0,
  },
  reducers: {
    setIsOnline(state, { payload }) {
      state.isOnline = payload;
    },
    setIsInForeground(state, { payload }) {
      state.isInForeground = payload;
    },
    recordCorruptStorageKey(state, { payload }) {
      state.corruptStorageKeys.push(payload);
    },
    recordStorageWriteFailure(state) {
      state.storageWriteFailureCount += 1;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(REHYDRATE, (state, { key, err }) => {
      if (err) state.unreadableStorageKeys.push(key);
    });
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsInForeground: (state) => state.isInForeground,
    selectUnreadableStorageKeys: (state) => state.unreadableStorageKeys,
    selectCorruptStorageKeys: (state) => state.corruptStorageKeys,
    selectStorageWriteFailureCount: (state) => state.storageWriteFailureCount,
  },
});

export const {
  setIsOnline,
  setIsInForeground,
  recordCorruptStorageKey,
  recordStorageWriteFailure,
} = deviceSlice.actions;
export const {
  selectIsOnline,
  selectIsInForeground,
  selectUnreadableStorageKeys,
  selectCorruptStorageKeys,
  selectStorageWriteFailureCount,
} = deviceSlice.selectors;
export default deviceSlice.reducer;
