const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Manhattan's grid is 29° off true north and its sides go by the cardinal names. */
const MAX_CARDINAL_OFFSET_DEG = 35;

/** The equivalent angle from 0 up to 360. */
export function normalizeAzimuth(azimuthDeg: number): number {
  return ((azimuthDeg % 360) + 360) % 360;
}

/** The nearest of the eight compass points. */
export function getCompassPoint(azimuthDeg: number): CompassPoint {
  return COMPASS_POINTS[Math.round(normalizeAzimuth(azimuthDeg) / 45) % 8] ?? 'north';
}

/** The name of a street's side: a cardinal point, unless the street is close to diagonal. */
export function getStreetSideName(azimuthDeg: number): CompassPoint {
  const cardinalDeg = Math.round(azimuthDeg / 90) * 90;
  const isCardinal = Math.abs(azimuthDeg - cardinalDeg) <= MAX_CARDINAL_OFFSET_DEG;
  return getCompassPoint(isCardinal ? cardinalDeg : azimuthDeg);
}
