type Cache<Key, Value> = {
  get: (key: Key) => Value | undefined;
  set: (key: Key, value: Value) => unknown;
};

/** Pass a WeakMap as `cache` to release each result together with its key. */
export function memoizeByKey<Key, Value>(
  computeValue: (key: Key) => Value,
  cache: Cache<Key, Value> = new Map(),
): (key: Key) => Value {
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = computeValue(key);
    cache.set(key, value);
    return value;
  };
}
