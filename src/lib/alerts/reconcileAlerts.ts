import { DAY_MS, HOUR_MS } from '@/lib/time/duration';
import { hasId } from '@/utils/hasId';

import type { Alert, ScheduledAlert } from './alert';

/** Notifee's limit on Android. iOS drops pending notifications beyond 64. */
const MAX_PENDING_ALERTS = 50;

/** An inexact alarm can fire this late. One that is still pending afterwards was lost. */
const MAX_DELAY_MS = 2 * HOUR_MS;

/** Longer than any change of settings or of an event's time can postpone one alert. */
const DELIVERED_RETENTION_MS = 2 * DAY_MS;

export type SchedulerState = {
  nowMs: number;
  pendingIds: string[];
  validityKey: string;
  records: ScheduledAlert[];
};

export type AlertChanges = {
  idsToCancel: string[];
  alertsToSchedule: Alert[];
  /** The records that stay true: of delivered alerts, and of pending ones that need no change. */
  keptRecords: ScheduledAlert[];
};

export function buildRecord(alert: Alert, validityKey: string): ScheduledAlert {
  const { id, fireAtMs, title, body } = alert;
  return { id, fireAtMs, fingerprint: JSON.stringify([validityKey, fireAtMs, title, body]) };
}

/** The fewest changes that make the OS deliver each of `alerts` (soonest first) at most once. */
export function reconcileAlerts(alerts: Alert[], state: SchedulerState): AlertChanges {
  const { nowMs, pendingIds, validityKey, records } = state;

  const deliveredRecords = records.filter(
    ({ id, fireAtMs }) =>
      !pendingIds.includes(id) && fireAtMs <= nowMs && fireAtMs > nowMs - DELIVERED_RETENTION_MS,
  );
  const pendingRecords = records.filter(({ id }) => pendingIds.includes(id));
  const lateRecords = pendingRecords.filter(
    ({ id, fireAtMs }) =>
      fireAtMs <= nowMs &&
      fireAtMs > nowMs - MAX_DELAY_MS &&
      alerts.some((alert) => hasId(alert, id)),
  );

  const dueRecords = [...deliveredRecords, ...lateRecords];
  const upcomingAlerts = alerts
    .filter((alert) => alert.fireAtMs > nowMs && !dueRecords.some(({ id }) => hasId(alert, id)))
    .slice(0, MAX_PENDING_ALERTS - lateRecords.length);

  const keptRecords = dueRecords;
  const alertsToSchedule: Alert[] = [];
  for (const alert of upcomingAlerts) {
    const record = pendingRecords.find(({ id }) => id === alert.id);
    if (record?.fingerprint === buildRecord(alert, validityKey).fingerprint)
      keptRecords.push(record);
    else alertsToSchedule.push(alert);
  }

  // Scheduling replaces an alert with the same id; cancelling it first can race in Notifee.
  const retainedIds = new Set([...lateRecords, ...upcomingAlerts].map(({ id }) => id));
  const idsToCancel = pendingIds.filter((id) => !retainedIds.has(id));
  return { idsToCancel, alertsToSchedule, keptRecords };
}
