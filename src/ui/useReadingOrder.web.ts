import { useLayoutEffect } from "react";

import type { UseReadingOrder } from "./useReadingOrder.types";

/** The cells that are in order. React runs every clean-up before any effect, so those that changed are not here. */
const placed = new WeakMap<Element, number>();

/** A browser goes by the order of the elements, which recycling shuffles. */
export const useReadingOrder: UseReadingOrder = (ref, index) =>
  useLayoutEffect(() => {
    const cell = ref.current as unknown as Element;
    const cells = [...cell.parentElement!.children].filter((other) => other === cell || placed.has(other));
    const next = cells.find((other) => other !== cell && placed.get(other)! > index);
    // Moving an element drops its focus, so one that is in its place is left alone.
    if (cells[cells.indexOf(cell) + 1] !== next) cell.parentElement!.insertBefore(cell, next ?? null);
    placed.set(cell, index);
    return () => void placed.delete(cell);
  }, [ref, index]);
