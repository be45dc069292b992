import { useMemo } from 'react';

import { CITY_CENTER } from '@/lib/geo/coordinates';
import { getGeocodedPoint } from '@/lib/geo/geocode';
import { computeLightTimes, type LightTimes } from '@/lib/light/lightTimes';
import type { Assignment } from '@/lib/permits/assignment';

import { useGeocode } from './useGeocode';

/** The light at the assignment's point, or at the city centre while it has none. */
export function useAssignmentLight(assignment: Assignment): LightTimes {
  const point = getGeocodedPoint(useGeocode(assignment)) ?? CITY_CENTER;
  return useMemo(() => computeLightTimes(assignment.date, point), [assignment.date, point]);
}
