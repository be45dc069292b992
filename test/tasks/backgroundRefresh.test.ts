import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundRefresh } from '@/tasks/backgroundRefresh';
import { getRuntime } from '@/tasks/runtime';

import { buildProEntitlement } from '../fakes/buildAlertInputs';
import { createTestServices } from '../fakes/createTestServices';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(async () => {}),
}));

/** Registers the task at `now`, with a cache from `fetchedAt`; both are New York times. */
async function registerTask(fetchedAt: string, now: string) {
  let localTime = fetchedAt;
  const services = createTestServices({
    clock: { getNowMs: () => Date.parse(`${localTime}-04:00`), is24Hour: () => false },
  });
  await getRuntime(services).tasks.refreshPermits();
  localTime = now;
  registerBackgroundRefresh(services);
  const [taskName, runTask] = jest.mocked(defineTask).mock.lastCall!;
  return { services, taskName, runTask: runTask as () => Promise<BackgroundTaskResult> };
}

test('registers the task that it defines', async () => {
  const { taskName } = await registerTask('2027-06-13T07:00', '2027-06-13T07:00');
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 45 });
});

test.each([
  ['2027-06-13T05:59', '2027-06-13T06:00', 1],
  ['2027-06-12T22:00', '2027-06-13T05:59', 0],
  ['2027-06-12T05:00', '2027-06-13T03:00', 1],
  ['2027-06-13T06:00', '2027-06-13T23:00', 0],
])('with a cache from %s, a run at %s fetches %i times', async (fetchedAt, now, expectedCount) => {
  const { services, runTask } = await registerTask(fetchedAt, now);
  const fetchRows = jest.spyOn(services.permitFetcher, 'fetchRows');

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(fetchRows).toHaveBeenCalledTimes(expectedCount);
});

test('a run schedules the alerts that depend on new coordinates', async () => {
  const { services, runTask } = await registerTask('2027-06-12T22:00', '2027-06-13T06:10');
  const { settings, entitlement } = getRuntime(services).storage;
  const homePoint = { lat: 40.758, lon: -73.9855, source: 'gps', label: 'Midtown' } as const;
  settings.write({ ...settings.read(), homePoint });
  entitlement.write(buildProEntitlement());
  await runTask();

  expect(await services.scheduler.pending()).toContain('high:700115_2027-06-14');
});

test('a failed fetch reports a failure and still schedules from the cache', async () => {
  const { services, runTask } = await registerTask('2027-06-12T22:00', '2027-06-13T06:10');
  jest.spyOn(services.permitFetcher, 'fetchRows').mockRejectedValue(new Error('HTTP 503'));

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  expect(await services.scheduler.pending()).toContain('brief:2027-06-13');
});
