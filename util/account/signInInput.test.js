import { isPlausibleEmail, normalizeEmail, parseCodeInput } from './signInInput';

test.each([
  ['a typed digit', '481', '48', '481'],
  ['a deleted digit', '48', '481', '48'],
  ['a letter', '48x', '48', '48'],
  ['a seventh digit', '4819267', '481926', '481926'],
  ['Arabic-Indic digits', '٠١٢٧٨٩', '', '012789'],
  ['Persian digits', '۰۱۲۷۸۹', '', '012789'],
  ['a pasted code with spaces', ' 481 926\n', '', '481926'],
  ['a pasted sentence', 'Congress 2026: 481926 is valid for 10 minutes', '', '481926'],
  ['a code pasted after typed digits', '12481926', '12', '481926'],
  ['autofill that replaces its own prefix', '481926', '48', '481926'],
])('parseCodeInput handles %s', (_, text, previousCode, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});

test('normalizeEmail removes the direction marks of a right-to-left message', () => {
  expect(normalizeEmail('\u202ANadia@example.com\u202C \u200F')).toBe('nadia@example.com');
});

test.each([
  ["o'brien+congress@clinic.example.co.uk", true],
  ['', false],
  ['nadia@example', false],
  ['nadia hassan@example.com', false],
  [`${'a'.repeat(250)}@example.com`, false],
])('isPlausibleEmail(%j) is %s', (email, expected) => {
  expect(isPlausibleEmail(email)).toBe(expected);
});
