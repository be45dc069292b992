import { memoize } from '@/utils/memoize';

import { buildMatchKey, collapseWhitespace } from './normalizeText';
import { formatRoute, type Stretch } from './routeLabel';
import { formatStreetName } from './streetName';
import { toTitleCase } from './titleCase';

/** A park or plaza, and the lawn or field in it. */
type Site = { name: string; facility: string };

function parseStretch(entry: string, getStreetName: (street: string) => string): Stretch | null {
  const [street, crossStreets = ''] = entry.split(/ between /i);
  const [from, to] = crossStreets.split(/ and /i);
  if (!street || !from || !to) return null;
  return {
    street: getStreetName(street),
    from: getStreetName(from),
    to: getStreetName(to),
  };
}

function parseSite(entry: string): Site {
  const [name = '', facility = ''] = entry.split(':');
  return { name, facility };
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
  const getStreetName = memoize(formatStreetName);
  const getMatchKey = memoize(buildMatchKey);

  function formatSites(sites: Site[], firstSite: Site): string {
    const name = getSiteName(firstSite.name);
    const otherCount = new Set(sites.map((site) => getSiteName(site.name))).size - 1;
    if (otherCount > 0) return `${name} and ${otherCount} more`;
    if (sites.length > 1 || / between /i.test(firstSite.facility)) return name;
    const facility = getFacility(firstSite.facility);
    const isRedundant =
      !facility || getMatchKey(facility).includes(getMatchKey(name)) || name.includes(facility);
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
      .map((entry) => parseStretch(entry, getStreetName))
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
