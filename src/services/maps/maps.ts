import type { ComponentType } from 'react';

import type { Bounds } from '@/lib/geo/bounds';
import type { Coordinates } from '@/lib/geo/coordinates';
import type { GeocodeResult } from '@/lib/geo/geocode';
import type { MapPin, MapRoute } from '@/lib/geo/mapPins';

export type RouteMapProps = { result: GeocodeResult; score: number };

export type DayMapProps = {
  /** Highest score first. */
  pins: MapPin[];
  routes: MapRoute[];
  homePoint: Coordinates | null;
  position: Coordinates | null;
  /** The camera moves whenever this is a new object; in between, the user moves it. */
  bounds: Bounds;
  /** The heights that controls cover. The camera and the map's logo keep clear of them. */
  insets: { top: number; bottom: number };
  /** Receives the pressed pin, or every pin of the pressed cluster. */
  onPinsPress: (pins: MapPin[]) => void;
};

export type Maps = {
  /** False in a build without a Maps key, where no map may be mounted. */
  isAvailable: boolean;
  /** A non-interactive map of one assignment's pin and route; it fills its parent. */
  RouteMap: ComponentType<RouteMapProps>;
  /** An interactive map that clusters its pins; it fills its parent. */
  DayMap: ComponentType<DayMapProps>;
};
