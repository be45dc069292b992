import type { Settings } from '@/lib/settings/settings';
import { getRuntime } from '@/tasks/runtime';

import { createFixturePermitFetcher } from '../../dev/fixturePermitFetcher';
import { buildProEntitlement, buildStarredItem } from '../fakes/buildAlertInputs';
import { buildAssignment } from '../fakes/buildAssignment';
import { createTestServices, TEST_NOW_MS } from '../fakes/createTestServices';
import { createFakeScheduler } from '../fakes/fakeScheduler';

const REMINDER_ID = 'reminder:700116_2027-06-14';

function parseTime(localTime: string) {
  return Date.parse(`${localTime}-04:00`);
}

/** The fixture's week at 07:02 on June 13, with one starred event tomorrow and its reminder. */
async function createSyncedApp() {
  let nowMs = TEST_NOW_MS;
  const scheduler = createFakeScheduler(new URLSearchParams());
  const services = createTestServices({
    scheduler,
    clock: { getNowMs: () => nowMs, is24Hour: () => false },
    permitFetcher: createFixturePermitFetcher({
      getNowMs: () => TEST_NOW_MS,
      is24Hour: () => false,
    }),
  });
  const { storage, tasks } = getRuntime(services);
  const updateSettings = (changes: Partial<Settings>) =>
    storage.settings.write({ ...storage.settings.read(), ...changes });

  await tasks.refreshPermits();
  const item = buildStarredItem(storage.permits.readListed('2027-06-14')[0]!);
  storage.plan.save(item);
  updateSettings({ isReminderOn: true });
  await tasks.syncAlerts();

  return {
    services,
    storage,
    tasks,
    scheduler,
    item,
    updateSettings,
    setTime: (localTime: string) => (nowMs = parseTime(localTime)),
    listIds: (kind: string) =>
      scheduler
        .listAlerts()
        .filter((alert) => alert.kind === kind)
        .map(({ id }) => id),
  };
}

test('schedules one brief for each cached day whose time has not passed', async () => {
  const { listIds } = await createSyncedApp();
  expect(listIds('brief')).toEqual([14, 15, 16, 17, 18, 19].map((day) => `brief:2027-06-${day}`));
});

test('a rebuild without changes schedules, cancels and writes nothing', async () => {
  const { services, tasks, scheduler } = await createSyncedApp();
  const spies = [
    jest.spyOn(scheduler, 'schedule'),
    jest.spyOn(scheduler, 'cancel'),
    jest.spyOn(services.keyValueStore, 'set'),
  ];
  await tasks.syncAlerts();

  expect(spies.flatMap((spy): unknown[] => spy.mock.calls)).toEqual([]);
});

test('a launch lets the event loop turn between days that are slow to decode', async () => {
  const { services } = await createSyncedApp();
  const { storage, tasks } = getRuntime({ ...services });
  const readListed = jest.spyOn(storage.permits, 'readListed');
  const now = jest.spyOn(performance, 'now');
  now.mockImplementation(() => readListed.mock.calls.length * 20);
  const callCountAtFirstTurn = new Promise((resolve) =>
    setTimeout(() => resolve(readListed.mock.calls.length), 0),
  );
  await tasks.syncAlerts();
  now.mockRestore();

  expect(await callCountAtFirstTurn).toBe(1);
});

test('a refresh keeps the reminders', async () => {
  const { tasks, scheduler } = await createSyncedApp();
  const expectedAlerts = scheduler.listAlerts();
  await tasks.refreshPermits();
  await tasks.syncAlerts();

  expect(scheduler.listAlerts()).toEqual(expectedAlerts);
  expect(await scheduler.pending()).toContain(REMINDER_ID);
});

test('a refresh that drops the starred event keeps its reminder', async () => {
  const { storage, tasks, listIds } = await createSyncedApp();
  await storage.permits.writeWeek([{ date: '2027-06-14', listed: [], routine: [] }], {
    fetchedAtMs: TEST_NOW_MS,
    skippedRowCount: 0,
  });
  await tasks.syncAlerts();

  expect(listIds('reminder')).toEqual([REMINDER_ID]);
});

test('removing a plan item cancels its reminder', async () => {
  const { storage, tasks, item, listIds } = await createSyncedApp();
  storage.plan.remove(item.id);
  await tasks.syncAlerts();

  expect(listIds('reminder')).toEqual([]);
});

test('a plan item removed while its reminder is being scheduled gets no reminder', async () => {
  const { storage, tasks, scheduler, item, updateSettings, listIds } = await createSyncedApp();
  const { schedule } = scheduler;
  let secondSync: Promise<void> | undefined;
  jest.spyOn(scheduler, 'schedule').mockImplementationOnce(async (alert) => {
    storage.plan.remove(item.id);
    secondSync = tasks.syncAlerts();
    await new Promise((resolve) => setTimeout(resolve, 10));
    await schedule(alert);
  });
  updateSettings({ reminderMinuteOfDay: 21 * 60 });
  await tasks.syncAlerts();
  await secondSync;

  expect(listIds('reminder')).toEqual([]);
});

