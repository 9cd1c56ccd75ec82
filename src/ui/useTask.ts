import { useRef, useState } from "react";

import { toastError } from "./toast";

export interface Task {
  busy: boolean;
  /** Runs the work unless some is already running. A failure is shown as a toast. */
  run(this: void, work: () => Promise<unknown>): void;
}

/** For a button whose work takes time. */
export function useTask(): Task {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  return {
    busy,
    run(work) {
      if (running.current) return;
      running.current = true;
      setBusy(true);
      work()
        .catch(toastError)
        .finally(() => {
          running.current = false;
          setBusy(false);
        });
    },
  };
}
