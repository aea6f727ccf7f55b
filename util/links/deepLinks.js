export const LINK_PREFIX = 'congressagenda://';
export const SESSION_PATH = 'sessions/:id';

export function createSessionLink(sessionId) {
  return LINK_PREFIX + SESSION_PATH.replace(':id', encodeURIComponent(sessionId));
}
