import type { Maps } from '@/services/maps/maps';

import { SvgDayMap } from './svgMap/SvgDayMap';
import { SvgRouteMap } from './svgMap/SvgRouteMap';

/** Scenario: `maps=none` is a build without a Maps key. */
export function createSvgMaps(scenario: URLSearchParams): Maps {
  return { isAvailable: scenario.get('maps') !== 'none', RouteMap: SvgRouteMap, DayMap: SvgDayMap };
}
