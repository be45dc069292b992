import { toRadians } from '@/utils/angle';

import type { Coordinates } from './coordinates';

const EARTH_RADIUS_KM = 6371.0088;

/** The great-circle distance, by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** "2.4 km", "11 km", or "—" when the distance is unknown. */
export function formatDistance(distanceKm: number | null): string {
  if (distanceKm === null) return '—';
  return `${distanceKm.toFixed(distanceKm < 9.95 ? 1 : 0)} km`;
}
