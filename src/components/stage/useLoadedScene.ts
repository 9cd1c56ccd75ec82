import { useEffect, useEffectEvent, useRef, useState } from "react";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";

import type { Lease } from "@/render/scene/leases";

import type { Rig } from "./rig";

interface Loading<Shown> {
  /** From the quickest to the sharpest. A new array starts again from the first. */
  steps: (() => Promise<Lease<Shown>>)[];
  /** A worklet that takes each one, and null at the end. What it had before is freed once it returns. */
  show(this: void, shown: Shown | null): void;
  /** No step but the first starts during a gesture or a glide. */
  rig: Rig;
}

export interface LoadState {
  /** Something has been drawn. */
  visible: boolean;
  /** A slower step is under way, which may hold the thread. */
  sharpening: boolean;
  /** The sharpest picture of the latest steps is on show. */
  settled: boolean;
  problem: string | null;
}

/** Longer than the gap between two key presses or slider steps, so that neither waits for a sharp bake. */
const REST_MS = 260;
/** Time for the screen to show the last step, and the spinner. */
const PAINT_MS = 30;

const rest = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

function handOver<Shown>(
  show: Loading<Shown>["show"],
  shown: Shown | null,
  before: Lease<Shown> | null,
): void {
  const release = (): void => before?.release();
  // The UI thread may be drawing the last scene right now, so its images live until that thread has let go.
  scheduleOnUI(() => {
    "worklet";
    show(shown);
    scheduleOnRN(release);
  });
}

/** Shows a change at once from a quick bake, and sharpens it when the user rests. */
export function useLoadedScene<Shown>({ steps, show, rig }: Loading<Shown>): LoadState {
  const held = useRef<Lease<Shown> | null>(null);
  const [visible, setVisible] = useState(false);
  const [sharpened, setSharpened] = useState<unknown>();
  const [ended, setEnded] = useState<{ steps: unknown; problem: string | null }>();

  const present = useEffectEvent((lease: Lease<Shown> | null) => {
    handOver(show, lease && lease.value, held.current);
    held.current = lease;
  });

  useEffect(() => {
    let wanted = true;
    const still = async (): Promise<boolean> => {
      while (wanted && (rig.touching.get() || rig.gliding.get())) await rest(REST_MS);
      return wanted;
    };
    const load = async (): Promise<void> => {
      for (const [index, step] of steps.entries()) {
        if (index === 1) await rest(REST_MS);
        if (index > 0) {
          if (await still()) setSharpened(steps);
          await rest(PAINT_MS);
          if (!(await still())) return;
        }
        const lease = await step();
        if (!wanted) return lease.release();
        present(lease);
        setVisible(true);
      }
      // The picture is painted in the frame after it is handed over.
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      if (await still()) setEnded({ steps, problem: null });
    };
    load().catch((error: Error) => wanted && setEnded({ steps, problem: error.message }));
    return () => {
      wanted = false;
    };
  }, [steps, rig]);

  useEffect(() => () => present(null), []);

  const settled = ended?.steps === steps;
  return {
    visible,
    sharpening: sharpened === steps && !settled,
    settled,
    problem: settled ? ended.problem : null,
  };
}
