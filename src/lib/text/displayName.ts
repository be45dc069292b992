import { collapseWhitespace } from './normalizeText';
import { toTitleCase } from './titleCase';

const MONTHS =
  'january|february|march|april|may|june|july|aug(ust)?|sept(ember)?|october|november|december';

/** Applied in order. Each removes a note for the permit office or repairs the portal's text. */
const NAME_EDITS: [pattern: RegExp, replacement: string][] = [
  [/^event name ?: ?/i, ''],
  // A date stamp: "2026.08.07: Forest Restoration".
  [/^20\d\d\.\d\d?(\.\d\d?)?:? /, ''],
  // The expected attendance: "Concert (150)".
  [/ ?\(\d{2,3}\)$/, ''],
  // The sound permit, in its many spellings.
  [/(?<!\bno) (- )?amp(lif\w{2,3})? so\w?und( (dj )?performance| event)?\b/i, ''],
  // The dates of a series: "Speed Series 5K: May 20, June 3", "Concerts - July".
  [new RegExp(`(:| -) (${MONTHS})( \\d\\d?(,| -) .*)?$`, 'i'), ''],
  // The Parks Department's abbreviation of its outdoor cinema.
  [/^muts ?- ?/i, 'Movies Under the Stars - '],
  [/^muts\b/i, 'Movies Under the Stars'],
  [/,? (inc|llc)\.?$/i, ''],
  // The portal prints "?" for a dash or an apostrophe.
  [/(\w)\?s\b/g, "$1's"],
  [/ [-?] |(?<=\w)- | -(?=[a-z])/gi, ' – '],
];

/** The name as an editor would print it. */
export function formatEventName(name: string): string {
  const editedName = NAME_EDITS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    name,
  );
  return toTitleCase(collapseWhitespace(editedName).replace(/ ?[-–,:.]$/, '') || name);
}
