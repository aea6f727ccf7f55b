const PRODUCT_LABELS = new Map([
  ['congress', 'Congress'],
  ['cadaveric_course', 'Cadaveric course'],
  ['masterclass', 'Advanced masterclass'],
]);

/** Returns the label of a product kind. An unknown kind "gala_dinner" gives "Gala dinner". */
export function formatProduct(kind) {
  return PRODUCT_LABELS.get(kind) ?? kind[0].toUpperCase() + kind.slice(1).replaceAll('_', ' ');
}

/** Returns the timestamp of the check-in on event `day`, or undefined. */
export function getCheckInTime(badge, day) {
  return badge.attendance.find((entry) => entry.day === day)?.checkedInAt;
}
