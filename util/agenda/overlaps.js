/** Returns the other members of `sessions` that share any time with `session`. */
export function findOverlaps(session, sessions) {
  return sessions.filter(
    (other) =>
      other.id !== session.id && session.startMs < other.endMs && other.startMs < session.endMs,
  );
}

/** Returns "Overlaps with A" or "Overlaps with A and 2 more". */
export function describeOverlaps([first, ...others]) {
  const suffix = others.length > 0 ? ` and\u00A0${others.length}\u00A0more` : '';
  return `Overlaps with ${first.title}${suffix}`;
}
