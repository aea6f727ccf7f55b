import { createContent } from './content';

function createProduct(kind, title) {
  return {
    id: kind,
    kind,
    title,
    dateText: '4 December 2026',
    description: `About the ${title}.`,
    registrationUrl: `https://example.com/register/${kind}`,
  };
}

export const PRODUCTS = [
  createProduct('congress', 'Congress'),
  createProduct('cadaveric_course', 'Cadaveric course'),
  createProduct('masterclass', 'Masterclass'),
];

const HOTELS = [
  {
    id: 'garden',
    name: 'Garden Hotel',
    description: 'Around a palm courtyard.',
    distanceKm: 0.8,
    lat: 30.0133,
    lng: 31.2421,
    bookingUrl: 'https://example.com/garden',
  },
  { id: 'river', name: 'River Inn', description: '', distanceKm: 2.4, lat: 29.9962, lng: 31.2277 },
];

const ATTRACTIONS = [
  { id: 'giza', name: 'Giza plateau', description: 'Three pyramids.', imageUrl: '/files/giza.jpg' },
  { id: 'citadel', name: 'The Citadel', description: '' },
];

const CONTACT_CHANNELS = [
  { kind: 'whatsapp', value: '+44 7700 900123', label: 'Message the team' },
  { kind: 'phone', value: '+44 20 7946 0123', label: 'Congress office' },
  { kind: 'email', value: 'team@example.com', label: '' },
];

/** Like `createContent`, with fictional products, hotels, attractions and contacts. */
export function createVisitContent(fields) {
  return createContent({
    products: PRODUCTS,
    hotels: HOTELS,
    attractions: ATTRACTIONS,
    contactChannels: CONTACT_CHANNELS,
    ...fields,
  });
}
