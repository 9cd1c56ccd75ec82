import { MAX_TITLE_LENGTH } from "@/model/mockup";
import { images } from "@/platform/images";

import { commit, put } from "./commit";
import { readRecord } from "./records";
import { TABLES, type RecordOf } from "./tables";

const JPEG_FIRST_BYTE = 0xff;
const COPY_SUFFIX = " copy";

export function storeThumbnail(bytes: Uint8Array): Promise<string> {
  return images.put(bytes, bytes[0] === JPEG_FIRST_BYTE ? "jpg" : "png");
}

export function nameOfCopy(name: string): string {
  const kept = name.slice(0, MAX_TITLE_LENGTH - COPY_SUFFIX.length).replace(/[\uD800-\uDBFF]$/, "");
  return name === "" ? "" : kept + COPY_SUFFIX;
}

/** Saves what `derive` makes of a stored mockup or patch. With a new id, that is a copy. */
export async function saveDerived<Name extends "mockups" | "patches">(
  table: Name,
  id: string,
  derive: (stored: RecordOf<Name>) => RecordOf<Name>,
): Promise<RecordOf<Name>> {
  let derived!: RecordOf<Name>;
  await commit(async () => {
    const stored = await readRecord(table, id);
    if (!stored) throw new Error(`The ${TABLES[table].noun} has been deleted.`);
    derived = derive(stored);
    return [put(table, derived)];
  });
  return derived;
}
