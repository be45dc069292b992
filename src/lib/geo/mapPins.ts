import type { Assignment } from '@/lib/permits/assignment';
import { BAND_LABELS, getImpactBand } from '@/lib/scoring/impactBand';

import type { Coordinates } from './coordinates';
import { computeDistanceKm } from './distance';
import { type Geocode, type GeocodeResult, listRoutePaths } from './geocode';

/** The assignments at one point, highest score first. */
export type MapPin = Coordinates & {
  /** Changes with anything that the pin draws, as a native marker is rasterized only once. */
  key: string;
  topScore: number;
  assignments: [Assignment, ...Assignment[]];
};

export type MapRoute = { key: string; score: number; path: Coordinates[] };

export type DayMapContent = {
  pins: MapPin[];
  routes: MapRoute[];
  pendingCount: number;
  /** The assignments whose location was not found. */
  unmapped: Assignment[];
};

/** Pins closer than this overlap at street zoom, so zooming in would not separate them. */
const MIN_SEPARATION_KM = 0.08;

export function listRoutes(id: string, score: number, result: GeocodeResult): MapRoute[] {
  return listRoutePaths(result).map((path, index) => ({ key: `${id}:${index}`, score, path }));
}

/** `assignments` must be in display order, highest score first. */
export function buildDayMapContent(
  assignments: Assignment[],
  readGeocode: (assignment: Assignment) => Geocode,
): DayMapContent {
  const pinByPoint = new Map<string, Omit<MapPin, 'key'>>();
  const routes: MapRoute[] = [];
  const unmapped: Assignment[] = [];
  let pendingCount = 0;

  for (const assignment of assignments) {
    const geocode = readGeocode(assignment);
    if (geocode.status === 'pending') pendingCount += 1;
    if (geocode.status === 'failed') unmapped.push(assignment);
    if (geocode.status !== 'ok') continue;

    const { id, score } = assignment;
    const { lat, lon } = geocode.result;
    const pointKey = `${lat},${lon}`;
    const pin = pinByPoint.get(pointKey);
    if (pin) pin.assignments.push(assignment);
    else pinByPoint.set(pointKey, { lat, lon, topScore: score, assignments: [assignment] });
    routes.push(...listRoutes(id, score, geocode.result));
  }

  const pins = Array.from(pinByPoint, ([pointKey, pin]) => ({
    ...pin,
    key: `${pointKey}:${pin.topScore}:${pin.assignments.length}`,
  }));
  return { pins, routes, pendingCount, unmapped };
}

export function listPinAssignments(pins: MapPin[]): Assignment[] {
  return pins.flatMap((pin) => pin.assignments).sort((a, b) => b.score - a.score);
}

export function canZoomSeparatePins([firstPin, ...otherPins]: MapPin[]): boolean {
  return otherPins.some((pin) => firstPin && computeDistanceKm(firstPin, pin) > MIN_SEPARATION_KM);
}

/** What one marker stands for: a single pin, or the pins of a cluster. */
export type MarkerSummary = {
  topScore: number;
  count: number;
  /**
   * The point of `topScore` if the marker shows that score, or null if it shows only `count`.
   * A cluster shows a top-tier score, so that zooming out never hides the day's best shoots.
   */
  scorePoint: Coordinates | null;
  spokenLabel: string;
};

export function summarizePins(pins: MapPin[]): MarkerSummary {
  const assignments = listPinAssignments(pins);
  const { name = '', score = 0 } = assignments[0] ?? {};
  const count = assignments.length;
  const band = getImpactBand(score);
  const isScoreShown = pins.length === 1 || band === 'top';
  const topPin = pins.find((pin) => pin.assignments[0] === assignments[0]);
  const topLabel = `${name}, score ${score}, ${BAND_LABELS[band]}`;
  const extent = pins.length === 1 ? 'at one spot' : 'in this area';
  // Starts with the marker's visible text, as voice control needs.
  const groupLabel = isScoreShown
    ? `Score ${score}, +${count - 1} more ${extent}, led by ${name}, ${BAND_LABELS[band]}`
    : `${count} assignments ${extent}, led by ${topLabel}`;
  return {
    topScore: score,
    count,
    scorePoint: isScoreShown && topPin ? { lat: topPin.lat, lon: topPin.lon } : null,
    spokenLabel: count === 1 ? topLabel : groupLabel,
  };
}
