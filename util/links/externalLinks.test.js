import { Platform } from 'react-native';

import { createContactUrl, createMapsUrl } from './externalLinks';

test.each([
  ['whatsapp', '+44 7700-900123', 'whatsapp://send?phone=447700900123'],
  ['whatsapp', '0044 7700 900123', 'whatsapp://send?phone=447700900123'],
  ['phone', '+44 (0)20 7946 0123', 'tel:+442079460123'],
  ['phone', '(020) 7946 0123', 'tel:02079460123'],
  ['phone', '+٤٤ ٢٠ ٧٩٤٦ ٠١٢٣', 'tel:+442079460123'],
  ['email', 'r&d?@example.com', 'mailto:r%26d%3F@example.com'],
])('the %s contact "%s" opens %s', (kind, value, expectedUrl) => {
  expect(createContactUrl({ kind, value })).toBe(expectedUrl);
});

test('a location without a maps query opens at its coordinates', () => {
  expect(createMapsUrl({ name: 'Bed & Bath', lat: 30.5, lng: 31.25 })).toBe(
    Platform.select({
      ios: 'maps://?q=Bed%20%26%20Bath&ll=30.5,31.25',
      android: 'geo:30.5,31.25?q=30.5,31.25',
    }),
  );
});
