import { createPlanStorage } from '@/storage/planStorage';
import { STORAGE_KEYS } from '@/storage/storageKeys';

import { buildAssignment } from '../fakes/buildAssignment';
import { buildPlanItem } from '../fakes/buildPlanItem';
import { createMemoryStore } from '../fakes/memoryStore';

const first = buildPlanItem(buildAssignment({ sourceId: '1' }), {
  note: 'A & B #1, 50% "off"\n📷 שלום',
});
const second = buildPlanItem(buildAssignment({ sourceId: '2' }));

function createStoredPlan() {
  const store = createMemoryStore();
  const plan = createPlanStorage(store);
  [first, second].forEach(plan.save);
  return { store, plan };
}

function throwStorageError(): never {
  throw new Error('No space left');
}

test('items and their notes are read back unchanged', () => {
  expect(createPlanStorage(createStoredPlan().store).read()).toEqual([first, second]);
});

test('a removed item stays removed', () => {
  const { store, plan } = createStoredPlan();
  plan.remove(first.id);

  expect(createPlanStorage(store).read()).toEqual([second]);
});

test('a failed save leaves the earlier note', () => {
  const { store, plan } = createStoredPlan();
  store.set = throwStorageError;

  expect(() => plan.save({ ...first, note: 'New' })).toThrow('No space left');
  expect(plan.read()).toEqual([first, second]);
});

test('a failed removal leaves the item', () => {
  const { store, plan } = createStoredPlan();
  store.remove = throwStorageError;

  expect(() => plan.remove(first.id)).toThrow('No space left');
  expect(plan.read()).toEqual([first, second]);
});

test('a corrupt item does not affect the others', () => {
  const { store } = createStoredPlan();
  store.set(STORAGE_KEYS.planItem + second.id, '{"id":');

  expect(createPlanStorage(store).read()).toEqual([first]);
});
