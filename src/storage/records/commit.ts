import groupBy from 'lodash/groupBy';
import { conflictCopy, wordingOf } from '../../domain/conflicts';
import type { RecordKey, RecordKind, Version } from '../../domain/records';
import { includes, stampAfter, toStub, winsOver } from '../../domain/versions';
import { LISTED, type Database, type Statement } from '../database';
import type { Change } from '../library';
import { lookupStatements } from './lookups';
import { cleaned, fromRow, storeStatement, type Row } from './rows';

/** The version that shows, and the concurrent ones that lost to it: stubs, once they are settled. */
interface Held {
  shown?: Version;
  rivals: Version[];
}

const keyOf = ({ kind, id }: RecordKey): string => `${kind}/${id}`;

/** Gathers the statements of one transaction, and knows the records as they will be after it. */
export class Commit {
  readonly statements: Statement[] = [];
  readonly kinds = new Set<RecordKind>();
  queued = false;
  private readonly held = new Map<string, Held>();

  constructor(
    private readonly database: Database,
    private readonly writer: string,
    private readonly now: number,
  ) {}

  /** Reads records before anything is done with them. */
  async load(keys: readonly RecordKey[]): Promise<void> {
    const unread = keys.filter(key => !this.held.has(keyOf(key)));
    for (const [kind, group] of Object.entries(groupBy(unread, 'kind'))) {
      const ids = JSON.stringify(group.map(key => key.id));
      const rows = await this.database.all<Row>(
        `SELECT '${kind}' AS kind, record.*, versions AS rivals FROM ${kind} AS record
         LEFT JOIN rival ON kind = '${kind}' AND recordId = id WHERE id IN ${LISTED}`,
        [ids],
      );
      for (const key of group) this.held.set(keyOf(key), { rivals: [] });
      for (const { rivals, ...row } of rows) {
        const shown = fromRow(row) as Version;
        this.held.set(keyOf(shown), { shown, rivals: JSON.parse(String(rivals)) ?? [] });
      }
    }
  }

  of(key: RecordKey): Held {
    const held = this.held.get(keyOf(key));
    if (!held) throw new Error(`${keyOf(key)} was not loaded`);
    return held;
  }

  /** A change made on this device. It replaces every known version, so their words are kept first. */
  async edit(change: Change): Promise<void> {
    const { shown, rivals } = this.of(change);
    if (!('fields' in change) && (!shown || shown.deleted)) return;
    const next = cleaned({
      ...('fields' in change ? change.fields : shown),
      ...('patch' in change && change.patch),
      kind: change.kind,
      id: change.id,
      deleted: 'deleted' in change,
      ...stampAfter(shown ? [shown, ...rivals] : [], this.writer, change.yields ? 0 : this.now),
    } as Version);
    if (shown) {
      for (const rival of rivals) await this.keepWords(rival, shown);
      const unseen = change.basedOn !== undefined && change.basedOn !== wordingOf(shown);
      if (unseen) await this.keepWords(shown, next);
    }
    this.show(next);
    this.setRivals(next, []);
    this.queue(next);
  }

  /** A version from elsewhere. Returns whether it now shows. */
  merge(received: Version): boolean {
    const { shown, rivals } = this.of(received);
    const known = shown ? [shown, ...rivals] : [];
    if (known.some(version => includes(version, received))) {
      // A late file may hold what was purged long ago, so that is due for purging again.
      if (shown?.deleted && !received.deleted) {
        const params = [shown.kind, shown.id];
        this.statements.push({ sql: 'INSERT OR IGNORE INTO tombstone VALUES (?, ?, 0)', params });
      }
      return false;
    }
    const arrived = cleaned(received);
    const concurrent = [...known.filter(version => !includes(arrived, version)), arrived];
    const winner = shown && !winsOver(arrived, shown) ? shown : arrived;
    if (winner === arrived) this.show(arrived);
    this.setRivals(
      winner,
      concurrent.filter(version => version !== winner),
    );
    return winner === arrived;
  }

  async settle(key: RecordKey): Promise<void> {
    const { shown, rivals } = this.of(key);
    if (!shown) return;
    for (const rival of rivals) await this.keepWords(rival, shown);
    this.setRivals(shown, rivals.map(toStub));
  }

  /** Cloud files that still hold the record's content are marked for rewriting. */
  purge(key: RecordKey): void {
    const { shown } = this.of(key);
    const params = [key.kind, key.id];
    this.statements.push({ sql: 'DELETE FROM tombstone WHERE kind = ? AND recordId = ?', params });
    if (!shown?.deleted) return;
    this.statements.push(storeStatement(toStub(shown)), {
      sql: `UPDATE batch SET stale = 1 WHERE id IN
            (SELECT batch FROM batch_record WHERE kind = ? AND recordId = ? AND deleted = 0)`,
      params,
    });
  }

  queue({ kind, id }: RecordKey): void {
    this.queued = true;
    this.statements.push({ sql: 'REPLACE INTO sync_queue VALUES (?, ?)', params: [kind, id] });
  }

  private async keepWords(loser: Version, winner: Version): Promise<void> {
    const copy = conflictCopy(loser, winner);
    if (!copy) return;
    await this.load([copy]);
    if (this.merge(copy)) this.queue(copy);
  }

  private show(next: Version): void {
    const held = this.of(next);
    this.statements.push(storeStatement(next), ...lookupStatements(held.shown, next));
    // By this device's clock, since the deleting one's may be years out.
    if (next.deleted) {
      const params = [next.kind, next.id, this.now];
      this.statements.push({ sql: 'REPLACE INTO tombstone VALUES (?, ?, ?)', params });
    }
    held.shown = next;
    this.kinds.add(next.kind);
  }

  private setRivals({ kind, id }: RecordKey, rivals: Version[]): void {
    const held = this.of({ kind, id });
    if (rivals.length > 0) {
      const params = [kind, id, JSON.stringify(rivals), Number(rivals.every(r => r.deleted))];
      this.statements.push({ sql: 'REPLACE INTO rival VALUES (?, ?, ?, ?)', params });
    } else if (held.rivals.length > 0) {
      const params = [kind, id];
      this.statements.push({ sql: 'DELETE FROM rival WHERE kind = ? AND recordId = ?', params });
    }
    held.rivals = rivals;
  }
}
