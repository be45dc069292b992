import type { Borough } from '@/lib/permits/borough';

import type { Coordinates } from './coordinates';

export type GeocodeResult = Coordinates & {
  /** Polylines of `[lon, lat]`; empty unless a street stretch was traced. */
  paths: [number, number][][];
  /** The main stretch's direction, clockwise from true north. */
  bearingDeg: number | null;
  streetName: string | null;
};

export type Geocode =
  | { status: 'pending' }
  | { status: 'ok'; result: GeocodeResult }
  | { status: 'failed'; failedAtMs: number };

/** What identifies a location in the geocode cache. */
export type LocationKey = { locationText: string; borough: Borough };

export function getGeocodedPoint(geocode: Geocode): Coordinates | null {
  return geocode.status === 'ok' ? geocode.result : null;
}
