import type { GoogleMapsConfig } from '@/services/googleMapsConfig';
import type { Maps } from '@/services/maps/maps';
export function createGoogleMaps(config: GoogleMapsConfig | null): Maps {
  return { isAvailable: config !== null, RouteMap: () => null };
}
