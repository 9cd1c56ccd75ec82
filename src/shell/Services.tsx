import { type ReactNode, useEffect } from "react";
import { AppState } from "react-native";

import { keepOfflineCopy } from "@/components/offlineCopy";
import { reportError, setCrashReports } from "@/platform/crash";
import { onConnect } from "@/platform/network";
import { flushOutbox } from "@/store/outbox";
import { useSetting } from "@/store/settings";

/** A server that was down tells nobody when it is back. */
const RETRY_EVERY_MS = 5 * 60 * 1000;

function useOutboxRetries(): void {
  useEffect(() => {
    const retry = (): void => void flushOutbox().catch(reportError);
    retry();
    const stopListening = onConnect(retry);
    const foreground = AppState.addEventListener("change", (state) => state === "active" && retry());
    const timer = setInterval(retry, RETRY_EVERY_MS);
    return () => {
      stopListening();
      foreground.remove();
      clearInterval(timer);
    };
  }, []);
}

/** Everything that touches the network. It draws nothing, and needs the store open. */
export function Services(): ReactNode {
  const crashReports = useSetting("crashReports");
  useEffect(() => void setCrashReports(crashReports).catch(console.warn), [crashReports]);
  useOutboxRetries();
  useEffect(keepOfflineCopy, []);
  return null;
}
