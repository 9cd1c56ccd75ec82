import { type GestureTouchEvent, type PanGesture, usePanGesture } from "react-native-gesture-handler";

import type { Point } from "@/model/fields";

/** Worklets. Fingers are in points from the view's corner, in the order that they came down. */
export interface FingerHandlers {
  /** A finger came down or lifted, and at least one is still down. */
  onChange(this: void, fingers: Point[]): void;
  onMove(this: void, fingers: Point[]): void;
  /** The last finger lifted, or the system took the touch away. */
  onEnd(this: void): void;
}

function fingersOf({ allTouches, changedTouches }: GestureTouchEvent, lifted: boolean): Point[] {
  "worklet";
  return allTouches
    .filter(({ id }) => !lifted || changedTouches.every((changed) => changed.id !== id))
    .sort((a, b) => a.id - b.id)
    .map(({ x, y }): Point => [x, y]);
}

/**
 * Raw touches in place of separate pan, pinch and twist recognizers: all three then come from the same two fingers
 * in the same frame, with no slop before each wakes. The pan only claims the touch.
 */
export function useFingers({ onChange, onMove, onEnd }: FingerHandlers, testID: string): PanGesture {
  return usePanGesture({
    minDistance: 0,
    testID,
    onTouchesDown(event) {
      "worklet";
      onChange(fingersOf(event, false));
    },
    onTouchesMove(event) {
      "worklet";
      onMove(fingersOf(event, false));
    },
    onTouchesUp(event) {
      "worklet";
      const fingers = fingersOf(event, true);
      if (fingers.length > 0) onChange(fingers);
    },
    onFinalize() {
      "worklet";
      onEnd();
    },
  });
}
