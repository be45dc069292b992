import { NUMBER_BY_ORDINAL } from './ordinalWords';
import { toTitleCase } from './titleCase';

const STREET_TYPE_ABBREVIATIONS = new Map([
  ['street', 'st'],
  ['avenue', 'ave'],
  ['av', 'ave'],
  ['boulevard', 'blvd'],
  ['road', 'rd'],
  ['place', 'pl'],
  ['court', 'ct'],
  ['drive', 'dr'],
  ['lane', 'ln'],
  ['parkway', 'pkwy'],
  ['expressway', 'expy'],
  ['terrace', 'ter'],
]);

function formatOrdinal(digits: string): string {
  if (digits.at(-2) === '1') return `${digits}th`;
  return digits + (['th', 'st', 'nd', 'rd'][Number(digits.at(-1))] ?? 'th');
}

/** "EAST 44 STREET" gives "E 44th St". "WEST END AVENUE" and "AVENUE C" keep their first word. */
export function formatStreetName(street: string): string {
  const abbreviated = street
    .toLowerCase()
    .replace(/^[a-z]+(?= av)/, (word) => NUMBER_BY_ORDINAL.get(word) ?? word)
    .replace(/\b(east|west|north|south) (?=\d)/, (direction) => `${direction.charAt(0)} `)
    .replace(/(?<= )[a-z]+\b/g, (word) => STREET_TYPE_ABBREVIATIONS.get(word) ?? word)
    .replace(
      /\b(\d{1,3})(?: ?(?:st|nd|rd|th))?(?= (?:st|ave|rd|pl|dr|ln|ter|ct)$)/,
      (_, digits: string) => formatOrdinal(digits),
    );
  return toTitleCase(abbreviated);
}
