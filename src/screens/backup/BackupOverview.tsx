import Download from "lucide-react-native/icons/download";
import Undo from "lucide-react-native/icons/undo-2";
import Upload from "lucide-react-native/icons/upload";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

import { database } from "@/platform/database";
import type { Counts } from "@/store/backup/shelves";
import { storeState, useMemory } from "@/store/memory";
import { hasNewWork, type Root } from "@/store/root";
import { useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { confirm } from "@/ui/dialogs";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { space } from "@/ui/tokens";

import type { BackupJobs, Outcome } from "./useBackupJobs";
import { useCounts } from "./useCounts";
import { counted, formatMoment } from "./wording";

function contents({ mockups = 0, patches = 0, orders = 0 }: Counts): string {
  return `${counted(mockups, "mockup")}, ${counted(patches, "patch", "patches")} and ${counted(orders, "order")}`;
}

function Part({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.part}>
      <Text variant="label" color="muted" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

function LastBackup({ root }: { root: Root }): ReactNode {
  const styles = useStyles();
  const at = useSetting("lastBackupAt");
  const since = hasNewWork(root) ? "Your shop has changed since then." : "It holds all of your saved work.";
  return (
    <View style={styles.standing} testID="backup-last">
      <Text variant="label" color="muted">
        Last backup
      </Text>
      <Text variant="title">{at ? formatMoment(at) : "None yet"}</Text>
      <Text color="muted">
        {at ? since : "Your shop is only on this device. If the device is lost, so is the shop."}
      </Text>
    </View>
  );
}

function EvictionWarning(): ReactNode {
  const [isKept, setKept] = useState(true);
  useEffect(() => {
    database.keepForGood().then(setKept, () => setKept(false));
  }, []);
  if (isKept) return null;
  return (
    <Notice message="This browser may clear your shop when space runs low. Back up often, or install the app from the browser's menu." />
  );
}

function SafetyCopy({
  copy,
  onRestore,
}: {
  copy: NonNullable<Root["safetyCopy"]>;
  onRestore(this: void): void;
}): ReactNode {
  const counts = useCounts(copy.shelf);
  const offerRestore = async (): Promise<void> => {
    const agreed = await confirm({
      title: "Restore the safety copy?",
      message: `Your shop goes back to how it was on ${formatMoment(copy.takenAt)}. What is here now becomes the safety copy, so you can switch back.`,
      confirmLabel: "Restore",
    });
    if (agreed) onRestore();
  };
  return (
    <Part title="Safety copy">
      <Text>
        Your shop as it was on {formatMoment(copy.takenAt)}, before it was replaced
        {counts ? `: ${contents(counts)}.` : "."}
      </Text>
      <Button
        icon={Undo}
        label="Restore safety copy"
        onPress={() => void offerRestore()}
        testID="backup-restore"
      />
    </Part>
  );
}

export function BackupOverview({ jobs, outcome }: { jobs: BackupJobs; outcome?: Outcome }): ReactNode {
  const root = useMemory(() => storeState().root);
  const counts = useCounts(root.live);
  return (
    <>
      {outcome && (
        <Notice tone={outcome.tone} message={outcome.message} testID="backup-outcome">
          {outcome.detail !== undefined && <Text variant="caption">{outcome.detail}</Text>}
        </Notice>
      )}
      <LastBackup root={root} />
      <Part title="Export">
        <Text>
          One zip file holds {counts ? contents(counts) : "your shop"}, with every logo and photo. Anyone who
          has the file can read your customers' details.
        </Text>
        <Button
          kind="primary"
          icon={Upload}
          label="Export backup"
          onPress={jobs.startExport}
          testID="backup-export"
        />
      </Part>
      <Part title="Import">
        <Text>Bring a shop onto this device. You see what the backup holds before anything is replaced.</Text>
        <Button icon={Download} label="Import backup" onPress={jobs.chooseBackup} testID="backup-import" />
      </Part>
      {root.safetyCopy && <SafetyCopy copy={root.safetyCopy} onRestore={jobs.restore} />}
      <EvictionWarning />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  standing: { gap: space.xs },
  part: { gap: space.sm, paddingTop: space.lg, borderTopWidth: 1, borderTopColor: colors.rule },
}));
