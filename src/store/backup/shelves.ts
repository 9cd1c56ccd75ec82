import { database } from "@/platform/database";
import type { Write } from "@/platform/database.types";
import { FORMAT_VERSION } from "@/store/format";
import { collectionOf, SHELVES, type Root, type Shelf } from "@/store/root";
import { SHOP_TABLES, type TableName } from "@/store/tables";

export type Counts = Partial<Record<TableName, number>>;

export async function countRecords(shelf: Shelf): Promise<Counts> {
  const counts = await Promise.all(SHOP_TABLES.map((table) => database.count(collectionOf(table, shelf))));
  return Object.fromEntries(SHOP_TABLES.map((table, index) => [table, counts[index]]));
}

export function sumOf(counts: Counts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

export function spareShelf({ live, safetyCopy }: Root): Shelf {
  return SHELVES.find((shelf) => shelf !== live && shelf !== safetyCopy?.shelf) as Shelf;
}

const FILLING = "filling";

/** Marks a shelf as half an import, which may be cleared, or takes the mark off. No other shelf is ever tidied away. */
export function markFilling(shelf: Shelf, isOn: boolean): Write {
  return isOn
    ? {
        kind: "put",
        collection: FILLING,
        row: { id: shelf, format: FORMAT_VERSION, cells: "{}", document: "{}" },
      }
    : { kind: "remove", collection: FILLING, id: shelf };
}

export async function isFilling(shelf: Shelf): Promise<boolean> {
  return (await database.read(FILLING, shelf)) !== null;
}

/** The shelves that hold a whole shop. */
export async function filledShelves(): Promise<Shelf[]> {
  const holdsShop = async (shelf: Shelf): Promise<boolean> =>
    sumOf(await countRecords(shelf)) > 0 && !(await isFilling(shelf));
  const verdicts = await Promise.all(SHELVES.map(holdsShop));
  return SHELVES.filter((_, index) => verdicts[index]);
}

export function clearShelf(shelf: Shelf): Write[] {
  const tables = SHOP_TABLES.map((table): Write => ({
    kind: "clear",
    collection: collectionOf(table, shelf),
  }));
  return [...tables, markFilling(shelf, false)];
}
