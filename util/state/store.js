import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { createApiClient } from '../api/apiClient';
import accountReducer from './accountSlice';
import contentReducer from './contentSlice';
import deviceReducer from './deviceSlice';
import { persistSlice } from './persistence';
import personalReducer from './personalSlice';
import settingsReducer from './settingsSlice';
import syncReducer from './syncSlice';

/** Thunks receive `{ services, api }` as their extra argument. */
export function createAppStore(services) {
  const persistence = { storage: services.storage, getStore: () => store };
  const content = persistSlice('content', contentReducer, persistence);
  const personal = persistSlice('personal', personalReducer, persistence);
  const settings = persistSlice('settings', settingsReducer, persistence);

  const store = configureStore({
    reducer: {
      account: accountReducer,
      content: content.reducer,
      device: deviceReducer,
      personal: personal.reducer,
      settings: settings.reducer,
      sync: syncReducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, api: createApiClient(services.apiUrl) } },
        // Both checks would traverse the whole programme on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  const persistor = persistStore(store);

  /** Writes pending changes now, and repeats any write that failed. */
  function saveState() {
    persistor.flush();
    for (const slice of [content, personal, settings]) slice.retryWrite();
  }

  return { store, persistor, saveState };
}
