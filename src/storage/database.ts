/** No blobs: binding one crashes the phone's SQLite library. */
export type SqlValue = string | number | null;

/** Exactly one statement, written for SQLite 3.39, with `?` for every value. */
export interface Statement {
  sql: string;
  params?: readonly SqlValue[];
}

/** The values of a JSON array, bound as one parameter: `id IN ${LISTED}`. */
export const LISTED = '(SELECT value FROM json_each(?))';

/** One SQLite file. Calls run in the order made, so a read never sees half a transaction. */
export interface Database {
  all<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  /** Runs the statements as one transaction, and resolves after its commit. */
  transact(statements: readonly Statement[]): Promise<void>;
}
