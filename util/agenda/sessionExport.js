import { createSessionLink } from '../links/deepLinks';
import { formatDateTime, formatShortDate, formatTimeRange, formatZoneLabel } from '../time/format';
import { formatSpeakerNames } from './programme';

function joinPresent(parts, separator) {
  return parts.filter(Boolean).join(separator);
}

export function createShareText(session, event) {
  return [
    session.title,
    `${formatShortDate(session.startsAt)}, ${formatTimeRange(session)} ${formatZoneLabel(event.timeZone)}`,
    `${session.hall.name} · ${event.name}`,
    createSessionLink(session.id),
  ].join('\n');
}

export function createCalendarEvent(session, { event, venue }) {
  return {
    title: session.title,
    startDate: new Date(session.startMs),
    endDate: new Date(session.endMs),
    timeZone: event.timeZone,
    location: joinPresent([session.hall.name, session.room, venue.name], ', '),
    notes: joinPresent(
      [formatSpeakerNames(session), session.description, createSessionLink(session.id)],
      '\n\n',
    ),
  };
}

export function createNotesText(notes, zoneLabel) {
  return notes
    .map(
      (note) =>
        `${note.sessionTitle}\n${formatDateTime(note.startsAt)} ${zoneLabel}\n\n${note.text.trim()}`,
    )
    .join('\n\n———\n\n');
}
