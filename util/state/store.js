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

  const store = configureStore({
    reducer: {
      account: accountReducer,
      content: persistSlice('content', contentReducer, persistence),
      device: deviceReducer,
      personal: persistSlice('personal', personalReducer, persistence),
      settings: persistSlice('settings', settingsReducer, persistence),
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

  return { store, persistor: persistStore(store) };
}
