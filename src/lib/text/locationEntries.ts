import { formatStreetName } from './streetName';

function formatEntry(entry: string): string {
  const isStretch = entry.includes(' between ') && !entry.includes(':');
  // The portal prints a dash as "?".
  if (!isStretch) return entry.replaceAll(' ? ', ' – ');
  return entry
    .split(/( between | and )/)
    .map((part, index) => (index % 2 === 0 ? formatStreetName(part) : part))
    .join('');
}

/** Every distinct stretch or site of a permit's location text, with street names edited. */
export function listLocationEntries(locationText: string): string[] {
  const entries = locationText.split(',').map((entry) => formatEntry(entry.trim()));
  return [...new Set(entries)].filter(Boolean);
}
