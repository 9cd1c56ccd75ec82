import { type ReactNode, useEffect, useId } from "react";

import { CurrentDialog } from "./dialogs";
import { createSignal, useSignal } from "./signal";
import { CurrentToast } from "./toast";

const hosts = createSignal<string[]>([]);

/** Shows dialogs and toasts. The app has one and so has each sheet, since a modal covers all; the newest speaks. */
export function MessageHost(): ReactNode {
  const id = useId();
  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((other) => other !== id));
  }, [id]);
  if (useSignal(hosts).at(-1) !== id) return null;
  return (
    <>
      <CurrentToast />
      <CurrentDialog />
    </>
  );
}
