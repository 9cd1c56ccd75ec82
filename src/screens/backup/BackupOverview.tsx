import Download from "lucide-react-native/icons/download";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Undo from "lucide-react-native/icons/undo-2";
import Upload from "lucide-react-native/icons/upload";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

import { contentsText, momentText } from "@/components/shopWords";
import { database } from "@/platform/database";
import { deleteSafetyCopy } from "@/store/backup/importBackup";
import { storeState, useMemory } from "@/store/memory";
import { switchStores } from "@/store/recovery";
import { hasNewWork, type Root } from "@/store/root";
import { useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { confirm } from "@/ui/dialogs";
import { Icon } from "@/ui/Icon";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { radius, space } from "@/ui/tokens";
import { useTask } from "@/ui/useTask";

import type { BackupJobs, Outcome } from "./useBackupJobs";
import { useCounts } from "./useCounts";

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
  const isSafe = at !== null && !hasNewWork(root);
  const since = isSafe ? "It holds all of your saved work." : "Your shop has changed since then.";
  return (
    <View style={styles.standing} testID="backup-last">
      <View style={[styles.badge, isSafe && styles.safe]}>
        <Icon glyph={isSafe ? ShieldCheck : ShieldAlert} color={isSafe ? "success" : "warning"} size={28} />
      </View>
      <View style={styles.words}>
        <Text variant="label" color="muted">
          Last backup
        </Text>
        <Text variant="title">{at ? momentText(at) : "None yet"}</Text>
        <Text color="muted">
          {at ? since : "Your shop is only on this device. If the device is lost, so is the shop."}
        </Text>
      </View>
    </View>
  );
}

function DeleteButton({ what, onDelete }: { what: string; onDelete(this: void): Promise<void> }): ReactNode {
  const { busy, run } = useTask();
  async function offer(): Promise<void> {
    const message = "The shop that you are using stays as it is. This can't be undone.";
    if (await confirm({ title: `Delete the ${what}?`, message, confirmLabel: "Delete", danger: true }))
      await onDelete();
  }
  return <Button kind="plain" label={`Delete ${what}`} busy={busy} onPress={() => run(offer)} />;
}

function SetAsideShop(): ReactNode {
  const [isThere, setThere] = useState(() => database.hasOther());
  const { busy, run } = useTask();
  async function offerSwitch(): Promise<void> {
    const agreed = await confirm({
      title: "Open the set-aside shop?",
      message: "The shop that you are using is set aside in its place, untouched, and you can switch back.",
      confirmLabel: "Open it",
    });
    if (agreed) await switchStores();
  }
  if (!isThere) return null;
  return (
    <Part title="Set-aside shop">
      <Text>Another shop is kept on this device, from when one did not open. Backups leave it out.</Text>
      <Button
        label="Open set-aside shop"
        busy={busy}
        onPress={() => run(offerSwitch)}
        testID="backup-other"
      />
      <DeleteButton
        what="set-aside shop"
        onDelete={() => database.deleteOther().then(() => setThere(false))}
      />
    </Part>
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
      message: `Your shop goes back to how it was on ${momentText(copy.takenAt)}. What is here now becomes the safety copy, so you can switch back.`,
      confirmLabel: "Restore",
    });
    if (agreed) onRestore();
  };
  return (
    <Part title="Safety copy">
      <Text>
        Your shop as it was on {momentText(copy.takenAt)}, before it was replaced
        {counts ? `: ${contentsText(counts)}.` : "."}
      </Text>
      <Button
        icon={Undo}
        label="Restore safety copy"
        onPress={() => void offerRestore()}
        testID="backup-restore"
      />
      <DeleteButton what="safety copy" onDelete={deleteSafetyCopy} />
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
          One zip file holds your shop{counts && ` (${contentsText(counts)})`} with every logo and photo.
          Anyone who has the file can read your customers' details.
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
      <SetAsideShop />
      <EvictionWarning />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  standing: { flexDirection: "row", alignItems: "flex-start", gap: space.md },
  badge: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.warningWash },
  safe: { backgroundColor: colors.successWash },
  words: { flex: 1, gap: 2 },
  part: { gap: space.sm, paddingTop: space.lg, borderTopWidth: 1, borderTopColor: colors.rule },
}));
