import { createSelector, createSlice } from '@reduxjs/toolkit';

import { describeScheduleChange, getSchedule } from '../agenda/scheduleChanges';
import { selectProgramme, selectSession } from './contentSlice';

/**
 * Records outlive their sessions: a star reappears when its session is published again, and a note
 * keeps the title and start that its session had when it was written.
 *
 * @typedef {{ sessionId: string, createdAt: string,
 *   seenSchedule: ReturnType<typeof getSchedule> }} Star
 * @typedef {{ sessionId: string, text: string, sessionTitle: string, startsAt: string }} Note
 */

function omitSession(records, sessionId) {
  return records.filter((record) => record.sessionId !== sessionId);
}

const personalSlice = createSlice({
  name: 'personal',
  initialState: { stars: [], notes: [] },
  reducers: {
    putStar(state, { payload: star }) {
      state.stars = [...omitSession(state.stars, star.sessionId), star];
    },
    removeStar(state, { payload: sessionId }) {
      state.stars = omitSession(state.stars, sessionId);
    },
    /** An empty `text` deletes the note. */
    putNote(state, { payload: note }) {
      state.notes = omitSession(state.notes, note.sessionId);
      if (note.text !== '') state.notes.push(note);
    },
  },
});

export const { putStar, removeStar, putNote } = personalSlice.actions;
export default personalSlice.reducer;

const selectStarsBySessionId = createSelector(
  (state) => state.personal.stars,
  (stars) => new Map(stars.map((star) => [star.sessionId, star])),
);

/** @returns {Star | undefined} */
export const selectStar = (state, sessionId) => selectStarsBySessionId(state).get(sessionId);
export const selectIsStarred = (state, sessionId) => selectStarsBySessionId(state).has(sessionId);

/** Selects the starred sessions that are in the programme, in time order. */
export const selectStarredSessions = createSelector(
  selectProgramme,
  selectStarsBySessionId,
  (programme, stars) => programme?.sessions.filter(({ id }) => stars.has(id)) ?? [],
);

/** Selects the description of a starred session's unseen move, or null. */
export function selectScheduleChange(state, sessionId) {
  const star = selectStar(state, sessionId);
  const session = selectSession(state, sessionId);
  return star && session ? describeScheduleChange(star.seenSchedule, session) : null;
}

export const selectMovedSessions = createSelector(
  selectStarredSessions,
  selectStarsBySessionId,
  (sessions, stars) =>
    sessions.filter((session) =>
      describeScheduleChange(stars.get(session.id).seenSchedule, session),
    ),
);

/** @returns {Note | undefined} */
export const selectNote = (state, sessionId) =>
  state.personal.notes.find((note) => note.sessionId === sessionId);

/** Selects the notes that hold text, in time order, with current session details where known. */
export const selectNotes = createSelector(
  (state) => state.personal.notes,
  selectProgramme,
  (notes, programme) =>
    notes
      .filter((note) => note.text.trim() !== '')
      .map((note) => {
        const session = programme?.sessionsById.get(note.sessionId);
        if (!session) return { ...note, isSessionRemoved: programme !== null };
        return { ...note, sessionTitle: session.title, startsAt: session.startsAt };
      })
      .sort((left, right) => Date.parse(left.startsAt) - Date.parse(right.startsAt)),
);

export function starSession(session) {
  return (dispatch, _, { services }) => {
    const createdAt = new Date(services.clock.now()).toISOString();
    dispatch(putStar({ sessionId: session.id, createdAt, seenSchedule: getSchedule(session) }));
  };
}

export function acknowledgeScheduleChange(session) {
  return (dispatch, getState) => {
    const star = selectStar(getState(), session.id);
    if (star) dispatch(putStar({ ...star, seenSchedule: getSchedule(session) }));
  };
}
