type Task = () => Promise<void>;

/** A call during a run shares that run. */
export function shareRuns(task: Task): Task {
  let activeRun: Promise<void> | null = null;
  return () =>
    (activeRun ??= task().finally(() => {
      activeRun = null;
    }));
}

/** Calls during a run share one further run, which starts after it and so sees their changes. */
export function queueRuns(task: Task): Task {
  let lastRun = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  function startQueuedRun(): Promise<void> {
    queuedRun = null;
    return task();
  }

  return () => (lastRun = queuedRun ??= lastRun.then(startQueuedRun, startQueuedRun));
}
