import type { Maps } from '@/services/maps/maps';
export function createSvgMaps(_scenario: URLSearchParams): Maps {
  return { isAvailable: true, RouteMap: () => null };
}
