import { memo, type ReactElement, useState } from 'react';

import { Touchable } from '@/components/buttons/Touchable';
import { CLUSTER_RADIUS } from '@/components/map/ClusterPin';
import { OriginPin } from '@/components/map/OriginPin';
import { SummaryPin } from '@/components/map/SummaryPin';
import type { Bounds } from '@/lib/geo/bounds';
import { type MapPin, summarizePins } from '@/lib/geo/mapPins';
import type { DayMapProps } from '@/services/maps/maps';

import {
  type Camera,
  fitCamera,
  type Point,
  projectToScreen,
  type Size,
  zoomCamera,
} from './camera';
import { MeasuredView } from './MeasuredView';
import { SvgBaseMap } from './SvgBaseMap';
import { SvgMarker } from './SvgMarker';

const WHEEL_DELTA_PER_DOUBLING = 300;

type Cluster = { key: string; point: Point; pins: MapPin[] };

/** Each pin joins the first cluster within reach, which stands on its highest-scoring pin. */
function clusterPins(pins: MapPin[], camera: Camera): Cluster[] {
  const clusters: Cluster[] = [];
  for (const pin of pins) {
    const point = projectToScreen(pin, camera);
    const cluster = clusters.find(
      (other) => Math.hypot(other.point.x - point.x, other.point.y - point.y) < CLUSTER_RADIUS,
    );
    if (cluster) cluster.pins.push(pin);
    else clusters.push({ key: pin.key, point, pins: [pin] });
  }
  return clusters;
}

function SizedDayMap(props: DayMapProps & { size: Size }): ReactElement {
  const { pins, routes, homePoint, position, bounds, insets, size, onPinsPress } = props;
  const [moved, setMoved] = useState<{ bounds: Bounds; camera: Camera } | null>(null);

  const camera = moved?.bounds === bounds ? moved.camera : fitCamera(bounds, size, insets);
  const visibleClusters = clusterPins(pins, camera).filter(
    ({ point: { x, y } }) =>
      x > 0 && x < size.width && y > insets.top && y < size.height - insets.bottom,
  );

  return (
    <div
      style={{ position: 'absolute', inset: 0, touchAction: 'none', userSelect: 'none' }}
      onPointerMove={({ buttons, movementX, movementY }) => {
        if (buttons === 0) return;
        setMoved({
          bounds,
          camera: { ...camera, x: camera.x + movementX, y: camera.y + movementY },
        });
      }}
      onWheel={({ deltaY, clientX, clientY }) => {
        const factor = 2 ** (-deltaY / WHEEL_DELTA_PER_DOUBLING);
        setMoved({ bounds, camera: zoomCamera(camera, factor, { x: clientX, y: clientY }) });
      }}
    >
      <SvgBaseMap camera={camera} routes={routes} />
      {homePoint && (
        <SvgMarker point={projectToScreen(homePoint, camera)}>
          <OriginPin kind="home" />
        </SvgMarker>
      )}
      {position && (
        <SvgMarker point={projectToScreen(position, camera)}>
          <OriginPin kind="position" />
        </SvgMarker>
      )}
      {visibleClusters.toReversed().map((cluster) => {
        const summary = summarizePins(cluster.pins);
        return (
          <SvgMarker key={cluster.key} point={cluster.point}>
            <Touchable
              testID="map-pin"
              accessibilityLabel={summary.spokenLabel}
              onPress={() => onPinsPress(cluster.pins)}
            >
              <SummaryPin summary={summary} />
            </Touchable>
          </SvgMarker>
        );
      })}
    </div>
  );
}

/** Drag to pan and scroll to zoom. */
export const SvgDayMap = memo(function SvgDayMap(props: DayMapProps): ReactElement {
  return <MeasuredView>{(size) => <SizedDayMap {...props} size={size} />}</MeasuredView>;
});
