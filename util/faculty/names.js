const HONORIFICS =
  /^(?:(?:assoc|associate|asst|assistant|prof|professor|dr|doctor|mr|mrs|ms|miss|sir|أ|د|دكتور|دكتورة|الدكتور|الدكتورة|أستاذ|الأستاذ)(?:[./]\s*|\s+))+/i;

export function removeHonorifics(fullName) {
  return fullName.trim().replace(HONORIFICS, '') || fullName;
}

/** Returns the initials of the first and last name: "KS" for "Prof. Karim Saleh". */
export function getInitials(fullName) {
  const words = removeHonorifics(fullName).split(/\s+/).filter(Boolean);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  const initials = outerWords.map((word) => [...word][0].toUpperCase());
  // A zero-width non-joiner keeps two Arabic initials from joining into a word.
  return initials.join(/[\u0600-\u06FF]/.test(initials[0]) ? '\u200C' : '');
}
