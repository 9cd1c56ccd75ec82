import type { ComponentRef, RefCallback } from "react";
import type { View } from "react-native";

export type TourTarget =
  | "tab-design"
  | "tab-saved"
  | "tab-orders"
  | "tab-settings"
  | "hat-search"
  | "hat-card"
  | "hat-photo"
  | "settings-backup"
  | "settings-help";

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

type NativeView = ComponentRef<typeof View>;

const views = new Map<TourTarget, NativeView>();

/** Marks a view for the tour to point at: `ref={tourTarget("hat-search")}`. A bare View needs `collapsable={false}`. */
export function tourTarget(name: TourTarget): RefCallback<NativeView> {
  return (view) => {
    if (view) views.set(name, view);
    return () => {
      if (views.get(name) === view) views.delete(name);
    };
  };
}

/** Where the view is in the window, or null while it is not on show. */
export function measureTarget(name: TourTarget, onFrame: (frame: Frame | null) => void): void {
  const view = views.get(name);
  if (view)
    view.measureInWindow((x, y, width, height) => onFrame(width > 0 ? { x, y, width, height } : null));
  else onFrame(null);
}
