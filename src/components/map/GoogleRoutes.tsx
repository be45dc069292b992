import { memo, type ReactElement } from 'react';
import { Polyline } from 'react-native-maps';

import { useThemeColors } from '@/hooks/useThemeColors';
import type { MapRoute } from '@/lib/geo/mapPins';
import { getImpactBand } from '@/lib/scoring/impactBand';

import { toLatLng } from './googleMapProps';

export const GoogleRoutes = memo(function GoogleRoutes({
  routes,
}: {
  routes: MapRoute[];
}): ReactElement[] {
  const colors = useThemeColors();

  return routes.map(({ key, score, path }) => (
    <Polyline
      key={key}
      coordinates={path.map(toLatLng)}
      strokeColor={colors[`band-${getImpactBand(score)}`]}
      strokeWidth={4}
      zIndex={score}
    />
  ));
});
