import type { Services } from '@/services/services';
import { openAppStorage } from '@/storage/appStorage';
import { queueRuns, shareRuns } from '@/utils/concurrency';
import { createObservable, type Observable } from '@/utils/observable';

import { geocodeAssignments } from './geocodeAssignments';
import { refreshEntitlement } from './refreshEntitlement';
import { refreshPermits } from './refreshPermits';
import { syncAlerts } from './syncAlerts';
import { syncPlanItems } from './syncPlanItems';
import type { TaskContext } from './taskContext';

export type RefreshStatus = { isRefreshing: boolean; hasFailed: boolean };

export type Runtime = TaskContext & {
  /** No task runs twice at once. */
  tasks: {
    /** Reports a failure through `refreshStatus` instead of rejecting. */
    refreshPermits: () => Promise<void>;
    geocodeAssignments: () => Promise<void>;
    syncAlerts: () => Promise<void>;
    refreshEntitlement: () => Promise<void>;
  };
  refreshStatus: Observable<RefreshStatus>;
};

const runtimes = new WeakMap<Services, Runtime>();

function createRuntime(services: Services): Runtime {
  const context = { services, storage: openAppStorage(services.keyValueStore) };
  const refreshStatus = createObservable(() => ({ isRefreshing: false, hasFailed: false }));

  async function refreshPermitsWithStatus(): Promise<void> {
    refreshStatus.write({ ...refreshStatus.read(), isRefreshing: true });
    try {
      await refreshPermits(context);
      syncPlanItems(context);
      refreshStatus.write({ isRefreshing: false, hasFailed: false });
    } catch {
      refreshStatus.write({ isRefreshing: false, hasFailed: true });
    }
  }

  return {
    ...context,
    refreshStatus,
    tasks: {
      refreshPermits: shareRuns(refreshPermitsWithStatus),
      geocodeAssignments: queueRuns(() => geocodeAssignments(context)),
      syncAlerts: queueRuns(() => syncAlerts(context)),
      refreshEntitlement: queueRuns(() => refreshEntitlement(context)),
    },
  };
}

/** The screens and the background task share one runtime, and so one storage and one task queue. */
export function getRuntime(services: Services): Runtime {
  const runtime = runtimes.get(services) ?? createRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}
