import { verseRuns, type VerseRange } from '../../domain/bible/passage';
import { fromVerseId } from '../../domain/bible/verseKey';
import type { Version } from '../../domain/records';
import type { Statement } from '../database';
import { reindexStatements } from '../search/recordIndex';

function linkedRanges(record: Version | undefined): VerseRange[] {
  if (!record) return [];
  if ('verseId' in record) return verseRuns([fromVerseId(record.verseId)]);
  if ('verseIds' in record) return verseRuns(record.verseIds.map(fromVerseId));
  if (!('startVerseId' in record)) return [];
  return [{ start: fromVerseId(record.startVerseId), end: fromVerseId(record.endVerseId) }];
}

const tagsOf = (record: Version | undefined): string[] =>
  record && 'tagIds' in record ? record.tagIds : [];

/** Keeps the tables that find a record by passage, by tag and by its words. */
export function lookupStatements(previous: Version | undefined, next: Version): Statement[] {
  const { kind, id } = next;
  const [before, after] = [previous, next].map(version => (version?.deleted ? undefined : version));
  const statements: Statement[] = [];
  const add = (sql: string, ...params: (string | number)[]): void =>
    void statements.push({ sql, params });

  if (linkedRanges(before).length > 0) {
    add('DELETE FROM verse_link WHERE recordId = ? AND +kind = ?', id, kind);
  }
  for (const { start, end } of linkedRanges(after)) {
    add('INSERT INTO verse_link VALUES (?, ?, ?, ?)', kind, id, start, end);
  }
  if (tagsOf(before).length > 0) add('DELETE FROM item_tag WHERE recordId = ?', id);
  for (const tag of tagsOf(after)) add('INSERT OR IGNORE INTO item_tag VALUES (?, ?)', tag, id);
  return [...statements, ...reindexStatements(kind, id, before, after)];
}
