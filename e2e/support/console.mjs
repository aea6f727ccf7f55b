import ExcelJS from 'exceljs';
import sharp from 'sharp';
import { getDayDate } from '../../dev/sample/sampleDates.mjs';
import { getButton } from './appLocators.mjs';
import { CONSOLE_EMAILS, test as appTest } from './fixtures.mjs';

export const SESSION_HEADER = ['Date', 'Start', 'End', 'Hall', 'Title', 'Speakers'];
export const REGISTRATION_HEADER = ['Registration ID', 'Full name', 'Email', 'Category', 'Status'];

export const test = appTest.extend({
  /** A second page of the browser, on the console's sign-in. `page` remains free for the app. */
  consolePage: async ({ backend, context }, use) => {
    const consolePage = await context.newPage();
    await consolePage.setViewportSize({ width: 1200, height: 800 });
    await consolePage.goto(`${backend.url}/console`);
    await use(consolePage);
  },

  /** `signInToConsole(email)` completes the sign-in that `consolePage` shows. */
  signInToConsole: ({ consolePage, readSignInCode }, use) =>
    use(async (email = CONSOLE_EMAILS.organiser) => {
      await consolePage.getByLabel('Email').fill(email);
      await getButton(consolePage, 'Email me a code').click();
      await consolePage.getByLabel('Six-digit code').fill(await readSignInCode(email));
      await getButton(consolePage, 'Sign in').click();
      await getButton(consolePage, 'Log out').waitFor();
    }),
});

export async function followLink(page, name) {
  await page.getByRole('link', { name }).first().click();
  await page.waitForLoadState();
}

/** Returns a fictional programme without IDs, as rows by sheet name. */
export function createProgrammeSheets(startDate) {
  return {
    Event: [
      ['Name', 'Start date', 'End date'],
      ['Example Aesthetics Congress', startDate, getDayDate(startDate, 2)],
    ],
    Venue: [
      ['Name', 'Description', 'Latitude', 'Longitude'],
      ['Example Museum', 'Beside the lake.', 30.008, 31.248],
    ],
    Speakers: [
      ['Name', 'Country'],
      ['Dr Salma Nour', 'Egypt'],
      ['Prof. Lucía Díaz', 'Spain'],
    ],
    Sessions: [
      SESSION_HEADER,
      ['Day 1', '09:00', '10:00', 'Main Hall', 'Midface anatomy', 'Lucía Díaz'],
      ['Day 2', '12:30', '14:00', 'Nile Hall', 'Melasma update', 'Salma Nour'],
    ],
  };
}

/** Chooses a workbook of `rowsBySheetName` in the page's upload form and submits it. */
export async function uploadWorkbook(page, rowsBySheetName, name = 'upload.xlsx') {
  const workbook = new ExcelJS.Workbook();
  for (const [sheetName, rows] of Object.entries(rowsBySheetName)) {
    workbook.addWorksheet(sheetName).addRows(rows);
  }
  const buffer = Buffer.from(await workbook.xlsx.writeBuffer());
  await page
    .getByLabel('Excel or CSV file')
    .setInputFiles({ name, buffer, mimeType: 'application/octet-stream' });
  await getButton(page, 'Upload and review').click();
}

/** Returns a one-colour PNG in the form that `setInputFiles` takes. */
export async function createPictureFile(name, background = '#0F6B72') {
  const image = sharp({ create: { width: 64, height: 64, channels: 3, background } });
  return { name, mimeType: 'image/png', buffer: await image.png().toBuffer() };
}

/** Types `text` and Enter into whatever has the focus, as a USB scanner does. */
export async function typeScan(page, text) {
  await page.keyboard.type(text);
  await page.keyboard.press('Enter');
}

export function getScanResult(page) {
  return page.locator('#result');
}
