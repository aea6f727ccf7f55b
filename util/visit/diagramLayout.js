import { createBoxAllocator, EDGE_MARGIN } from './boxes';
import { formatDistance, measureOffset } from './geography';

export const MIN_DIAGRAM_HEIGHT = 208;

const HEIGHT_GROWTH_FACTOR = 1.25;
const VENUE_PIN = { x: 0, y: 0, width: 36, height: 36 };
const VENUE_LABEL = { x: 0, y: 27, width: 40, height: 14 };
const HOTEL_PIN_SIZE = 26;
const NAME_LABEL = { width: 78, height: 28, gap: 3 };
const RING_LABEL = { characterWidth: 7, height: 14 };
const PIN_EDGE_DISTANCE = 30;
const MIN_SCALE_DISTANCE_KM = 1;
const RING_DISTANCES_KM = [0.1, 1, 10, 100, 1000, 10000].flatMap((unit) => [
  unit,
  2 * unit,
  5 * unit,
]);

/**
 * Returns the function from a distance in km to a radius in points. The radius grows with the
 * square root, so that one distant hotel does not press the others against the venue.
 */
function createRadialScale(offsets, width, height) {
  const maxX = width / 2 - PIN_EDGE_DISTANCE;
  const maxY = height / 2 - PIN_EDGE_DISTANCE;
  const factor = Math.min(
    maxX / Math.sqrt(MIN_SCALE_DISTANCE_KM),
    ...offsets.map(({ distanceKm, bearing }) => {
      const maxRadius = Math.min(
        maxX / Math.abs(Math.sin(bearing)),
        maxY / Math.abs(Math.cos(bearing)),
      );
      return maxRadius / Math.sqrt(distanceKm);
    }),
  );
  return (distanceKm) => factor * Math.sqrt(distanceKm);
}

/** Returns the rings whose label fits on the horizontal axis, on the side with fewer pins near it. */
function layOutRings(allocator, getRadius, pins) {
  const pinsOnAxis = pins.filter(({ y }) => Math.abs(y) < HOTEL_PIN_SIZE);
  const side = pinsOnAxis.reduce((sum, { x }) => sum + Math.sign(x), 0) > 0 ? -1 : 1;

  return RING_DISTANCES_KM.flatMap((distanceKm) => {
    const radius = getRadius(distanceKm);
    const text = formatDistance(distanceKm);
    const width = (text.length + 1) * RING_LABEL.characterWidth;
    const label = allocator.allocateFirst([
      { x: side * radius, y: 0, width, height: RING_LABEL.height },
    ]);
    return label ? [{ distanceKm, radius, text, label }] : [];
  });
}

/** Returns the boxes around a pin that can hold its name. `side` is where the box lies. */
function getNameCandidates({ x, y }, diagramWidth) {
  const { width, height, gap } = NAME_LABEL;
  const offsetX = (HOTEL_PIN_SIZE + width) / 2 + gap;
  const offsetY = (HOTEL_PIN_SIZE + height) / 2 + gap;
  const maxX = (diagramWidth - width) / 2 - EDGE_MARGIN;
  const clampedX = Math.max(-maxX, Math.min(maxX, x));

  const left = { side: 'left', x: x - offsetX, y };
  const right = { side: 'right', x: x + offsetX, y };
  const above = { side: 'above', x: clampedX, y: y - offsetY };
  const below = { side: 'below', x: clampedX, y: y + offsetY };
  const positions = x < 0 ? [left, below, above, right] : [right, below, above, left];
  return positions.map((position) => ({ ...position, width, height }));
}

/**
 * Lays out the pin diagram with north up and the venue at (0, 0). No two boxes overlap and none
 * crosses the edge: a pin moves to the nearest free position, and `height` grows when there is
 * none. A hotel's `nameLabel` is undefined where it does not fit; its `number` then identifies it.
 */
export function layOutDiagram({ venue, hotels, width, height = MIN_DIAGRAM_HEIGHT }) {
  const offsets = hotels.map((hotel) => measureOffset(venue, hotel));
  const getRadius = createRadialScale(offsets, width, height);
  const exactPins = offsets.map(({ distanceKm, bearing }) => ({
    x: getRadius(distanceKm) * Math.sin(bearing),
    y: -getRadius(distanceKm) * Math.cos(bearing),
    width: HOTEL_PIN_SIZE,
    height: HOTEL_PIN_SIZE,
  }));

  const allocator = createBoxAllocator(width, height);
  const venuePin = allocator.allocateFirst([VENUE_PIN]);
  const venueLabel = allocator.allocateFirst([VENUE_LABEL]);
  const rings = layOutRings(allocator, getRadius, exactPins);
  const pins = exactPins.map(allocator.allocateNearest);
  if (pins.includes(undefined)) {
    return layOutDiagram({ venue, hotels, width, height: height * HEIGHT_GROWTH_FACTOR });
  }

  const hotelMarkers = pins.map((pin, index) => ({
    hotel: hotels[index],
    number: index + 1,
    pin,
    nameLabel: allocator.allocateFirst(getNameCandidates(pin, width)),
  }));
  return { height, venuePin, venueLabel, rings, hotelMarkers };
}
