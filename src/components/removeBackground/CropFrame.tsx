import { Image } from "expo-image";
import { type ReactNode, useRef, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View, type ViewProps } from "react-native";

import { type CropEdge, dragCrop } from "@/model/crop";
import type { Box } from "@/model/pixels";
import { DRAGGABLE, makeStyles } from "@/ui/theme";
import { TOUCH_TARGET } from "@/ui/tokens";

import type { PaneSize } from "./Pane";

const CORNERS = [
  ["left", "top"],
  ["right", "top"],
  ["left", "bottom"],
  ["right", "bottom"],
] as const satisfies CropEdge[][];

const KNOB = 14;

interface Props {
  uri: string;
  size: PaneSize;
  crop: Box;
  onChange(this: void, crop: Box): void;
}

/** The original picture under a frame whose corners and middle can be dragged. */
export function CropFrame({ uri, size, crop, onChange }: Props): ReactNode {
  const styles = useStyles();
  const [dragged, setDragged] = useState<Box | null>(null);
  const origin = useRef({ x: 0, y: 0 });
  const { x, y, width, height } = dragged ?? crop;
  const frame = {
    left: x * size.width,
    top: y * size.height,
    width: width * size.width,
    height: height * size.height,
  };

  function dragging(edges: CropEdge[]): ViewProps {
    const cropAt = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Box =>
      dragCrop(
        crop,
        edges,
        (pageX - origin.current.x) / size.width,
        (pageY - origin.current.y) / size.height,
      );
    return {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant({ nativeEvent }) {
        origin.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      },
      onResponderMove: (event) => setDragged(cropAt(event)),
      onResponderRelease(event) {
        if (dragged) onChange(cropAt(event));
        setDragged(null);
      },
      onResponderTerminate: () => setDragged(null),
    };
  }

  return (
    <View style={[size, DRAGGABLE]} testID="cutout-before">
      <Image source={{ uri }} style={size} cachePolicy="none" accessibilityLabel="The original picture" />
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.shade,
          {
            borderLeftWidth: frame.left,
            borderTopWidth: frame.top,
            borderRightWidth: Math.max(0, size.width - frame.left - frame.width),
            borderBottomWidth: Math.max(0, size.height - frame.top - frame.height),
          },
        ]}
      />
      <View style={[styles.frame, frame]} {...dragging([])} />
      {CORNERS.map(([side, end]) => (
        <View
          key={side + end}
          style={[
            styles.handle,
            {
              left: frame.left + (side === "right" ? frame.width : 0) - TOUCH_TARGET / 2,
              top: frame.top + (end === "bottom" ? frame.height : 0) - TOUCH_TARGET / 2,
            },
          ]}
          testID={`crop-${end}-${side}`}
          {...dragging([side, end])}
        >
          <View style={styles.knob} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  shade: { borderColor: colors.scrim },
  frame: { position: "absolute", borderWidth: 1.5, borderColor: colors.accent },
  handle: {
    position: "absolute",
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  knob: {
    width: KNOB,
    height: KNOB,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
}));
