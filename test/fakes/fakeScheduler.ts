import type { Alert, AlertTarget } from '@/lib/alerts/alert';
import type { PermissionStatus } from '@/lib/permissionStatus';
import type { Scheduler } from '@/services/scheduler/scheduler';

const STORAGE_KEY = 'fakeScheduler.pending';
const IOS_PENDING_LIMIT = 64;

export type FakeScheduler = Scheduler & {
  /** The pending alerts, soonest first. */
  listAlerts: () => Alert[];
  /** Removes and returns the alerts that are due at `nowMs`, as the OS does on delivery. */
  deliverAlerts: (nowMs: number) => Alert[];
  pressAlert: (id: string) => void;
  setPermission: (permission: PermissionStatus) => void;
  openedSettings: ('permission' | 'exactAlarm')[];
};

/**
 * Scenario: `notifications=undetermined` or `notifications=denied` (otherwise granted), `inexact`
 * to deny exact alarms, and `pressed=ID` to launch by a press on that pending alert.
 * In a browser the pending alerts outlive the page, as the OS's outlive the app.
 */
export function createFakeScheduler(scenario: URLSearchParams): FakeScheduler {
  const browserStorage = typeof document === 'undefined' ? undefined : localStorage;
  const openedSettings: FakeScheduler['openedSettings'] = [];
  let permission = (scenario.get('notifications') ?? 'granted') as PermissionStatus;
  let alerts: Alert[] = JSON.parse(browserStorage?.getItem(STORAGE_KEY) ?? '[]');
  let pressListener: ((target: AlertTarget) => void) | undefined;

  function saveAlerts(nextAlerts: Alert[]) {
    alerts = nextAlerts.sort((a, b) => a.fireAtMs - b.fireAtMs).slice(0, IOS_PENDING_LIMIT);
    browserStorage?.setItem(STORAGE_KEY, JSON.stringify(alerts));
  }

  function getTarget(id: string) {
    const alert = alerts.find((candidate) => candidate.id === id);
    if (!alert) throw new Error(`No pending alert has the id "${id}"`);
    return alert.target;
  }

  const launchAlertId = scenario.get('pressed');
  const launchTarget = launchAlertId === null ? undefined : getTarget(launchAlertId);

  return {
    getPermission: async () => permission,
    requestPermission: async () => (permission = permission === 'denied' ? 'denied' : 'granted'),
    openPermissionSettings: async () => void openedSettings.push('permission'),
    canScheduleExactly: async () => !scenario.has('inexact'),
    openExactAlarmSettings: async () => void openedSettings.push('exactAlarm'),
    schedule: async (alert) => saveAlerts([...alerts.filter(({ id }) => id !== alert.id), alert]),
    cancel: async (ids) => saveAlerts(alerts.filter(({ id }) => !ids.includes(id))),
    pending: async () => alerts.map(({ id }) => id),
    getValidityKey: async () => 'constant',
    subscribeToPresses(listener) {
      pressListener = listener;
      if (launchTarget) listener(launchTarget);
      return () => (pressListener = undefined);
    },
    listAlerts: () => alerts,
    deliverAlerts(nowMs) {
      const dueAlerts = alerts.filter(({ fireAtMs }) => fireAtMs <= nowMs);
      saveAlerts(alerts.filter(({ fireAtMs }) => fireAtMs > nowMs));
      return dueAlerts;
    },
    pressAlert: (id) => pressListener?.(getTarget(id)),
    setPermission: (nextPermission) => (permission = nextPermission),
    openedSettings,
  };
}
