import { describeHotelDistance, getMapRegion, measureOffset } from './geography';

test('one degree of latitude to the south is 111 km at a bearing of 180 degrees', () => {
  const { distanceKm, bearing } = measureOffset({ lat: 30, lng: 31 }, { lat: 29, lng: 31 });

  expect(distanceKm).toBeCloseTo(111.19, 1);
  expect(bearing).toBeCloseTo(Math.PI);
});

test('the region of a single location is centred on it and not empty', () => {
  expect(getMapRegion([{ lat: 30, lng: 31 }])).toEqual({
    latitude: 30,
    longitude: 31,
    latitudeDelta: 0.012,
    longitudeDelta: 0.012,
  });
});

test('the region stays within the valid coordinates', () => {
  const region = getMapRegion([
    { lat: -80, lng: -170 },
    { lat: 80, lng: 170 },
  ]);

  expect(region).toMatchObject({ latitudeDelta: 180, longitudeDelta: 360 });
});

test.each([
  [0, 'At the venue'],
  [0.84, '0.8 km from the venue'],
  [20, '20 km from the venue'],
])('a distance of %p km reads "%s"', (distanceKm, expected) => {
  expect(describeHotelDistance({ distanceKm })).toBe(expected);
});
