import { memoize } from '@/utils/memoize';

import { buildMatchKey, collapseWhitespace } from './normalizeText';
import { formatStreetName } from './streetName';
import { toTitleCase } from './titleCase';

/** Street names are in display form, so that two spellings of a street compare equal. */
type Stretch = { street: string; from: string; to: string };

/** A park or plaza, and the lawn or field in it. */
type Site = { name: string; facility: string };

/** The assumed length, in blocks, of a stretch whose cross streets have no numbers. */
const UNNUMBERED_BLOCK_COUNT = 2;
/** A numbered street and a numbered avenue can differ by any amount and still be adjacent. */
const NUMBERED_STREET_PATTERN = /^(?:[A-Z][a-z]* )?(\d+)\w\w (\w+)$/;

function parseStretch(entry: string): Stretch | null {
  const [street, crossStreets = ''] = entry.split(/ between /i);
  const [from, to] = crossStreets.split(/ and /i);
  if (!street || !from || !to) return null;
  return {
    street: formatStreetName(street),
    from: formatStreetName(from),
    to: formatStreetName(to),
  };
}

function parseSite(entry: string): Site {
  const [name = '', facility = ''] = entry.split(':');
  return { name, facility };
}

function estimateBlockCount({ from, to }: Stretch): number {
  const [, fromNumber, fromType] = NUMBERED_STREET_PATTERN.exec(from) ?? [];
  const [, toNumber, toType] = NUMBERED_STREET_PATTERN.exec(to) ?? [];
  if (!fromNumber || fromType !== toType) return UNNUMBERED_BLOCK_COUNT;
  return Math.abs(Number(fromNumber) - Number(toNumber));
}

/**
 * A route's first stretch is often a formation block. The main street is the longest one, with
 * credit for each other stretch that ends on it.
 */
function formatRoute(stretches: Stretch[], firstStretch: Stretch): string {
  const weightByStreet = new Map(stretches.map(({ street }) => [street, 0]));
  const addWeight = (street: string, weight: number): void => {
    const total = weightByStreet.get(street);
    if (total !== undefined) weightByStreet.set(street, total + weight);
  };
  for (const stretch of stretches) {
    addWeight(stretch.street, estimateBlockCount(stretch));
    addWeight(stretch.from, 1);
    addWeight(stretch.to, 1);
  }

  const otherCount = weightByStreet.size - 1;
  if (otherCount === 0) return formatSingleStreet(stretches, firstStretch);
  const [mainStreet] = [...weightByStreet].reduce((best, entry) =>
    entry[1] > best[1] ? entry : best,
  );
  return `${mainStreet} and ${otherCount} more ${otherCount === 1 ? 'street' : 'streets'}`;
}

/** Adjacent stretches read as one, from end to end; with a gap, only the street is named. */
function formatSingleStreet(stretches: Stretch[], { street }: Stretch): string {
  const ends = new Set<string>();
  const distinctStretches = new Map(
    stretches.map(({ from, to }) => [[from, to].sort().join(), [from, to]]),
  );
  for (const crossStreet of [...distinctStretches.values()].flat()) {
    if (!ends.delete(crossStreet)) ends.add(crossStreet);
  }
  return ends.size === 2 ? `${street}, ${[...ends].join(' to ')}` : street;
}

/** Drops notes in parentheses and a second name after a slash. */
function formatSiteName(name: string): string {
  const [firstName = ''] = name.replace(/\([^()]*\)/g, '').split(' /');
  return toTitleCase(collapseWhitespace(firstName));
}

/** "North Meadow-Softball-09" gives "North Meadow Softball 9". */
function formatFacility(facility: string): string {
  // The portal prints a dash as "?" or, in older rows, as mojibake that starts with "Ã".
  const [description = ''] = facility.split(/(?<!\d ?)- | [-?] (?!\d)| Ã/);
  return formatSiteName(
    description
      .replace(/-[A-Z]{3}\b/, '')
      .replace(/(\d) ?[-?] ?(?=\d)/g, '$1–')
      .replace(/[-#]/g, ' ')
      .replace(/\b0(?=\d)/g, ''),
  );
}

/** Returns a function that summarizes a location text in a few words. */
export function createLocationLabeler(): (locationText: string) => string {
  const getSiteName = memoize(formatSiteName);
  const getFacility = memoize(formatFacility);

  function formatSites(sites: Site[], firstSite: Site): string {
    const name = getSiteName(firstSite.name);
    const otherCount = new Set(sites.map((site) => getSiteName(site.name))).size - 1;
    if (otherCount > 0) return `${name} and ${otherCount} more`;
    if (sites.length > 1 || / between /i.test(firstSite.facility)) return name;
    const facility = getFacility(firstSite.facility);
    const isRedundant =
      !facility || buildMatchKey(facility).includes(buildMatchKey(name)) || name.includes(facility);
    return isRedundant ? name : `${name}, ${facility}`;
  }

  return memoize((locationText) => {
    const entries = [...new Set(locationText.split(',').map((entry) => entry.trim()))];
    const sites = entries
      .filter((entry) => entry.includes(':'))
      .map(parseSite)
      .filter((site) => getSiteName(site.name) !== '');
    const stretches = entries
      .filter((entry) => !entry.includes(':'))
      .map(parseStretch)
      .filter((stretch) => stretch !== null);

    const [firstSite] = sites;
    const [firstStretch] = stretches;
    if (firstSite && stretches.length <= sites.length) return formatSites(sites, firstSite);
    if (firstStretch) return formatRoute(stretches, firstStretch);
    const [firstEntry = ''] = entries;
    if (/^\d/.test(firstEntry)) return formatStreetName(firstEntry);
    const isSingleCase = [firstEntry.toUpperCase(), firstEntry.toLowerCase()].includes(firstEntry);
    return (isSingleCase ? toTitleCase(firstEntry) : firstEntry) || 'Location not given';
  });
}
