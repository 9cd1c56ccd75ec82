import { fromByteArray } from "base64-js";

const PNG_FIRST_BYTE = 0x89;

/** Of a PNG or a JPEG. */
export const imageDataUri = (bytes: Uint8Array): string =>
  `data:image/${bytes[0] === PNG_FIRST_BYTE ? "png" : "jpeg"};base64,${fromByteArray(bytes)}`;
