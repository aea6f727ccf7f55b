import path from 'node:path';
import sharp from 'sharp';
import { openTab, showHallGrid, starSessions } from '../../e2e/support/appLocators.mjs';
import { ATTENDEES, test } from '../../e2e/support/fixtures.mjs';
import { signIn } from '../../e2e/support/signIn.mjs';
import { waitUntilRendered } from '../../e2e/support/waitUntilRendered.mjs';
import { REPOSITORY_DIRECTORY } from '../scripts/stack/paths.mjs';

const OUTPUT_PATH = path.join(REPOSITORY_DIRECTORY, 'docs/images/app.png');
const VIEWPORT = { width: 390, height: 800 };
const TILE_WIDTH = 302;
const TILE_HEIGHT = Math.round((TILE_WIDTH * VIEWPORT.height) / VIEWPORT.width);
const GAP = 15;
const CORNER_RADIUS = 22;
const BACKGROUND_COLOR = '#DAD5D2';

const CORNER_MASK = Buffer.from(
  `<svg width="${TILE_WIDTH}" height="${TILE_HEIGHT}">
    <rect width="100%" height="100%" rx="${CORNER_RADIUS}" />
  </svg>`,
);

async function captureTile(page, colorScheme = 'light') {
  await page.emulateMedia({ colorScheme });
  await waitUntilRendered(page);
  return sharp(await page.screenshot())
    .resize(TILE_WIDTH, TILE_HEIGHT)
    .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
    .toBuffer();
}

function writeMontage(tiles) {
  const getTileLeft = (index) => GAP + index * (TILE_WIDTH + GAP);
  const size = { width: getTileLeft(tiles.length), height: TILE_HEIGHT + 2 * GAP };
  return sharp({ create: { ...size, channels: 3, background: BACKGROUND_COLOR } })
    .composite(tiles.map((input, index) => ({ input, left: getTileLeft(index), top: GAP })))
    .png({ palette: true })
    .toFile(OUTPUT_PATH);
}

test.use({ viewport: VIEWPORT, deviceScaleFactor: 2 });

test('README montage', async ({ api, openApp, page, readSignInCode }) => {
  // A generated code would change the picture on every run.
  await api.putRegistration({ ...ATTENDEES.checkedIn, badgeCode: 'SAMPLE-BADGE-20377' });
  await starSessions({ page, openApp }, ['lip-rejuvenation', 'biostimulators', 'melasma']);
  const tiles = [];

  await openApp('/');
  await page.getByText('min left').waitFor();
  tiles.push(await captureTile(page));
  await openTab(page, 'Agenda');
  tiles.push(await captureTile(page));
  await showHallGrid(page);
  tiles.push(await captureTile(page, 'dark'));
  await openTab(page, 'Badge');
  await signIn({ page, readSignInCode }, ATTENDEES.checkedIn.email);
  tiles.push(await captureTile(page));
  await openTab(page, 'Visit');
  tiles.push(await captureTile(page));

  await writeMontage(tiles);
});
