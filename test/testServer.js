import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { createContent } from './content';

const NOT_PUBLISHED = [404, { code: 'content_not_published', message: 'No content is published.' }];

/**
 * Answers the requests of API clients created after this call. Assign `content` to publish (null
 * for nothing published), and use `mock` to add or replace a route.
 */
export function createTestServer(content = createContent()) {
  const server = {
    content,
    mock: new MockAdapter(axios),
    isReachable: () => true,
    countRequests: (url) => server.mock.history.filter((request) => request.url === url).length,
  };

  const mockAdapter = server.mock.adapter();
  axios.defaults.adapter = (config) =>
    server.isReachable()
      ? mockAdapter(config)
      : Promise.reject(new Error('network is unreachable'));

  server.mock
    .onGet('/content/version')
    .reply(() =>
      server.content
        ? [200, { contentVersion: server.content.event.contentVersion }]
        : NOT_PUBLISHED,
    );
  server.mock
    .onGet('/content')
    .reply(() => (server.content ? [200, server.content] : NOT_PUBLISHED));
  return server;
}

/** A mock reply that never arrives: it rejects only when the client aborts the request. */
export function stallUntilAborted({ signal }) {
  return new Promise((_, reject) => {
    signal.addEventListener('abort', () => reject(new Error('request aborted')));
  });
}
