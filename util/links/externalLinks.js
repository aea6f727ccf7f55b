import { Platform } from 'react-native';

import { convertDigitsToAscii } from '../text/digits';

/** Keeps the digits and "+". The "(0)" of "+20 (0)2 …" is a trunk prefix that is not dialled. */
function normalizePhoneNumber(text) {
  return convertDigitsToAscii(text)
    .replace(/(\+\s*\d+\s*)\(0\)/, '$1')
    .replace(/[^\d+]/g, '');
}

const CONTACT_URL_BUILDERS = {
  whatsapp: (value) =>
    `whatsapp://send?phone=${normalizePhoneNumber(value).replace(/^00|\+/g, '')}`,
  phone: (value) => `tel:${normalizePhoneNumber(value)}`,
  email: (value) => `mailto:${encodeURIComponent(value).replace('%40', '@')}`,
};

/** `kind` is 'whatsapp', 'phone' or 'email'. */
export function createContactUrl({ kind, value }) {
  return CONTACT_URL_BUILDERS[kind](value);
}

/** Returns the URL that searches the system's maps for `mapsQuery`, or else shows the coordinates. */
export function createMapsUrl({ name, lat, lng, mapsQuery }) {
  const coordinates = `${lat},${lng}`;
  if (Platform.OS !== 'ios') {
    return `geo:${coordinates}?q=${mapsQuery ? encodeURIComponent(mapsQuery) : coordinates}`;
  }
  return mapsQuery
    ? `maps://?q=${encodeURIComponent(mapsQuery)}&sll=${coordinates}`
    : `maps://?q=${encodeURIComponent(name)}&ll=${coordinates}`;
}
