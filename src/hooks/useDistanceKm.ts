import { useAtomValue } from 'jotai';

import { originAtom } from '@/atoms/locationAtoms';
import { computeDistanceKm } from '@/lib/geo/distance';
import { getGeocodedPoint, type LocationKey } from '@/lib/geo/geocode';

import { useGeocode } from './useGeocode';

/** Null without an origin, or while the location has no coordinates. */
export function useDistanceKm(location: LocationKey): number | null {
  const origin = useAtomValue(originAtom);
  const point = getGeocodedPoint(useGeocode(location));
  return origin && point && computeDistanceKm(origin, point);
}
