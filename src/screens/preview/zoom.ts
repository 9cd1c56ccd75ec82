import type { Camera, Size } from "@/components/stage/camera";
import type { Point } from "@/model/fields";
import type { Hand } from "@/model/grip";

/** What the camera may do: from `home`, which shows the whole picture, in to `MOST_ZOOM` times that. */
export interface Limits {
  home: Camera;
  view: Size;
  frame: Size;
}

export const MOST_ZOOM = 6;
/** Below this the picture counts as whole, and a finger turns the hat. */
const ZOOMED_FROM = 1.02;
/** A pinch may pass the limits by this factor, and springs back when it ends. */
const GIVE = 1.3;

function within(value: number, least: number, most: number): number {
  "worklet";
  return Math.min(most, Math.max(least, value));
}

export function isZoomed(camera: Camera, { home }: Limits): boolean {
  "worklet";
  return camera.scale > home.scale * ZOOMED_FROM;
}

/** The camera at `scale`, with what was under `from` now under `to`. */
function carriedTo(camera: Camera, scale: number, from: Point, to: Point): Camera {
  "worklet";
  const factor = scale / camera.scale;
  return { x: to[0] - (from[0] - camera.x) * factor, y: to[1] - (from[1] - camera.y) * factor, scale };
}

/** A picture that is larger than the view leaves no gap beside it, and a smaller one is centered. */
export function keptInView(camera: Camera, { view, frame }: Limits): Camera {
  "worklet";
  const along = (at: number, room: number): number => (room >= 0 ? room / 2 : within(at, room, 0));
  return {
    x: along(camera.x, view.width - frame.width * camera.scale),
    y: along(camera.y, view.height - frame.height * camera.scale),
    scale: camera.scale,
  };
}

/** Zooms about a point of the view and stays inside the limits. A factor of 1 brings a stray camera back. */
export function zoomedBy(camera: Camera, factor: number, at: Point, limits: Limits): Camera {
  "worklet";
  const { home } = limits;
  const scale = within(camera.scale * factor, home.scale, home.scale * MOST_ZOOM);
  const zoomed = keptInView(carriedTo(camera, scale, at, at), limits);
  return isZoomed(zoomed, limits) ? zoomed : home;
}

/** Where two fingers have taken the camera that they took hold of. */
export function pinched(start: Camera, first: Hand, hand: Hand, { home }: Limits): Camera {
  "worklet";
  const wanted = (start.scale * hand.spread) / first.spread;
  const scale = within(wanted, home.scale / GIVE, home.scale * MOST_ZOOM * GIVE);
  return carriedTo(start, scale, first.center, hand.center);
}
