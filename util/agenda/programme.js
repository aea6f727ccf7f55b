/**
 * @typedef {import('../api/apiTypes').components['schemas']} Schemas
 * @typedef {Schemas['Hall'] & { colorIndex: number }} ProgrammeHall
 * @typedef {Schemas['Session'] & { startMs: number, endMs: number, hall: ProgrammeHall,
 *   speakers: Schemas['Speaker'][] }} ProgrammeSession
 */

function indexById(items) {
  return new Map(items.map((item) => [item.id, item]));
}

/**
 * Resolves the references in `content`, and sorts halls by order and sessions by start, then hall.
 * @param {Schemas['Content']} content
 */
export function createProgramme(content) {
  const halls = [...content.halls]
    .sort((left, right) => left.order - right.order)
    .map((hall, colorIndex) => ({ ...hall, colorIndex }));
  const hallsById = indexById(halls);
  const speakersById = indexById(content.speakers);

  /** @type {ProgrammeSession[]} */
  const sessions = content.sessions
    .map((session) => ({
      ...session,
      startMs: Date.parse(session.startsAt),
      endMs: Date.parse(session.endsAt),
      hall: hallsById.get(session.hallId),
      speakers: session.speakerIds.map((speakerId) => speakersById.get(speakerId)),
    }))
    .sort((left, right) => left.startMs - right.startMs || left.hall.order - right.hall.order);

  return { event: content.event, halls, sessions, sessionsById: indexById(sessions), speakersById };
}

export function isRunning(session, nowMs) {
  return session.startMs <= nowMs && nowMs < session.endMs;
}

export function formatSpeakerNames(session) {
  return session.speakers.map((speaker) => speaker.fullName).join(', ');
}
