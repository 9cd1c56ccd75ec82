import { dequal } from "dequal";
import { useEffect, useState } from "react";

const SETTLE_MS = 300;

/**
 * Follows a value once it has stopped changing, and stays the same object while its contents do. What is drawn from
 * it is then left alone during a drag or typing.
 */
export function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    if (dequal(value, settled)) return undefined;
    const timer = setTimeout(() => setSettled(value), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [value, settled]);
  return settled;
}
