import { buildMatchKey, collapseWhitespace } from '@/lib/text/normalizeText';
import type { IsoDate } from '@/lib/time/isoDate';
import { isValidDate } from '@/lib/time/isValidDate';
import { getEpochMs } from '@/lib/time/newYorkTime';
import { memoize } from '@/utils/memoize';

import { type Borough, BOROUGH_LABELS, BOROUGHS } from './borough';
import type { Permit, PermitText } from './permit';

type Timestamp = { date: IsoDate; epochMs: number };

/** The geocoder's limit. The longest known location has 2,400 characters. */
export const MAX_TEXT_LENGTH = 4_000;

const TIMESTAMP_PATTERN = /^(20\d\d-\d\d-\d\d)[T ]([01]\d|2[0-3]):([0-5]\d)(:[0-5]\d(\.\d+)?)?$/i;
const SOURCE_ID_PATTERN = /^[\w-]{1,40}$/;
const NO_CLOSURE_KEYS = ['', 'n a', 'none'];

const BOROUGH_BY_KEY = new Map<string, Borough>([
  ...BOROUGHS.map((borough) => [buildMatchKey(BOROUGH_LABELS[borough]), borough] as const),
  ['the bronx', 'Bronx'],
  ['statenisland', 'StatenIsland'],
]);

function readString(value: unknown): string {
  if (typeof value === 'string') return value.slice(0, MAX_TEXT_LENGTH);
  return typeof value === 'number' ? String(value) : '';
}

function parseText(value: unknown): PermitText {
  const text = collapseWhitespace(readString(value));
  return { text, key: buildMatchKey(text) };
}

function parseTimestamp(value: unknown): Timestamp | null {
  const [, date, hour, minute] = TIMESTAMP_PATTERN.exec(readString(value).trim()) ?? [];
  if (!date || !isValidDate(date)) return null;
  return { date, epochMs: getEpochMs(date, Number(hour) * 60 + Number(minute)) };
}

/** "156, 0," gives ["156"]; 0 is the city's placeholder. */
function parseFacilityIds(value: unknown): string[] {
  return [...new Set(readString(value).match(/[1-9]\d*/g))];
}

/**
 * Returns a function that converts a portal row to a permit, or to null when the row has no valid
 * id, start or borough. A week repeats most values many times, so each is parsed once.
 */
export function createRowParser(): (row: unknown) => Permit | null {
  const getText = memoize(parseText);
  const getTimestamp = memoize(parseTimestamp);
  const getFacilityIds = memoize(parseFacilityIds);

  return (row) => {
    if (typeof row !== 'object' || row === null) return null;
    const fields = row as Record<string, unknown>;
    const sourceId = readString(fields.event_id).trim();
    const start = getTimestamp(fields.start_date_time);
    const borough = BOROUGH_BY_KEY.get(getText(fields.event_borough).key);
    if (!start || !borough || !SOURCE_ID_PATTERN.test(sourceId)) return null;

    const end = getTimestamp(fields.end_date_time);
    const hasEnd = end !== null && end.epochMs > start.epochMs;
    const closureType = getText(fields.street_closure_type);
    return {
      sourceId,
      name: getText(fields.event_name),
      eventType: getText(fields.event_type),
      agency: getText(fields.event_agency),
      location: getText(fields.event_location),
      closureType: NO_CLOSURE_KEYS.includes(closureType.key) ? null : closureType,
      borough,
      facilityIds: getFacilityIds(fields.cemsid),
      startMs: start.epochMs,
      endMs: hasEnd ? end.epochMs : null,
      startDate: start.date,
    };
  };
}
