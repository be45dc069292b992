import { getPosition } from 'suncalc';

import { normalizeAzimuth } from '@/lib/geo/compass';
import type { Coordinates } from '@/lib/geo/coordinates';
import { MINUTE_MS } from '@/lib/time/duration';
import { containsInstant } from '@/lib/time/timeSpan';
import { toRadians } from '@/utils/angle';

import { getDaylight, type LightTimes } from './lightTimes';

/** The azimuth is clockwise from true north; the altitude includes refraction. */
export type SunPosition = { azimuthDeg: number; altitudeDeg: number };

export type StreetLight = { sun: SunPosition } & (
  | { kind: 'night' }
  /** The location has no street bearing. */
  | { kind: 'sunOnly' }
  | { kind: 'along' }
  /** `sidewalkAzimuthDeg` points from the centre line to the sidewalk that faces the sun. */
  | { kind: 'across'; sidewalkAzimuthDeg: number }
);

/** A location on one date. */
export type LightSite = { point: Coordinates; bearingDeg: number | null; light: LightTimes };

/** Within this angle of the street's axis, neither side is lit noticeably more than the other. */
const ALONG_TOLERANCE_DEG = 6;

export function computeSunPosition(epochMs: number, { lat, lon }: Coordinates): SunPosition {
  const { azimuth, altitude } = getPosition(new Date(epochMs), lat, lon);
  return { azimuthDeg: azimuth, altitudeDeg: altitude };
}

export function computeStreetLight(site: LightSite, epochMs: number): StreetLight {
  const { point, bearingDeg, light } = site;
  const sun = computeSunPosition(epochMs, point);
  if (!containsInstant(getDaylight(light), epochMs)) return { kind: 'night', sun };
  if (bearingDeg === null) return { kind: 'sunOnly', sun };

  // Positive when the sun is to the right of the bearing, so that it faces the left sidewalk.
  const crossComponent = Math.sin(toRadians(sun.azimuthDeg - bearingDeg));
  if (Math.abs(crossComponent) <= Math.sin(toRadians(ALONG_TOLERANCE_DEG))) {
    return { kind: 'along', sun };
  }
  const sidewalkAzimuthDeg = normalizeAzimuth(bearingDeg - 90 * Math.sign(crossComponent));
  return { kind: 'across', sun, sidewalkAzimuthDeg };
}

/** A binary search: north of the tropics, the azimuth rises steadily from sunrise to sunset. */
function findMinuteAtAzimuth({ point, light }: LightSite, azimuthDeg: number): number {
  let lowMs = light.sunriseMs;
  let highMs = light.sunsetMs;
  while (highMs - lowMs > 1000) {
    const middleMs = (lowMs + highMs) / 2;
    if (computeSunPosition(middleMs, point).azimuthDeg < azimuthDeg) lowMs = middleMs;
    else highMs = middleMs;
  }
  return Math.round(lowMs / MINUTE_MS) * MINUTE_MS;
}

/** The instants, in order and at most two, at which the sun is up and on the street's axis. */
export function findAlignments(site: LightSite): number[] {
  const { point, bearingDeg, light } = site;
  if (bearingDeg === null) return [];

  const sunriseDeg = computeSunPosition(light.sunriseMs, point).azimuthDeg;
  const sunsetDeg = computeSunPosition(light.sunsetMs, point).azimuthDeg;
  const axisDeg = normalizeAzimuth(bearingDeg) % 180;
  return [axisDeg, axisDeg + 180]
    .filter((azimuthDeg) => azimuthDeg >= sunriseDeg && azimuthDeg <= sunsetDeg)
    .map((azimuthDeg) => findMinuteAtAzimuth(site, azimuthDeg));
}
