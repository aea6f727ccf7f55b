import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

import { getErrorCode } from '../api/apiClient';
import { fetchContent, fetchContentVersion } from '../api/contentApi';
import { SECOND_MS, sleep } from '../time/durations';
import { clearContent, selectContentVersion, setContent } from './contentSlice';
import { selectIsOnline, setIsOnline } from './deviceSlice';
import { setLastContentSync } from './settingsSlice';

const MAX_DOWNLOAD_COUNT = 3;

/** Server instances can be half a second apart, so a download may predate `announcedVersion`. */
async function downloadContent(api, announcedVersion) {
  for (let attempt = 1; attempt <= MAX_DOWNLOAD_COUNT; attempt += 1) {
    if (attempt > 1) await sleep(SECOND_MS);
    const content = await fetchContent(api);
    if (content.event.contentVersion >= announcedVersion) return content;
  }
  throw new Error(`downloaded content is older than the announced version ${announcedVersion}`);
}

/**
 * Downloads the content when the server's version is greater than the cached one. The payload is
 * the outcome: 'synced', 'offline', 'notPublished' or 'failed'. Only 'synced' changes the cache.
 * A dispatch during a running sync is skipped and has no payload.
 */
export const syncContent = createAsyncThunk(
  'sync/syncContent',
  async (_, { dispatch, getState, extra: { api, services } }) => {
    try {
      const serverVersion = await fetchContentVersion(api);
      // iOS reports no network change that happens in the background, so a reply overrules it.
      dispatch(setIsOnline(true));
      if (serverVersion > selectContentVersion(getState())) {
        dispatch(setContent(await downloadContent(api, serverVersion)));
      }
      dispatch(setLastContentSync(new Date(services.clock.now()).toISOString()));
      return 'synced';
    } catch (error) {
      if (getErrorCode(error) === 'content_not_published') return 'notPublished';
      return selectIsOnline(getState()) ? 'failed' : 'offline';
    }
  },
  { condition: (_, { getState }) => !selectIsSyncing(getState()) },
);

const syncSlice = createSlice({
  name: 'sync',
  initialState: { isSyncing: false, lastOutcome: null },
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(syncContent.pending, (state) => {
        state.isSyncing = true;
      })
      .addCase(syncContent.fulfilled, (_, { payload }) => ({
        isSyncing: false,
        lastOutcome: payload,
      }))
      .addCase(clearContent, (state) => {
        state.lastOutcome = null;
      });
  },
  selectors: {
    selectIsSyncing: (state) => state.isSyncing,
    selectLastSyncOutcome: (state) => state.lastOutcome,
  },
});

export const { selectIsSyncing, selectLastSyncOutcome } = syncSlice.selectors;
export default syncSlice.reducer;

/** Selects whether the cache may be out of date: the phone is offline or the last sync failed. */
export function selectIsContentStale(state) {
  const lastOutcome = selectLastSyncOutcome(state);
  return !selectIsOnline(state) || (lastOutcome !== null && lastOutcome !== 'synced');
}
