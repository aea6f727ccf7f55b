import { string } from 'yup';

import { convertDigitsToAscii } from '../text/digits';

export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
/** Text copied from a right-to-left message carries invisible direction marks. */
const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const COMPLETE_CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

const emailSchema = string()
  .required()
  .max(MAX_EMAIL_LENGTH)
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/);

export function normalizeEmail(text) {
  return text.replace(DIRECTION_MARKS, '').trim().toLowerCase();
}

/** Rejects obvious typos only. The server decides which addresses it accepts. */
export function isPlausibleEmail(email) {
  return emailSchema.isValidSync(email);
}

function extractDigits(text) {
  const asciiText = convertDigitsToAscii(text);
  return asciiText.match(COMPLETE_CODE)?.[0] ?? asciiText.replace(/\D/g, '');
}

/**
 * Returns the ASCII digits of the code field after its value changed from `previousCode` to `text`.
 * A complete code that is pasted after typed digits replaces them.
 */
export function parseCodeInput(text, previousCode) {
  const appendedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : '';
  const appendedDigits = extractDigits(appendedText);
  if (appendedDigits.length === CODE_LENGTH) return appendedDigits;
  return extractDigits(text).slice(0, CODE_LENGTH);
}
