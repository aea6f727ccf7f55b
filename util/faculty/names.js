const HONORIFICS =
  /^(?:(?:assoc|associate|asst|assistant|prof|professor|dr|doctor|mr|mrs|ms|miss|sir|أ|د|دكتور|دكتورة|الدكتور|الدكتورة|أستاذ|الأستاذ)(?:[./]\s*|\s+))+/i;

export function removeHonorifics(fullName) {
  return fullName.trim().replace(HONORIFICS, '') || fullName;
}

/**
 * Returns the initials of the first and last name: "KS" for "Prof. Karim Saleh". An Arabic name
 * gets only the first, because two Arabic letters would read as a word.
 */
export function getInitials(fullName) {
  const words = removeHonorifics(fullName).split(/\s+/).filter(Boolean);
  const hasTwoInitials = words.length > 1 && !/^[\u0600-\u06FF]/.test(words[0]);
  const initialWords = hasTwoInitials ? [words[0], words.at(-1)] : words.slice(0, 1);
  return initialWords.map((word) => [...word][0].toUpperCase()).join('');
}
