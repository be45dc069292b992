import type { Coordinates } from '@/lib/geo/coordinates';
import type { Assignment } from '@/lib/permits/assignment';
import { BOROUGH_LABELS } from '@/lib/permits/borough';
import { listLocationEntries } from '@/lib/text/locationEntries';

export type MapsUrls = { apple: string; android: string; web: string };

/** In code points. Percent-encoded, it stays within the 2,048 characters of a Google Maps URL. */
const MAX_TEXT_LENGTH = 120;

function truncateText(text: string): string {
  return [...text].slice(0, MAX_TEXT_LENGTH).join('');
}

/** Also encodes parentheses, which delimit the label of a `geo:` URL. */
function encodeText(text: string): string {
  return encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');
}

/** Maps apps resolve "A & B" to an intersection, but not "A between B and C". */
function buildSearchText({ locationText, borough }: Assignment): string {
  const [firstEntry = ''] = listLocationEntries(locationText);
  const location = truncateText(firstEntry.replace(/ between (.+?) and .+/, ' & $1'));
  return [location, BOROUGH_LABELS[borough], 'NY'].filter(Boolean).join(', ');
}

/** Links to a pin named after the assignment, or without `point` to a search for its location. */
export function buildMapsUrls(assignment: Assignment, point: Coordinates | null): MapsUrls {
  const query = point ? `${point.lat},${point.lon}` : encodeText(buildSearchText(assignment));
  const label = encodeText(truncateText(assignment.name));
  return {
    apple: `https://maps.apple.com/?${point ? `ll=${query}&q=${label}` : `q=${query}`}`,
    android: `geo:0,0?q=${point ? `${query}(${label})` : query}`,
    web: `https://www.google.com/maps/search/?api=1&query=${query.replace(',', '%2C')}`,
  };
}
