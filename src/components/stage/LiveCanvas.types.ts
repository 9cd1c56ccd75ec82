import type { SkPicture } from "@shopify/react-native-skia";
import type { SharedValue } from "react-native-reanimated";

export interface LiveCanvasProps {
  /** Each picture that is put here is shown, with no React render, and belongs to the canvas from then on. */
  picture: SharedValue<SkPicture>;
}
