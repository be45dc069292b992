import type { Assignment } from '@/lib/permits/assignment';
import type { PlanItem } from '@/lib/plan/planItem';
import { HOUR_MS } from '@/lib/time/duration';
import { createPlanStorage } from '@/storage/planStorage';
import { getRuntime } from '@/tasks/runtime';
import { syncPlanItems } from '@/tasks/syncPlanItems';

import { buildAssignment } from '../fakes/buildAssignment';
import { buildPlanItem } from '../fakes/buildPlanItem';
import { createTestServices } from '../fakes/createTestServices';

const first = buildAssignment({ sourceId: '1' });
const second = buildAssignment({ sourceId: '2' });
const merged = { ...first, aliasIds: [second.id] };
const twoItems = [
  buildPlanItem(first, { note: '35 mm', createdAtMs: 1 }),
  buildPlanItem(second, { note: 'North side', createdAtMs: 2 }),
];

function createPlan(items: PlanItem[]) {
  const runtime = getRuntime(createTestServices());
  const store = runtime.services.keyValueStore;
  items.forEach(runtime.storage.plan.save);

  async function writeCache(listed: Assignment[]) {
    await runtime.storage.permits.writeWeek([{ date: first.date, listed, routine: [] }], {
      fetchedAtMs: 0,
      skippedRowCount: 0,
    });
  }

  return { runtime, store, writeCache, readStoredItems: () => createPlanStorage(store).read() };
}

test('the copy follows the cache and the starred times stay', async () => {
  const { runtime, writeCache, readStoredItems } = createPlan([buildPlanItem(first)]);
  for (const hourCount of [1, 2]) {
    await writeCache([{ ...first, startMs: first.startMs + hourCount * HOUR_MS }]);
    syncPlanItems(runtime);
  }

  expect(readStoredItems()).toMatchObject([
    {
      assignment: { startMs: first.startMs + 2 * HOUR_MS },
      starredPermit: { startMs: first.startMs },
    },
  ]);
});

test('items whose permits disappear stay as they are', async () => {
  const { runtime, writeCache, readStoredItems } = createPlan(twoItems);
  await writeCache([]);
  syncPlanItems(runtime);

  expect(readStoredItems()).toEqual(twoItems);
});

test('items whose permits merge become one with both notes', async () => {
  const { runtime, writeCache, readStoredItems } = createPlan(twoItems);
  await writeCache([merged]);
  syncPlanItems(runtime);

  expect(readStoredItems()).toMatchObject([{ note: '35 mm\nNorth side' }]);
});

describe.each([0, 1, 2])('a merge interrupted after %i writes', (writeCount) => {
  async function interruptMerge() {
    const plan = createPlan(twoItems);
    await plan.writeCache([merged]);
    const originalStore = { ...plan.store };
    let remainingCount = writeCount;
    function failWhenDue() {
      if (remainingCount-- === 0) throw new Error('Interrupted');
    }
    plan.store.set = (key, value) => {
      failWhenDue();
      originalStore.set(key, value);
    };
    plan.store.remove = (key) => {
      failWhenDue();
      return originalStore.remove(key);
    };
    expect(() => syncPlanItems(plan.runtime)).toThrow('Interrupted');
    return plan;
  }

  test('loses no note', async () => {
    const lines = (await interruptMerge())
      .readStoredItems()
      .flatMap((item) => item.note.split('\n'));

    expect(new Set(lines)).toEqual(new Set(['35 mm', 'North side']));
  });

  test('is completed by the next run', async () => {
    const { runtime, readStoredItems } = await interruptMerge();
    syncPlanItems(runtime);

    expect(readStoredItems()).toMatchObject([{ note: '35 mm\nNorth side' }]);
  });
});
