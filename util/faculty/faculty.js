import { createSearch, createSearchKey } from '../search/search';
import { removeHonorifics } from './names';

function sortByName(speakers) {
  return speakers
    .map((speaker) => ({ speaker, key: createSearchKey(removeHonorifics(speaker.fullName)) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ speaker }) => speaker);
}

/** Returns a search over name, country and affiliation whose results are in name order. */
export function createFacultySearch(speakers) {
  return createSearch(sortByName(speakers), (speaker) => [
    speaker.fullName,
    speaker.country,
    speaker.affiliation,
  ]);
}
