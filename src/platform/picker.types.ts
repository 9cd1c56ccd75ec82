export interface UprightImage {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export interface PickedImage {
  name: string;
  /** Known before anything is read, so that an oversized file is refused at once. */
  sizeBytes: number;
  read(): Promise<Uint8Array>;
  /**
   * Has the device decode the file, HEIC too where it can, and write it again upright, within `maxSidePx` and with
   * none of its metadata.
   */
  convert(format: "png" | "jpg", maxSidePx: number): Promise<UprightImage>;
  /** Deletes the copy that the picker made, which still has its location data. The user's own file stays. */
  discard(): void;
}

export type ImageSource = "camera" | "gallery" | "files";

export interface Picker {
  /** Null when the user cancels. In a browser, call it straight from a tap. */
  image(source: ImageSource): Promise<PickedImage | null>;
}

export class PermissionDeniedError extends Error {
  constructor(readonly source: ImageSource) {
    super(`Hat Mockup is not allowed to use the ${source === "camera" ? "camera" : "photo library"}.`);
  }
}

export const PHOTO_QUALITY = 0.92;

export const unreadableImage = (cause: unknown): Error =>
  new Error("This file is damaged, or is not a picture that this device can open. Try a JPEG or PNG.", {
    cause,
  });
