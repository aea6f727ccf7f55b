/**
 * Places one hall's time-ordered `sessions` so that those that overlap sit side by side. Returns
 * each session's `laneIndex`, and the `laneCount` of its group of overlapping sessions.
 */
export function assignLanes(sessions) {
  const groups = [];
  for (const session of sessions) {
    const isOverlapping = groups.at(-1)?.laneEnds.some((endMs) => endMs > session.startMs);
    if (!isOverlapping) groups.push({ laneEnds: [], placements: [] });

    const { laneEnds, placements } = groups.at(-1);
    const freeLaneIndex = laneEnds.findIndex((endMs) => endMs <= session.startMs);
    const laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
    laneEnds[laneIndex] = session.endMs;
    placements.push({ session, laneIndex });
  }

  return groups.flatMap(({ laneEnds, placements }) =>
    placements.map((placement) => ({ ...placement, laneCount: laneEnds.length })),
  );
}
