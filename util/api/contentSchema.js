import { array, number, object, string, ValidationError } from 'yup';

import { sleep } from '../time/durations';
import { EVENT_DAYS } from '../time/eventDays';
import { createTimestamp } from '../time/format';
import { date, requiredText, timestamp } from './fieldSchemas';

// Enumerations are plain strings and unknown fields are allowed, so that an installed app keeps
// working against a newer server.

const CHUNK_SIZE = 40;

const contentVersion = number().integer().required();
const text = string().defined();
const coordinates = {
  lat: number().min(-90).max(90).required(),
  lng: number().min(-180).max(180).required(),
};
const idList = array(requiredText).required();

function isKnownTimeZone(timeZone) {
  try {
    createTimestamp(0, timeZone);
    return true;
  } catch {
    return false;
  }
}

const ITEM_SCHEMAS = {
  halls: object({ id: requiredText, name: requiredText, order: number().required() }),
  sessions: object({
    id: requiredText,
    day: number().oneOf(EVENT_DAYS).required(),
    startsAt: timestamp,
    endsAt: timestamp,
    hallId: requiredText,
    room: string(),
    title: requiredText,
    type: requiredText,
    description: string(),
    speakerIds: idList,
  }),
  speakers: object({
    id: requiredText,
    fullName: requiredText,
    title: string(),
    credentials: string(),
    affiliation: string(),
    country: text,
    scope: requiredText,
    bio: string(),
    photoUrl: string(),
  }),
  products: object({
    id: requiredText,
    kind: requiredText,
    title: requiredText,
    dateText: text,
    description: text,
    registrationUrl: requiredText,
  }),
  hotels: object({
    id: requiredText,
    name: requiredText,
    description: text,
    distanceKm: number().required(),
    ...coordinates,
    bookingUrl: string(),
  }),
  attractions: object({
    id: requiredText,
    name: requiredText,
    description: text,
    imageUrl: string(),
  }),
  contactChannels: object({ kind: requiredText, value: requiredText, label: text }),
};

/** Checks the event, the venue and that each list exists, without visiting the lists' items. */
export const shallowContentSchema = object({
  event: object({
    name: requiredText,
    startDate: date,
    endDate: date,
    timeZone: requiredText.test('zone', '${path} is not a known zone: ${value}', isKnownTimeZone),
    contentVersion,
  }).required(),
  venue: object({
    name: requiredText,
    description: text,
    ...coordinates,
    mapsQuery: text,
  }).required(),
  ...Object.fromEntries(Object.keys(ITEM_SCHEMAS).map((name) => [name, array().required()])),
})
  .required()
  .strict();

export const contentVersionSchema = object({ contentVersion }).required().strict();

function validateReferences({ halls, sessions, speakers }) {
  const hallIds = new Set(halls.map(({ id }) => id));
  const speakerIds = new Set(speakers.map(({ id }) => id));
  const sessionIds = new Set();
  for (const session of sessions) {
    if (sessionIds.has(session.id)) {
      throw new ValidationError(`session ID "${session.id}" is duplicated`);
    }
    if (!hallIds.has(session.hallId) || !session.speakerIds.every((id) => speakerIds.has(id))) {
      throw new ValidationError(`session "${session.id}" references an unknown hall or speaker`);
    }
    sessionIds.add(session.id);
  }
}

/** Rejects with a ValidationError. Yields between chunks so that the interface stays responsive. */
export async function validateContent(content) {
  shallowContentSchema.validateSync(content);
  for (const [listName, itemSchema] of Object.entries(ITEM_SCHEMAS)) {
    const chunkSchema = array(itemSchema.required()).strict();
    for (let index = 0; index < content[listName].length; index += CHUNK_SIZE) {
      if (index > 0) await sleep(0);
      chunkSchema.validateSync(content[listName].slice(index, index + CHUNK_SIZE));
    }
  }
  validateReferences(content);
}
