import uniqBy from 'lodash/uniqBy';
import { versePassage } from '../../domain/bible/passage';
import { TRANSLATIONS, type Verse } from '../../domain/bible/verse';
import { chapterStart } from '../../domain/bible/verseKey';
import type { Database } from '../database';
import type { Bible, HanjaWord, Section } from './bible';

type Numbers<Name extends string> = Record<Name | 'start' | 'end', number>;

const COVERING = 'WHERE key BETWEEN ? AND ? AND lastKey >= ?';
const VERSES = {
  krv: `SELECT key, lastKey, label, text, title FROM verse ${COVERING} ORDER BY key`,
  kjv: `SELECT key, lastKey, label, text FROM kjv ${COVERING} ORDER BY position`,
};

export async function openBible(database: Database): Promise<Bible> {
  const hasKrv = (await database.all('SELECT key FROM verse LIMIT 1')).length > 0;
  return {
    database,
    translations: hasKrv ? TRANSLATIONS : ['kjv'],
    async verses(translation, { start, end }) {
      const rows = await database.all<Verse>(VERSES[translation], [
        chapterStart(start),
        end,
        start,
      ]);
      return rows.map(({ title, ...verse }) => (title ? { ...verse, title } : verse));
    },
    async crossReferences({ start, end }, into = { start: 0, end: Number.MAX_SAFE_INTEGER }) {
      const rows = await database.all<Numbers<'verse' | 'votes'>>(
        `SELECT * FROM cross_reference WHERE verse BETWEEN ? AND ? AND start BETWEEN ? AND ?
         ORDER BY votes DESC, start`,
        [start, end, into.start, into.end],
      );
      return rows.map(row => ({
        from: row.verse,
        to: versePassage(row.start, row.end),
        votes: row.votes,
      }));
    },
    async parallels({ start, end }) {
      const rows = await database.all<Numbers<'otherStart' | 'otherEnd' | 'overlap'>>(
        `SELECT * FROM parallel WHERE start <= ? AND end >= ? UNION ALL
         SELECT otherStart, otherEnd, start, end, overlap FROM parallel
         WHERE otherStart <= ? AND otherEnd >= ?`,
        [end, start, end, start],
      );
      return uniqBy(rows, row => `${row.otherStart} ${row.otherEnd}`).map(row => ({
        here: versePassage(row.start, row.end),
        there: versePassage(row.otherStart, row.otherEnd),
        overlap: row.overlap,
      }));
    },
    sections: ({ start, end }) =>
      database.all<Section>('SELECT * FROM section WHERE start <= ? AND end >= ? ORDER BY 1, 2', [
        end,
        start,
      ]),
    async hanja(verse) {
      const words = await database.all<Omit<HanjaWord, 'readings'>>(
        `SELECT start, word, hanja, coalesce(gloss, '') AS gloss
         FROM hanja LEFT JOIN glossary USING (word, hanja) WHERE verse = ? ORDER BY start`,
        [verse],
      );
      const rows = await database.all<{ character: string; readings: string }>(
        'SELECT * FROM reading WHERE instr(?, character)',
        [words.map(word => word.hanja).join('')],
      );
      const readings = new Map(rows.map(row => [row.character, row.readings]));
      return words.map(word => ({
        ...word,
        readings: [...word.hanja].map(character => readings.get(character) ?? ''),
      }));
    },
  };
}
