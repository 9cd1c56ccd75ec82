import { SkiaPictureView, type SkPicture } from "@shopify/react-native-skia";
import { memo, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";

import { blankPicture } from "./camera";
import type { LiveCanvasProps } from "./LiveCanvas.types";

/** What Skia's view is on the web, where its published type is still the phone's. */
interface WebView {
  setPicture(picture: SkPicture): void;
  canvasRef(): HTMLCanvasElement | null;
}

const LISTENER_ID = 1;

// Handing pictures straight to the view spares each frame a second recording and a turn of Reanimated's mappers.
export const LiveCanvas = memo(function LiveCanvas({ picture }: LiveCanvasProps) {
  const ref = useRef<SkiaPictureView>(null);
  useEffect(() => {
    const view = ref.current as unknown as WebView;
    // Skia paints sRGB values but labels its canvas Display P3, which would show every color too vivid.
    const gl = view.canvasRef()?.getContext("webgl2");
    if (gl) gl.drawingBufferColorSpace = "srgb";

    let shown = picture.get();
    view.setPicture(shown);
    picture.addListener(LISTENER_ID, (next) => {
      view.setPicture(next);
      // CanvasKit's objects are never collected.
      shown.dispose();
      shown = next;
    });
    return () => {
      // The last picture would keep its full-size hat alive.
      picture.set(blankPicture());
      picture.removeListener(LISTENER_ID);
    };
  }, [picture]);
  useEffect(() => {
    const canvas = (ref.current as unknown as WebView).canvasRef();
    // The gesture follows pointer events, so React need not also work through each move as a touch.
    const keep = (event: Event): unknown => event.target === canvas && event.stopPropagation();
    addEventListener("touchmove", keep, true);
    return () => removeEventListener("touchmove", keep, true);
  }, []);
  return <SkiaPictureView ref={ref} style={StyleSheet.absoluteFill} />;
});
