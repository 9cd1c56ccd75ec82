/** A file that may be far larger than memory, read a piece at a time. */
export interface LargeFile {
  sizeBytes: number;
  /** Gives fewer bytes than asked for at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface GrowingFile {
  append(bytes: Uint8Array): Promise<void>;
  /** What has been appended so far. */
  contents(): LargeFile;
}

export interface NewBackupFile extends GrowingFile {
  /** A download is known to be saved. A phone's share sheet does not say whether it was dismissed. */
  share(): Promise<"saved" | "unknown">;
  discard(): void;
}

export interface BackupFiles {
  create(name: string): NewBackupFile;
  /** Null when the user picks nothing. */
  pick(): Promise<LargeFile | null>;
}
