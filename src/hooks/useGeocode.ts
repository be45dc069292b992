import { useAtomValue } from 'jotai';

import { geocodeReaderAtom } from '@/atoms/geocodeAtoms';
import type { Geocode, LocationKey } from '@/lib/geo/geocode';

export function useGeocode(location: LocationKey): Geocode {
  return useAtomValue(geocodeReaderAtom).read(location);
}
