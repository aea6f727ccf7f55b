import { BEFORE_EVENT, getButton, openTab, showHallGrid, starSessions } from '../appLocators.mjs';
import { findById } from '../contentEdits.mjs';
import { ATTENDEES } from '../fixtures.mjs';
import { signIn } from '../signIn.mjs';

// Every name in this file is fictional.
const LONG_TITLE =
  'Ultrasound-guided hyaluronidase for impending necrosis after perioral hyaluronic acid injection: a multidisciplinary consensus';
const ARABIC_TITLE = 'التعامل مع الانسداد الوعائي بعد حقن الفيلر: بروتوكول الطوارئ';
const LONG_SPEAKER_ID = 'alexandra-van-der-merwe';

const LONG_ATTENDEE = {
  ...ATTENDEES.confirmed,
  registrationId: 'CAMC-2026-INTERNATIONAL-0020418',
  fullName: 'د. عبد الرحمن محمد عبد العزيز الشرقاوي',
  email: 'abdelrahman.elsharkawy@dermatology.university.example.com',
  category: 'International faculty and scientific committee',
  products: ['congress', 'cadaveric_course', 'masterclass'],
};

function lengthenTexts({ event, halls, sessions, speakers, venue, hotels, attractions, products }) {
  event.name = 'The 14th International Congress of Aesthetic Dermatology and Regenerative Medicine';
  halls[0].name = 'Queen Hatshepsut Grand Auditorium and Exhibition Hall';
  halls[1].name = 'قاعة النيل';
  Object.assign(findById(sessions, 'lip-rejuvenation'), {
    title: LONG_TITLE,
    room: 'Second floor, east wing, past the exhibition and the prayer rooms',
    speakerIds: [LONG_SPEAKER_ID, 'ahmed-mansour', 'samira-abdelrahman', 'siobhan-oconnell'],
  });
  findById(sessions, 'vascular-occlusion').title = ARABIC_TITLE;
  findById(speakers, LONG_SPEAKER_ID).country = 'Saint Vincent and the Grenadines';
  venue.name = 'The International Conference and Exhibition Centre at the Museum of Fustat';
  hotels[0].name = 'The Grand Garden Terrace Hotel, Residences and Convention Centre';
  hotels[1].name = 'فندق قصر النهر';
  attractions[0].name = 'The pyramids of Giza, the Sphinx and the sound and light show';
  products[0].title = 'Full congress with the exhibition, workshops and the gala dinner';
}

export async function visitLongTextScenes(fixtures, recordScene) {
  const { api, openApp, page } = fixtures;
  await api.updateContent(lengthenTexts);
  await starSessions(fixtures, ['clinical-photography', 'vascular-occlusion', 'lip-rejuvenation']);
  await recordScene('session', LONG_TITLE);
  await openApp('/my-agenda');
  await recordScene('my-agenda', 'Overlaps with');
  await openApp('/', { now: BEFORE_EVENT });
  await recordScene('home', LONG_TITLE);

  await openApp('/agenda');
  await recordScene('agenda-list', LONG_TITLE);
  await showHallGrid(page);
  await recordScene('agenda-grid', getButton(page, 'Show list'));
  await openTab(page, 'Faculty');
  await page.getByRole('searchbox').fill('alex');
  await recordScene('faculty', 'Featherstone');
  await page.getByRole('button', { name: /Featherstone/ }).click();
  await recordScene('speaker', 'Affiliation');

  await openApp('/registration');
  await recordScene('registration', 'gala dinner');
  await openApp('/hotels/garden-terrace');
  await recordScene('hotel', 'Book a room');
  await openApp('/visit');
  await recordScene('visit', 'Partner hotels');

  await api.putRegistration(LONG_ATTENDEE);
  await openTab(page, 'Badge');
  await signIn(fixtures, LONG_ATTENDEE.email);
  await recordScene('badge', LONG_ATTENDEE.fullName);
}
