import type { Assignment } from '@/lib/permits/assignment';
import { buildMatchKey } from '@/lib/text/normalizeText';
import { NUMBER_BY_ORDINAL } from '@/lib/text/ordinalWords';
import { memoize } from '@/utils/memoize';

export const QUERY_MAX_LENGTH = 100;

export type SearchEntry = { assignment: Assignment; words: string };

/** "W 44th St" gives "w", "44" and "st". A partly typed suffix, as in "44t", goes too. */
function splitWords(text: string): string[] {
  return buildMatchKey(text)
    .replace(/(\d)(st?|nd?|rd?|th?)\b/g, '$1')
    .split(' ')
    .filter(Boolean);
}

/** Each word between spaces. A spelled ordinal is followed by its number, so both forms match. */
function joinSearchWords(text: string): string {
  const words = splitWords(text).flatMap((word) =>
    [word, NUMBER_BY_ORDINAL.get(word) ?? []].flat(),
  );
  return ` ${words.join(' ')} `;
}

/** Most of a week's permits repeat a name or a location, so an indexer remembers their words. */
export function createSearchIndexer(): (assignment: Assignment) => SearchEntry {
  const getWords = memoize(joinSearchWords);
  return (assignment) => {
    const { name, locationLabel, locationText, relatedPermits } = assignment;
    const texts = [
      name,
      locationLabel,
      locationText,
      ...relatedPermits.map((permit) => permit.locationLabel),
    ];
    return { assignment, words: texts.map(getWords).join('') };
  };
}

/** Every word of the query must start a word of the name or location; a number must match whole. */
export function searchAssignments(entries: SearchEntry[], query: string): Assignment[] {
  const terms = splitWords(query)
    .map((word) => NUMBER_BY_ORDINAL.get(word) ?? word)
    .filter((word) => word !== 'and')
    .map((word) => (/^\d+$/.test(word) ? ` ${word} ` : ` ${word}`));
  if (terms.length === 0) return [];
  return entries
    .filter(({ words }) => terms.every((term) => words.includes(term)))
    .map(({ assignment }) => assignment);
}
