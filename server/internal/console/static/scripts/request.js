let csrfToken = document.querySelector('meta[name="csrf-token"]').content;

/** A failed request. `message` is for the user; `status` is 0 if the server gave no JSON response. */
class RequestError extends Error {
  constructor(status, message) {
    super(message);
    this.status = status;
  }
}

/**
 * Sends a GET, or a POST of `body`, to a console path and resolves to the JSON response. A
 * `csrfToken` in the response replaces the page's.
 *
 * @param {string} path The path after /console.
 * @param {{ body?: FormData | object, timeoutMs: number }} options
 * @throws {RequestError}
 */
export async function sendRequest(path, { body, timeoutMs }) {
  const headers = { 'X-Requested-With': 'XMLHttpRequest', 'X-CSRF-Token': csrfToken };
  let response;
  let data;
  try {
    response = await fetch(`/console${path}`, {
      method: body ? 'POST' : 'GET',
      headers,
      body: body instanceof FormData ? body : JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    data = await response.json();
  } catch {
    throw new RequestError(
      0,
      'The server could not be reached. Check the connection and try again.',
    );
  }
  if (!response.ok) throw new RequestError(response.status, data.message);
  csrfToken = data.csrfToken ?? csrfToken;
  return data;
}
