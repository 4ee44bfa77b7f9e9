import { RECORD_KINDS, type RecordKey, type Version } from '../../domain/records';
import { spellVector } from '../../domain/versions';
import { LISTED, type Database, type Statement } from '../database';

// The ledger: which cloud files this device has applied, and which versions each of them holds.

export interface KnownBatch {
  id: number;
  name: string;
  fullness: number;
  /** 1 if it holds the content of a purged record. */
  stale: number;
  replacedAt: number | null;
}

export interface SyncMemory {
  account: string | null;
  lastSyncAt: number | null;
}

const EVERY_RECORD = RECORD_KINDS.map(kind => `SELECT '${kind}' AS kind, id FROM ${kind}`).join(
  ' UNION ALL ',
);
/** A deleted material's text is kept for 30 days, but goes to no cloud or backup meanwhile. */
const HIDDEN_TEXT = `(SELECT id FROM materialText
  WHERE deleted = 0 AND materialId IN (SELECT id FROM material WHERE deleted = 1))`;
/** Versions are ordered as `winsOver` orders them. */
const heldElsewhere = (comparison: '>' | '>=', others: string): string =>
  `EXISTS (SELECT 1 FROM batch_record AS other
   WHERE other.recordId = held.recordId AND other.kind = held.kind
   AND (other.updatedAt, other.vector) ${comparison} (held.updatedAt, held.vector) AND ${others})`;

export const everyRecord = (database: Database): Promise<RecordKey[]> =>
  database.all(`SELECT * FROM (${EVERY_RECORD}) WHERE id NOT IN ${HIDDEN_TEXT}`);

export const knownBatches = (database: Database): Promise<KnownBatch[]> =>
  database.all('SELECT * FROM batch');

export async function readSyncMemory(database: Database): Promise<SyncMemory> {
  const [memory] = await database.all<SyncMemory>('SELECT account, lastSyncAt FROM sync_state');
  return memory ?? { account: null, lastSyncAt: null };
}

export const noteSyncTime = (database: Database, time: number): Promise<void> =>
  database.transact([{ sql: 'UPDATE sync_state SET lastSyncAt = ?', params: [time] }]);

/** Starts afresh with a cloud: all of its files are to be read, and every record sent. */
export const adoptAccount = (database: Database, account: string): Promise<void> =>
  database.transact([
    { sql: 'DELETE FROM batch' },
    { sql: 'DELETE FROM batch_record' },
    { sql: `INSERT OR IGNORE INTO sync_queue ${EVERY_RECORD}` },
    { sql: 'UPDATE sync_state SET account = ?, lastSyncAt = NULL', params: [account] },
  ]);

export function noteBatch(name: string, fullness: number, held: readonly Version[]): Statement[] {
  const rows = held.map(v => [v.kind, v.id, v.updatedAt, spellVector(v.vector), +v.deleted]);
  const columns = [0, 1, 2, 3, 4].map(index => `json_extract(value, '$[${index}]')`).join();
  return [
    { sql: 'INSERT INTO batch (name, fullness, stale) VALUES (?, ?, 0)', params: [name, fullness] },
    {
      sql: `REPLACE INTO batch_record
            SELECT (SELECT id FROM batch WHERE name = ?), ${columns} FROM json_each(?)`,
      params: [name, JSON.stringify(rows)],
    },
  ];
}

/** Absence never means deletion: whatever only these files held is sent again. */
export function forgetBatches(database: Database, ids: readonly number[]): Promise<void> {
  const gone = JSON.stringify(ids);
  return database.transact([
    {
      sql: `INSERT OR IGNORE INTO sync_queue SELECT kind, recordId FROM batch_record AS held
            WHERE batch IN ${LISTED} AND NOT ${heldElsewhere('>=', `other.batch NOT IN ${LISTED}`)}`,
      params: [gone, gone],
    },
    { sql: `DELETE FROM batch_record WHERE batch IN ${LISTED}`, params: [gone] },
    { sql: `DELETE FROM batch WHERE id IN ${LISTED}`, params: [gone] },
  ]);
}

/** An edit moves its record to a new `turn`, so sending the old one does not unqueue it. */
export const queuedRecords = (database: Database): Promise<(RecordKey & { turn: number })[]> =>
  database.all(
    `SELECT rowid AS turn, kind, recordId AS id FROM sync_queue
     WHERE recordId NOT IN ${HIDDEN_TEXT} ORDER BY kind = 'materialText', rowid`,
  );

export const unqueue = (turns: readonly number[]): Statement => ({
  sql: `DELETE FROM sync_queue WHERE rowid IN ${LISTED}`,
  params: [JSON.stringify(turns)],
});

/** The files of which at least half is also in other files, or newer there. */
export async function redundantBatches(database: Database): Promise<Set<number>> {
  const current = 'IN (SELECT id FROM batch WHERE replacedAt IS NULL)';
  const others = `other.batch <> held.batch AND other.batch ${current}`;
  const rows = await database.all<{ batch: number }>(
    `SELECT batch FROM batch_record AS held GROUP BY batch
     HAVING avg(${heldElsewhere('>=', others)}) >= 0.5`,
  );
  return new Set(rows.map(row => row.batch));
}

/** The records whose latest version is in one of these files. */
export const recordsLastIn = (database: Database, ids: readonly number[]): Promise<RecordKey[]> =>
  database.all(
    `SELECT DISTINCT kind, recordId AS id FROM batch_record AS held
     WHERE batch IN ${LISTED} AND NOT ${heldElsewhere('>', 'TRUE')} ORDER BY kind`,
    [JSON.stringify(ids)],
  );

export const markReplaced = (
  database: Database,
  ids: readonly number[],
  time: number,
): Promise<void> =>
  database.transact([
    {
      sql: `UPDATE batch SET replacedAt = ? WHERE id IN ${LISTED}`,
      params: [time, JSON.stringify(ids)],
    },
  ]);
