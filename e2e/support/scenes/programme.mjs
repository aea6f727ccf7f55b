import {
  getButton,
  getRadio,
  getSessionButton,
  getStar,
  openTab,
  showHallGrid,
  starSessions,
} from '../appLocators.mjs';
import { findById, rescheduleSession } from '../contentEdits.mjs';

const LIP_TITLE = 'Lip and perioral rejuvenation';

export async function visitAgendaScenes({ openApp, page, setOffline }, recordScene) {
  await openApp('/agenda');
  await getStar(page, LIP_TITLE).check();
  await recordScene('list', LIP_TITLE);
  await getRadio(page, 'Day 2 · Sat 5 Dec').click();
  await getRadio(page, 'Main Hall').click();
  await recordScene('list-of-one-hall', 'Coffee break');
  await openTab(page, 'Agenda');
  await showHallGrid(page);
  await recordScene('grid', LIP_TITLE);

  await openApp('/agenda', { now: '2026-12-04T14:15:00+02:00' });
  await recordScene('grid-with-short-sessions', 'the glabella');
  await getButton(page, 'Show list').click();
  await setOffline(true);
  await recordScene('list-offline', 'Last updated');
  await setOffline(false);

  await getButton(page, 'Search sessions').click();
  await recordScene('search', 'Search both days');
  await page.getByRole('searchbox').fill('laser');
  await recordScene('search-results', 'Lasers in darker skin types');
  await page.getByRole('searchbox').fill('orthopaedics');
  await recordScene('search-without-results', 'No sessions match');

  await openApp('/sessions/midface-anatomy');
  await recordScene('session', 'Add to My agenda');
  await openApp('/sessions/day-1-lunch');
  await recordScene('session-break', 'Prayer rooms');
  await openApp('/sessions/unknown');
  await recordScene('session-missing', 'not in the programme');
}

export async function visitPersonalScenes({ api, openApp, page }, recordScene) {
  const noteField = page.getByRole('textbox', { name: 'My note' });
  await openApp('/my-agenda');
  await recordScene('my-agenda-empty', 'Your agenda is empty');
  await getButton(page, 'Notes').click();
  await recordScene('notes-empty', 'No notes yet');

  await starSessions({ page, openApp }, ['jawline', 'melasma']);
  await noteField.fill('اسأل عن جرعة حمض الترانيكساميك بعد المحاضرة.');
  await starSessions({ page, openApp }, ['vascular-occlusion', 'lip-rejuvenation']);
  await noteField.fill('Ask about cannula size.\n'.repeat(250).slice(0, 5000));
  await recordScene('session-note-full', 'This note is full');
  await noteField.fill('Assess at rest and in speech first.\nAsk about cannula size.');
  await recordScene('session-note', 'In My agenda');

  await rescheduleSession(api, 'lip-rejuvenation', '10:15', '11:00');
  await openApp('/my-agenda');
  await recordScene('my-agenda', 'was 10:00');
  await getSessionButton(page, LIP_TITLE).filter({ hasText: 'Updated' }).click();
  await recordScene('session-updated', 'In My agenda');

  await api.updateContent(({ sessions }) => {
    sessions.splice(sessions.indexOf(findById(sessions, 'melasma')), 1);
  });
  await openApp('/notes');
  await recordScene('notes', 'No longer in the programme');
  await getButton(page, `Delete note on ${LIP_TITLE}`).click();
  await recordScene('note-deleted', 'Note deleted');
}

export async function visitFacultyScenes({ openApp, page, setOffline }, recordScene) {
  await openApp('/faculty');
  await recordScene('list', 'Prof. Adel Ramzy');
  await setOffline(true);
  await getRadio(page, 'National').click();
  await page.getByRole('searchbox').fill('د');
  await recordScene('search-offline', 'د. أحمد منصور');
  await setOffline(false);
  await page.getByRole('searchbox').fill('Iceland');
  await recordScene('search-without-results', 'No speakers match');

  await openApp('/speakers/karim-saleh');
  await recordScene('speaker', 'Affiliation');
  await openApp('/speakers/ahmed-mansour');
  await recordScene('speaker-arabic', 'Affiliation');
  await openApp('/speakers/unknown');
  await recordScene('speaker-missing', 'not in the programme');
}
