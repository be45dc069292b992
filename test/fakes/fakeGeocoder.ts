import type { Coordinates } from '@/lib/geo/coordinates';
import type { AddressCandidate, GeocodeResult, LocationKey } from '@/lib/geo/geocode';
import type { Borough } from '@/lib/permits/borough';
import type { Geocoder } from '@/services/geocoder/geocoder';

const BOROUGH_CENTERS: Record<Borough, Coordinates> = {
  Manhattan: { lat: 40.758, lon: -73.9855 },
  Brooklyn: { lat: 40.66, lon: -73.95 },
  Queens: { lat: 40.73, lon: -73.84 },
  Bronx: { lat: 40.85, lon: -73.88 },
  StatenIsland: { lat: 40.59, lon: -74.14 },
};

const ADDRESSES: AddressCandidate[] = [
  { label: '350 5th Ave, Manhattan 10118', lat: 40.7484, lon: -73.9857 },
  { label: '350 5th Ave, Brooklyn 11215', lat: 40.6722, lon: -73.9837 },
  { label: '11 Wall St, Manhattan 10005', lat: 40.7069, lon: -74.0113 },
];

/** A point without a route, with `overrides` applied. */
export function buildGeocodeResult(overrides: Partial<GeocodeResult> = {}): GeocodeResult {
  return {
    ...BOROUGH_CENTERS.Manhattan,
    paths: [],
    bearingDeg: null,
    streetName: null,
    ...overrides,
  };
}

/** A stable point within 1.5 km of the borough's centre; a street stretch also gets a route. */
function inventResult({ locationText, borough }: LocationKey): GeocodeResult {
  const seed = [...locationText].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const lat = BOROUGH_CENTERS[borough].lat + Math.sin(seed) / 100;
  const lon = BOROUGH_CENTERS[borough].lon + Math.cos(seed * 7) / 100;
  if (!/ between /i.test(locationText)) return buildGeocodeResult({ lat, lon });
  const path: [number, number][] = [
    [lon - 0.0015, lat - 0.002],
    [lon + 0.0015, lat + 0.002],
  ];
  return { lat, lon, paths: [path], bearingDeg: 29, streetName: '5th Ave' };
}

/** Finds every location, except that `resultByText` overrides a text's result (null: not found). */
export function createFakeGeocoder(
  resultByText: Record<string, GeocodeResult | null> = {},
): Geocoder {
  return {
    geocodeLocations: async (queries) =>
      queries.map((query) => {
        const result = resultByText[query.locationText];
        return result === undefined ? inventResult(query) : result;
      }),
    searchAddress: async (text) =>
      ADDRESSES.filter(({ label }) => label.toLowerCase().startsWith(text.toLowerCase())),
  };
}
