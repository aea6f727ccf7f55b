/** Leaves the requests that match `urlPattern` unanswered until the returned function is called. */
export async function stallRequests(page, urlPattern) {
  const stalledRoutes = [];
  let isStalled = true;
  await page.route(urlPattern, (route) =>
    isStalled ? stalledRoutes.push(route) : route.fallback(),
  );

  return async function abortStalledRequests() {
    isStalled = false;
    await Promise.all(stalledRoutes.map((route) => route.abort()));
  };
}

/** Answers the next request that matches `urlPattern` with an error of the API. */
export function rejectNextRequest(page, urlPattern, { status, code, retryAfterSeconds = 0 }) {
  const headers = {
    'Retry-After': String(retryAfterSeconds),
    'Access-Control-Expose-Headers': 'Retry-After',
  };
  const json = { code, message: code };
  return page.route(urlPattern, (route) => route.fulfill({ status, headers, json }), { times: 1 });
}

/** Makes every storage write throw until the next launch. */
export function failStorageWrites(page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('storage is full');
    };
  });
}

/** From the next launch, secure storage reads throw when `fault` is "error", and else never end. */
export function failSecureStorageReads(page, fault) {
  return page.addInitScript((shouldThrow) => {
    Storage.prototype.getItem = function getItem(key) {
      if (!key.startsWith('secure:')) return this[key] ?? null;
      if (shouldThrow) throw new Error('secure storage is unavailable');
      return new Promise(() => {});
    };
  }, fault === 'error');
}
