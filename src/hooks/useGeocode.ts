import { useSyncExternalStore } from 'react';

import type { Geocode, LocationKey } from '@/lib/geo/geocode';

import { useRuntime } from './useRuntime';

export function useGeocode(location: LocationKey): Geocode {
  const { geocodes } = useRuntime().storage;
  return useSyncExternalStore(geocodes.revision.subscribe, () => geocodes.read(location));
}
