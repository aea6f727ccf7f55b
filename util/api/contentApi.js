import { contentVersionSchema, validateContent } from './contentSchema';

/** @returns {Promise<number>} */
export async function fetchContentVersion(api) {
  const body = await api.request({ url: '/content/version' });
  return contentVersionSchema.validateSync(body).contentVersion;
}

/** @returns {Promise<import('./apiTypes').components['schemas']['Content']>} */
export async function fetchContent(api) {
  const body = await api.request({ url: '/content' });
  await validateContent(body);
  return body;
}
