import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createChangedContent, createContent, getEventTime } from '../../test/content';
import {
  advanceTime,
  flushPendingWork,
  launchApp,
  pressControl,
  setAppState,
} from '../../test/launchApp';
import { launchWithStars } from '../../test/stars';
import { createTestServer, stallUntilAborted } from '../../test/testServer';
import { REQUEST_TIMEOUT_MS } from '../../util/api/apiClient';
import { MINUTE_MS } from '../../util/time/durations';

const path = 'agenda';
const UNAVAILABLE = 'Agenda unavailable — connect once to download';
const PORTAL_PAGE = '<html><body>Welcome to the museum Wi-Fi</body></html>';
const retitledContent = createChangedContent('anatomy', { title: 'Midface layers' });

function getRefreshControl() {
  return screen.UNSAFE_getByType(RefreshControl);
}

async function pullToRefresh() {
  await act(async () => getRefreshControl().props.onRefresh());
  await flushPendingWork();
}

describe('without a cache', () => {
  test('a skeleton shows during the first download', async () => {
    const server = createTestServer();
    server.mock.onGet('/content').reply(stallUntilAborted);

    await launchApp({ path, server });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('an offline launch downloads on reconnect', async () => {
    const { services } = await launchApp({ path, isOnline: false });
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();

    await services.network.setIsOnline(true);
    await flushPendingWork();

    expect(screen.getByText('Midface anatomy')).toBeOnTheScreen();
  });

  test('a captive portal shows the Retry screen', async () => {
    const server = createTestServer();
    server.mock.onGet('/content/version').reply(404, PORTAL_PAGE);

    await launchApp({ path, server });

    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  test('Retry downloads a programme that was not published before', async () => {
    const { server } = await launchApp({ path, server: createTestServer(null) });
    expect(screen.getByText('Not published yet')).toBeOnTheScreen();
    server.content = createContent();

    await pressControl('button', 'Retry');

    expect(screen.getByText('Midface anatomy')).toBeOnTheScreen();
  });
});

describe('with a cache', () => {
  test('an offline launch shows it with the time of the last sync', async () => {
    const { restartApp } = await launchApp({ path, now: '2026-12-03T19:14:00Z' });

    await restartApp({ isOnline: false, now: getEventTime(1, '08:00') });

    expect(screen.getByText('Midface anatomy')).toBeOnTheScreen();
    expect(screen.getByText('Last updated Thu 3 Dec, 21:14 Cairo time')).toBeOnTheScreen();
  });

  test('it shows before the server answers', async () => {
    const { server, restartApp } = await launchApp({ path });
    server.mock.onGet('/content/version').reply(stallUntilAborted);

    await restartApp();

    expect(screen.getByText('Midface anatomy')).toBeOnTheScreen();
  });

  test('a launch with unchanged content requests only the version', async () => {
    const { server, restartApp } = await launchApp({ path });
    server.mock.resetHistory();

    await restartApp();

    expect(server.mock.history.map(({ url }) => url)).toEqual(['/content/version']);
  });

  test('a lower server version is not downloaded', async () => {
    const { publishContent } = await launchApp({ path, server: createTestServer(retitledContent) });

    await publishContent(createContent({ contentVersion: 1 }));

    expect(screen.getByText('Midface layers')).toBeOnTheScreen();
  });

  test('pull to refresh downloads a newer version', async () => {
    const { server } = await launchApp({ path });
    server.content = retitledContent;

    await pullToRefresh();

    expect(screen.getByText('Midface layers')).toBeOnTheScreen();
    expect(getRefreshControl().props.refreshing).toBe(false);
  });

  test('pull to refresh shows its spinner until the sync ends', async () => {
    const { server } = await launchApp({ path });
    server.mock.onGet('/content/version').reply(stallUntilAborted);

    await pullToRefresh();

    expect(getRefreshControl().props.refreshing).toBe(true);
  });

  test('a second trigger waits for the running sync', async () => {
    const { server } = await launchApp({ path });
    server.mock.resetHistory();
    server.mock.onGet('/content/version').reply(stallUntilAborted);
    await pullToRefresh();

    await setAppState('background');
    await setAppState('active');
    expect(server.countRequests('/content/version')).toBe(1);
    await advanceTime(REQUEST_TIMEOUT_MS);
    await flushPendingWork();

    expect(server.countRequests('/content/version')).toBe(2);
  });

  test('a download older than the announced version is repeated', async () => {
    const { server, publishContent } = await launchApp({ path });
    const replies = [createContent(), retitledContent];
    server.mock.onGet('/content').reply(() => [200, replies.shift()]);

    await publishContent(retitledContent);
    await advanceTime(1000);

    expect(screen.getByText('Midface layers')).toBeOnTheScreen();
  });

  test.each([
    ['an invalid payload', () => [200, { ...retitledContent, sessions: [{ id: 'anatomy' }] }], 0],
    ['an unknown hall', () => [200, createChangedContent('anatomy', { hallId: 'roof' })], 0],
    ['a captive portal', () => [200, PORTAL_PAGE], 0],
    ['a refusal', () => [503, { code: 'unavailable' }], 0],
    ['a stalled download', stallUntilAborted, REQUEST_TIMEOUT_MS],
  ])('%s keeps the cache and the stars', async (_, reply, waitMs) => {
    const { server, publishContent } = await launchWithStars(['Midface anatomy'], { path });
    server.mock.onGet('/content').reply(reply);

    await publishContent(retitledContent);
    await advanceTime(waitMs);

    expect(screen.getByRole('checkbox', { name: 'Star Midface anatomy' })).toBeChecked();
    expect(screen.getByText("Couldn't update content")).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  });

  test('a publish arrives within six minutes without any socket message', async () => {
    const { server } = await launchApp({ path });
    server.content = retitledContent;

    await advanceTime(6 * MINUTE_MS);

    expect(screen.getByText('Midface layers')).toBeOnTheScreen();
  });

  test('a failed sync is repeated within a minute', async () => {
    const { server, publishContent } = await launchApp({ path });
    server.mock.onGet('/content').reply(503);
    await publishContent(retitledContent);
    server.mock.onGet('/content').reply(200, retitledContent);

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Midface layers')).toBeOnTheScreen();
  });

  test('a reconnect that the phone did not report is found on return to the foreground', async () => {
    const { server, services, publishContent } = await launchApp({ path });
    await services.network.setIsOnline(false);
    server.isReachable = () => true;

    await publishContent(retitledContent);

    expect(screen.getByText('Midface layers')).toBeOnTheScreen();
    expect(screen.queryByText(/^Last updated/)).not.toBeOnTheScreen();
  });

  test('the banner goes after the next successful sync', async () => {
    const { publishContent } = await launchApp({ path });
    await publishContent(null);
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();

    await publishContent(createContent());

    expect(screen.queryByText(/^Last updated/)).not.toBeOnTheScreen();
  });
});
