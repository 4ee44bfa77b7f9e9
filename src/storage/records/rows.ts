import mapValues from 'lodash/mapValues';
import type { RecordKind, UserRecord, Version } from '../../domain/records';
import { cleanHtml } from '../../domain/richText';
import type { SqlValue, Statement } from '../database';

export type Row = Record<string, SqlValue>;

const JSON_COLUMNS = new Set(['verseIds', 'tagIds', 'items', 'wholeChapter', 'vector']);

export function fromRow<Kind extends RecordKind>(row: Row): UserRecord<Kind> {
  const record: Record<string, unknown> = { ...row, deleted: row.deleted === 1 };
  for (const column of JSON_COLUMNS) {
    if (column in row) record[column] = JSON.parse(String(row[column]));
  }
  return record as unknown as UserRecord<Kind>;
}

/** Every string within a value, as NFC. */
function composed<Value>(value: Value): Value {
  if (typeof value === 'string') return value.normalize('NFC') as Value;
  if (Array.isArray(value)) return value.map(composed) as Value;
  return value && typeof value === 'object' ? (mapValues(value, composed) as Value) : value;
}

/** A version as it is stored, whether it was written here or received. */
export function cleaned(version: Version): Version {
  const stored = composed(version);
  return 'bodyHtml' in stored ? { ...stored, bodyHtml: cleanHtml(stored.bodyHtml) } : stored;
}

export function storeStatement({ kind, ...record }: Version): Statement {
  const columns = Object.entries({ ...record, deleted: Number(record.deleted) });
  return {
    sql: `INSERT OR REPLACE INTO ${kind} (${columns.map(([name]) => name).join(', ')})
          VALUES (${columns.map(() => '?').join(', ')})`,
    params: columns.map(([name, value]) =>
      JSON_COLUMNS.has(name) ? JSON.stringify(value) : (value as SqlValue),
    ),
  };
}
