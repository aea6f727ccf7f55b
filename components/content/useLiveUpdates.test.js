import { act, screen } from '@testing-library/react-native';

import { createChangedContent } from '../../test/content';
import { advanceTime, flushPendingWork, launchApp, setAppState } from '../../test/launchApp';

const path = 'agenda';
const retitledContent = createChangedContent('anatomy', { title: 'Midface layers' });

/** With Math.random at 0.5, the download delay is 15 s and the first reconnect delay 1.5 s. */
const DOWNLOAD_DELAY_MS = 15_000;
let randomSpy;

async function launchAndListen() {
  const { server, services } = await launchApp({ path });
  const { sockets } = services.network;
  const sendMessage = (data) => act(async () => sockets.at(-1).onmessage({ data }));
  randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0.5);
  server.mock.resetHistory();
  return { server, sockets, sendMessage };
}

afterEach(() => {
  randomSpy.mockRestore();
});

test("listens on the API's secure socket", async () => {
  const { sockets } = await launchAndListen();

  expect(sockets.map(({ url }) => url)).toEqual(['wss://api.example.com/content/updates']);
});

test('downloads an announced version after the random delay', async () => {
  const { server, sendMessage } = await launchAndListen();
  server.content = retitledContent;

  await sendMessage('{"contentVersion":2}');
  await advanceTime(DOWNLOAD_DELAY_MS - 1);
  expect(server.mock.history).toHaveLength(0);
  await flushPendingWork();

  expect(screen.getByText('Midface layers')).toBeOnTheScreen();
});

test.each([
  ['the cached version', '{"contentVersion":1}'],
  ['a malformed message', '<html>'],
])('%s causes no request', async (_, message) => {
  const { server, sendMessage } = await launchAndListen();

  await sendMessage(message);
  await advanceTime(2 * DOWNLOAD_DELAY_MS);

  expect(server.mock.history).toHaveLength(0);
});

test('an announcement causes one download, even when that fails', async () => {
  const { server, sendMessage } = await launchAndListen();
  server.mock.onGet('/content/version').reply(503);

  await sendMessage('{"contentVersion":2}');
  await advanceTime(DOWNLOAD_DELAY_MS + 100);
  await advanceTime(DOWNLOAD_DELAY_MS + 100);

  expect(server.countRequests('/content/version')).toBe(1);
});

test('closes the socket in the background and opens another in the foreground', async () => {
  const { sockets } = await launchAndListen();

  await setAppState('background');
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
  await setAppState('active');

  expect(sockets).toHaveLength(2);
});

test('the reconnect delay doubles after each failure', async () => {
  const { sockets } = await launchAndListen();

  sockets[0].onclose();
  await advanceTime(1500);
  sockets[1].onclose();
  await advanceTime(2999);
  expect(sockets).toHaveLength(2);
  await advanceTime(1);

  expect(sockets).toHaveLength(3);
});
