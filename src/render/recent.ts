import { LRUCache } from "lru-cache";

/**
 * A cache of the values last asked for. Call it with a key and a way to make the value. `release` frees a value
 * that drops out, so one that holds Skia objects must be used before the next `await`.
 */
export function recent<Value>(
  limit: number,
  release?: (value: Value) => void,
): (key: string, make: () => Value) => Value {
  // Boxed, since the cache takes no null.
  const boxes = new LRUCache<string, [Value]>({ max: limit, dispose: ([value]) => release?.(value) });
  return (key, make) => {
    if (!boxes.has(key)) boxes.set(key, [make()]);
    return boxes.get(key)![0];
  };
}
