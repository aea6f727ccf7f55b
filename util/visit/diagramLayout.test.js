import * as fc from 'fast-check';

import { layOutDiagram, MIN_DIAGRAM_HEIGHT } from './diagramLayout';

const PROPERTY_OPTIONS = { seed: 20261204, numRuns: 300 };
const VENUE = { lat: 30.0084, lng: 31.2482 };
const KM_PER_DEGREE = 111.195;

const createDouble = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
const anyLocation = fc.record({ lat: createDouble(90), lng: createDouble(180) });
const createOffset = (metres) => fc.integer({ min: -metres, max: metres }).map((m) => m / 1000);

function getLocation(eastKm, northKm) {
  const kmPerLngDegree = KM_PER_DEGREE * Math.cos((VENUE.lat * Math.PI) / 180);
  return { lat: VENUE.lat + northKm / KM_PER_DEGREE, lng: VENUE.lng + eastKm / kmPerLngDegree };
}

function createNearbyLocation(metres) {
  const offsets = fc.tuple(createOffset(metres), createOffset(metres));
  return offsets.map(([eastKm, northKm]) => getLocation(eastKm, northKm));
}

const anyInput = fc.record({
  venue: fc.oneof({ arbitrary: fc.constant(VENUE), weight: 4 }, anyLocation),
  hotels: fc.array(
    fc.oneof(
      { arbitrary: fc.constant(VENUE), weight: 3 },
      { arbitrary: createNearbyLocation(1000), weight: 8 },
      { arbitrary: createNearbyLocation(20_000), weight: 8 },
      anyLocation,
    ),
    { maxLength: 12 },
  ),
  width: fc.integer({ min: 286, max: 678 }),
});

function getEdges({ venuePin, venueLabel, rings, hotelMarkers }) {
  const boxes = [
    venuePin,
    venueLabel,
    ...rings.map(({ label }) => label),
    ...hotelMarkers.flatMap(({ pin, nameLabel }) => (nameLabel ? [pin, nameLabel] : [pin])),
  ];
  return boxes.map(({ x, y, width, height }) => ({
    left: x - width / 2,
    right: x + width / 2,
    top: y - height / 2,
    bottom: y + height / 2,
  }));
}

function findOverlappingBoxes(layout) {
  const areApart = (a, b) =>
    a.right <= b.left || b.right <= a.left || a.bottom <= b.top || b.bottom <= a.top;
  return getEdges(layout).filter((box, index, boxes) =>
    boxes.slice(0, index).some((other) => !areApart(box, other)),
  );
}

function findClippedBoxes(layout, width) {
  const isInside = ({ left, right, top, bottom }) =>
    Math.max(-left, right) <= width / 2 && Math.max(-top, bottom) <= layout.height / 2;
  return getEdges(layout).filter((box) => !isInside(box));
}

test('for any coordinates, no pins or labels overlap', () => {
  const property = fc.property(anyInput, (input) => {
    expect(findOverlappingBoxes(layOutDiagram(input))).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('for any coordinates, no pin or label is clipped', () => {
  const property = fc.property(anyInput, (input) => {
    expect(findClippedBoxes(layOutDiagram(input), input.width)).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('for any coordinates, each hotel has a numbered pin and there is a labelled ring', () => {
  const property = fc.property(anyInput, (input) => {
    const { hotelMarkers, rings } = layOutDiagram(input);
    expect(hotelMarkers.map(({ number }) => input.hotels[number - 1])).toEqual(input.hotels);
    expect(rings[0].text).toMatch(/^[\d.]+ km$/);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('within 20 km, a single hotel shows its name', () => {
  const property = fc.property(anyInput, createNearbyLocation(20_000), ({ width }, hotel) => {
    const { hotelMarkers } = layOutDiagram({ venue: VENUE, hotels: [hotel], width });
    expect(hotelMarkers[0].nameLabel).toBeDefined();
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a hotel 2 km to the north-east lies on the 2 km ring, up and to the right', () => {
  const hotels = [getLocation(Math.SQRT2, Math.SQRT2)];

  const { hotelMarkers, rings } = layOutDiagram({ venue: VENUE, hotels, width: 356 });

  const expectedOffset = rings.find(({ text }) => text === '2 km').radius / Math.SQRT2;
  expect(hotelMarkers[0].pin.x).toBeCloseTo(expectedOffset, 0);
  expect(hotelMarkers[0].pin.y).toBeCloseTo(-expectedOffset, 0);
});

test('ten hotels at the position of the venue fit at the minimum height', () => {
  const layout = layOutDiagram({ venue: VENUE, hotels: Array(10).fill(VENUE), width: 286 });

  expect(findOverlappingBoxes(layout)).toEqual([]);
  expect(layout.height).toBe(MIN_DIAGRAM_HEIGHT);
});

test('the diagram grows when the pins do not fit', () => {
  const layout = layOutDiagram({ venue: VENUE, hotels: Array(80).fill(VENUE), width: 286 });

  expect(findOverlappingBoxes(layout)).toEqual([]);
  expect(layout.height).toBeGreaterThan(MIN_DIAGRAM_HEIGHT);
});
