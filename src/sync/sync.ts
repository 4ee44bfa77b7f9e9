import debounce from 'lodash/debounce';
import { observable, type Observable } from '../domain/observable';
import type { Library } from '../storage/library';
import { adoptAccount, noteSyncTime, readSyncMemory } from '../storage/queries/ledger';
import {
  CLOUD_PROBLEMS,
  CloudError,
  type Cloud,
  type CloudProblem,
  type CloudStore,
} from './cloudStore';
import { OtherAccountError, syncRound, type Unreadable } from './round';

const AFTER_EDIT_MS = 5000;
const POLL_MS = 20_000;
const BACKOFF_MS = { first: 5000, longest: 600_000 };
/** A file that the system was still copying looks damaged, so such files are tried again. */
const REREAD_MS = 600_000;

export interface SyncState {
  status: 'idle' | 'syncing' | 'offline' | 'error' | 'disabled';
  lastSyncAt: number | null;
  problem?: CloudProblem | 'damaged' | 'newer' | 'otherAccount';
  lastError?: string;
  cloud?: Cloud['id'];
}

export interface Sync {
  state: Observable<SyncState>;
  /** Syncs at once, whatever the back-off. */
  now(): Promise<void>;
  use(cloud: Cloud | undefined): Promise<void>;
  /** The user's yes to sending everything to a different account. */
  acceptAccount(): Promise<void>;
  /** Polls run only in the foreground. */
  setForeground(active: boolean): void;
  setOnline(connected: boolean): void;
}

type Outcome = Pick<SyncState, 'status' | 'problem' | 'lastError'>;

function outcomeOf(error: unknown): Outcome {
  if (error instanceof OtherAccountError) return { status: 'disabled', problem: 'otherAccount' };
  const problem = error instanceof CloudError ? error.problem : 'refused';
  const lastError = error instanceof Error ? error.message : String(error);
  return { status: CLOUD_PROBLEMS[problem], problem, lastError };
}

/** Decides when rounds run, one at a time, and tells how the last one went. */
export async function createSync(library: Library): Promise<Sync> {
  const { lastSyncAt } = await readSyncMemory(library.database);
  const state = observable<SyncState>({ status: 'disabled', problem: 'signedOut', lastSyncAt });
  const unreadable: Unreadable = new Map();
  let cloud: Cloud | undefined;
  let otherAccount: string | undefined;
  let [failures, rereadAt, foreground, online] = [0, 0, true, true];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRound = Promise.resolve();
  let waitingRound: Promise<void> | undefined;

  const tell = (outcome: Outcome, time = state.get().lastSyncAt): void =>
    state.set({ ...outcome, lastSyncAt: time, cloud: cloud?.id });

  async function exchange(store: CloudStore): Promise<void> {
    if (Date.now() >= rereadAt) {
      unreadable.clear();
      rereadAt = Date.now() + REREAD_MS;
    }
    await syncRound(library, store, unreadable, Date.now());
    // A synced folder takes files without a network, but they have not left the device.
    if (!online && store.uploadDays > 0) throw new CloudError('offline');
    await noteSyncTime(library.database, Date.now());
    const [[name, problem] = []] = unreadable;
    tell(problem ? { status: 'error', problem, lastError: name } : { status: 'idle' }, Date.now());
  }

  async function round(quiet: boolean): Promise<void> {
    clearTimeout(timer);
    if (!cloud) return tell({ status: 'disabled', problem: 'signedOut' });
    if (!quiet) tell({ status: 'syncing' });
    try {
      await exchange(cloud.store);
      failures = 0;
    } catch (error) {
      otherAccount = error instanceof OtherAccountError ? error.account : undefined;
      const outcome = outcomeOf(error);
      failures = outcome.status === 'error' ? failures + 1 : 0;
      tell(outcome);
    }
    const backoff = Math.min(BACKOFF_MS.first * 2 ** (failures - 1), BACKOFF_MS.longest);
    const delay = failures > 0 ? backoff * (1 + Math.random() / 2) : POLL_MS;
    if (foreground) timer = setTimeout(() => void run(true), delay);
  }

  /** Requests that come during a round share the one round after it. */
  function run(quiet = false): Promise<void> {
    waitingRound ??= lastRound = lastRound.then(() => {
      waitingRound = undefined;
      return round(quiet);
    });
    return waitingRound;
  }

  const afterEdit = debounce(() => void (failures === 0 && run()), AFTER_EDIT_MS);
  library.subscribe(({ queued }) => queued && cloud && afterEdit());

  function now(): Promise<void> {
    rereadAt = 0;
    return run();
  }
  return {
    state,
    now,
    use: chosen => ((cloud = chosen), now()),
    async acceptAccount() {
      if (otherAccount !== undefined) await adoptAccount(library.database, otherAccount);
      return now();
    },
    setForeground(active) {
      foreground = active;
      if (active) return void run();
      clearTimeout(timer);
      afterEdit.flush();
    },
    setOnline(connected) {
      online = connected;
      void run(!connected);
    },
  };
}
