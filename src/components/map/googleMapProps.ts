import { type LatLng, type MapViewProps, PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import type { Bounds } from '@/lib/geo/bounds';
import type { Coordinates } from '@/lib/geo/coordinates';

import type { MapColors } from './useMapColors';

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toRegion(bounds: Bounds): Region {
  return { ...toLatLng(bounds), latitudeDelta: bounds.latSpan, longitudeDelta: bounds.lonSpan };
}

/** A flat, north-up Google map in the app's colours, without Google's own controls. */
export function buildBaseMapProps(colors: MapColors): MapViewProps {
  return {
    provider: PROVIDER_GOOGLE,
    style: { flex: 1 },
    rotateEnabled: false,
    pitchEnabled: false,
    toolbarEnabled: false,
    showsBuildings: false,
    showsIndoors: false,
    moveOnMarkerPress: false,
    customMapStyle: [
      { elementType: 'geometry', stylers: [{ color: colors.land }] },
      { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
      { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
      { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
      { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
      { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.park }] },
      { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.road }] },
      {
        featureType: 'road.highway',
        elementType: 'geometry',
        stylers: [{ color: colors.highway }],
      },
      // Subway stations are how photographers reach a shoot.
      {
        featureType: 'transit.station.rail',
        elementType: 'labels.icon',
        stylers: [{ visibility: 'on' }],
      },
      { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
    ],
  };
}
