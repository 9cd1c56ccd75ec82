import { z } from "zod";

import { timestampSchema } from "@/model/fields";
import { database } from "@/platform/database";
import type { Write } from "@/platform/database.types";

import { FORMAT_VERSION, NewerFormatError, parseJson } from "./format";
import { TABLE_NAMES, TABLES, type TableName } from "./tables";

/**
 * The shop's tables exist three times over: the shop in use, its safety copy, and room for an import to fill.
 * Swapping shops is one small write, of which shelf is which.
 */
export const SHELVES = ["a", "b", "c"] as const;

const shelfSchema = z.enum(SHELVES);
const count = z.number().int().nonnegative();

const rootSchema = z.object({
  live: shelfSchema,
  safetyCopy: z.object({ shelf: shelfSchema, takenAt: timestampSchema }).nullable(),
  /** Counts commits, so that a tab can tell when another has written. */
  revision: count,
  /** The rows that the last commit changed, or null for too many to name. */
  changed: z.array(z.tuple([z.enum(TABLE_NAMES), z.string()])).nullable(),
  /** The last commit that changed the shop's work, and the last such commit that a backup holds. */
  workRevision: count,
  backupRevision: count,
  /** Orders were wiped and their traces are not yet overwritten. */
  scrubDue: z.boolean(),
});

export type Shelf = z.infer<typeof shelfSchema>;
export type Root = z.infer<typeof rootSchema>;

export const EMPTY_ROOT: Root = {
  live: "a",
  safetyCopy: null,
  revision: 0,
  changed: null,
  workRevision: 0,
  backupRevision: 0,
  scrubDue: false,
};

export const hasNewWork = (root: Root): boolean => root.workRevision > root.backupRevision;

const ROOT = "root";

export function collectionOf(table: TableName, shelf: Shelf): string {
  return `${TABLES[table].home === "shop" ? shelf : "device"}/${table}`;
}

/** Every collection that holds records of this table. */
export function collectionsOf(table: TableName): string[] {
  return [...new Set(SHELVES.map((shelf) => collectionOf(table, shelf)))];
}

/** The records may all be whole, but nothing says which shelf is the shop. */
export class DamagedRootError extends Error {
  constructor() {
    super("The index of the shop's database is damaged.");
  }
}

export async function readRoot(): Promise<Root> {
  const stored = await database.read(ROOT, ROOT);
  if (!stored) return EMPTY_ROOT;
  if (stored.format > FORMAT_VERSION) throw new NewerFormatError("The shop on this device", stored.format);
  const root = rootSchema.safeParse(parseJson(stored.document));
  if (!root.success) throw new DamagedRootError();
  return root.data;
}

export function rootWrite(root: Root): Write {
  const row = { id: ROOT, format: FORMAT_VERSION, cells: "{}", document: JSON.stringify(root) };
  return { kind: "put", collection: ROOT, row };
}
