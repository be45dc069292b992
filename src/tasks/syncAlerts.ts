import { type AlertInputs, buildAlerts } from '@/lib/alerts/buildAlerts';
import { buildRecord, reconcileAlerts } from '@/lib/alerts/reconcileAlerts';
import { type IsoDate, listWeekDates } from '@/lib/time/isoDate';
import { getIsoDate } from '@/lib/time/newYorkTime';
import { createTimeSlicer } from '@/utils/timeSlicer';

import type { TaskContext } from './taskContext';

function listCachedDates({ services, storage }: TaskContext): IsoDate[] {
  const days = storage.permits.manifest.read()?.days;
  return listWeekDates(getIsoDate(services.clock.getNowMs())).filter((date) => days?.[date]);
}

/** Storage keeps the decoded lists, so only the first run after a launch or a refresh yields. */
async function decodeWeek(context: TaskContext): Promise<void> {
  await createTimeSlicer().forEachItem(
    listCachedDates(context),
    context.storage.permits.readListed,
  );
}

function readAlertInputs(context: TaskContext, nowMs: number): AlertInputs {
  const { services, storage } = context;
  return {
    nowMs,
    is24Hour: services.clock.is24Hour(),
    settings: storage.settings.read(),
    entitlement: storage.entitlement.read(),
    planItems: storage.plan.read(),
    cachedDates: listCachedDates(context),
    permits: storage.permits,
    readGeocode: storage.geocodes.read,
  };
}

/** Makes the OS's pending notifications match the stored permits, plan, settings and entitlement. */
export async function syncAlerts(context: TaskContext): Promise<void> {
  const { scheduler, clock } = context.services;
  const { scheduledAlerts } = context.storage;

  const isGranted = (await scheduler.getPermission()) === 'granted';
  if (isGranted) await decodeWeek(context);
  const [pendingIds, validityKey] = await Promise.all([
    scheduler.pending(),
    scheduler.getValidityKey(),
  ]);

  // Read after `pendingIds`, or an alert delivered in between would count as lost and fire again.
  const nowMs = clock.getNowMs();
  const records = scheduledAlerts.read();
  const { idsToCancel, alertsToSchedule, keptRecords } = reconcileAlerts(
    isGranted ? buildAlerts(readAlertInputs(context, nowMs)) : [],
    { nowMs, pendingIds, validityKey, records },
  );

  if (idsToCancel.length > 0) await scheduler.cancel(idsToCancel);
  if (alertsToSchedule.length === 0 && keptRecords.length === records.length) return;

  // One refused alert must not block the others. It gets no record, so the next run retries it.
  const results = await Promise.allSettled(alertsToSchedule.map(scheduler.schedule));
  const newRecords = alertsToSchedule
    .filter((_alert, index) => results[index]?.status === 'fulfilled')
    .map((alert) => buildRecord(alert, validityKey));
  scheduledAlerts.write([...keptRecords, ...newRecords]);

  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
