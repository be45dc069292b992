import { queueRuns, shareRuns } from '@/utils/concurrency';

test('shareRuns starts one run for calls that overlap', async () => {
  const task = jest.fn(async () => {});
  const runTask = shareRuns(task);
  await Promise.all([runTask(), runTask()]);

  expect(task).toHaveBeenCalledTimes(1);
});

test('queueRuns follows a run with one more for all the calls during it', async () => {
  const events: string[] = [];
  const callsDuringRun: Promise<void>[] = [];
  const runTask = queueRuns(async () => {
    events.push('start');
    if (events.length === 1) callsDuringRun.push(runTask(), runTask());
    await new Promise((resolve) => setTimeout(resolve));
    events.push('end');
  });
  await runTask();
  await Promise.all(callsDuringRun);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test.each([shareRuns, queueRuns])('%p runs again after a failure', async (wrapTask) => {
  const task = jest.fn().mockRejectedValueOnce(new Error('Timeout')).mockResolvedValue(undefined);
  const runTask = wrapTask(task);

  await expect(runTask()).rejects.toThrow('Timeout');
  await expect(runTask()).resolves.toBeUndefined();
});
