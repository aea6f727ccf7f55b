import { MINUTE_MS } from '../time/durations';
import { EVENT_DAYS } from '../time/eventDays';
import { isRunning } from './programme';

const RECENT_START_MS = 30 * MINUTE_MS;

function createSessionRow(session) {
  return { type: 'session', key: `session:${session.id}`, session };
}

/**
 * Returns list rows for time-ordered `sessions`, with a `slot` row before each start time. A start
 * time that has only breaks gets no `slot` row, unless it is the first.
 */
export function createSlotRows(sessions) {
  const sessionsByStart = new Map();
  for (const session of sessions) {
    if (!sessionsByStart.has(session.startMs)) sessionsByStart.set(session.startMs, []);
    sessionsByStart.get(session.startMs).push(session);
  }

  return [...sessionsByStart].flatMap(([startMs, slotSessions], slotIndex) => {
    const sessionRows = slotSessions.map(createSessionRow);
    if (slotIndex > 0 && slotSessions.every(({ type }) => type === 'break')) return sessionRows;
    return [{ type: 'slot', key: `slot:${startMs}`, sessions: slotSessions }, ...sessionRows];
  });
}

/** Returns list rows for time-ordered `sessions`, with a `day` row before each day. */
export function createDayRows(sessions) {
  return EVENT_DAYS.flatMap((day) => {
    const sessionRows = sessions.filter((session) => session.day === day).map(createSessionRow);
    return sessionRows.length > 0 ? [{ type: 'day', key: `day:${day}`, day }, ...sessionRows] : [];
  });
}

/**
 * Returns the index of the slot row at which the list opens: the earliest running session that
 * began recently, else the latest running one, else the next one. A workshop that began hours ago
 * therefore does not hold the list in the morning. Returns 0 once every session has ended.
 */
export function findCurrentRowIndex(rows, nowMs) {
  const remainingSessions = rows
    .filter((row) => row.type === 'session' && row.session.endMs > nowMs)
    .map((row) => row.session);
  const runningSessions = remainingSessions.filter((session) => isRunning(session, nowMs));
  const currentSession =
    runningSessions.find(({ startMs }) => nowMs - startMs <= RECENT_START_MS) ??
    runningSessions.at(-1) ??
    remainingSessions[0];
  if (!currentSession) return 0;

  return rows.findIndex(
    (row) => (row.session ?? row.sessions[0]).startMs === currentSession.startMs,
  );
}
