import { CloudError, listSince, statusFrom, type CloudStore } from '../cloudStore';

const PROBLEMS = { offline: 'offline', disabled: 'signedOut', error: 'refused' } as const;

export interface MemoryStore extends CloudStore {
  mode: 'ready' | keyof typeof PROBLEMS;
  account: string;
}

/** The cloud of the tests. Stores that are given one map are devices of one account. */
export function createMemoryStore(files = new Map<string, string>()): MemoryStore {
  async function when<Result>(work: () => Result): Promise<Result> {
    if (store.mode !== 'ready') throw new CloudError(PROBLEMS[store.mode]);
    return work();
  }
  const store: MemoryStore = {
    mode: 'ready',
    account: 'memory',
    uploadDays: 0,
    status: () => statusFrom(when(() => [store.account])),
    list: since => when(() => listSince(since, files.keys())),
    put: ({ name, text }) => when(() => void files.set(name, text)),
    get: name => when(() => files.get(name)),
    remove: name => when(() => void files.delete(name)),
  };
  return store;
}
