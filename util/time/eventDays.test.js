import { createContent } from '../../test/content';
import { createProgramme } from '../agenda/programme';
import { getCurrentDay, getEventPhase, getOpeningMs } from './eventDays';

const programme = createProgramme(createContent());

test.each([
  ['2026-12-03T21:59:59Z', null, 'before'],
  ['2026-12-03T22:00:00Z', 1, 'during'],
  ['2026-12-04T22:00:00Z', 2, 'during'],
  ['2026-12-05T22:00:00Z', null, 'after'],
])('%s is day %s, %s the event', (instant, expectedDay, expectedPhase) => {
  expect(getCurrentDay(programme.event, Date.parse(instant))).toBe(expectedDay);
  expect(getEventPhase(programme, Date.parse(instant))).toBe(expectedPhase);
});

test('a session past the last midnight extends the event', () => {
  const gala = { id: 'gala', day: 2, start: '21:00', endsAt: '2026-12-06T01:00:00+02:00' };
  const galaProgramme = createProgramme(createContent({ sessions: [gala] }));

  expect(getEventPhase(galaProgramme, Date.parse('2026-12-06T00:30:00+02:00'))).toBe('during');
});

test('an event without sessions opens at midnight in its zone', () => {
  const emptyProgramme = createProgramme(createContent({ sessions: [] }));

  expect(getOpeningMs(emptyProgramme)).toBe(Date.parse('2026-12-03T22:00:00Z'));
});
