import { getButton, getHeading } from './appLocators.mjs';
import {
  createPictureFile,
  createProgrammeSheets,
  followLink,
  getScanResult,
  REGISTRATION_HEADER,
  SESSION_HEADER,
  typeScan,
  uploadWorkbook,
} from './console.mjs';
import { ATTENDEES, CONSOLE_EMAILS } from './fixtures.mjs';

// Each function below takes the fixtures, opens the states of one part of the console in turn, and
// awaits `inspect(name)` once a state is on the screen.

/** Needs an empty database. */
export async function visitFirstRunStates({ consolePage: page, readSignInCode, backend }, inspect) {
  const inspectState = createStateInspector(page, inspect);
  await inspectState('sign-in', 'Sign in to the console');
  await page.getByLabel('Email').fill(CONSOLE_EMAILS.organiser);
  await getButton(page, 'Email me a code').click();
  await page.getByLabel('Six-digit code').fill('12345');
  await getButton(page, 'Sign in').click();
  await inspectState('wrong-code', 'That code is wrong');
  await page.getByLabel('Six-digit code').fill(await readSignInCode(CONSOLE_EMAILS.organiser));
  await getButton(page, 'Sign in').click();
  await inspectState('first-run', 'Nothing is published yet');
  await followLink(page, 'Pictures');
  await inspectState('no-pictures', 'Nothing here yet');
  await followLink(page, 'Registrations');
  await inspectState('no-registrations', 'No registrations yet');
  await followLink(page, 'Check-in');
  await inspectState('desk-ready', 'Ready to scan');
  await page.goto(`${backend.url}/console/missing`);
  await inspectState('error', 'There is nothing at this address');

  await followLink(page, 'Programme');
  const sheets = createProgrammeSheets('2026-12-04');
  const invalidRow = ['Day 3', 'noon', '13:00', 'Main Hall', 'Peels', 'Dr Nobody'];
  await uploadWorkbook(page, { ...sheets, Sessions: [SESSION_HEADER, invalidRow] });
  await inspectState('upload-errors', 'The file has errors');
  await uploadWorkbook(page, sheets);
  await inspectState('first-preview', 'Every published version is kept');
}

/** Needs the sample and a signed-in organiser. */
export async function visitProgrammeStates({ consolePage: page, api }, inspect) {
  const inspectState = createStateInspector(page, inspect);
  await inspectState('programme', 'In the app now');
  await followLink(page, 'Sessions');
  await inspectState('sessions', 'Day 2');
  await followLink(page, /^Change /);
  await page.getByLabel('End', { exact: true }).fill('07:00');
  await getButton(page, 'Publish change').click();
  await inspectState('session-form', 'must end after it starts');
  await followLink(page, 'Remove session');
  await inspectState('session-removal', 'Remove this session?');
  await getButton(page, 'Remove session').click();
  await followLink(page, 'History');
  await inspectState('history', 'In the app now');

  await followLink(page, 'Pictures');
  const { speakers } = await api.getContent();
  const names = [`${speakers[0].fullName}.png`, 'IMG_2041.png'];
  const pictureFiles = await Promise.all(names.map((name) => createPictureFile(name)));
  await page.getByLabel('JPEG, PNG or WebP').setInputFiles(pictureFiles);
  await inspectState('pictures', 'Published 1 picture');

  await followLink(page, 'Overview');
  const row = ['Day 1', '09:00', '10:00', 'Main Hall', 'Peels', speakers[0].fullName];
  await uploadWorkbook(page, { Sessions: [SESSION_HEADER, row, row.with(4, 'Lasers')] });
  await inspectState('preview', 'You will be asked to confirm');
  await getButton(page, 'Publish changes').click();
  await inspectState('bulk-removal', 'more than a tenth');
}

/** Needs the sample and a signed-in organiser. */
export async function visitRegistrationStates({ consolePage: page }, inspect) {
  const inspectState = createStateInspector(page, inspect);
  const { confirmed, paymentPending } = ATTENDEES;
  await followLink(page, 'Registrations');
  await inspectState('registrations', confirmed.email);
  await followLink(page, confirmed.fullName);
  await page.getByLabel('Email').fill('nadia@example');
  await getButton(page, 'Save changes').click();
  await inspectState('registration-form', 'is not an email address');
  await followLink(page, 'Registrations');
  await followLink(page, 'Import, export, print');
  await inspectState('registration-files', 'Import a list');

  const { registrationId, fullName, email, category } = paymentPending;
  await uploadWorkbook(page, {
    List: [
      REGISTRATION_HEADER,
      [registrationId, fullName, email, category, 'paid'],
      ['R-2', 'Dr Elif Kaya', '', 'Resident', 'paid'],
      ['R-3', 'Dr Omar Said', 'omar@example.com', 'Resident', 'maybe'],
    ],
  });
  await inspectState('registration-preview', 'These rows cannot be imported');
  await getButton(page, 'Discard').click();
  await followLink(page, 'Print the door list');
  await getHeading(page, 'Door list').waitFor();
  await inspect('door-list');
}

/** Needs the sample with Day 1 today, and a signed-in user. */
export async function visitDeskStates({ consolePage: page, api }, inspect) {
  const scanBadge = async (name, badgeCode, expectedText) => {
    await typeScan(page, badgeCode);
    await getScanResult(page).getByText(expectedText).waitFor();
    await inspect(name);
  };
  const { badgeCode } = await api.putRegistration(ATTENDEES.confirmed);
  const pending = await api.putRegistration(ATTENDEES.paymentPending);
  await followLink(page, 'Check-in');
  await scanBadge('desk-unknown', '9990001', 'Unknown badge');
  await scanBadge('desk-refused', pending.badgeCode, 'Payment pending');
  await scanBadge('desk-admitted', badgeCode, 'Admitted at');
  await scanBadge('desk-repeated', badgeCode, 'Already checked in');
  await scanBadge('desk-search', 'example', 'Nobody admitted yet');
  await page.route('**/check-in/scans', (route) => route.abort());
  await scanBadge('desk-unsent', badgeCode, 'Not sent yet');
}

function createStateInspector(page, inspect) {
  return async (name, expectedText) => {
    await page.getByText(expectedText).first().waitFor();
    await page.waitForLoadState();
    await inspect(name);
  };
}
