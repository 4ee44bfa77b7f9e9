import type { RecordFields, RecordKey, RecordKind, UserRecord, Version } from '../domain/records';
import type { Database, Statement } from './database';

/** Creates or replaces one record. */
export type Save = {
  [Kind in RecordKind]: {
    kind: Kind;
    id: string;
    fields: RecordFields[Kind];
  };
}[RecordKind];

/** Changes some fields of a record as it stands at the commit; does nothing to a deleted one. */
export type Patch = {
  [Kind in RecordKind]: { kind: Kind; id: string; patch: Partial<RecordFields[Kind]> };
}[RecordKind];

export interface Removal {
  kind: RecordKind;
  id: string;
  deleted: true;
}

export type Change = (Save | Patch | Removal) & {
  /** The `wordingOf` the record that an editor opened. Other words found there are a conflict. */
  basedOn?: string;
  /** The app's own bookkeeping, dated so that any edit by the user elsewhere wins over it. */
  yields?: boolean;
};

export interface LibraryEvent {
  kinds: ReadonlySet<RecordKind>;
  /** Whether it left something to send. */
  queued: boolean;
}

/** Everything that the user has written. */
export interface Library {
  /** For reads, and for the tables that never sync. Records change only through `write`. */
  database: Database;
  /** A live record; nothing for one that is absent or deleted. */
  get<Kind extends RecordKind>(kind: Kind, id: string): Promise<UserRecord<Kind> | undefined>;
  /** The live records of a kind that a `WHERE … ORDER BY …` tail selects, or all of them. */
  select<Kind extends RecordKind>(
    kind: Kind,
    where?: string,
    params?: readonly (string | number | null)[],
  ): Promise<UserRecord<Kind>[]>;
  /** The one write path: records, search index and sync queue change in one transaction. */
  write(changes: readonly Change[]): Promise<void>;
  /** The records as they stand, deleted ones too, in the order asked. */
  versions(keys: readonly RecordKey[]): Promise<Version[]>;
  /** Merges versions from elsewhere, in one transaction with `alongside`. */
  receive(
    versions: readonly Version[],
    options: { queue: boolean; alongside?: readonly Statement[] },
  ): Promise<void>;
  /**
   * Makes the "(conflict)" copies of what lost in `receive`. Apart from it, so that a run of edits
   * that arrives in many files makes one copy and not one each.
   */
  settle(): Promise<void>;
  /** Reduces the records that were deleted 30 days ago to stubs. */
  purge(): Promise<void>;
  /** A number that grows with each commit to any of these kinds. */
  revision(kinds: readonly RecordKind[]): number;
  /** Tells of each commit. Returns the function that unsubscribes. */
  subscribe(listener: (event: LibraryEvent) => void): () => void;
}
