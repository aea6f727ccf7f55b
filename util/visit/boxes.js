/** @typedef {{ x: number, y: number, width: number, height: number }} Box `x`, `y` is the centre. */

export const EDGE_MARGIN = 6;

const BOX_GAP = 2;
const SEARCH_STEP = 4;
const SEARCH_ANGLE_COUNT = 24;

function areOverlapping(left, right) {
  return (
    Math.abs(left.x - right.x) < (left.width + right.width) / 2 + BOX_GAP &&
    Math.abs(left.y - right.y) < (left.height + right.height) / 2 + BOX_GAP
  );
}

/** Allocates boxes that do not overlap within a `width` by `height` area centred on (0, 0). */
export function createBoxAllocator(width, height) {
  const allocatedBoxes = [];

  function isInside(box) {
    return (
      Math.abs(box.x) + box.width / 2 <= width / 2 - EDGE_MARGIN &&
      Math.abs(box.y) + box.height / 2 <= height / 2 - EDGE_MARGIN
    );
  }

  /** Allocates and returns the first free one of `candidates`, or undefined. */
  function allocateFirst(candidates) {
    const box = candidates.find(
      (candidate) =>
        isInside(candidate) && !allocatedBoxes.some((other) => areOverlapping(candidate, other)),
    );
    if (box) allocatedBoxes.push(box);
    return box;
  }

  /** Allocates and returns the free box nearest to `box`, or undefined when the area is full. */
  function allocateNearest(box) {
    // The search starts away from the centre, so that a displaced box keeps its bearing if it can.
    const startAngle = Math.atan2(box.y, box.x);
    for (let radius = 0; radius < Math.max(width, height); radius += SEARCH_STEP) {
      const candidates = Array.from({ length: SEARCH_ANGLE_COUNT }, (_, index) => {
        const angle = startAngle + (2 * Math.PI * index) / SEARCH_ANGLE_COUNT;
        return { ...box, x: box.x + radius * Math.cos(angle), y: box.y + radius * Math.sin(angle) };
      });
      const allocatedBox = allocateFirst(candidates);
      if (allocatedBox) return allocatedBox;
    }
    return undefined;
  }

  return { allocateFirst, allocateNearest };
}
