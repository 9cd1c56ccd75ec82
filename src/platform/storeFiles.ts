import { Directory, File, Paths } from "expo-file-system";

const FIRST = { database: "shop.db", images: "images" };
const SECOND = { database: "shop-2.db", images: "images-2" };

// An iOS update moves the documents folder, so its path is never kept.
const secondInUse = (): File => new File(Paths.document, "second-store-in-use");

/** The names of the store in use and of the other one, which exists only once a store has been set aside. */
export function storeNames(): Record<"used" | "other", typeof FIRST> {
  return secondInUse().exists ? { used: SECOND, other: FIRST } : { used: FIRST, other: SECOND };
}

export function switchStores(): void {
  const marker = secondInUse();
  if (marker.exists) marker.delete();
  else marker.create();
}

/** What the other store has on the disk. The database is last, so that a delete that stops half way is seen to remain. */
export function otherStoreFiles(): (File | Directory)[] {
  const { database, images } = storeNames().other;
  return [
    new Directory(Paths.document, images),
    ...["-wal", "-shm", ""].map((suffix) => new File(Paths.document, "SQLite", database + suffix)),
  ].filter((entry) => entry.exists);
}
