export type Unsubscribe = () => void;

/** A value that is read synchronously and reports its changes. */
export type Observable<Value> = {
  read: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
};

export type WritableObservable<Value> = Observable<Value> & { write: (value: Value) => void };

/** `loadValue` runs once, at the first read, unless a write comes first. */
export function createObservable<Value>(loadValue: () => Value): WritableObservable<Value> {
  const listeners = new Set<() => void>();
  let state: { value: Value } | undefined;
  return {
    read: () => (state ??= { value: loadValue() }).value,
    write(value) {
      if (state && Object.is(state.value, value)) return;
      state = { value };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
