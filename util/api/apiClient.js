import { create } from 'axios';

import { SECOND_MS } from '../time/durations';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Returns `{ request }`, which takes an axios request config and resolves to the response body. */
export function createApiClient(apiUrl) {
  const http = create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  async function request(config) {
    // On iOS `timeout` only limits idle time, so a trickling download also needs a deadline.
    const controller = new AbortController();
    const deadline = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await http.request({ ...config, signal: controller.signal });
      return response.data;
    } finally {
      clearTimeout(deadline);
    }
  }

  return { request };
}

/** Returns the API's own error code, or undefined for any other failure such as a Wi-Fi portal. */
export function getErrorCode(error) {
  return error.response?.data?.code;
}

/** Resolves a server path such as "/files/a.jpg" against `apiUrl`; other URLs pass through. */
export function resolveUrl(apiUrl, url) {
  return url.startsWith('/') ? apiUrl.replace(/\/+$/, '') + url : url;
}
