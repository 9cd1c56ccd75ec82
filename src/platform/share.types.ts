export interface OutgoingFile {
  name: string;
  bytes: Uint8Array;
  mimeType: string;
}

/** Opens the share sheet, or downloads in a desktop browser. Closing the sheet is not an error. */
export interface Share {
  /** What the button should say. */
  verb: "Share" | "Download";
  file(file: OutgoingFile): Promise<void>;
  files(files: OutgoingFile[], message: string): Promise<void>;
}
