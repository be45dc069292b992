import type { Alert, AlertTarget } from '@/lib/alerts/alert';
import type { PermissionStatus } from '@/lib/permissionStatus';
import type { Unsubscribe } from '@/utils/observable';

export type Scheduler = {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  openPermissionSettings: () => Promise<void>;
  /** False when Android denies exact alarms. Alerts are then scheduled, but can arrive late. */
  canScheduleExactly: () => Promise<boolean>;
  openExactAlarmSettings: () => Promise<void>;
  /** Replaces a pending alert with the same id. Rejects when `fireAtMs` is not in the future. */
  schedule: (alert: Alert) => Promise<void>;
  cancel: (ids: string[]) => Promise<void>;
  /** The ids of the alerts that the OS has not delivered yet. */
  pending: () => Promise<string[]>;
  /** Changes when pending alerts may no longer fire on time and have to be scheduled again. */
  getValidityKey: () => Promise<string>;
  /** Also reports a press from before the subscription, such as the one that launched the app. */
  subscribeToPresses: (listener: (target: AlertTarget) => void) => Unsubscribe;
};
