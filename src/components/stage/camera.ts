import { type SkCanvas, Skia, type SkPicture } from "@shopify/react-native-skia";

import type { Point } from "@/model/fields";
import type { Surface } from "@/model/photoSurface";
import type { Box } from "@/model/seat";

export interface Size {
  width: number;
  height: number;
}

/** A point of the picture is on screen at `x + scale * its x`, and likewise y. */
export type Camera = { x: number; y: number; scale: number };

/** A hat leaves a margin in its square, which a low stage may cut off. */
const HAT_HEIGHT_SHARE = 0.9;

export function cameraOn(box: Box, view: Size): Camera {
  const scale = Math.min(view.width / box.width, view.height / box.height);
  return {
    x: view.width / 2 - (box.x + box.width / 2) * scale,
    y: view.height / 2 - (box.y + box.height / 2) * scale,
    scale,
  };
}

/** Shows the whole hat or photo. */
export function wholeCamera({ frame, bend }: Surface, view: Size): Camera {
  const height = bend ? frame.height : HAT_HEIGHT_SHARE;
  return cameraOn({ x: 0, y: (frame.height - height) / 2, width: frame.width, height }, view);
}

export function inPicture(camera: Camera, [x, y]: Point): Point {
  "worklet";
  return [(x - camera.x) / camera.scale, (y - camera.y) / camera.scale];
}

export function record(camera: Camera, paint: (canvas: SkCanvas) => void): SkPicture {
  "worklet";
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  canvas.translate(camera.x, camera.y);
  canvas.scale(camera.scale, camera.scale);
  paint(canvas);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** A scale of 0 means that the stage has not been measured. */
export const UNSET: Camera = { x: 0, y: 0, scale: 0 };

export const blankPicture = (): SkPicture => record(UNSET, () => {});
