import * as z from 'zod/mini';

import type { Borough } from '@/lib/permits/borough';

import type { Coordinates } from './coordinates';

export const geocodeResultSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  /** Polylines of `[lon, lat]`; empty unless a street stretch was traced. */
  paths: z.array(z.array(z.tuple([z.number(), z.number()]))),
  /** The main stretch's direction, clockwise from true north. */
  bearingDeg: z.nullable(z.number()),
  streetName: z.nullable(z.string()),
});

export type GeocodeResult = z.infer<typeof geocodeResultSchema>;

export type Geocode =
  | { status: 'pending' }
  | { status: 'ok'; result: GeocodeResult }
  | { status: 'failed'; failedAtMs: number };

/** What identifies a location in the geocode cache. */
export type LocationKey = { locationText: string; borough: Borough };

export type GeocodeQuery = LocationKey & { facilityIds: string[] };

/** `label` is the full address, with its borough. */
export type AddressCandidate = Coordinates & { label: string };

export function getLocationId({ borough, locationText }: LocationKey): string {
  return `${borough}:${locationText}`;
}

export function getGeocodedPoint(geocode: Geocode): Coordinates | null {
  return geocode.status === 'ok' ? geocode.result : null;
}

/** The traced paths as lists of points. */
export function listRoutePaths({ paths }: GeocodeResult): Coordinates[][] {
  return paths.map((path) => path.map(([lon, lat]) => ({ lat, lon })));
}
