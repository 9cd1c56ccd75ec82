/**
 * A cache of the values last asked for. Call it with a key and a way to make the value. `release` frees a value
 * that drops out, so one that holds Skia objects must be used before the next `await`.
 */
export function recent<Value>(
  limit: number,
  release?: (value: Value) => void,
): (key: string, make: () => Value) => Value {
  const values = new Map<string, Value>();
  return (key, make) => {
    const value = values.has(key) ? values.get(key)! : make();
    values.delete(key);
    values.set(key, value);
    if (values.size > limit) {
      const [oldKey, old] = values.entries().next().value!;
      values.delete(oldKey);
      release?.(old);
    }
    return value;
  };
}
