import { useMemo } from "react";

import { hatLabel } from "@/catalog/hats";
import { MATERIAL_LABELS } from "@/model/patch";
import { fold } from "@/model/searchText";
import { formatSize } from "@/model/units";
import { useRows } from "@/store/records";
import { useSetting } from "@/store/settings";
import type { RowOf } from "@/store/tables";

/** A saved mockup or patch, in the words that a list shows. */
export interface Entry {
  id: string;
  /** As it is stored, and so perhaps empty. */
  name: string;
  title: string;
  customer: string | null;
  detail: string;
  thumbnailUri: string | null;
  updatedAt: string;
}

/** A row stays the same object until it changes, so one save costs a list of thousands one new entry. */
function onceEach<Key extends object, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new WeakMap<Key, Value>();
  return (key) => {
    if (!made.has(key)) made.set(key, make(key));
    return made.get(key)!;
  };
}

const mockupEntry = onceEach((row: RowOf<"mockups">): Entry => ({
  id: row.id,
  name: row.title,
  title: row.title || "Untitled mockup",
  customer: row.customerName,
  detail: hatLabel(row),
  thumbnailUri: row.thumbnailUri,
  updatedAt: row.updatedAt,
}));

export function useMockupEntries(): Entry[] | undefined {
  const rows = useRows("mockups");
  return useMemo(() => rows?.map(mockupEntry), [rows]);
}

export function usePatchEntries(): Entry[] | undefined {
  const rows = useRows("patches");
  const units = useSetting("units");
  return useMemo(
    () =>
      rows?.map(({ id, name, material, widthIn, heightIn, thumbnailUri, updatedAt }) => ({
        id,
        name,
        title: name || "Untitled patch",
        customer: null,
        detail: `${MATERIAL_LABELS[material]}, ${formatSize(widthIn, heightIn, units)}`,
        thumbnailUri,
        updatedAt,
      })),
    [rows, units],
  );
}

const wordsIn = onceEach(({ title, customer, detail }: Entry) =>
  fold(`${title} ${customer ?? ""} ${detail}`),
);

/** The entries that hold every word of the query, whatever its case and accents. */
export function matching(entries: Entry[], query: string): Entry[] {
  const words = fold(query).match(/[^\s,]+/g);
  return words ? entries.filter((entry) => words.every((word) => wordsIn(entry).includes(word))) : entries;
}
