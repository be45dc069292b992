import type { Coordinates } from '@/lib/geo/coordinates';
import type { PermissionStatus } from '@/lib/permissionStatus';
import type { DeviceLocation } from '@/services/location/deviceLocation';

export const FAKE_POSITION: Coordinates = { lat: 40.7069, lon: -74.0113 };

/**
 * Scenario: `location=granted` or `location=denied`; otherwise a request is granted.
 * `gps=timeout` fails each fix, `gps=pending` never answers and `gps=approximate` is imprecise.
 * Opening the system settings grants the permission.
 */
export function createFakeLocation(scenario: URLSearchParams): DeviceLocation {
  let permission = (scenario.get('location') ?? 'undetermined') as PermissionStatus;
  return {
    getPermission: async () => permission,
    requestPermission: async () => (permission = permission === 'denied' ? 'denied' : 'granted'),
    async getPosition() {
      if (scenario.get('gps') === 'timeout') throw new Error('The scenario has no position fix');
      if (scenario.get('gps') === 'pending') return new Promise(() => {});
      return { ...FAKE_POSITION, isApproximate: scenario.get('gps') === 'approximate' };
    },
    async openSettings() {
      permission = 'granted';
    },
  };
}
