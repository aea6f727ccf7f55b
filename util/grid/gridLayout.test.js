import * as fc from 'fast-check';

import { createContent, getEventTime } from '../../test/content';
import { createProgramme } from '../agenda/programme';
import { MINUTE_MS } from '../time/durations';
import { createTimestamp } from '../time/format';
import { createGridLayout } from './gridLayout';

const TOUCH_TARGET = 48;
const ROUNDING_ERROR = 1e-6;
const DAY_START_MS = Date.parse(getEventTime(1, '08:00'));

/** Lays out sessions given as `[startMinute, durationMinutes, hallId]`, counted from 08:00. */
function layOutSessions(slots, availableWidth = 300) {
  const getTimestamp = (minute) =>
    createTimestamp(DAY_START_MS + minute * MINUTE_MS, 'Africa/Cairo');
  const sessions = slots.map(([startMinute, duration, hallId = 'main'], index) => ({
    id: `session-${index}`,
    hallId,
    startsAt: getTimestamp(startMinute),
    endsAt: getTimestamp(startMinute + duration),
  }));
  return createGridLayout({
    ...createProgramme(createContent({ sessions })),
    availableWidth,
    fontScale: 1,
  });
}

function assertForAnyDay(checkLayout) {
  const slot = fc.tuple(
    fc.integer({ min: 0, max: 300 }),
    fc.integer({ min: 1, max: 120 }),
    fc.constantFrom('main', 'nile'),
  );
  fc.assert(
    fc.property(fc.array(slot, { minLength: 1, maxLength: 20, size: 'max' }), (slots) =>
      checkLayout(layOutSessions(slots)),
    ),
    { seed: 1, numRuns: 60 },
  );
}

function intersects(left, right) {
  const sharesAxis = (start, size) =>
    left[start] + ROUNDING_ERROR < right[start] + right[size] &&
    right[start] + ROUNDING_ERROR < left[start] + left[size];
  return sharesAxis('left', 'width') && sharesAxis('top', 'height');
}

test('height follows duration', () => {
  const { blocks } = layOutSessions([
    [0, 30],
    [30, 90],
  ]);

  expect(blocks[1].height).toBe(3 * blocks[0].height);
});

test('sessions that overlap in one hall sit side by side', () => {
  const { blocks } = layOutSessions([
    [0, 60],
    [30, 60],
  ]);

  expect(blocks[1].left).toBe(blocks[0].left + blocks[0].width);
});

test('the columns fill a wide screen', () => {
  const slots = [
    [0, 60, 'main'],
    [0, 60, 'nile'],
  ];

  expect(layOutSessions(slots, 900).width).toBeCloseTo(900);
});

test('the scale runs from whole hour to whole hour', () => {
  const { scale } = layOutSessions([[20, 50]]);

  expect(scale.hours).toEqual([0, 60, 120].map((minute) => DAY_START_MS + minute * MINUTE_MS));
});

test('every block is large enough to tap', () => {
  assertForAnyDay(({ blocks }) => {
    const sizes = blocks.flatMap(({ width, height }) => [width, height]);
    expect(Math.min(...sizes)).toBeGreaterThanOrEqual(TOUCH_TARGET);
  });
});

test('no block covers another', () => {
  assertForAnyDay(({ blocks }) => {
    const coveredBlocks = blocks.filter((block) =>
      blocks.some((other) => other !== block && intersects(block, other)),
    );
    expect(coveredBlocks).toEqual([]);
  });
});

test('a later minute is always lower', () => {
  assertForAnyDay(({ scale }) => {
    const offsets = [];
    for (let instantMs = scale.startMs; instantMs <= scale.endMs; instantMs += MINUTE_MS) {
      offsets.push(scale.getOffset(instantMs));
    }
    expect(offsets.slice(1).every((offset, index) => offset > offsets[index])).toBe(true);
  });
});
