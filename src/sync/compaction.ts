import dayjs from 'dayjs';
import type { Library } from '../storage/library';
import {
  forgetBatches,
  knownBatches,
  markReplaced,
  recordsLastIn,
  redundantBatches,
  type KnownBatch,
} from '../storage/queries/ledger';
import type { CloudStore } from './cloudStore';
import { upload } from './upload';

/** Two tiers, so that a day's edits do not send a half-full file again each time. */
const TINY = { below: 0.03, mostFiles: 10 };
const PART_FULL = { below: 0.5, mostFiles: 6 };

async function worthRewriting(library: Library, batches: KnownBatch[]): Promise<KnownBatch[]> {
  const tiny = batches.filter(batch => batch.fullness < TINY.below);
  const partFull = batches.filter(batch => batch.fullness < PART_FULL.below);
  if (partFull.length - tiny.length > PART_FULL.mostFiles) {
    const redundant = await redundantBatches(library.database);
    return batches.filter(b => b.stale || partFull.includes(b) || redundant.has(b.id));
  }
  return batches.filter(b => b.stale || (tiny.length > TINY.mostFiles && tiny.includes(b)));
}

/**
 * Keeps the cloud to few files, and free of purged text. Only files that this device has applied
 * are replaced, and they go only once their records are up again.
 */
export async function compact(library: Library, store: CloudStore, now: number): Promise<void> {
  const { database } = library;
  const current = (await knownBatches(database)).filter(batch => batch.replacedAt === null);
  const chosen = (await worthRewriting(library, current)).map(batch => batch.id);
  if (chosen.length > 0) {
    await upload(library, store, await recordsLastIn(database, chosen));
    await markReplaced(database, chosen, now);
  }
  const uploadedBy = dayjs(now).subtract(store.uploadDays, 'day').valueOf();
  const due = (await knownBatches(database)).filter(b => (b.replacedAt ?? Infinity) <= uploadedBy);
  if (due.length === 0) return;
  for (const { name } of due) await store.remove(name);
  await forgetBatches(
    database,
    due.map(batch => batch.id),
  );
}
