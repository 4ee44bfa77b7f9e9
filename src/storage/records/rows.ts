import mapValues from 'lodash/mapValues';
import type { RecordKind, UserRecord } from '../../domain/records';
import type { SqlValue, Statement } from '../database';

export type Row = Record<string, SqlValue>;

const JSON_COLUMNS = new Set(['verseIds', 'tagIds', 'items', 'wholeChapter', 'vector']);

export function fromRow<Kind extends RecordKind>(row: Row): UserRecord<Kind> {
  const fields = mapValues(row, (value, column): unknown =>
    JSON_COLUMNS.has(column) ? JSON.parse(String(value)) : value,
  );
  return { ...fields, deleted: row.deleted === 1 } as UserRecord<Kind>;
}

/** Every string within a value, as NFC. */
export function composed<Value>(value: Value): Value {
  if (typeof value === 'string') return value.normalize('NFC') as Value;
  if (Array.isArray(value)) return value.map(composed) as Value;
  return value && typeof value === 'object' ? (mapValues(value, composed) as Value) : value;
}

export function storeStatement(kind: RecordKind, record: UserRecord<RecordKind>): Statement {
  const columns = Object.entries({ ...record, deleted: Number(record.deleted) });
  return {
    sql: `INSERT OR REPLACE INTO ${kind} (${columns.map(([name]) => name).join(', ')})
          VALUES (${columns.map(() => '?').join(', ')})`,
    params: columns.map(([name, value]) =>
      JSON_COLUMNS.has(name) ? JSON.stringify(value) : (value as SqlValue),
    ),
  };
}
