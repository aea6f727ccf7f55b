import { openTab } from './support/appLocators.mjs';
import { ATTENDEES, expect, test } from './support/fixtures.mjs';
import { signIn } from './support/signIn.mjs';

const LINKED_SCREENS = [
  ['/sessions/midface-anatomy', 'Session'],
  ['/search', 'Search sessions'],
  ['/my-agenda', 'My agenda'],
  ['/notes', 'Notes'],
  ['/registration', 'Registration'],
  ['/hotels/riverside-palace', 'Riverside Palace'],
  ['/attractions/giza-plateau', 'Giza plateau'],
  ['/settings', 'Settings'],
];

test('a full tour contacts no host but the server', async ({
  api,
  backend,
  context,
  openApp,
  page,
  previewUrl,
  readSignInCode,
}) => {
  const urls = [];
  context.on('request', (request) => urls.push(new URL(request.url())));
  page.on('websocket', (socket) => urls.push(new URL(socket.url())));
  const speaker = (await api.getContent()).speakers.find(({ photoUrl }) => photoUrl);
  const expectHeading = (name) =>
    expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

  await openApp('/');
  await expectHeading('Up next');
  for (const tabName of ['Agenda', 'Faculty', 'Visit', 'Badge']) {
    await openTab(page, tabName);
    await expect(page.getByRole('tab', { name: tabName, selected: true })).toBeVisible();
  }
  await signIn({ page, readSignInCode }, ATTENDEES.confirmed.email);
  for (const [path, heading] of [
    ...LINKED_SCREENS,
    [`/speakers/${speaker.id}`, speaker.fullName],
  ]) {
    await openApp(path);
    await expectHeading(heading);
  }

  // The preview's host serves the files that an installed app has in its bundle.
  const bundleHost = new URL(previewUrl).host;
  const remoteUrls = urls.filter(({ host }) => host !== '' && host !== bundleHost);
  expect(new Set(remoteUrls.map(({ host }) => host))).toEqual(new Set([new URL(backend.url).host]));
  expect(remoteUrls.map(({ pathname }) => pathname)).toEqual(
    expect.arrayContaining(['/content', '/content/updates', '/registration', speaker.photoUrl]),
  );
});
