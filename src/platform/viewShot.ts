import { toByteArray } from "base64-js";
import { captureRef } from "react-native-view-shot";

/**
 * A JPEG of ordinary views, one pixel for each that they take up on this display. A Skia canvas comes out blank.
 * It is asked for as text, since view-shot's own temporary files are outside the folders that the app purges.
 */
export async function captureViewShot(view: Parameters<typeof captureRef>[0]): Promise<Uint8Array> {
  // The default way on iOS gives a blank picture of a view larger than the screen, and calls it a success.
  return toByteArray(
    await captureRef(view, { format: "jpg", quality: 0.92, result: "base64", useRenderInContext: true }),
  );
}
