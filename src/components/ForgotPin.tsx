import type { ReactNode } from "react";

import { database } from "@/platform/database";
import { resetPinByWiping } from "@/store/lock";
import { readRows } from "@/store/records";
import { getSettings } from "@/store/settings";
import { Button } from "@/ui/Button";
import { prompt } from "@/ui/dialogs";
import { toast, toastError } from "@/ui/toast";
import { useTask } from "@/ui/useTask";

import { formatCount } from "./shopWords";

const WORD = "ERASE";

async function warning(): Promise<string> {
  const count = (await readRows("orders")).length;
  return [
    `A forgotten PIN can be reset only by erasing ${count > 1 ? `all ${formatCount(count)} orders` : "every order"} on this device, with payments and approvals. Mockups and patches stay.`,
    database.hasOther() && "The shop that was set aside is deleted whole.",
    getSettings().lastBackupAt
      ? "Only a backup file can bring orders back. Files that you have already saved or sent are not erased."
      : "There is no backup to bring them back from.",
  ]
    .filter(Boolean)
    .join(" ");
}

/** Anyone holding the phone can get here, so two stray taps must not be enough. */
async function offerWipe(): Promise<void> {
  const typed = await prompt({
    title: "Erase all orders and reset the PIN?",
    message: await warning(),
    label: `Type ${WORD} to confirm`,
    initial: "",
    confirmLabel: "Erase all orders",
    danger: true,
  });
  if (typed === null) return;
  if (typed.toUpperCase() !== WORD) return toastError(`Nothing was erased. Type ${WORD} to confirm.`);
  await resetPinByWiping();
  toast("Orders erased");
}

export function ForgotPin({ label }: { label: string }): ReactNode {
  const { busy, run } = useTask();
  return <Button kind="plain" label={label} busy={busy} onPress={() => run(offerWipe)} testID="pin-forgot" />;
}
