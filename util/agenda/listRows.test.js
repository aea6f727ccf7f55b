import { createContent, getEventTime, SESSIONS } from '../../test/content';
import { createDayRows, createSlotRows, findCurrentRowIndex } from './listRows';
import { createProgramme } from './programme';

const { sessions } = createProgramme(createContent());
const workshop = { id: 'workshop', start: '08:00', end: '11:45', hallId: 'nile' };
const dayOneSessions = createProgramme(
  createContent({ sessions: [workshop, ...Object.values(SESSIONS)] }),
).sessions.filter(({ day }) => day === 1);

test('a break follows the previous slot without a heading of its own', () => {
  const rows = createSlotRows(dayOneSessions);

  expect(rows.slice(-2).map(({ key }) => key)).toEqual(['session:occlusion', 'session:lunch']);
});

test('a day without sessions gets no heading', () => {
  const rows = createDayRows(sessions.filter(({ day }) => day === 2));

  expect(rows.map(({ key }) => key)).toEqual(['day:2', 'session:toxin']);
});

test.each([
  ['07:00', 'workshop', 'the first session, before the day starts'],
  ['10:24', 'lips', 'a recent start, not the long workshop'],
  ['11:20', 'occlusion', 'the latest running session'],
  ['11:50', 'lunch', 'the next session, in a gap'],
  ['18:00', 'workshop', 'the top, after the day ends'],
])('at %s the list opens at %s: %s', (time, expectedSessionId) => {
  const rows = createSlotRows(dayOneSessions);

  const row = rows[findCurrentRowIndex(rows, Date.parse(getEventTime(1, time)))];

  expect((row.session ?? row.sessions[0]).id).toBe(expectedSessionId);
});
