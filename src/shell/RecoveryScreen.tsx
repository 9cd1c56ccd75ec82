import DatabaseZap from "lucide-react-native/icons/database-zap";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { isStorageFull, reasonOf } from "@/store/commit";
import { NewerFormatError } from "@/store/format";
import { openStore } from "@/store/open";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { useTask } from "@/ui/useTask";

function adviceFor(error: unknown): string {
  if (error instanceof NewerFormatError) return "Update the app, and it will all be there.";
  if (isStorageFull(error)) return "Storage is full. Free some space on this device and try again.";
  return "Try again, or restart this device. Do not remove the app or clear its data unless you have a backup to import.";
}

/** Stands in for the whole app after a failed load, so that nothing can be saved over what was not read. */
export function RecoveryScreen({ error }: { error: unknown }): ReactNode {
  const { busy, run } = useTask();
  return (
    <Screen title="Hat Mockup" testID="recovery">
      <EmptyState
        icon={DatabaseZap}
        title="Your shop did not open"
        message={`Nothing has been changed. ${adviceFor(error)}`}
      >
        <Button
          kind="primary"
          icon={RotateCw}
          label="Try again"
          busy={busy}
          onPress={() => run(() => openStore().catch(() => undefined))}
          testID="recovery-retry"
        />
        <Text variant="caption" color="muted" centered selectable role="alert" style={styles.reason}>
          {reasonOf(error)}
        </Text>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ reason: { maxWidth: 340 } });
