import { verseRuns, type VerseRange } from '../../domain/bible/passage';
import { fromVerseId } from '../../domain/bible/verseKey';
import type { RecordKind, UserRecord } from '../../domain/records';
import type { Statement } from '../database';

function linkedRanges(record: UserRecord<RecordKind>): VerseRange[] {
  if (record.deleted) return [];
  if ('verseId' in record) return verseRuns([fromVerseId(record.verseId)]);
  if ('verseIds' in record) return verseRuns(record.verseIds.map(fromVerseId));
  if (!('startVerseId' in record)) return [];
  return [{ start: fromVerseId(record.startVerseId), end: fromVerseId(record.endVerseId) }];
}

/** Keeps `verse_link`, which answers "what touches this passage?" for every kind of record. */
export function relinkStatements(kind: RecordKind, record: UserRecord<RecordKind>): Statement[] {
  return [
    { sql: 'DELETE FROM verse_link WHERE recordId = ? AND +kind = ?', params: [record.id, kind] },
    ...linkedRanges(record).map(({ start, end }) => ({
      sql: 'INSERT INTO verse_link VALUES (?, ?, ?, ?)',
      params: [kind, record.id, start, end],
    })),
  ];
}
