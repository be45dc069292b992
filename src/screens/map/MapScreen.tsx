import type { ReactElement } from 'react';

import { useRuntime } from '@/hooks/useRuntime';

import { DayMapView } from './DayMapView';
import { MapUnavailable } from './MapUnavailable';

export function MapScreen(): ReactElement {
  return useRuntime().services.maps.isAvailable ? <DayMapView /> : <MapUnavailable />;
}
