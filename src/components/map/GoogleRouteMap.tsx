import type { ReactElement } from 'react';
import { View } from 'react-native';
import MapView from 'react-native-maps';

import { computeRouteBounds } from '@/lib/geo/bounds';
import { listRoutes } from '@/lib/geo/mapPins';
import type { RouteMapProps } from '@/services/maps/maps';

import { buildBaseMapProps, toLatLng, toRegion } from './googleMapProps';
import { GoogleMarker } from './GoogleMarker';
import { GoogleRoutes } from './GoogleRoutes';
import { ScorePin } from './ScorePin';
import { useMapColors } from './useMapColors';

export function GoogleRouteMap({ result, score }: RouteMapProps): ReactElement {
  const mapColors = useMapColors();

  return (
    <View aria-hidden className="flex-1" style={{ pointerEvents: 'none' }}>
      <MapView
        {...buildBaseMapProps(mapColors)}
        region={toRegion(computeRouteBounds(result))}
        scrollEnabled={false}
        zoomEnabled={false}
      >
        <GoogleRoutes routes={listRoutes('route', score, result)} />
        <GoogleMarker key={score} coordinate={toLatLng(result)}>
          <ScorePin score={score} />
        </GoogleMarker>
      </MapView>
    </View>
  );
}
