import { createContent } from '../../test/content';
import { createProgramme } from './programme';
import { describeScheduleChange, getSchedule } from './scheduleChanges';

const session = createProgramme(createContent()).sessionsById.get('anatomy');

test.each([
  ['a renamed hall', { hallName: 'Grand Hall' }],
  ['the same hall under a new ID', { hallId: 'hall-1' }],
  ['the same instant with another offset', { startsAt: '2026-12-04T07:00:00Z' }],
])('%s is not a move', (_, seenFields) => {
  expect(describeScheduleChange({ ...getSchedule(session), ...seenFields }, session)).toBeNull();
});

test('a new end time and hall are both described', () => {
  const seenSchedule = {
    ...getSchedule(session),
    endsAt: '2026-12-04T10:00:00+02:00',
    hallId: 'nile',
    hallName: 'Nile Hall',
  };

  expect(describeScheduleChange(seenSchedule, session)).toBe('was 09:00–10:00 in Nile Hall');
});
