import type { AddressCandidate, GeocodeQuery, GeocodeResult } from '@/lib/geo/geocode';

/** Both methods reject when the server is unreachable, slow or unavailable. */
export type Geocoder = {
  /** One item for each query, in order; null where the location was not found. */
  geocodeLocations: (queries: GeocodeQuery[]) => Promise<(GeocodeResult | null)[]>;
  /** Empty when nothing matches `text`. */
  searchAddress: (text: string) => Promise<AddressCandidate[]>;
};
