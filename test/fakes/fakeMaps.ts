import type { Maps } from '@/services/maps/maps';
export const fakeMaps: Maps = { isAvailable: true, RouteMap: () => null };
