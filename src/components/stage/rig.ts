import type { SkPicture } from "@shopify/react-native-skia";
import { useState } from "react";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

import { blankPicture, type Camera, UNSET } from "./camera";

export interface Rig {
  camera: SharedValue<Camera>;
  picture: SharedValue<SkPicture>;
  touching: SharedValue<boolean>;
  gliding: SharedValue<boolean>;
}

const GLIDE = { duration: 220 };

/** The shared values that a live picture runs on. */
export function useRig(): Rig {
  const [blank] = useState(blankPicture);
  const camera = useSharedValue(UNSET);
  const picture = useSharedValue(blank);
  const touching = useSharedValue(false);
  const gliding = useSharedValue(false);
  const [rig] = useState({ camera, picture, touching, gliding });
  return rig;
}

/** Moves the camera smoothly, or at once if it has not been anywhere yet. */
export function glide({ camera, gliding }: Rig, to: Camera): void {
  "worklet";
  const { x, y, scale } = camera.get();
  if (scale === 0 || Math.abs(to.x - x) + Math.abs(to.y - y) + Math.abs(to.scale - scale) < 0.5)
    return camera.set(to);
  // Ends the glide before, which clears the flag. Under Reduce Motion the new one ends as it starts.
  camera.set(camera.get());
  gliding.set(true);
  camera.set(
    withTiming(to, GLIDE, () => {
      "worklet";
      gliding.set(false);
    }),
  );
}
