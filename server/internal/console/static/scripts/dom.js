export const FILE_TOO_LARGE_MESSAGE = 'The file is larger than 10 MB. Save a smaller copy.';

export function cloneTemplate(id) {
  return document.getElementById(id).content.cloneNode(true);
}
