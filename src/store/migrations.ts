import type { TableName } from "./tables";

export type Migration = (table: TableName, record: unknown) => unknown;

/** The first entry takes a record from format 1 to format 2, and so on. Each needs a case in format.test.ts. */
export const MIGRATIONS: readonly Migration[] = [];
