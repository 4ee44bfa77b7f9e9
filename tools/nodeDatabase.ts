import Sqlite from 'better-sqlite3';
import memoize from 'lodash/memoize';
import type { Database, SqlValue, Statement } from '../src/storage/database';

export interface NodeDatabase extends Database {
  close(): void;
}

// The driver binds every number as a float, which the app's other drivers do not.
const bind = (params: readonly SqlValue[] = []): (SqlValue | bigint)[] =>
  params.map(value => (Number.isSafeInteger(value) ? BigInt(value as number) : value));

/** The app's `Database` in Node, for tests, benchmarks and the inspector. */
export function openNodeDatabase(path = ':memory:', options?: Sqlite.Options): NodeDatabase {
  const sqlite = new Sqlite(path, options);
  const prepare = memoize((sql: string) => sqlite.prepare(sql));
  const run = (sql: string, params?: readonly SqlValue[]): unknown[] => {
    const statement = prepare(sql);
    if (statement.reader) return statement.all(bind(params));
    statement.run(bind(params));
    return [];
  };
  const runAll = sqlite.transaction((statements: readonly Statement[]) => {
    for (const { sql, params } of statements) run(sql, params);
  });
  return {
    all: async <Row>(sql: string, params?: readonly SqlValue[]) => run(sql, params) as Row[],
    transact: async statements => runAll(statements),
    close: () => void sqlite.close(),
  };
}
