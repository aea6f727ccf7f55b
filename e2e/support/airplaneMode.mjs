const NO_THROTTLING = { latency: 0, downloadThroughput: -1, uploadThroughput: -1 };

/**
 * Returns `setOffline(isOffline)` for `page`. While offline, NetInfo reports no connection and every
 * request fails, except those to `previewUrl`: the app's own files load, as an installed app's do.
 */
export async function createAirplaneMode(page, previewUrl) {
  const context = page.context();
  const session = await context.newCDPSession(page);
  await session.send('Network.enable');
  // Chromium treats a fulfilled document as a public site, which needs this to reach loopback.
  await context.grantPermissions(['local-network-access']);

  // `page.route` would disable the HTTP cache, which holds the prefetched photos.
  session.on('Fetch.requestPaused', (event) =>
    // A navigation or the end of the test cancels pending requests.
    fulfillRequest(session, event).catch(() => {}),
  );
  await session.send('Fetch.enable', { patterns: [{ urlPattern: `${previewUrl}/*` }] });

  return async function setOffline(isOffline) {
    await context.setOffline(isOffline);
    // After `context.setOffline` alone, a navigation resets navigator.onLine to true.
    await session.send('Network.overrideNetworkState', { offline: isOffline, ...NO_THROTTLING });
  };
}

/** Fetches the paused request from this process, which stays online, and returns the response. */
async function fulfillRequest(session, { requestId, request }) {
  const response = await fetch(request.url);
  await session.send('Fetch.fulfillRequest', {
    requestId,
    responseCode: response.status,
    responseHeaders: [...response.headers].map(([name, value]) => ({ name, value })),
    body: Buffer.from(await response.arrayBuffer()).toString('base64'),
  });
}
