import dayjs from 'dayjs';
import type { RecordKey, RecordKind, UserRecord } from '../domain/records';
import type { Database, SqlValue } from './database';
import type { Library, LibraryEvent } from './library';
import { migrate } from './migrations';
import { Commit } from './records/commit';
import { fromRow, type Row } from './records/rows';

const TOMBSTONE_DAYS = 30;

/** `writer` names the edits in version vectors, so no two open libraries may share it. */
export async function openLibrary(
  database: Database,
  writer: string,
  now: () => number = Date.now,
): Promise<Library> {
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

  /** One at a time, since each builds on what it has read. */
  function inTurn(gather: (commit: Commit) => Promise<void>): Promise<void> {
    const done = lastWrite.then(async () => {
      const commit = new Commit(database, writer, now());
      await gather(commit);
      const { statements, kinds, queued } = commit;
      if (statements.length > 0) await database.transact(statements);
      for (const kind of kinds) commits.set(kind, (commits.get(kind) ?? 0) + 1);
      if (kinds.size > 0) for (const listener of listeners) listener({ kinds, queued });
    });
    lastWrite = done.catch(() => undefined);
    return done;
  }

  async function load(commit: Commit, from: string, params?: SqlValue[]): Promise<RecordKey[]> {
    const keys = await database.all<RecordKey>(`SELECT kind, recordId AS id FROM ${from}`, params);
    await commit.load(keys);
    return keys;
  }

  return {
    database,
    select,
    revision: kinds => kinds.reduce((sum, kind) => sum + (commits.get(kind) ?? 0), 0),
    get: async (kind, id) => (await select(kind, 'WHERE id = ?', [id]))[0],
    async versions(keys) {
      const reading = new Commit(database, writer, now());
      await reading.load(keys);
      return keys.flatMap(key => reading.of(key).shown ?? []);
    },
    write: changes =>
      inTurn(async commit => {
        await commit.load(changes);
        for (const change of changes) await commit.edit(change);
      }),
    receive: (versions, { queue, alongside = [] }) =>
      inTurn(async commit => {
        await commit.load(versions);
        for (const version of versions) if (commit.merge(version) && queue) commit.queue(version);
        commit.statements.push(...alongside);
      }),
    settle: () =>
      inTurn(async commit => {
        for (const key of await load(commit, 'rival WHERE NOT settled')) await commit.settle(key);
      }),
    purge: () =>
      inTurn(async commit => {
        // A material's text is deleted only once the material itself has had its 30 days.
        const before = dayjs(now()).subtract(TOMBSTONE_DAYS, 'day').valueOf();
        for (const key of await load(
          commit,
          "tombstone WHERE since <= ? OR kind = 'materialText'",
          [before],
        )) {
          commit.purge(key);
        }
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
