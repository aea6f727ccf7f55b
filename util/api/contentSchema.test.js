import { createChangedContent, createContent, SESSIONS } from '../../test/content';
import { getOpenApiExample } from '../../test/openApi';
import { validateContent } from './contentSchema';

test("accepts the OpenAPI file's example", async () => {
  await expect(validateContent(getOpenApiExample('Content'))).resolves.toBeUndefined();
});

test('accepts unknown fields and enumeration values', async () => {
  const content = createChangedContent('anatomy', { type: 'poster', track: 'Anatomy' });

  await expect(validateContent({ ...content, sponsors: [] })).resolves.toBeUndefined();
});

const { event } = createContent();

test.each([
  ['a missing list', createContent({ hotels: undefined }), 'hotels'],
  ['a missing venue', createContent({ venue: undefined }), 'venue'],
  ['an unknown zone', createContent({ event: { ...event, timeZone: 'Mars/Base' } }), 'timeZone'],
  [
    'a time without an offset',
    createChangedContent('lips', { endsAt: '2026-12-04T11:00:00' }),
    'endsAt',
  ],
  ['a number as a title', createChangedContent('lips', { title: 7 }), 'title'],
  ['an unknown speaker', createChangedContent('lips', { speakerIds: ['nobody'] }), 'speaker'],
  ['a duplicate ID', createContent({ sessions: [SESSIONS.lips, SESSIONS.lips] }), 'duplicated'],
])('rejects %s', async (_, content, expectedMessage) => {
  await expect(validateContent(content)).rejects.toThrow(expectedMessage);
});

test('checks the last session of a long programme', async () => {
  const sessions = Array.from({ length: 101 }, (_, index) => ({ id: `session-${index}` }));
  sessions[100].title = '';

  await expect(validateContent(createContent({ sessions }))).rejects.toThrow('title');
});
