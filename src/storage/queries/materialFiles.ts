import type { Material, RecordKey } from '../../domain/records';
import type { Database } from '../database';

// `material_file` never syncs: it says which originals are on this device.

export interface WaitingFile extends Pick<Material, 'id' | 'fileType'> {
  localPath: string;
  /** Extractions that began and never ended. */
  attempts: number;
}

export const noteFile = (database: Database, id: string, localPath: string): Promise<void> =>
  database.transact([
    { sql: 'INSERT INTO material_file VALUES (?, ?, 0)', params: [id, localPath] },
  ]);

export const forgetFile = (database: Database, localPath: string): Promise<void> =>
  database.transact([
    { sql: 'DELETE FROM material_file WHERE localPath = ?', params: [localPath] },
  ]);

export const setAttempts = (database: Database, id: string, attempts: number): Promise<void> =>
  database.transact([
    { sql: 'UPDATE material_file SET attempts = ? WHERE materialId = ?', params: [attempts, id] },
  ]);

export async function nextWaitingFile(database: Database): Promise<WaitingFile | undefined> {
  const [next] = await database.all<WaitingFile>(
    `SELECT id, fileType, localPath, attempts FROM material_file JOIN material ON id = materialId
     WHERE deleted = 0 AND extractStatus IN ('pending', 'extracting') ORDER BY material_file.rowid`,
  );
  return next;
}

export async function filesOf(
  database: Database,
  materials: 'live' | 'deleted',
): Promise<string[]> {
  const rows = await database.all<{ localPath: string }>(
    'SELECT localPath FROM material_file JOIN material ON id = materialId WHERE deleted = ?',
    [Number(materials === 'deleted')],
  );
  return rows.map(row => row.localPath);
}

/** The text and the links of purged materials. */
export const leftovers = (database: Database): Promise<RecordKey[]> =>
  database.all(
    ['materialText', 'materialLink']
      .map(
        kind => `SELECT '${kind}' AS kind, id FROM ${kind} WHERE deleted = 0 AND materialId IN
          (SELECT id FROM material WHERE deleted = 1 AND id NOT IN (SELECT recordId FROM tombstone))`,
      )
      .join(' UNION ALL '),
  );
