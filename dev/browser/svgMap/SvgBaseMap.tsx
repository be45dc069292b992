import { type ReactElement, useId } from 'react';

import { useMapColors } from '@/components/map/useMapColors';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { MapRoute } from '@/lib/geo/mapPins';
import { getImpactBand } from '@/lib/scoring/impactBand';
import { FONT_FAMILIES } from '@/lib/theme/typography';

import { buildSvgPath, type Camera, projectToScreen } from './camera';
import {
  BOROUGH_NAME_POINTS,
  BOROUGH_OUTLINES,
  MAIN_ROADS_PATH,
  PARKS_PATH,
  SURROUNDING_LAND_PATH,
} from './cityOutlines';

const BLOCK_KM = 0.08;
const MIN_BLOCK_POINTS = 5;

/** The land, a schematic street grid and the routes. */
export function SvgBaseMap({
  camera,
  routes,
}: {
  camera: Camera;
  routes: MapRoute[];
}): ReactElement {
  const mapColors = useMapColors();
  const colors = useThemeColors();
  const id = useId();

  const pointKm = 1 / camera.pointsPerKm;
  // Zoomed out, the grid doubles its blocks until they are visible.
  const blockKm =
    BLOCK_KM * 2 ** Math.max(0, Math.ceil(Math.log2((MIN_BLOCK_POINTS * pointKm) / BLOCK_KM)));
  const streetKm = Math.max(0.012, 0.7 * pointKm);

  return (
    <svg
      aria-hidden
      width="100%"
      height="100%"
      style={{ position: 'absolute', background: mapColors.water }}
    >
      <g
        transform={`translate(${camera.x} ${camera.y}) scale(${camera.pointsPerKm})`}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <path d={SURROUNDING_LAND_PATH} fill={mapColors.land} opacity={0.75} />
        {BOROUGH_OUTLINES.map(({ name, path, gridBearingDeg }, index) => (
          <g key={name}>
            <pattern
              id={id + index}
              width={blockKm * 3}
              height={blockKm}
              patternUnits="userSpaceOnUse"
              patternTransform={`rotate(${gridBearingDeg})`}
            >
              <rect width={blockKm * 3} height={streetKm} fill={mapColors.road} />
              <rect width={streetKm} height={blockKm} fill={mapColors.road} />
            </pattern>
            <path d={path} fill={mapColors.land} stroke={mapColors.land} strokeWidth={0.1} />
            <path d={path} fill={`url(#${id + index})`} />
          </g>
        ))}
        <path d={PARKS_PATH} fill={mapColors.park} />
        <path
          d={MAIN_ROADS_PATH}
          fill="none"
          stroke={mapColors.highway}
          strokeWidth={Math.max(0.02, 1.2 * pointKm)}
        />
        {routes.toReversed().map(({ key, score, path }) => (
          <path
            key={key}
            data-testid="map-route"
            d={buildSvgPath(path)}
            fill="none"
            stroke={colors[`band-${getImpactBand(score)}`]}
            strokeWidth={4 * pointKm}
          />
        ))}
      </g>
      <g
        fill={mapColors.label}
        fontFamily={FONT_FAMILIES.bold}
        fontSize={9}
        letterSpacing={1.2}
        textAnchor="middle"
      >
        {BOROUGH_NAME_POINTS.map(({ name, ...point }) => (
          <text key={name} {...projectToScreen(point, camera)}>
            {name}
          </text>
        ))}
      </g>
    </svg>
  );
}
