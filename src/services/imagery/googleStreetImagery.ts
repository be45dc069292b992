import type { GoogleMapsConfig } from '@/services/googleMapsConfig';
export function createGoogleStreetImagery(_config: GoogleMapsConfig | null): object {
  return {};
}
