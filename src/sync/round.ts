import chunk from 'lodash/chunk';
import zip from 'lodash/zip';
import type { Library } from '../storage/library';
import {
  adoptAccount,
  forgetBatches,
  knownBatches,
  noteBatch,
  queuedRecords,
  readSyncMemory,
} from '../storage/queries/ledger';
import { BatchError, fullness, isBatchName, parseCloudFile } from './batch';
import { CloudError, type CloudFile, type CloudStore } from './cloudStore';
import { compact } from './compaction';
import { upload } from './upload';

const DOWNLOADS_AT_ONCE = 4;

/** The cloud is not the one that this device last synced with. */
export class OtherAccountError extends Error {
  constructor(readonly account: string) {
    super('otherAccount');
  }
}

/** Files that could not be read, by name. They stay in the cloud, and a round leaves these alone. */
export type Unreadable = Map<string, 'damaged' | 'newer'>;

async function checkAccount(library: Library, store: CloudStore): Promise<void> {
  const status = await store.status();
  if ('problem' in status) throw new CloudError(status.problem);
  const [present = ''] = status.accounts;
  const { account } = await readSyncMemory(library.database);
  if (account === null) await adoptAccount(library.database, present);
  else if (!status.accounts.includes(account)) throw new OtherAccountError(present);
}

/** One file that the cloud will not give holds up no other. */
const download = (store: CloudStore, name: string, unreadable: Unreadable) =>
  store.get(name).catch((error: unknown) => {
    if (!(error instanceof CloudError) || error.problem !== 'refused') throw error;
    return void unreadable.set(name, 'damaged');
  });

async function apply(library: Library, file: CloudFile, unreadable: Unreadable): Promise<void> {
  try {
    const versions = parseCloudFile(file);
    const alongside = noteBatch(file.name, fullness(file.text.length, versions.length), versions);
    await library.receive(versions, { queue: false, alongside });
  } catch (error) {
    if (!(error instanceof BatchError)) throw error;
    unreadable.set(file.name, error.problem === 'newer' ? 'newer' : 'damaged');
  }
}

async function pull(library: Library, store: CloudStore, unreadable: Unreadable): Promise<void> {
  const known = new Map((await knownBatches(library.database)).map(({ name, id }) => [name, id]));
  const { fresh, gone } = await store.list(new Set(known.keys()));
  for (const name of unreadable.keys()) if (!fresh.includes(name)) unreadable.delete(name);
  const wanted = fresh.filter(name => isBatchName(name) && !unreadable.has(name));
  for (const names of chunk(wanted, DOWNLOADS_AT_ONCE)) {
    const texts = await Promise.all(names.map(name => download(store, name, unreadable)));
    for (const [name = '', text] of zip(names, texts)) {
      if (text !== undefined) await apply(library, { name, text }, unreadable);
    }
  }
  await library.settle();
  const goneIds = gone.flatMap(name => known.get(name) ?? []);
  if (goneIds.length > 0) await forgetBatches(library.database, goneIds);
}

/** One exchange with the cloud. It may stop at any step, and the next one goes on from there. */
export async function syncRound(
  library: Library,
  store: CloudStore,
  unreadable: Unreadable,
  now: number,
): Promise<void> {
  await checkAccount(library, store);
  await pull(library, store, unreadable);
  await upload(library, store, await queuedRecords(library.database));
  await library.purge();
  await compact(library, store, now);
}
