/** Why a cloud cannot be used, and the status that each reason gives. */
export const CLOUD_PROBLEMS = {
  offline: 'offline',
  signedOut: 'disabled',
  unconfigured: 'disabled',
  /** Access has run out, and only a click can renew it. */
  expired: 'disabled',
  full: 'error',
  /** A rate limit, or a fault of the server's. */
  busy: 'error',
  refused: 'error',
} as const;

export type CloudProblem = keyof typeof CLOUD_PROBLEMS;

export class CloudError extends Error {
  constructor(
    readonly problem: CloudProblem,
    message: string = problem,
  ) {
    super(message);
  }
}

/** A cloud is the same one as before if it still answers to one of these `accounts`. */
export type CloudStatus = { accounts: string[] } | { problem: CloudProblem };

export interface CloudFile {
  name: string;
  text: string;
}

export interface Listing {
  fresh: string[];
  gone: string[];
}

/** A flat folder of files that never change. Calls other than `status` reject with `CloudError`. */
export interface CloudStore {
  status(): Promise<CloudStatus>;
  /** `since` is the set of names already applied. It is never a time: files can arrive late. */
  list(since: ReadonlySet<string>): Promise<Listing>;
  put(record: CloudFile): Promise<void>;
  /** Nothing for a file that is gone, or listed but not here yet. */
  get(id: string): Promise<string | undefined>;
  remove(id: string): Promise<void>;
  /** How long after `put` a file is surely in the cloud, so that what it replaces may go. */
  uploadDays: number;
}

/** A cloud that this device can offer. One without `connect` is always in use. */
export interface Cloud {
  id: 'icloud' | 'drive' | 'folder';
  store: CloudStore;
  /** Called straight from a click. Resolves to false if the user cancels. */
  connect?: () => Promise<boolean>;
  disconnect?: () => Promise<void>;
}

export function listSince(since: ReadonlySet<string>, names: Iterable<string>): Listing {
  const present = new Set(names);
  return {
    fresh: [...present].filter(name => !since.has(name)),
    gone: [...since].filter(name => !present.has(name)),
  };
}

export const statusFrom = (accounts: Promise<string[]>): Promise<CloudStatus> =>
  accounts.then(
    found => ({ accounts: found }),
    (error: unknown) => {
      if (error instanceof CloudError) return { problem: error.problem };
      throw error;
    },
  );
