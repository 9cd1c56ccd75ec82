import FileCheck from "lucide-react-native/icons/file-check";
import Share from "lucide-react-native/icons/share";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { HelpButton } from "@/components/HelpButton";
import { PinGate } from "@/components/PinGate";
import type { ScreenProps } from "@/components/routes";
import { useLock } from "@/store/lock";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Progress } from "@/ui/Progress";
import { Screen } from "@/ui/Screen";

import { BackupOverview } from "./BackupOverview";
import { ImportPreview } from "./ImportPreview";
import { useBackupJobs, type BackupJobs } from "./useBackupJobs";

function CurrentStep({ jobs, onBack }: { jobs: BackupJobs; onBack(this: void): void }): ReactNode {
  const { step, cancel } = jobs;
  const frame = { title: "Backup", onBack: cancel, actions: <HelpButton article="backup" /> };
  switch (step.name) {
    case "idle":
      return (
        <Screen {...frame} onBack={onBack} scroll padded>
          <BackupOverview jobs={jobs} outcome={step.outcome} />
        </Screen>
      );
    case "working":
      return (
        <Screen {...frame} footer={<Button label="Cancel" onPress={cancel} testID="backup-cancel" />}>
          <Progress label={step.label} fraction={step.fraction} />
        </Screen>
      );
    case "made":
      return (
        <Screen {...frame}>
          <EmptyState
            icon={FileCheck}
            title="Did you save the backup?"
            message="It is made and verified, but it only protects you once it is somewhere else, such as your email or a drive."
          >
            <Button
              kind="primary"
              label="Yes, it is saved"
              onPress={() => jobs.confirmSaved(step.made)}
              testID="backup-saved"
            />
            <Button
              icon={Share}
              label="Save or send it"
              onPress={() => jobs.share(step.made)}
              testID="backup-share"
            />
          </EmptyState>
        </Screen>
      );
    case "checked": {
      const footer = (
        <>
          <Button
            kind="primary"
            label="Replace my shop with this backup"
            onPress={() => jobs.replaceShop(step.file)}
            testID="backup-replace"
          />
          <Button kind="plain" label="Cancel" onPress={cancel} testID="backup-cancel" />
        </>
      );
      return (
        <Screen {...frame} title="Import backup" scroll padded footer={footer}>
          <ImportPreview manifest={step.manifest} />
        </Screen>
      );
    }
  }
}

export default function BackupScreen({ navigation, route }: ScreenProps<"Backup">): ReactNode {
  const jobs = useBackupJobs();
  const isUnlocked = useLock().state === "unlocked";
  const { startExport, step } = jobs;

  const exportsNow = isUnlocked && route.params?.exportNow === true;
  useEffect(() => {
    if (!exportsNow) return;
    navigation.setParams({ exportNow: false });
    startExport();
  }, [exportsNow, navigation, startExport]);

  const outcome = step.name === "idle" ? step.outcome : undefined;
  useEffect(() => {
    if (outcome) AccessibilityInfo.announceForAccessibility(outcome.message);
  }, [outcome]);

  return (
    <PinGate title="Backup">
      <CurrentStep jobs={jobs} onBack={() => navigation.goBack()} />
    </PinGate>
  );
}
