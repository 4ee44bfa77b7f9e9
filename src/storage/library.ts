import type { RecordFields, RecordKind, UserRecord } from '../domain/records';
import type { Database } from './database';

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

export type Change = Save | Patch | Removal;

export interface LibraryEvent {
  kinds: ReadonlySet<RecordKind>;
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
  /** A number that grows with each commit to any of these kinds. */
  revision(kinds: readonly RecordKind[]): number;
  /** Tells of each commit. Returns the function that unsubscribes. */
  subscribe(listener: (event: LibraryEvent) => void): () => void;
}
