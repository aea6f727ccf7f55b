import { formatTimeRange, formatWeekday, getDate } from '../time/format';

/** Returns the time and hall of `session`, stored with a star to detect a later move. */
export function getSchedule({ startsAt, endsAt, hall }) {
  return { startsAt, endsAt, hallId: hall.id, hallName: hall.name };
}

/**
 * Returns "was 12:30–14:00", "was in Nile Hall" or both when `session` differs from
 * `seenSchedule`, else null. A renamed hall, or the same name under a new ID, is not a move.
 */
export function describeScheduleChange(seenSchedule, session) {
  const hasTimeChanged =
    Date.parse(seenSchedule.startsAt) !== session.startMs ||
    Date.parse(seenSchedule.endsAt) !== session.endMs;
  const hasDayChanged = getDate(seenSchedule.startsAt) !== getDate(session.startsAt);
  const hasHallChanged =
    seenSchedule.hallId !== session.hall.id && seenSchedule.hallName !== session.hall.name;
  if (!hasTimeChanged && !hasHallChanged) return null;

  return [
    'was',
    hasDayChanged && formatWeekday(seenSchedule.startsAt),
    hasTimeChanged && formatTimeRange(seenSchedule),
    hasHallChanged && `in ${seenSchedule.hallName}`,
  ]
    .filter(Boolean)
    .join(' ');
}
