import chunk from 'lodash/chunk';
import type { Library } from '../storage/library';
import { everyRecord } from '../storage/queries/ledger';
import { batchPieces, encodeVersion, parseBatch } from './batch';
import { READ_AT_ONCE } from './upload';

export const MAX_BACKUP_BYTES = 500 * 1024 * 1024;
const RESTORED_AT_ONCE = 500;

/** Everything but the imported files, as the pieces of one batch. */
export async function makeBackup(library: Library): Promise<string[]> {
  await library.settle();
  const lines: string[] = [];
  for (const keys of chunk(await everyRecord(library.database), READ_AT_ONCE)) {
    lines.push(...(await library.versions(keys)).map(encodeVersion));
  }
  return batchPieces(lines);
}

/** Merges as sync does, once the whole file has proved sound. Restoring twice changes nothing. */
export async function restoreBackup(
  library: Library,
  text: string,
  onProgress?: (shareDone: number) => void,
): Promise<void> {
  const parts = chunk(parseBatch(text), RESTORED_AT_ONCE);
  for (const [index, versions] of parts.entries()) {
    onProgress?.(index / parts.length);
    await library.receive(versions, { queue: true });
  }
  await library.settle();
}
