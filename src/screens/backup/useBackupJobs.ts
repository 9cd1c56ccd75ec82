import { useEffect, useRef, useState } from "react";

import { calendarDate } from "@/model/calendarDate";
import { fileName } from "@/model/fileName";
import { backupFiles } from "@/platform/backupFiles";
import type { LargeFile, NewBackupFile } from "@/platform/backupFiles.types";
import { nowIso } from "@/platform/ids";
import { exportBackup, markBackedUp, type ExportedBackup } from "@/store/backup/exportBackup";
import { importBackup, restoreSafetyCopy } from "@/store/backup/importBackup";
import type { Manifest, Report } from "@/store/backup/layout";
import { readBackup } from "@/store/backup/readBackup";
import { currentLock, useLock } from "@/store/lock";
import { getSettings } from "@/store/settings";

import { exportFailure, gapsIn, importFailure } from "./wording";

export interface Outcome {
  tone: "success" | "warning" | "danger";
  message: string;
  detail?: string;
}

interface Made {
  file: NewBackupFile;
  backup: ExportedBackup;
}

export type Step =
  | { name: "idle"; outcome?: Outcome }
  | { name: "working"; label: string; fraction?: number }
  /** A verified backup that is not known to have left the app. */
  | { name: "made"; made: Made }
  | { name: "checked"; file: LargeFile; manifest: Manifest };

export interface BackupJobs {
  step: Step;
  startExport(this: void): void;
  share(this: void, made: Made): void;
  confirmSaved(this: void, made: Made): void;
  chooseBackup(this: void): void;
  replaceShop(this: void, file: LargeFile): void;
  restore(this: void): void;
  /** Stops the running job, or leaves the present step. */
  cancel(this: void): void;
}

class Cancelled extends Error {}

const succeeded = (message: string, detail?: string): Step => ({
  name: "idle",
  outcome: { tone: "success", message, detail },
});

async function recorded({ backup }: Made): Promise<Step> {
  // A full device is when a backup matters most, and the file is good whether or not its date can be noted.
  const advice = await markBackedUp(backup).then(
    () => "Keep a copy somewhere other than this device.",
    () => "This device could not note the date, so it will go on reminding you. It may be out of space.",
  );
  const gaps = gapsIn(backup.manifest);
  return gaps
    ? { name: "idle", outcome: { tone: "warning", message: "Backup saved, with gaps.", detail: gaps } }
    : succeeded("Backup saved and verified.", advice);
}

async function shared(made: Made): Promise<Step> {
  const isSaved = currentLock().state === "unlocked" && (await made.file.share()) === "saved";
  return isSaved ? recorded(made) : { name: "made", made };
}

async function exported(report: Report): Promise<Step> {
  const file = backupFiles.create(
    fileName([getSettings().shopName || "hat-mockup", `backup ${calendarDate(nowIso())}`], "zip"),
  );
  try {
    return await shared({ file, backup: await exportBackup(file, report) });
  } catch (error) {
    file.discard();
    throw error;
  }
}

const exportFailed = (error: unknown): Outcome => ({ tone: "danger", message: exportFailure(error) });
const importFailed = (error: unknown): Outcome => ({
  tone: "danger",
  message: importFailure(error),
  detail: "Nothing in your shop was changed.",
});

/** Lives outside the PIN gate, so a job and a chosen file outlast a lock. Leaving the screen stops the job. */
export function useBackupJobs(): BackupJobs {
  const [step, setStep] = useState<Step>({ name: "idle" });
  const running = useRef<{ isCancelled: boolean } | null>(null);

  useEffect(
    () => () => {
      if (running.current) running.current.isCancelled = true;
    },
    [],
  );

  // A PIN reset wipes the orders, so no backup that was made or chosen before it may be left within reach.
  const hasNoPin = useLock().state === "unset";
  useEffect(() => {
    if (hasNoPin && running.current) running.current.isCancelled = true;
  }, [hasNoPin]);
  if (hasNoPin && step.name !== "idle") setStep({ name: "idle" });

  function run(
    label: string,
    failed: (error: unknown) => Outcome,
    work: (report: Report) => Promise<Step>,
  ): void {
    if (running.current) return;
    const job = { isCancelled: false };
    running.current = job;
    let shownPercent = -1;
    const report: Report = (fraction) => {
      if (job.isCancelled) throw new Cancelled();
      const percent = Math.floor(fraction * 100);
      if (percent !== shownPercent) setStep({ name: "working", label, fraction });
      shownPercent = percent;
    };
    setStep({ name: "working", label });
    void work(report)
      .catch((error: unknown): Step => ({
        name: "idle",
        outcome: error instanceof Cancelled ? undefined : failed(error),
      }))
      .then((next) => {
        running.current = null;
        setStep(job.isCancelled && next.name !== "idle" ? { name: "idle" } : next);
      });
  }

  return {
    step,
    startExport: () => run("Making and verifying the backup", exportFailed, exported),
    share: (made) => run("Sharing the backup", exportFailed, () => shared(made)),
    confirmSaved: (made) => run("Saving", exportFailed, () => recorded(made)),
    chooseBackup: () => {
      const check = (file: LargeFile): void =>
        run("Checking the backup", importFailed, async (report) => ({
          name: "checked",
          file,
          manifest: await readBackup(file, report),
        }));
      backupFiles.pick().then(
        (file) => file && check(file),
        (error: unknown) => setStep({ name: "idle", outcome: importFailed(error) }),
      );
    },
    replaceShop: (file) =>
      run("Importing the backup", importFailed, async (report) => {
        await importBackup(file, report);
        return succeeded("Backup imported.", "What was here before is kept as the safety copy.");
      }),
    restore: () =>
      run("Restoring the safety copy", importFailed, async () => {
        await restoreSafetyCopy();
        return succeeded("Safety copy restored.", "What it replaced is now the safety copy.");
      }),
    cancel() {
      if (running.current) running.current.isCancelled = true;
      else setStep({ name: "idle" });
    },
  };
}
