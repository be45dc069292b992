import type { ZodMiniType } from 'zod/mini';

import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';
import { createObservable, type WritableObservable } from '@/utils/observable';

type StoredValueOptions<Value> = { key: string; schema: ZodMiniType<Value>; defaultValue: Value };

/** The validated value of `key`, or undefined when it is absent or corrupt. */
export function readJson<Value>(
  store: KeyValueStore,
  key: string,
  schema: ZodMiniType<Value>,
): Value | undefined {
  const json = store.getString(key);
  if (json === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** One JSON value under one key. A corrupt value reads as `defaultValue`. */
export function createStoredValue<Value>(
  store: KeyValueStore,
  { key, schema, defaultValue }: StoredValueOptions<Value>,
): WritableObservable<Value> {
  const observable = createObservable(() => readJson(store, key, schema) ?? defaultValue);
  return {
    ...observable,
    write(value) {
      store.set(key, JSON.stringify(value));
      observable.write(value);
    },
  };
}
