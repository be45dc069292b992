import type { Bounds } from '@/lib/geo/bounds';
import { CITY_CENTER, type Coordinates } from '@/lib/geo/coordinates';
import { toRadians } from '@/utils/angle';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** Maps kilometres from the city centre to the screen: `x` and `y` are the centre's position. */
export type Camera = Point & { pointsPerKm: number };

const KM_PER_LAT = 111.2;
const KM_PER_LON = KM_PER_LAT * Math.cos(toRadians(CITY_CENTER.lat));

/** Kilometres east and south of the city centre. */
function projectToKm({ lat, lon }: Coordinates): Point {
  return { x: (lon - CITY_CENTER.lon) * KM_PER_LON, y: (CITY_CENTER.lat - lat) * KM_PER_LAT };
}

export function projectToScreen(point: Coordinates, camera: Camera): Point {
  const { x, y } = projectToKm(point);
  return { x: camera.x + x * camera.pointsPerKm, y: camera.y + y * camera.pointsPerKm };
}

export function buildSvgPath(points: Coordinates[]): string {
  return `M${points
    .map(projectToKm)
    .map(({ x, y }) => `${x},${y}`)
    .join('L')}`;
}

export function fitCamera(bounds: Bounds, size: Size, insets = { top: 0, bottom: 0 }): Camera {
  const height = Math.max(size.height - insets.top - insets.bottom, 1);
  const pointsPerKm = Math.min(
    size.width / (bounds.lonSpan * KM_PER_LON),
    height / (bounds.latSpan * KM_PER_LAT),
  );
  const center = projectToKm(bounds);
  return {
    pointsPerKm,
    x: size.width / 2 - center.x * pointsPerKm,
    y: insets.top + height / 2 - center.y * pointsPerKm,
  };
}

/** Scales the camera by `factor` around the screen point `focus`. */
export function zoomCamera(camera: Camera, factor: number, focus: Point): Camera {
  return {
    pointsPerKm: camera.pointsPerKm * factor,
    x: focus.x + (camera.x - focus.x) * factor,
    y: focus.y + (camera.y - focus.y) * factor,
  };
}
