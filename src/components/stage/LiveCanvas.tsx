import { Canvas, Picture } from "@shopify/react-native-skia";
import { memo } from "react";
import { StyleSheet } from "react-native";

import type { LiveCanvasProps } from "./LiveCanvas.types";

export const LiveCanvas = memo(function LiveCanvas({ picture }: LiveCanvasProps) {
  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Picture picture={picture} />
    </Canvas>
  );
});
