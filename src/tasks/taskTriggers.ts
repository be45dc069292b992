import { HOUR_MS } from '@/lib/time/duration';
import { getIsoDate } from '@/lib/time/newYorkTime';
import { isCacheStale } from '@/storage/permitStorage';
import type { Unsubscribe } from '@/utils/observable';

import type { Runtime } from './runtime';

const CACHE_MAX_AGE_MS = 6 * HOUR_MS;

/** A cache from an earlier date lacks the week's last day, whatever its age. */
function isRefreshDue({ services, storage }: Runtime): boolean {
  const manifest = storage.permits.manifest.read();
  const nowMs = services.clock.getNowMs();
  return (
    isCacheStale(manifest, nowMs - CACHE_MAX_AGE_MS) ||
    (manifest !== null && getIsoDate(manifest.fetchedAtMs) !== getIsoDate(nowMs))
  );
}

/** Nobody awaits these tasks. A failed one leaves its stored state whole for the next trigger. */
function startTasks(...tasks: (() => Promise<void>)[]): void {
  void Promise.allSettled(tasks.map((task) => task()));
}

/** Runs whatever is due at launch, on return to the foreground, at midnight or on reconnecting. */
export function startDueTasks(runtime: Runtime): void {
  const { tasks, refreshStatus } = runtime;
  if (isRefreshDue(runtime) || refreshStatus.read().hasFailed) startTasks(tasks.refreshPermits);
  startTasks(tasks.geocodeAssignments, tasks.syncAlerts, tasks.refreshEntitlement);
}

/** Starts each task whenever one of its inputs changes. */
export function subscribeTasks(runtime: Runtime): Unsubscribe {
  const { services, storage, tasks } = runtime;
  const { permits, geocodes, plan, settings, entitlement } = storage;

  const subscriptions = [
    services.connectivity.subscribe(() => {
      if (services.connectivity.read()) startDueTasks(runtime);
    }),
    permits.manifest.subscribe(() =>
      startTasks(
        permits.manifest.read()?.hasCorruptList ? tasks.refreshPermits : tasks.geocodeAssignments,
      ),
    ),
    ...[permits.manifest, geocodes.revision, plan, settings, entitlement].map((input) =>
      input.subscribe(() => startTasks(tasks.syncAlerts)),
    ),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
