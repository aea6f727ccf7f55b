import { describeOverlaps, findOverlaps } from './overlaps';

const session = { id: 'a', startMs: 10, endMs: 20 };

test.each([
  ['ends as it starts', 0, 10, 0],
  ['starts as it ends', 20, 30, 0],
  ['crosses its end', 19, 30, 1],
  ['lies within it', 12, 14, 1],
  ['contains it', 0, 30, 1],
])('another session that %s', (_, startMs, endMs, expectedCount) => {
  expect(findOverlaps(session, [session, { id: 'b', startMs, endMs }])).toHaveLength(expectedCount);
});

test('several overlaps name the first and count the others', () => {
  const overlaps = [{ title: 'Lips' }, { title: 'Lasers' }, { title: 'Threads' }];

  expect(describeOverlaps(overlaps)).toMatch(/^Overlaps with Lips and\s2\smore$/);
});
