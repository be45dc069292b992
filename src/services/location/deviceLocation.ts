import type { Coordinates } from '@/lib/geo/coordinates';
import type { PermissionStatus } from '@/lib/permissionStatus';

export type DeviceLocation = {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Rejects when no fix arrives before the timeout. */
  getPosition: () => Promise<Coordinates>;
  /** Opens the system settings, where a denied permission can be granted. */
  openSettings: () => Promise<void>;
};
