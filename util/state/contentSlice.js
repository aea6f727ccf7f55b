import { createSelector, createSlice } from '@reduxjs/toolkit';

import { createProgramme, formatSpeakerNames } from '../agenda/programme';
import { createFacultySearch } from '../faculty/faculty';
import { createSearch } from '../search/search';
import { formatZoneLabel } from '../time/format';

/** Applies only while there is no content, for example on a badge after the cache was cleared. */
const DEFAULT_TIME_ZONE = 'Africa/Cairo';

const contentSlice = createSlice({
  name: 'content',
  initialState: { document: null },
  reducers: {
    // A frozen document is not traversed by Immer.
    setContent: (_, { payload }) => ({ document: Object.freeze(payload) }),
    clearContent: () => ({ document: null }),
  },
});

export const { setContent, clearContent } = contentSlice.actions;
export default contentSlice.reducer;

/** @returns {import('../api/apiTypes').components['schemas']['Content'] | null} */
export const selectContent = (state) => state.content.document;
export const selectHasContent = (state) => selectContent(state) !== null;
export const selectEvent = (state) => selectContent(state)?.event;
export const selectContentVersion = (state) => selectEvent(state)?.contentVersion ?? 0;
export const selectTimeZone = (state) => selectEvent(state)?.timeZone ?? DEFAULT_TIME_ZONE;
export const selectZoneLabel = (state) => formatZoneLabel(selectTimeZone(state));

export const selectProgramme = createSelector(
  selectContent,
  (content) => content && createProgramme(content),
);

export const selectSession = (state, sessionId) =>
  selectProgramme(state)?.sessionsById.get(sessionId);

export const selectFacultySearch = createSelector(selectContent, (content) =>
  createFacultySearch(content?.speakers ?? []),
);

export const selectSessionSearch = createSelector(selectProgramme, (programme) =>
  createSearch(programme?.sessions ?? [], (session) => [
    session.title,
    formatSpeakerNames(session),
    session.hall.name,
    session.description,
  ]),
);
