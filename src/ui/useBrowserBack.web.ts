import { useEffect, useEffectEvent } from "react";

import type { UseBrowserBack } from "./useBrowserBack.types";

// The history has an entry for each open screen or sheet, all at one address, so no link leads into a shop's records.
// Entries that are left over when something closes by its own button serve the next to open.

const open: (() => void)[] = [];
const entriesBehind = (): number => (history.state as { behind?: number } | null)?.behind ?? 0;
let behind = entriesBehind();

addEventListener("popstate", () => {
  const before = behind;
  behind = entriesBehind();
  if (behind >= before) return;
  const close = open.at(-1);
  if (close) close();
  else history.go(-1 - behind);
});

export const useBrowserBack: UseBrowserBack = (onBack) => {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    const close = (): void => goBack();
    open.push(close);
    while (behind < open.length) history.pushState({ behind: ++behind }, "");
    return () => void open.splice(open.indexOf(close), 1);
  }, []);
};
