import { dequal } from "dequal";
import { useEffect, useState } from "react";

import { database } from "@/platform/database";
import type { StoredDocument } from "@/platform/database.types";
import { imagesInUse } from "@/platform/imageNames";

import { fromStored, fromStoredOrNull, imagesOf } from "./format";
import { listedRow, listedRows, loadList } from "./lists";
import { memory, storeState, useMemory } from "./memory";
import { failStore, whenOpen } from "./open";
import { collectionOf } from "./root";
import type { RecordOf, RowOf, TableName } from "./tables";

async function liveCollection(table: TableName): Promise<string> {
  await whenOpen();
  return collectionOf(table, storeState().root.live);
}

/** An opened record may live on in the editor after its row is gone, so the sweep must spare its images. */
function holdImages(stored: StoredDocument): StoredDocument {
  for (const name of imagesOf(stored)) imagesInUse.add(name);
  return stored;
}

async function readStored(table: TableName, id: string): Promise<StoredDocument | null> {
  const stored = await database.read(await liveCollection(table), id);
  return stored && holdImages(stored);
}

/** The whole record, or null if there is none. Rejects, with a message to show, if it is damaged. */
export async function readRecord<Name extends TableName>(
  table: Name,
  id: string,
): Promise<RecordOf<Name> | null> {
  const stored = await readStored(table, id);
  return stored && fromStored(table, stored);
}

/** As `readRecord`, for work that goes on without a damaged record. A device that fails to read still rejects. */
export async function readIntactRecord<Name extends TableName>(
  table: Name,
  id: string,
): Promise<RecordOf<Name> | null> {
  const stored = await readStored(table, id);
  return stored && fromStoredOrNull(table, stored);
}

/** The ids that start with `${parentId}/`, in order, each with its record unless that is damaged. */
export async function readChildren<Name extends TableName>(
  table: Name,
  parentId: string,
): Promise<{ id: string; record: RecordOf<Name> | null }[]> {
  const range = { after: `${parentId}/`, before: `${parentId}0`, limit: 1000 };
  const page = await database.readDocuments(await liveCollection(table), range);
  return page.map((stored) => ({ id: stored.id, record: fromStoredOrNull(table, holdImages(stored)) }));
}

/** A table's list cells, in the order of its `sortKey`. */
export async function readRows<Name extends TableName>(table: Name): Promise<readonly RowOf<Name>[]> {
  await whenOpen();
  return loadList(table);
}

/** As `readRows`, live, and undefined while loading. A row stays the same object until it changes. */
export function useRows<Name extends TableName>(table: Name): readonly RowOf<Name>[] | undefined {
  const rows = useMemory(() => listedRows(table));
  useEffect(() => {
    if (!rows) readRows(table).catch(failStore);
  }, [table, rows]);
  return rows;
}

/** One record's list cells, live: undefined while loading, and null if there is no such record. */
export function useRow<Name extends TableName>(
  table: Name,
  id: string | null,
): RowOf<Name> | null | undefined {
  const row = useMemory(() => (id === null ? null : listedRows(table) && (listedRow(table, id) ?? null)));
  useEffect(() => {
    if (row === undefined) readRows(table).catch(failStore);
  }, [table, row]);
  return row;
}

/** The whole record, live: undefined while loading, and null if there is none or it cannot be read. */
export function useRecord<Name extends TableName>(
  table: Name,
  id: string | null,
): RecordOf<Name> | null | undefined {
  // A row that is not in memory has no revision of its own, so any commit may have changed it.
  const revision = useMemory(
    () => memory.getCell(table, id ?? "", "revision") ?? -storeState().root.revision,
  );
  const [read, setRead] = useState<{ id: string; record: RecordOf<Name> | null }>();
  useEffect(() => {
    if (id === null) return;
    let isWanted = true;
    const show = (record: RecordOf<Name> | null): void => {
      if (!isWanted) return;
      setRead((shown) => (shown?.id === id && dequal(shown.record, record) ? shown : { id, record }));
    };
    readIntactRecord(table, id).then(show, failStore);
    return () => {
      isWanted = false;
    };
  }, [table, id, revision]);
  if (id === null) return null;
  return read?.id === id ? read.record : undefined;
}
