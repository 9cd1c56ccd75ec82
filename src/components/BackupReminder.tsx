import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { isBackupDue } from "@/model/backupReminder";
import { DEFAULT_SETTINGS } from "@/model/settings";
import { nowIso } from "@/platform/ids";
import { saveErrorMessage } from "@/store/commit";
import { storeState, useMemory } from "@/store/memory";
import { hasNewWork } from "@/store/root";
import { updateSettings, useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { toastError } from "@/ui/toast";
import { space } from "@/ui/tokens";

function putOff(): void {
  updateSettings({ backupPutOffAt: nowIso() }).catch((error: unknown) => toastError(saveErrorMessage(error)));
}

/** Shows nothing unless a backup is due. It names no order, so it may stand outside the PIN gate. */
export function BackupReminder(): ReactNode {
  const navigation = useNavigation();
  // A tab stays mounted for days, so the date is looked at again whenever it comes into view.
  useIsFocused();
  const standing = {
    hasOrders: useSetting("nextOrderNumber") > DEFAULT_SETTINGS.nextOrderNumber,
    hasNewWork: useMemory(() => hasNewWork(storeState().root)),
    lastBackupAt: useSetting("lastBackupAt"),
    putOffAt: useSetting("backupPutOffAt"),
  };
  if (!isBackupDue(standing, nowIso())) return null;
  const message = standing.lastBackupAt
    ? "Your last backup is over a week old, and newer work is only on this device."
    : "Your shop is only on this device. Back it up in case the device is lost.";
  return (
    <View style={styles.frame}>
      <Notice tone="warning" message={message} testID="backup-reminder">
        <View style={styles.buttons}>
          <Button
            label="Back up now"
            onPress={() => navigation.navigate("Backup", { exportNow: true })}
            testID="backup-now"
          />
          <Button kind="plain" label="Later" onPress={putOff} testID="backup-later" />
        </View>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
