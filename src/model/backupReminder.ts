const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

export interface BackupStanding {
  hasOrders: boolean;
  /** There are changes that no backup holds. */
  hasNewWork: boolean;
  lastBackupAt: string | null;
  /** When the reminder was last put off. */
  putOffAt: string | null;
}

/** Due after the first order, and from then on a week after the last backup or "Later". */
export function isBackupDue(
  { hasOrders, hasNewWork, lastBackupAt, putOffAt }: BackupStanding,
  now: string,
): boolean {
  if (!hasNewWork || (!hasOrders && lastBackupAt === null)) return false;
  // A time far ahead comes from a wrong clock, and must not silence the reminder.
  const isRecent = (at: string | null): boolean =>
    at !== null && Math.abs(Date.parse(now) - Date.parse(at)) < WEEK_MS;
  return !isRecent(lastBackupAt) && !isRecent(putOffAt);
}
