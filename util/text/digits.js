const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

export function convertDigitsToAscii(text) {
  // Both Arabic-Indic blocks have their zero at a multiple of 16.
  return text.replace(ARABIC_INDIC_DIGITS, (digit) => digit.charCodeAt(0) % 16);
}
