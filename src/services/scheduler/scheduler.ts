import type { PermissionStatus } from '@/lib/permissionStatus';

export type Scheduler = {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
};
