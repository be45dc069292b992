import type { Coordinates } from './coordinates';
import { type GeocodeResult, listRoutePaths } from './geocode';

/** A rectangle of the map by its centre and its size in degrees. */
export type Bounds = Coordinates & { latSpan: number; lonSpan: number };

export const CITY_BOUNDS: Bounds = { lat: 40.705, lon: -73.975, latSpan: 0.42, lonSpan: 0.56 };

/** About 450 m: a few blocks around a single point. */
export const BLOCK_SPAN_DEG = 0.004;
/** About 3 km: a walk around the user's position. */
export const NEIGHBORHOOD_SPAN_DEG = 0.028;

/** Leaves room for the pins that stand on the outermost points. */
const MARGIN_FACTOR = 1.25;

function measureRange(values: number[], minSpan: number): { center: number; span: number } {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return { center: (min + max) / 2, span: Math.max((max - min) * MARGIN_FACTOR, minSpan) };
}

/** The bounds of `points` with a margin, or of the city when there are none. */
export function computeBounds(points: Coordinates[], minSpanDeg: number): Bounds {
  if (points.length === 0) return CITY_BOUNDS;
  const lat = measureRange(
    points.map((point) => point.lat),
    minSpanDeg,
  );
  const lon = measureRange(
    points.map((point) => point.lon),
    minSpanDeg,
  );
  return { lat: lat.center, lon: lon.center, latSpan: lat.span, lonSpan: lon.span };
}

export function computeRouteBounds(result: GeocodeResult): Bounds {
  return computeBounds([result, ...listRoutePaths(result).flat()], BLOCK_SPAN_DEG);
}
