import { database } from "@/platform/database";
import type { Write } from "@/platform/database.types";
import { collectionOf, SHELVES, type Root, type Shelf } from "@/store/root";
import { SHOP_TABLES, type TableName } from "@/store/tables";

export type Counts = Partial<Record<TableName, number>>;

export async function countRecords(shelf: Shelf): Promise<Counts> {
  const counts: Counts = {};
  for (const table of SHOP_TABLES) counts[table] = await database.count(collectionOf(table, shelf));
  return counts;
}

export function sumOf(counts: Counts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

export function spareShelf({ live, safetyCopy }: Root): Shelf {
  return SHELVES.find((shelf) => shelf !== live && shelf !== safetyCopy?.shelf) as Shelf;
}

export function clearShelf(shelf: Shelf): Write[] {
  return SHOP_TABLES.map((table) => ({ kind: "clear", collection: collectionOf(table, shelf) }));
}
