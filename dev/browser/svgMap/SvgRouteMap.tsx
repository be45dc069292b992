import type { ReactElement } from 'react';

import { ScorePin } from '@/components/map/ScorePin';
import { computeRouteBounds } from '@/lib/geo/bounds';
import { listRoutes } from '@/lib/geo/mapPins';
import type { RouteMapProps } from '@/services/maps/maps';

import { fitCamera, projectToScreen } from './camera';
import { MeasuredView } from './MeasuredView';
import { SvgBaseMap } from './SvgBaseMap';
import { SvgMarker } from './SvgMarker';

export function SvgRouteMap({ result, score }: RouteMapProps): ReactElement {
  return (
    <MeasuredView>
      {(size) => {
        const camera = fitCamera(computeRouteBounds(result), size);
        return (
          <>
            <SvgBaseMap camera={camera} routes={listRoutes('route', score, result)} />
            <SvgMarker point={projectToScreen(result, camera)}>
              <ScorePin score={score} />
            </SvgMarker>
          </>
        );
      }}
    </MeasuredView>
  );
}
