import DatabaseZap from "lucide-react-native/icons/database-zap";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Wrench from "lucide-react-native/icons/wrench";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { contentsText, momentText } from "@/components/shopWords";
import { database } from "@/platform/database";
import { isStorageFull, reasonOf } from "@/store/commit";
import { NewerFormatError } from "@/store/format";
import { openStore } from "@/store/open";
import { findShops, repairRoot, switchStores, type FoundShop } from "@/store/recovery";
import { DamagedRootError } from "@/store/root";
import { Button } from "@/ui/Button";
import { choose, confirm } from "@/ui/dialogs";
import { EmptyState } from "@/ui/EmptyState";
import { MessageHost } from "@/ui/MessageHost";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { toast } from "@/ui/toast";
import { space } from "@/ui/tokens";
import { useTask } from "@/ui/useTask";

/** What to do about a failure that leaves the shop whole, or null if the database may be damaged. */
function cureFor(error: unknown): string | null {
  if (error instanceof NewerFormatError) return "Update the app, and it will all be there.";
  return isStorageFull(error) ? "Storage is full. Free some space on this device and try again." : null;
}

function labelOf({ counts, changedAt }: FoundShop): string {
  return contentsText(counts) + (changedAt && `, changed ${momentText(changedAt)}`);
}

async function repair(): Promise<void> {
  const shops = await findShops();
  const shelf =
    shops.length < 2
      ? shops[0]?.shelf
      : await choose({
          title: "Which is your shop?",
          message: "The other is kept as the safety copy, and you can switch to it from Backup in Settings.",
          choices: shops.map((shop) => ({
            value: shop.shelf,
            label: labelOf(shop),
          })),
        });
  if (shelf === null) return;
  await repairRoot(shelf);
  toast("Your shop is repaired");
}

async function setAside(): Promise<void> {
  const hasOther = database.hasOther();
  const agreed = await confirm({
    title: "Set this shop aside?",
    message: hasOther
      ? "It stays on this device untouched, and the app opens the other shop that is here."
      : "It stays on this device untouched, and the app opens empty so that you can import a backup. You can try this one again later, from Backup in Settings.",
    confirmLabel: "Set it aside",
  });
  if (!agreed) return;
  await switchStores();
  if (!hasOther) toast("Import your backup from Backup in Settings");
}

/** Stands in for the whole app after a failed load, so that nothing can be saved over what was not read. */
export function RecoveryScreen({ error }: { error: unknown }): ReactNode {
  const { busy, run } = useTask();
  const cure = cureFor(error);
  const isRepairable = error instanceof DamagedRootError;
  const advice = isRepairable
    ? "Your records are still here, and a repair deletes none of them."
    : "Try again, or restart this device. Do not remove the app or clear its data.";
  const mainAction = isRepairable
    ? { icon: Wrench, label: "Repair", testID: "recovery-repair", onPress: () => run(repair) }
    : {
        icon: RotateCw,
        label: "Try again",
        testID: "recovery-retry",
        onPress: () => run(openStore),
      };
  return (
    <>
      <Screen title="Hat Mockup" testID="recovery">
        <EmptyState
          icon={DatabaseZap}
          title="Your shop did not open"
          message={`Nothing has been changed. ${cure ?? advice}`}
        >
          <View style={styles.actions}>
            <Button kind="primary" busy={busy} {...mainAction} />
            {cure === null && (
              <Button
                label={database.hasOther() ? "Open the other shop" : "Start from a backup"}
                disabled={busy}
                onPress={() => run(setAside)}
                testID="recovery-set-aside"
              />
            )}
            <Text variant="caption" color="muted" centered selectable role="alert">
              {reasonOf(error)}
            </Text>
          </View>
        </EmptyState>
      </Screen>
      <MessageHost />
    </>
  );
}

const styles = StyleSheet.create({ actions: { width: "100%", maxWidth: 320, gap: space.md } });
