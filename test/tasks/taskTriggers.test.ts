import { HOUR_MS } from '@/lib/time/duration';
import { getRuntime } from '@/tasks/runtime';
import { startDueTasks, subscribeTasks } from '@/tasks/taskTriggers';
import { createObservable } from '@/utils/observable';

import { createTestServices, TEST_NOW_MS } from '../fakes/createTestServices';

async function createRefreshedRuntime(nowMs = TEST_NOW_MS) {
  const clock = { getNowMs: jest.fn(() => nowMs), is24Hour: () => false };
  const connectivity = createObservable(() => true);
  const runtime = getRuntime(createTestServices({ clock, connectivity }));
  await runtime.tasks.refreshPermits();
  const fetchRows = jest.spyOn(runtime.services.permitFetcher, 'fetchRows');
  return { runtime, clock, connectivity, fetchRows };
}

test.each([
  [6 * HOUR_MS, 0],
  [6 * HOUR_MS + 1, 1],
])('a cache that is %i ms old causes %i requests', async (ageMs, expectedCount) => {
  const { runtime, clock, fetchRows } = await createRefreshedRuntime();
  clock.getNowMs.mockReturnValue(TEST_NOW_MS + ageMs);
  startDueTasks(runtime);

  expect(fetchRows).toHaveBeenCalledTimes(expectedCount);
});

test('a recent cache from before midnight is refreshed', async () => {
  const { runtime, clock, fetchRows } = await createRefreshedRuntime(
    Date.parse('2027-06-13T23:30-04:00'),
  );
  clock.getNowMs.mockReturnValue(Date.parse('2027-06-14T00:00-04:00'));
  startDueTasks(runtime);

  expect(fetchRows).toHaveBeenCalledWith('2027-06-14');
});

test('reconnecting after a failure refreshes again', async () => {
  const { runtime, connectivity, fetchRows } = await createRefreshedRuntime();
  subscribeTasks(runtime);
  connectivity.write(false);
  fetchRows.mockRejectedValueOnce(new Error('Network request failed'));
  await runtime.tasks.refreshPermits();
  connectivity.write(true);

  expect(fetchRows).toHaveBeenCalledTimes(2);
});

test('two refreshes at once make one request', async () => {
  const { runtime, fetchRows } = await createRefreshedRuntime();
  await Promise.all([runtime.tasks.refreshPermits(), runtime.tasks.refreshPermits()]);

  expect(fetchRows).toHaveBeenCalledTimes(1);
});
