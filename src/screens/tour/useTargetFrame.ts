import { dequal } from "dequal";
import { useEffect, useState } from "react";

import { type Frame, measureTarget, type TourTarget } from "@/components/tourTargets";

/** A target arrives with its lazy screen and moves as lists fill, and neither sends an event. */
const MEASURE_EVERY_MS = 120;

/** The frame of the first of `targets` whose middle is above the tab bar, or else of the last. */
export function useTargetFrame(targets: TourTarget[]): Frame | null {
  const [frame, setFrame] = useState<Frame | null>(null);
  useEffect(() => {
    let isCurrent = true;
    const show = (found: Frame | null): void => {
      if (isCurrent) setFrame((shown) => (dequal(shown, found) ? shown : found));
    };
    const firstAbove = (floor: number, [first, ...rest]: TourTarget[]): void => {
      if (!first) return show(null);
      measureTarget(first, (found) => {
        if (rest.length === 0 || (found && found.y + found.height / 2 < floor)) show(found);
        else firstAbove(floor, rest);
      });
    };
    const measure = (): void => measureTarget("tab-design", (tab) => firstAbove(tab?.y ?? 0, targets));
    measure();
    const timer = setInterval(measure, MEASURE_EVERY_MS);
    return () => {
      isCurrent = false;
      clearInterval(timer);
    };
  }, [targets]);
  return frame;
}
