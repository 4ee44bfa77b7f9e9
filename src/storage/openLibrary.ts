import type { RecordKind, UserRecord } from '../domain/records';
import type { Database, SqlValue, Statement } from './database';
import type { Change, Library, LibraryEvent } from './library';
import { migrate } from './migrations';
import { composed, fromRow, storeStatement, type Row } from './records/rows';
import { relinkStatements } from './records/verseLinks';
import { reindexStatements } from './search/recordIndex';

type Stored = UserRecord<RecordKind>;

const live = (record?: Stored): Stored | undefined => (record?.deleted ? undefined : record);

function nextVersion(change: Change, before: Stored | undefined, writer: string): Stored | null {
  if (!('fields' in change) && !live(before)) return null;
  const fields = 'fields' in change ? change.fields : 'patch' in change ? change.patch : {};
  return {
    ...before,
    ...composed(fields),
    id: change.id,
    deleted: 'deleted' in change,
    // A wrong clock must not make an edit older than the version that it replaces.
    updatedAt: Math.max(Date.now(), (before?.updatedAt ?? 0) + 1),
    vector: { ...before?.vector, [writer]: (before?.vector[writer] ?? 0) + 1 },
  } as Stored;
}

/** `writer` names this device in the records' version vectors. */
export async function openLibrary(database: Database, writer: string): Promise<Library> {
  await migrate(database);
  const listeners = new Set<(event: LibraryEvent) => void>();
  const commits = new Map<RecordKind, number>();
  let lastWrite: Promise<unknown> = Promise.resolve();

  async function select<Kind extends RecordKind>(
    kind: Kind,
    where = '',
    params?: readonly SqlValue[],
  ): Promise<UserRecord<Kind>[]> {
    const sql = `SELECT * FROM (SELECT * FROM ${kind} WHERE deleted = 0) AS ${kind} ${where}`;
    return (await database.all<Row>(sql, params)).map(row => fromRow<Kind>(row));
  }

  async function stored({ kind, id }: Change): Promise<Stored | undefined> {
    const [row] = await database.all<Row>(`SELECT * FROM ${kind} WHERE id = ?`, [id]);
    return row && fromRow(row);
  }

  async function commit(changes: readonly Change[]): Promise<void> {
    const storedVersions = await Promise.all(changes.map(stored));
    const written = new Map<string, Stored>();
    const statements = changes.flatMap((change, index): Statement[] => {
      const { kind, id } = change;
      const before = written.get(kind + id) ?? storedVersions[index];
      const after = nextVersion(change, before, writer);
      if (!after) return [];
      written.set(kind + id, after);
      return [
        storeStatement(kind, after),
        ...relinkStatements(kind, after),
        ...reindexStatements(kind, id, live(before), live(after)),
        { sql: 'INSERT OR IGNORE INTO sync_queue VALUES (?, ?)', params: [kind, id] },
      ];
    });
    await database.transact(statements);
    const kinds = new Set(changes.map(change => change.kind));
    for (const kind of kinds) commits.set(kind, (commits.get(kind) ?? 0) + 1);
    for (const listener of listeners) listener({ kinds });
  }

  return {
    database,
    select,
    revision: kinds => kinds.reduce((sum, kind) => sum + (commits.get(kind) ?? 0), 0),
    get: async (kind, id) => (await select(kind, 'WHERE id = ?', [id]))[0],
    write(changes) {
      const done = lastWrite.then(() => commit(changes));
      lastWrite = done.catch(() => undefined);
      return done;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
