/** Caches `compute` by its argument for as long as the returned function is referenced. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const valueByKey = new Map<Key, Value>();
  return (key) => {
    let value = valueByKey.get(key);
    if (value === undefined) {
      value = compute(key);
      valueByKey.set(key, value);
    }
    return value;
  };
}
