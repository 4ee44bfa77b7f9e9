import type { Statement } from '../storage/database';

export type DatabaseName = 'bible' | 'user';

export type DatabaseRequest =
  | { action: 'open'; bibleUrl: string; bibleVersion: string }
  | { action: 'all'; name: DatabaseName; statement: Statement }
  | { action: 'transact'; name: DatabaseName; statements: readonly Statement[] };

export interface DatabaseReply {
  rows?: unknown[];
  error?: string;
}
