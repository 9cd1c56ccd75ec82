import { share } from "@/platform/share";
import type { OutgoingFile } from "@/platform/share.types";
import { currentLock } from "@/store/lock";

/** A file that is finished after the orders have locked is dropped, or its share sheet would open over the gate. */
export async function shareWhileUnlocked(file: OutgoingFile): Promise<void> {
  if (currentLock().state === "unlocked") await share.file(file);
}
