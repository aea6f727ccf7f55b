import { createSlice } from '@reduxjs/toolkit';

import { clearContent } from './contentSlice';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: { theme: 'system', agendaView: 'list', lastContentSync: null },
  reducers: {
    setTheme(state, { payload }) {
      state.theme = payload;
    },
    setAgendaView(state, { payload }) {
      state.agendaView = payload;
    },
    setLastContentSync(state, { payload }) {
      state.lastContentSync = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(clearContent, (state) => {
      state.lastContentSync = null;
    });
  },
  selectors: {
    selectTheme: (state) => state.theme,
    selectAgendaView: (state) => state.agendaView,
    selectLastContentSync: (state) => state.lastContentSync,
  },
});

export const { setTheme, setAgendaView, setLastContentSync } = settingsSlice.actions;
export const { selectTheme, selectAgendaView, selectLastContentSync } = settingsSlice.selectors;
export default settingsSlice.reducer;
