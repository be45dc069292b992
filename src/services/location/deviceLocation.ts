import type { Coordinates } from '@/lib/geo/coordinates';
import type { PermissionStatus } from '@/lib/permissionStatus';

export type PositionFix = Coordinates & {
  /** True when the fix can be kilometres off, as with a permission for approximate location. */
  isApproximate: boolean;
};

export type DeviceLocation = {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Rejects when no fix arrives before the timeout. */
  getPosition: () => Promise<PositionFix>;
  /** Opens the system settings, where a denied permission can be granted. */
  openSettings: () => Promise<void>;
};
