import { formatStreetName } from './streetName';

function formatEntry(entry: string): string {
  const isStretch = entry.includes(' between ') && !entry.includes(':');
  if (!isStretch) return entry;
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
