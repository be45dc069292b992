import { migrateStore } from '@/storage/migrations';

import { createMemoryStore } from '../fakes/memoryStore';

test('a new store gets format version 1', () => {
  const store = createMemoryStore();
  migrateStore(store);

  expect(store.getString('formatVersion')).toBe('1');
});

test('only the migrations after the stored version run', () => {
  const store = createMemoryStore({ formatVersion: '2' });
  const [toVersion2, toVersion3] = [jest.fn(), jest.fn()];
  migrateStore(store, [toVersion2, toVersion3]);

  expect(toVersion2).not.toHaveBeenCalled();
  expect(toVersion3).toHaveBeenCalledTimes(1);
  expect(store.getString('formatVersion')).toBe('3');
});

test('an interrupted migration leaves the last completed version', () => {
  const store = createMemoryStore({ formatVersion: '1' });
  const interruptMigration = () => {
    throw new Error('Interrupted');
  };

  expect(() => migrateStore(store, [jest.fn(), interruptMigration])).toThrow('Interrupted');
  expect(store.getString('formatVersion')).toBe('2');
});
