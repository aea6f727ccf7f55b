import { DEFAULT_START_DATE, getCurrentEventZoneDate } from '../dev/sample/sampleDates.mjs';
import { BEFORE_EVENT, getButton, getSessionButton, starSessions } from './support/appLocators.mjs';
import {
  createPictureFile,
  createProgrammeSheets,
  followLink,
  getScanResult,
  REGISTRATION_HEADER,
  test,
  typeScan,
  uploadWorkbook,
} from './support/console.mjs';
import { expect } from './support/fixtures.mjs';
import { signIn } from './support/signIn.mjs';

const ATTENDEE_EMAIL = 'nadia.hassan@example.com';

async function publishWorkbook(page, sheets) {
  await uploadWorkbook(page, sheets);
  await getButton(page, 'Publish changes').click();
  await expect(page.getByText('Published. Attendees now see this programme.')).toBeVisible();
}

test.use({ hasSample: false });
test.beforeEach(({ signInToConsole }) => signInToConsole());

test('from an empty database to the attendance time on the badge', async ({
  api,
  consolePage,
  openApp,
  page,
  readSignInCode,
}) => {
  // If midnight passes during the test, the scan falls on Day 2, which gives the same texts.
  await publishWorkbook(consolePage, createProgrammeSheets(getCurrentEventZoneDate()));
  await followLink(consolePage, 'Registrations');
  await followLink(consolePage, 'Import a list');
  await uploadWorkbook(consolePage, {
    List: [REGISTRATION_HEADER, ['R-1', 'Dr Nadia Hassan', ATTENDEE_EMAIL, 'Physician', 'Paid']],
  });
  await getButton(consolePage, 'Import registrations').click();
  await expect(consolePage.getByText('Imported: 1 added, 0 updated.')).toBeVisible();

  await openApp('/badge');
  await signIn({ page, readSignInCode }, ATTENDEE_EMAIL);
  await expect(page.getByText('Not checked in yet')).toHaveCount(2);

  const { registrations } = await api.http.get('/admin/registrations');
  await followLink(consolePage, 'Check-in');
  await typeScan(consolePage, registrations[0].badgeCode);
  await expect(getScanResult(consolePage)).toContainText(/Admitted at \d\d:\d\d\s+Dr Nadia Hassan/);
  await expect(consolePage.getByText('1 of 1 arrived')).toBeVisible();
  const [checkInTime] = (await getScanResult(consolePage).innerText()).match(/\d\d:\d\d/);

  await openApp('/badge');
  await expect(page.getByText(`Checked in ${checkInTime} Cairo time`)).toBeVisible();
});

test('a starred session that a re-import moves keeps its star and is tagged Updated', async ({
  api,
  consolePage,
  openApp,
  page,
}) => {
  const sheets = createProgrammeSheets(DEFAULT_START_DATE);
  await publishWorkbook(consolePage, sheets);
  const { sessions } = await api.getContent();
  await starSessions({ page, openApp }, [sessions.find(({ day }) => day === 2).id]);

  const [header, anatomy] = sheets.Sessions;
  const movedRow = ['Day 2', '15:00', '16:30', 'Main Hall', 'Melasma update', 'Salma Nour'];
  await uploadWorkbook(consolePage, { Sessions: [header, movedRow, anatomy] });
  await expect(consolePage.getByRole('row', { name: /^Time/ })).toHaveText(
    /Melasma update\s+Day 2, 12:30–14:00\s+Day 2, 15:00–16:30/,
  );
  await getButton(consolePage, 'Publish changes').click();
  await expect(consolePage.getByText('Published.')).toBeVisible();

  await openApp('/my-agenda', { now: BEFORE_EVENT });
  await expect(getSessionButton(page, 'Melasma update')).toHaveAccessibleName(
    /15:00–16:30, Main Hall.*Updated/,
  );
});

test.describe('with a published programme', () => {
  test.beforeEach(({ consolePage }) =>
    publishWorkbook(consolePage, createProgrammeSheets(DEFAULT_START_DATE)),
  );

  test('a batch of pictures is one version, and each unused file is reported', async ({
    api,
    consolePage,
  }) => {
    await followLink(consolePage, 'Pictures');

    await consolePage
      .getByLabel('JPEG, PNG or WebP')
      .setInputFiles([
        await createPictureFile('salma_nour.png'),
        await createPictureFile('Dr Salma Nour.png'),
        await createPictureFile('IMG_2041.png'),
        { name: 'lucia diaz.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') },
        await createPictureFile('Lucia-Diaz.png'),
      ]);

    await expect(consolePage.getByRole('status').getByRole('paragraph')).toHaveText([
      'Published 2 pictures.',
      /^Dr Salma Nour.png: Another file/,
      /^IMG_2041.png: No speaker or attraction has this name/,
      /^lucia diaz.jpg: The file is not a JPEG/,
    ]);
    expect((await api.http.get('/admin/content/versions')).versions).toHaveLength(2);
  });

  test('a picture with any name can be added to one speaker and removed', async ({
    api,
    consolePage,
  }) => {
    const getPhotoUrl = async () => (await api.getContent()).speakers[0].photoUrl;
    await followLink(consolePage, 'Pictures');

    await consolePage
      .getByLabel('Add picture for Dr Salma Nour')
      .setInputFiles(await createPictureFile('IMG_2041.png'));
    await expect.poll(getPhotoUrl).toMatch(/^\/files\//);

    await getButton(consolePage, 'Remove the picture of Dr Salma Nour').click();
    await expect.poll(getPhotoUrl).toBeUndefined();
  });

  test('the session filter ignores accents and leads to the form', async ({ api, consolePage }) => {
    await followLink(consolePage, 'Sessions');

    await consolePage.getByRole('searchbox').fill('lucia diaz');
    await expect(consolePage.getByRole('rowheader')).toHaveText([/Midface anatomy/]);
    await followLink(consolePage, 'Change Midface anatomy');
    await consolePage.getByLabel('Dr Salma Nour').check();
    await getButton(consolePage, 'Publish change').click();

    await expect(consolePage.getByRole('status')).toContainText('Published.');
    const { sessions, speakers } = await api.getContent();
    expect(sessions[0].speakerIds).toEqual([speakers[1].id, speakers[0].id]);
  });
});

test('a file over 10 MB is refused before it is sent', async ({ consolePage }) => {
  const fileField = consolePage.getByLabel('Excel or CSV file');

  const buffer = Buffer.alloc(11 * 1024 * 1024);
  await fileField.setInputFiles({ name: 'large.csv', mimeType: 'text/csv', buffer });

  await expect(fileField).toHaveJSProperty(
    'validationMessage',
    'The file is larger than 10 MB. Save a smaller copy.',
  );
});
