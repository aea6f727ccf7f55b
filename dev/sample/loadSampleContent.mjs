import { readSampleText, readSampleYaml } from './readSampleFile.mjs';
import { renderPortrait } from './renderPortrait.mjs';
import {
  DEFAULT_START_DATE,
  formatDateRange,
  formatTimestamp,
  getDayDate,
} from './sampleDates.mjs';

/**
 * Returns the sample congress as the body of PUT /admin/content.
 *
 * @param {object} [options]
 * @param {string} [options.startDate] Date of Day 1, as YYYY-MM-DD.
 * @param {Record<string, string>} [options.imageUrls] Uploaded URL by speaker or attraction ID.
 */
export function loadSampleContent({ startDate = DEFAULT_START_DATE, imageUrls = {} } = {}) {
  const { halls: hallIds, products, ...event } = readSampleYaml('event.yaml');
  const { attractions, ...visit } = readSampleYaml('visit.yaml');
  const halls = hallIds.map((id) => ({ id, ...readSampleYaml(`halls/${id}.yaml`) }));

  return {
    event: { ...event, startDate, endDate: getDayDate(startDate, 2), venueId: visit.venue.id },
    halls: halls.map(({ id, name }, index) => ({ id, name, order: index + 1 })),
    sessions: halls.flatMap((hall) => buildSessions(hall, startDate)),
    speakers: readSpeakers().map(({ portrait, ...speaker }) => ({
      ...speaker,
      photoUrl: portrait && imageUrls[speaker.id],
    })),
    products: products.map(({ days, ...product }) => ({
      ...product,
      dateText: formatDateRange(
        getDayDate(startDate, days.first),
        getDayDate(startDate, days.last),
      ),
    })),
    attractions: attractions.map(({ illustration, ...attraction }) => ({
      ...attraction,
      imageUrl: illustration && imageUrls[attraction.id],
    })),
    ...visit,
  };
}

/** Returns `{ id, svg }` for each speaker and attraction that has a picture. */
export function loadSampleImages() {
  const portraits = readSpeakers()
    .filter(({ portrait }) => portrait)
    .map(({ id, portrait }) => ({ id, svg: renderPortrait(portrait) }));
  const illustrations = readSampleYaml('visit.yaml')
    .attractions.filter(({ illustration }) => illustration)
    .map(({ id, illustration }) => ({ id, svg: readSampleText(`illustrations/${illustration}`) }));
  return [...portraits, ...illustrations];
}

function readSpeakers() {
  return ['international', 'national'].flatMap((scope) =>
    readSampleYaml(`speakers/${scope}.yaml`).map((speaker) => ({ ...speaker, scope })),
  );
}

function buildSessions(hall, startDate) {
  return hall.sessions.map(({ time, speakers = [], ...session }) => {
    const date = getDayDate(startDate, time.day);
    return {
      ...session,
      startsAt: formatTimestamp(date, time.start),
      endsAt: formatTimestamp(date, time.end),
      hallId: hall.id,
      room: hall.room,
      speakerIds: speakers,
    };
  });
}
