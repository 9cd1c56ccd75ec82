import { database } from "@/platform/database";
import type { StoredCells } from "@/platform/database.types";

import { FORMAT_VERSION, fromStoredOrNull, parseJson, toStored } from "./format";
import { announce, memory, storeState } from "./memory";
import { collectionOf } from "./root";
import { forEachPage } from "./slices";
import type { RowOf, TableName } from "./tables";

const PAGE_ROWS = 400;

interface Listed {
  id: string;
  sortKey: string;
}

/** A table's rows as objects that stay the same until they change. `sorted` exists once all are in. */
interface List {
  byId: Map<string, Listed>;
  sorted?: readonly Listed[];
  loading?: Promise<void>;
}

const lists = new Map<string, List>();

function listOf(table: string): List {
  const list = lists.get(table) ?? { byId: new Map() };
  lists.set(table, list);
  return list;
}

function compare(a: Listed, b: Listed): number {
  if (a.sortKey !== b.sortKey) return a.sortKey > b.sortKey ? -1 : 1;
  return a.id === b.id ? 0 : a.id < b.id ? -1 : 1;
}

function placeOf(sorted: readonly Listed[], row: Listed): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (compare(sorted[middle] as Listed, row) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

// A change moves one row within its list; nothing is parsed or sorted again.
memory.addCellListener(null, null, "cells", (_store, table, id, _cell, cells) => {
  const list = listOf(table);
  const before = list.byId.get(id);
  const after = typeof cells === "string" ? { ...(JSON.parse(cells) as Listed), id } : undefined;
  if (after) list.byId.set(id, after);
  else list.byId.delete(id);
  if (!list.sorted) return;
  const sorted = list.sorted.slice();
  if (before) sorted.splice(placeOf(sorted, before), 1);
  if (after) sorted.splice(placeOf(sorted, after), 0, after);
  list.sorted = sorted;
});

/** Shows the screens a row that the device holds, or with null that it holds none. */
export function showRow(table: TableName, id: string, cells: string | null): void {
  if (cells === null) memory.delRow(table, id);
  else memory.setRow(table, id, { cells, revision: storeState().root.revision });
}

function isUsable({ format, cells }: StoredCells): boolean {
  return (
    format === FORMAT_VERSION && typeof (parseJson(cells) as Partial<Listed> | null)?.sortKey === "string"
  );
}

/** Reads one row again. Cells that are damaged or of an older format are worked out from the record. */
export async function refreshRow(table: TableName, id: string): Promise<void> {
  const stored = await database.read(collectionOf(table, storeState().root.live), id);
  if (stored && isUsable(stored)) return showRow(table, id, stored.cells);
  const record = stored && fromStoredOrNull(table, stored);
  showRow(table, id, record && toStored(table, record).cells);
}

async function readList(table: TableName, list: List): Promise<void> {
  const collection = collectionOf(table, storeState().root.live);
  await forEachPage(
    PAGE_ROWS,
    async (range) => (lists.get(table) === list ? database.readCells(collection, range) : []),
    async (page) => {
      if (lists.get(table) !== list) return;
      const unusable: string[] = [];
      memory.transaction(() => {
        for (const row of page) {
          if (isUsable(row)) showRow(table, row.id, row.cells);
          else unusable.push(row.id);
        }
      });
      for (const id of unusable) await refreshRow(table, id);
    },
  );
  list.sorted = [...list.byId.values()].sort(compare);
  announce();
}

/** Loads a table's list cells unless they are in already. */
export async function loadList<Name extends TableName>(table: Name): Promise<readonly RowOf<Name>[]> {
  const list = listOf(table);
  list.loading ??= readList(table, list).catch((error: unknown) => {
    list.loading = undefined;
    throw error;
  });
  await list.loading;
  // The list is dropped, and so loaded again, when the shop is swapped meanwhile.
  return listedRows(table) ?? loadList(table);
}

export function listedRows<Name extends TableName>(table: Name): readonly RowOf<Name>[] | undefined {
  return lists.get(table)?.sorted as readonly RowOf<Name>[] | undefined;
}

export function listedRow<Name extends TableName>(table: Name, id: string): RowOf<Name> | undefined {
  return lists.get(table)?.byId.get(id) as RowOf<Name> | undefined;
}

/** Forgets these tables. Each loads again when it is next asked for. */
export function dropLists(tables: readonly TableName[]): void {
  memory.transaction(() => {
    for (const table of tables) {
      lists.delete(table);
      memory.delTable(table);
    }
    announce();
  });
}
