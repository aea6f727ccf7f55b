import { getOpenApiExample } from '../../test/openApi';
import { parseStrictly, registrationSchema } from './accountSchema';

const example = getOpenApiExample('Registration');

test("accepts the OpenAPI file's example unchanged", () => {
  expect(parseStrictly(registrationSchema, example)).toEqual(example);
});

test.each(Object.keys(example))('refuses a registration without %s', (field) => {
  const registration = { ...example, [field]: undefined };

  expect(() => parseStrictly(registrationSchema, registration)).toThrow(field);
});

test('refuses a numeric badge code, which has lost digits', () => {
  const registration = { ...example, badgeCode: Number(example.badgeCode) };

  expect(() => parseStrictly(registrationSchema, registration)).toThrow('badgeCode');
});

test('drops the fields of a newer server, which could overflow the secure store', () => {
  const registration = {
    ...example,
    photo: 'data',
    attendance: [{ ...example.attendance[0], door: 'East' }],
  };

  expect(parseStrictly(registrationSchema, registration)).toEqual(example);
});
