// A small fictional congress. Every person in it is fictional.

const DAY_DATES = { 1: '2026-12-04', 2: '2026-12-05' };

/** Returns the timestamp of a Cairo wall-clock `time` ("09:00") on event `day`. */
export function getEventTime(day, time) {
  return `${DAY_DATES[day]}T${time}:00+02:00`;
}

function createSession({ day = 1, start = '09:00', end = '10:00', ...fields }) {
  return {
    day,
    startsAt: getEventTime(day, start),
    endsAt: getEventTime(day, end),
    hallId: 'main',
    room: '',
    title: fields.id,
    type: 'lecture',
    speakerIds: [],
    updatedAt: '2026-11-01T12:00:00+02:00',
    ...fields,
  };
}

function createSpeaker(fields) {
  return { country: 'Egypt', scope: 'national', sessionIds: [], ...fields };
}

export const SESSIONS = {
  anatomy: {
    id: 'anatomy',
    title: 'Midface anatomy',
    start: '09:00',
    end: '09:45',
    room: 'Auditorium',
    description: 'Fat compartments and retaining ligaments.',
    speakerIds: ['moreau', 'saleh'],
  },
  lips: { id: 'lips', title: 'Lip rejuvenation', start: '10:00', end: '11:00', type: 'live_demo' },
  occlusion: {
    id: 'occlusion',
    title: 'Vascular occlusion',
    start: '10:30',
    end: '11:30',
    hallId: 'nile',
    speakerIds: ['saleh'],
  },
  lunch: { id: 'lunch', title: 'Lunch', start: '12:00', end: '13:00', type: 'break' },
  toxin: { id: 'toxin', title: 'Toxin in the neck', day: 2, speakerIds: ['diaz'] },
};

/** `sessions` takes the arguments of `createSession`; other fields replace those of the content. */
export function createContent({
  contentVersion = 1,
  sessions = Object.values(SESSIONS),
  ...fields
} = {}) {
  return {
    event: {
      id: 'congress',
      name: 'Test Congress',
      startDate: DAY_DATES[1],
      endDate: DAY_DATES[2],
      timeZone: 'Africa/Cairo',
      venueId: 'museum',
      contentVersion,
    },
    halls: [
      { id: 'main', name: 'Main Hall', order: 1 },
      { id: 'nile', name: 'Nile Hall', order: 2 },
    ],
    sessions: sessions.map(createSession),
    speakers: [
      createSpeaker({
        id: 'saleh',
        fullName: 'Prof. Karim Saleh',
        title: 'Dermatologist',
        credentials: 'MD, PhD',
        affiliation: 'Skin Institute, Cairo',
        bio: 'Leads a clinic for filler complications.',
      }),
      createSpeaker({
        id: 'moreau',
        fullName: 'Dr Inès Moreau',
        country: 'France',
        scope: 'international',
      }),
      createSpeaker({
        id: 'diaz',
        fullName: 'Dr Lucía Díaz',
        country: 'Spain',
        scope: 'international',
      }),
    ],
    products: [],
    venue: {
      id: 'museum',
      name: 'Museum Conference Centre',
      description: 'Enter by the east gate.',
      lat: 30.0085,
      lng: 31.2482,
      mapsQuery: 'Museum Conference Centre, Cairo',
    },
    hotels: [],
    attractions: [],
    contactChannels: [],
    ...fields,
  };
}

/** Returns version 2 of the default content, with `changes` applied to the session `sessionId`. */
export function createChangedContent(sessionId, changes) {
  const sessions = { ...SESSIONS, [sessionId]: { ...SESSIONS[sessionId], ...changes } };
  return createContent({ contentVersion: 2, sessions: Object.values(sessions) });
}

/** Returns version 2 of the default content, without the session `sessionId`. */
export function createContentWithout(sessionId) {
  const sessions = Object.values(SESSIONS).filter(({ id }) => id !== sessionId);
  return createContent({ contentVersion: 2, sessions });
}
