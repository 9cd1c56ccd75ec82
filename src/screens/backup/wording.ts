import { counted } from "@/components/shopWords";
import { BackupRefusal, type Manifest } from "@/store/backup/layout";
import { isStorageFull, reasonOf } from "@/store/commit";
import { NewerFormatError } from "@/store/format";

/** What the device had already lost when the backup was made, or null if nothing. */
export function gapsIn({ unreadableRecords, missingImages }: Manifest): string | null {
  const gaps = [
    unreadableRecords > 0 &&
      `${counted(unreadableRecords, "damaged record is", "damaged records are")} set apart in the file and will not be imported.`,
    missingImages.length > 0 &&
      `${counted(missingImages.length, "image was", "images were")} already lost or damaged on the device, and could not be included.`,
  ];
  return gaps.filter(Boolean).join(" ") || null;
}

export function exportFailure(error: unknown): string {
  return isStorageFull(error)
    ? "Storage is full, so no backup was made. Free some space on this device and try again."
    : `No backup was made. ${reasonOf(error)}`;
}

export function importFailure(error: unknown): string {
  if (error instanceof BackupRefusal || error instanceof NewerFormatError) return error.message;
  return isStorageFull(error)
    ? "Storage is full. Free some space on this device and try again."
    : `That did not work. ${reasonOf(error)}`;
}
