import type { z } from "zod";

import type { StoredDocument, StoredRow } from "@/platform/database.types";

import { MIGRATIONS } from "./migrations";
import { TABLES, type RecordOf, type TableName } from "./tables";

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export class NewerFormatError extends Error {
  constructor(subject: string, format: number) {
    super(
      `${subject} was made by a newer version of Hat Mockup (format ${format}; this version reads up to ` +
        `${FORMAT_VERSION}). Update the app to open it.`,
    );
  }
}

export class UnreadableRecordError extends Error {
  constructor(
    table: TableName,
    readonly reason: string,
  ) {
    super(`This ${TABLES[table].noun} is not valid (${reason}).`);
  }
}

function describeIssue({ path, code, message }: z.core.$ZodIssue): string {
  const field = path.join(".");
  if (code === "invalid_format" && field.endsWith("Uri"))
    return `${field} names a path outside the app's store`;
  return field ? `${field}: ${message}` : message;
}

export const describeError = ({ issues }: z.ZodError): string =>
  issues.slice(0, 3).map(describeIssue).join("; ");

/** The one way in, for the database, drafts and backups alike: refuse a newer format, migrate, validate. */
export function admit<Name extends TableName>(table: Name, format: number, value: unknown): RecordOf<Name> {
  if (format > FORMAT_VERSION) throw new NewerFormatError(`This ${TABLES[table].noun}`, format);
  const current = MIGRATIONS.slice(format - 1).reduce((record, migrate) => migrate(table, record), value);
  const result = TABLES[table].schema.safeParse(current);
  if (result.success) return result.data;
  throw new UnreadableRecordError(table, describeError(result.error));
}

/** Undefined for text that is not JSON, which every schema then refuses. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function fromStored<Name extends TableName>(table: Name, stored: StoredDocument): RecordOf<Name> {
  const record = admit(table, stored.format, parseJson(stored.document));
  if (record.id !== stored.id) throw new UnreadableRecordError(table, "it is filed under another id");
  return record;
}

/** For passes over many records, where one that is unreadable must not hide the rest. */
export function fromStoredOrNull<Name extends TableName>(
  table: Name,
  stored: StoredDocument,
): RecordOf<Name> | null {
  try {
    return fromStored(table, stored);
  } catch {
    return null;
  }
}

export function toStored<Name extends TableName>(table: Name, record: RecordOf<Name>): StoredRow {
  const { cells, sortKey } = TABLES[table];
  return {
    id: record.id,
    format: FORMAT_VERSION,
    cells: JSON.stringify({ ...cells(record), sortKey: sortKey?.(record) ?? "" }),
    document: JSON.stringify(record),
  };
}

/**
 * The images that a record of any table names. It reads the JSON text, so a new table or field needs no code here,
 * and a record that no longer validates still keeps its images.
 */
export function imagesOf({ document }: Pick<StoredDocument, "document">): string[] {
  return (document.match(/:"[0-9a-f]{64}\.(?:png|jpg)"/g) ?? []).map((match) => match.slice(2, -1));
}
