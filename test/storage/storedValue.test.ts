import * as z from 'zod/mini';

import { createStoredValue } from '@/storage/storedValue';

import { createMemoryStore } from '../fakes/memoryStore';

const options = { key: 'count', schema: z.number(), defaultValue: 0 };

test('a written value is read by the next launch', () => {
  const store = createMemoryStore();
  createStoredValue(store, options).write(3);

  expect(createStoredValue(store, options).read()).toBe(3);
});

test.each(['{"a":', '"text"', ''])('the corrupt value %j resets that value alone', (json) => {
  const store = createMemoryStore({ count: json, other: '7' });

  expect(createStoredValue(store, options).read()).toBe(0);
  expect(createStoredValue(store, { ...options, key: 'other' }).read()).toBe(7);
});

test('a failed write keeps the previous value', () => {
  const store = createMemoryStore({ count: '1' });
  const count = createStoredValue(store, options);
  jest.spyOn(store, 'set').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  expect(() => count.write(2)).toThrow('No space');
  expect(count.read()).toBe(1);
});
