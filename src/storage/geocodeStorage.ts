import type { Geocode, LocationKey } from '@/lib/geo/geocode';
import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';
import { createObservable, type Observable } from '@/utils/observable';

export type GeocodeStorage = {
  /** Increases whenever results arrive. */
  revision: Observable<number>;
  /** The same object until the location's result changes. */
  read: (location: LocationKey) => Geocode;
};

const PENDING: Geocode = { status: 'pending' };

export function createGeocodeStorage(_store: KeyValueStore): GeocodeStorage {
  return { revision: createObservable(() => 0), read: () => PENDING };
}
