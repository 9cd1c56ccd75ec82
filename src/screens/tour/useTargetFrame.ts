import { dequal } from "dequal";
import { useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";

import { type Frame, measureTarget, type TourTarget } from "@/components/tourTargets";

/** A target arrives with its lazy screen and moves as lists fill, and neither sends an event. */
const MEASURE_EVERY_MS = 120;

/** The frame of the first of `targets` whose middle is in the window. */
export function useTargetFrame(targets: TourTarget[]): Frame | null {
  const { height } = useWindowDimensions();
  const [frame, setFrame] = useState<Frame | null>(null);
  useEffect(() => {
    let isCurrent = true;
    const show = (found: Frame | null): void => {
      if (isCurrent) setFrame((shown) => (dequal(shown, found) ? shown : found));
    };
    const measure = ([first, ...rest]: TourTarget[]): void => {
      if (!first) return show(null);
      measureTarget(first, (found) => {
        const middle = found ? found.y + found.height / 2 : -1;
        if (middle > 0 && middle < height) show(found);
        else measure(rest);
      });
    };
    measure(targets);
    const timer = setInterval(() => measure(targets), MEASURE_EVERY_MS);
    return () => {
      isCurrent = false;
      clearInterval(timer);
    };
  }, [targets, height]);
  return frame;
}
