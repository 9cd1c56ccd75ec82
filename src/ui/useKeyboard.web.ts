import { useEffect, useMemo } from "react";
import { useWindowDimensions } from "react-native";

import type { KeyboardState } from "./useKeyboard.types";

/** Anything lower is a browser's own bar. */
const LEAST_HEIGHT = 120;

/** A phone's browser lays its keyboard over the page, and says so only by reporting a lower window than the page. */
export function useKeyboard(): KeyboardState {
  const { height } = useWindowDimensions();
  // Measuring the page forces a layout, so it is done only when the window changes.
  const hidden = useMemo(() => document.documentElement.clientHeight - height, [height]);
  const open = hidden >= LEAST_HEIGHT;
  // The browser slides the page up to show the field, which the screen has now made room for.
  useEffect(() => {
    if (open) scrollTo(0, 0);
  }, [open]);
  return { open, unavoided: open ? hidden : 0 };
}
