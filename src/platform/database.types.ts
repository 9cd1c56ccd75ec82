/** A record as the device holds it. `cells` and `document` are JSON, written in format version `format`. */
export interface StoredRow {
  id: string;
  format: number;
  cells: string;
  document: string;
}

export type StoredCells = Omit<StoredRow, "document">;
export type StoredDocument = Omit<StoredRow, "cells">;

export type Write =
  | { kind: "put"; collection: string; row: StoredRow }
  | { kind: "remove"; collection: string; id: string }
  | { kind: "clear"; collection: string };

/** The first `limit` rows whose ids lie strictly between `after` and `before`, in id order. */
export interface IdRange {
  after: string;
  before?: string;
  limit: number;
}

/** Named collections of rows. Calls finish in the order they were made, and a read never sees half a write. */
export interface Database {
  /** Opens the database, or opens it afresh. `onWriteElsewhere` hears of writes by another browser tab. */
  open(onWriteElsewhere: () => void): Promise<void>;
  read(collection: string, id: string): Promise<StoredRow | null>;
  readCells(collection: string, range: IdRange): Promise<StoredCells[]>;
  readDocuments(collection: string, range: IdRange): Promise<StoredDocument[]>;
  count(collection: string): Promise<number>;
  /** One transaction, which is on the disk when this resolves. */
  write(writes: readonly Write[]): Promise<void>;
  /** Overwrites what removed rows left behind in the database's files, as far as the platform allows. */
  scrub(): Promise<void>;
  /** Runs `task` while no other tab is running one. */
  exclusively<T>(task: () => Promise<T>): Promise<T>;
  isOpenElsewhere(): Promise<boolean>;
  /**
   * Changes to the device's other store, images and all, which starts out empty. The one that is left stays untouched,
   * so a database that will not open can be set aside and tried again later. Call `open` afterward.
   */
  switchToOther(): void;
  hasOther(): boolean;
  deleteOther(): Promise<void>;
  /** Asks the system not to evict the data when space runs low, and tells whether it agreed. */
  keepForGood(): Promise<boolean>;
}
