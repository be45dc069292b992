import type { ComponentType } from 'react';

import type { GeocodeResult } from '@/lib/geo/geocode';

export type RouteMapProps = { result: GeocodeResult; score: number };

export type Maps = {
  /** False in a build without a Maps key, where no map may be mounted. */
  isAvailable: boolean;
  /** A non-interactive map of one assignment's pin and route; it fills its parent. */
  RouteMap: ComponentType<RouteMapProps>;
};
