import type { PermissionStatus } from '@/lib/permissionStatus';
import type { DeviceLocation } from '@/services/location/deviceLocation';

const WALL_STREET = { lat: 40.7069, lon: -74.0113 };

/** Scenario: `location=granted` or `location=denied`; otherwise a request is granted. */
export function createFakeLocation(scenario: URLSearchParams): DeviceLocation {
  let permission = (scenario.get('location') ?? 'undetermined') as PermissionStatus;
  return {
    getPermission: async () => permission,
    requestPermission: async () => (permission = permission === 'denied' ? 'denied' : 'granted'),
    getPosition: async () => WALL_STREET,
  };
}
