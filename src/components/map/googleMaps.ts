import type { GoogleMapsConfig } from '@/services/googleMapsConfig';
import type { Maps } from '@/services/maps/maps';

import { GoogleDayMap } from './GoogleDayMap';
import { GoogleRouteMap } from './GoogleRouteMap';

export function createGoogleMaps(config: GoogleMapsConfig | null): Maps {
  return { isAvailable: config !== null, RouteMap: GoogleRouteMap, DayMap: GoogleDayMap };
}
