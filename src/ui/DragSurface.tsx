import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";

interface Props extends ViewProps {
  /** Each takes points from the view's top left corner. */
  onDown(this: void, x: number, y: number): void;
  onMove(this: void, x: number, y: number): void;
  onUp(this: void): void;
}

/** Follows one finger or the mouse from the moment it lands, and keeps a scrolling parent still meanwhile. */
export function DragSurface({ onDown, onMove, onUp, ...view }: Props): ReactNode {
  const drag = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({ x, y }) => onDown(x, y),
    onUpdate: ({ x, y }) => onMove(x, y),
    onFinalize: () => onUp(),
  });
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}
