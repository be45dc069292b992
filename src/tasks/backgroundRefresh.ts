import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { addDays } from '@/lib/time/isoDate';
import { getEpochMs, getIsoDate } from '@/lib/time/newYorkTime';
import type { Services } from '@/services/services';
import { isCacheStale } from '@/storage/permitStorage';

import { getRuntime, type Runtime } from './runtime';

const TASK_NAME = 'backgroundRefresh';
const DAILY_REFRESH_MINUTE_OF_DAY = 6 * 60;

/** The OS accepts no time of day. This gives it a run between 06:00 and the default brief. */
const MINIMUM_INTERVAL_MINUTES = 45;

function isDailyRefreshDue({ services, storage }: Runtime): boolean {
  const nowMs = services.clock.getNowMs();
  const today = getIsoDate(nowMs);
  const isBeforeRefreshTime = nowMs < getEpochMs(today, DAILY_REFRESH_MINUTE_OF_DAY);
  const refreshDate = isBeforeRefreshTime ? addDays(today, -1) : today;
  const cutoffMs = getEpochMs(refreshDate, DAILY_REFRESH_MINUTE_OF_DAY);
  return isCacheStale(storage.permits.manifest.read(), cutoffMs);
}

async function runBackgroundRefresh(runtime: Runtime): Promise<BackgroundTaskResult> {
  const { tasks, refreshStatus } = runtime;
  const isRefreshDue = isDailyRefreshDue(runtime);
  if (isRefreshDue) await tasks.refreshPermits();

  // The OS can end the task at any time, so the alerts do not wait for the server.
  await Promise.allSettled([
    tasks.syncAlerts(),
    tasks.geocodeAssignments(),
    tasks.refreshEntitlement(),
  ]);
  const [{ status }] = await Promise.allSettled([tasks.syncAlerts()]);

  const hasFailed = status === 'rejected' || (isRefreshDue && refreshStatus.read().hasFailed);
  return hasFailed ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
}

/** Must be called while the bundle loads: the OS runs the task without mounting a component. */
export function registerBackgroundRefresh(services: Services): void {
  defineTask(TASK_NAME, () => runBackgroundRefresh(getRuntime(services)));
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(() => {
    // The app still refreshes whenever it opens, and registers again at the next launch.
  });
}
