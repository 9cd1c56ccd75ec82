import CloudOff from "lucide-react-native/icons/cloud-off";
import { type ReactNode, useState } from "react";

import { HelpSheet } from "@/components/HelpButton";
import { offlineState } from "@/components/offlineCopy";
import type { OfflineState } from "@/platform/webApp.types";
import { ListRow } from "@/ui/ListRow";
import { useSignal } from "@/ui/signal";

const WORDS: Record<OfflineState, string> = {
  downloading: "Downloading every hat and font…",
  ready: "Ready. Every hat and font is on this device",
  interrupted: "The download stopped. It resumes when you reconnect or reopen the app",
  unavailable: "Not available here, so the app needs a connection to open",
};

export function OfflineRow(): ReactNode {
  const state = useSignal(offlineState);
  const [explaining, setExplaining] = useState(false);
  return (
    state && (
      <>
        <ListRow
          icon={CloudOff}
          title="Offline use"
          detail={WORDS[state]}
          onPress={() => setExplaining(true)}
          testID="settings-offline"
        />
        {explaining && <HelpSheet article="installing" onClose={() => setExplaining(false)} />}
      </>
    )
  );
}
