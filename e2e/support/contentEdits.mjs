export function findById(items, id) {
  return items.find((item) => item.id === id);
}

/** Publishes new Day 1 times, as HH:mm, for one session of the sample. */
export function rescheduleSession(api, sessionId, startTime, endTime) {
  return api.updateContent(({ sessions }) => {
    Object.assign(findById(sessions, sessionId), {
      startsAt: `2026-12-04T${startTime}:00+02:00`,
      endsAt: `2026-12-04T${endTime}:00+02:00`,
    });
  });
}