describe('a delivered reminder does not fire again', () => {
  async function createAppAfterDelivery() {
    const app = await createSyncedApp();
    app.scheduler.deliverAlerts(app.setTime('2027-06-13T20:05'));
    app.updateSettings({ reminderMinuteOfDay: 22 * 60 });
    return app;
  }

  test('after a relaunch with a later reminder time', async () => {
    const { services, listIds } = await createAppAfterDelivery();
    await getRuntime({ ...services }).tasks.syncAlerts();

    expect(listIds('reminder')).toEqual([]);
  });

  test('after its item is removed and starred again', async () => {
    const { storage, tasks, item, listIds } = await createAppAfterDelivery();
    storage.plan.remove(item.id);
    await tasks.syncAlerts();
    storage.plan.save({ ...item, id: 'new-item' });
    await tasks.syncAlerts();

    expect(listIds('reminder')).toEqual([]);
  });

  test('after a refresh merges its permit into another', async () => {
    const { storage, tasks, item, listIds } = await createAppAfterDelivery();
    const { date, id } = item.assignment;
    await storage.permits.writeWeek(
      [{ date, listed: [buildAssignment({ date, aliasIds: [id] })], routine: [] }],
      { fetchedAtMs: TEST_NOW_MS, skippedRowCount: 0 },
    );
    await tasks.syncAlerts();

    expect(listIds('reminder')).toEqual([]);
  });
});

describe('a reminder that the OS has not delivered on time', () => {
  test('stays pending', async () => {
    const { tasks, setTime, listIds } = await createSyncedApp();
    setTime('2027-06-13T20:30');
    await tasks.syncAlerts();

    expect(listIds('reminder')).toEqual([REMINDER_ID]);
  });

  test('is cancelled when its item is removed', async () => {
    const { storage, tasks, item, setTime, listIds } = await createSyncedApp();
    setTime('2027-06-13T20:30');
    storage.plan.remove(item.id);
    await tasks.syncAlerts();

    expect(listIds('reminder')).toEqual([]);
  });

  test('is cancelled after two hours', async () => {
    const { tasks, setTime, listIds } = await createSyncedApp();
    setTime('2027-06-13T22:00');
    await tasks.syncAlerts();

    expect(listIds('reminder')).toEqual([]);
  });
});

test('a large plan keeps the soonest 50 pending, and the rest follow after delivery', async () => {
  const { storage, tasks, scheduler, setTime, listIds } = await createSyncedApp();
  for (let index = 0; index < 80; index += 1) {
    const date = index < 40 ? '2027-06-18' : '2027-06-14';
    storage.plan.save(buildStarredItem(buildAssignment({ sourceId: String(index), date })));
  }
  await tasks.syncAlerts();
  expect(await scheduler.pending()).toHaveLength(50);

  expect(scheduler.deliverAlerts(setTime('2027-06-13T20:00'))).toHaveLength(41);
  await tasks.syncAlerts();
  expect(listIds('reminder')).toHaveLength(40);
});

test('a lapsed subscription cancels the high-priority alerts and no others', async () => {
  const { storage, tasks, scheduler, listIds } = await createSyncedApp();
  const freeAlerts = scheduler.listAlerts();
  storage.entitlement.write(buildProEntitlement());
  await tasks.syncAlerts();
  expect(listIds('high')).toHaveLength(9);

  storage.entitlement.write({ ...buildProEntitlement(), pro: false });
  await tasks.syncAlerts();
  expect(scheduler.listAlerts()).toEqual(freeAlerts);
});

test('a revoked permission cancels everything, and a new grant restores it', async () => {
  const { tasks, scheduler } = await createSyncedApp();
  const expectedAlerts = scheduler.listAlerts();
  scheduler.setPermission('denied');
  await tasks.syncAlerts();
  expect(scheduler.listAlerts()).toEqual([]);

  scheduler.setPermission('granted');
  await tasks.syncAlerts();
  expect(scheduler.listAlerts()).toEqual(expectedAlerts);
});

test('an alert that the OS lost is scheduled again', async () => {
  const { tasks, scheduler, listIds } = await createSyncedApp();
  await scheduler.cancel([REMINDER_ID]);
  await tasks.syncAlerts();

  expect(listIds('reminder')).toEqual([REMINDER_ID]);
});

test('a new validity key schedules every pending alert again', async () => {
  const { tasks, scheduler } = await createSyncedApp();
  jest.spyOn(scheduler, 'getValidityKey').mockResolvedValue('Europe/Paris');
  const schedule = jest.spyOn(scheduler, 'schedule');
  await tasks.syncAlerts();

  expect(schedule.mock.calls.map(([alert]) => alert)).toEqual(scheduler.listAlerts());
});

test('a refused alert does not block the others and is retried', async () => {
  const { tasks, scheduler, listIds } = await createSyncedApp();
  await scheduler.cancel(await scheduler.pending());
  jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('Refused'));
  await expect(tasks.syncAlerts()).rejects.toThrow('Refused');
  expect([listIds('reminder').length, listIds('brief').length]).toEqual([0, 6]);

  await tasks.syncAlerts();
  expect(listIds('reminder')).toEqual([REMINDER_ID]);
});
