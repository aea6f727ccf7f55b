import { SECOND_MS } from '../time/durations';
import { parseStrictly, registrationSchema, tokenSchema } from './accountSchema';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @param {Schemas['EmailRequest']} data */
export async function requestCode(api, data) {
  // A captive portal answers 200, which must not count as a sent code.
  const validateStatus = (status) => status === 202;
  await api.request({ method: 'post', url: '/auth/request-code', data, validateStatus });
}

/**
 * @param {Schemas['VerifyRequest']} data
 * @returns {Promise<Schemas['Token']['token']>}
 */
export async function verifyCode(api, data) {
  const body = await api.request({ method: 'post', url: '/auth/verify', data });
  return parseStrictly(tokenSchema, body).token;
}

/** @returns {Promise<Schemas['Registration']>} */
export async function fetchRegistration(api, token) {
  const headers = { Authorization: `Bearer ${token}` };
  return parseStrictly(registrationSchema, await api.request({ url: '/registration', headers }));
}

/** Returns the delay in the Retry-After header of a failed request, or null without one. */
export function getRetryDelayMs(error) {
  const delaySeconds = Number(error.response?.headers.get('Retry-After'));
  return delaySeconds > 0 ? delaySeconds * SECOND_MS : null;
}
