import {
  type ComponentProps,
  memo,
  type ReactElement,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import ClusteredMapView from 'react-native-map-clustering';
import type MapView from 'react-native-maps';
import type { LatLng } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { Coordinates } from '@/lib/geo/coordinates';
import { type MapPin, summarizePins } from '@/lib/geo/mapPins';
import type { DayMapProps } from '@/services/maps/maps';

import { CLUSTER_RADIUS } from './ClusterPin';
import { buildBaseMapProps, toLatLng, toRegion } from './googleMapProps';
import { GoogleMarker } from './GoogleMarker';
import { GoogleRoutes } from './GoogleRoutes';
import { OriginPin } from './OriginPin';
import { SummaryPin } from './SummaryPin';
import { useMapColors } from './useMapColors';

const CAMERA_ANIMATION_MS = 400;
/** Google's tiles are 256 points wide, so with this extent the cluster radius is in points. */
const TILE_EXTENT = 256;

/** The clustering library clusters children by `coordinate`, and keeps their props on its leaves. */
type PinMarkerProps = Pick<DayMapProps, 'onPinsPress'> & { pins: MapPin[]; coordinate: LatLng };

type OriginMarkerProps = ComponentProps<typeof OriginPin> & { point: Coordinates | null };

// The library passes supercluster's index and features untyped.
type ClusterIndex = { getLeaves: (id: number, limit: number) => { properties: PinMarkerProps }[] };
type ClusterFeature = { id: number; geometry: { coordinates: [number, number] } };

function PinMarker({ pins, coordinate, onPinsPress }: PinMarkerProps): ReactElement {
  const summary = summarizePins(pins);
  return (
    <GoogleMarker
      coordinate={coordinate}
      zIndex={summary.topScore}
      accessibilityLabel={summary.spokenLabel}
      onPress={() => onPinsPress(pins)}
    >
      <SummaryPin summary={summary} />
    </GoogleMarker>
  );
}

function OriginMarker({ kind, point }: OriginMarkerProps): ReactElement | null {
  if (!point) return null;
  return (
    <GoogleMarker coordinate={toLatLng(point)} tappable={false}>
      <OriginPin kind={kind} />
    </GoogleMarker>
  );
}

export const GoogleDayMap = memo(function GoogleDayMap({
  pins,
  routes,
  homePoint,
  position,
  bounds,
  insets,
  onPinsPress,
}: DayMapProps): ReactElement {
  const mapColors = useMapColors();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView | null>(null);
  const clusterIndexRef = useRef<ClusterIndex | null>(null);
  const [initialRegion] = useState(() => toRegion(bounds));
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);

  // Android drops markers, padding and camera moves that precede the map's readiness or layout.
  const isReady = isMapReady && hasSize;

  useEffect(() => {
    if (!isReady) return;
    mapRef.current?.animateToRegion(toRegion(bounds), isMotionReduced ? 1 : CAMERA_ANIMATION_MS);
  }, [bounds, isReady, isMotionReduced]);

  // The library rebuilds its index whenever its children are new. It finds a pin by child index,
  // one render late, so the other children come first and keep their indexes.
  const children = useMemo(
    () =>
      isReady && [
        <GoogleRoutes key="routes" routes={routes} />,
        <OriginMarker key="home" kind="home" point={homePoint} />,
        <OriginMarker key="position" kind="position" point={position} />,
        ...pins.map((pin) => (
          <PinMarker
            key={pin.key}
            pins={[pin]}
            coordinate={toLatLng(pin)}
            onPinsPress={onPinsPress}
          />
        )),
      ],
    [isReady, pins, routes, homePoint, position, onPinsPress],
  );

  function renderCluster({ id, geometry }: ClusterFeature): ReactElement {
    const leaves = clusterIndexRef.current?.getLeaves(id, Infinity) ?? [];
    const clusterPins = leaves.flatMap(({ properties }) => properties.pins);
    const { topScore, count, scorePoint } = summarizePins(clusterPins);
    const [lon, lat] = geometry.coordinates;
    return (
      // Cluster ids are reused for other clusters after the pins change, so `id` is no key.
      <PinMarker
        key={`cluster:${lat},${lon}:${topScore}:${count}`}
        pins={clusterPins}
        coordinate={toLatLng(scorePoint ?? { lat, lon })}
        onPinsPress={onPinsPress}
      />
    );
  }

  return (
    <ClusteredMapView
      {...buildBaseMapProps(mapColors)}
      // The library's types declare a ref here, but it passes the map itself.
      mapRef={(map) => {
        mapRef.current = map as unknown as MapView | null;
      }}
      superClusterRef={clusterIndexRef}
      initialRegion={initialRegion}
      mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      radius={CLUSTER_RADIUS}
      extent={TILE_EXTENT}
      // The spiral mixes up the items of different clusters; a list takes its place.
      spiralEnabled={false}
      // A layout animation removes a marker's content before the marker, leaving a default pin.
      animationEnabled={false}
      renderCluster={renderCluster}
      onMapReady={() => setIsMapReady(true)}
      onLayout={() => setHasSize(true)}
    >
      {children}
    </ClusteredMapView>
  );
});
