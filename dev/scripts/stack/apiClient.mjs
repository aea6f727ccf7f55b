import { randomUUID } from 'node:crypto';
import { create as createAxios } from 'axios';

/** Returns a client of the organiser and check-in routes. A non-2xx response rejects. */
export function createApiClient(serverUrl, { ADMIN_API_KEY, CHECK_IN_API_KEY }) {
  const http = createAxios({
    baseURL: serverUrl,
    proxy: false,
    headers: { Authorization: `Bearer ${ADMIN_API_KEY}` },
  });
  http.interceptors.response.use((response) => response.data, rejectWithResponseBody);

  const getContent = () => http.get('/content');
  const publishContent = (content) => http.put('/admin/content', content);
  const getRegistrationPath = (id) => `/admin/registrations/${encodeURIComponent(id)}`;

  return {
    /** The axios instance, for other routes. It resolves to the response body. */
    http,
    getContent,
    publishContent,

    async hasPublishedContent() {
      const validateStatus = (status) => status === 200 || status === 404;
      return 'contentVersion' in (await http.get('/content/version', { validateStatus }));
    },

    /** Publishes the current content after `mutateContent` has changed it in place. */
    async updateContent(mutateContent) {
      const content = await getContent();
      mutateContent(content);
      return publishContent(content);
    },

    /** Uploads the bytes of an image and returns its /files/ URL. */
    async uploadImage(fileName, bytes) {
      const form = new FormData();
      form.append('file', new Blob([bytes]), fileName);
      return (await http.post('/admin/files', form)).url;
    },

    /** Creates or updates a registration, and returns the stored record with its `badgeCode`. */
    putRegistration: ({ registrationId, fullName, email, category, products, status, badgeCode }) =>
      http.put(getRegistrationPath(registrationId), {
        fullName,
        email,
        category,
        products,
        status,
        badgeCode,
      }),

    deleteRegistration: (registrationId) => http.delete(getRegistrationPath(registrationId)),

    /** Posts a scan: `{ badgeCode }` or `{ registrationId }`, with an optional `scannedAt`. */
    postCheckIn: (scan) =>
      http.post(
        '/check-ins',
        { scanId: randomUUID(), ...scan },
        { headers: { Authorization: `Bearer ${CHECK_IN_API_KEY}` } },
      ),
  };
}

function rejectWithResponseBody({ config, response, message }) {
  const outcome = response ? `${response.status} ${JSON.stringify(response.data)}` : message;
  throw new Error(`${config.method.toUpperCase()} ${config.url} failed: ${outcome}`);
}
