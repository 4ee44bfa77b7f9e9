import countBy from 'lodash/countBy';
import uniqBy from 'lodash/uniqBy';
import { versesOf, type VerseRange } from '../src/domain/bible/passage';
import { rowLastKey, verseOf, type VerseKey } from '../src/domain/bible/verseKey';
import { syllablePairs } from '../src/domain/compare/words';
import type { SqlValue, Statement } from '../src/storage/database';
import { verseIndexStatements } from '../src/storage/search/verseIndex';
import { readCrossReferences } from './readers/crossReferences';
import { readHanja } from './readers/hanja';
import { readKjv } from './readers/kjv';
import { readKrv } from './readers/krv';
import { readSections } from './readers/sections';
import type { Sources } from './sources';
import { readTable } from './tables';

function table(name: string, definition: string, rows: SqlValue[][]): Statement[] {
  const sql = `INSERT OR IGNORE INTO ${name} VALUES (${rows[0]?.map(() => '?').join()})`;
  return [{ sql: `CREATE TABLE ${name} ${definition}` }, ...rows.map(params => ({ sql, params }))];
}

/** The share of the shorter passage's three-syllable runs that the other has too. */
function overlap(texts: Map<VerseKey, string>, ...ranges: [VerseRange, VerseRange]): number {
  const [shorter = [], longer] = ranges
    .map(range => {
      const text = versesOf(range).map(key => texts.get(key));
      const syllables = text.join('').replace(/[^가-힣]/g, '');
      return [...new Set([...syllables.slice(2)].map((_, at) => syllables.slice(at, at + 3)))];
    })
    .sort((a, b) => a.length - b.length);
  const known = new Set(longer);
  const share = shorter.filter(run => known.has(run)).length / Math.max(1, shorter.length);
  return Math.round(share * 100) / 100;
}

/** The statements that make the Bible database. Without sources, only the KJV has rows. */
export function bibleStatements(sources?: Sources): Statement[] {
  const files = (name: string): Map<string, Buffer> => sources?.[name] ?? new Map();
  const only = (name: string): Buffer => Buffer.concat([...files(name).values()]);
  const krv = sources ? readKrv(files('krv'), only('psalmTitles')) : [];
  const links = sources ? readCrossReferences(only('crossReferences')) : [];
  const hanja = sources ? readHanja(files('hanja'), krv) : [];
  const sections = readSections(files('sections'));

  const texts = new Map(krv.map(row => [row.key, row.text]));
  const votes = new Map<VerseKey, number>();
  for (const [from, start, , count] of links) {
    for (const key of [from, start]) votes.set(key, (votes.get(key) ?? 0) + count);
  }
  const label = (key: VerseKey): string =>
    [...new Set([key, rowLastKey(key)])].map(verseOf).join('-');

  return [
    table(
      'verse',
      '(key INTEGER PRIMARY KEY, lastKey, label, text, title, votes)',
      krv.map(({ key, text, title = null }) => {
        return [key, rowLastKey(key), label(key), text, title, votes.get(key) ?? 0];
      }),
    ),
    table(
      'kjv',
      '(key INTEGER PRIMARY KEY, lastKey, label, text, position)',
      readKjv().map((row, position) => [row.key, row.lastKey, row.label, row.text, position]),
    ),
    table(
      'cross_reference',
      '(verse, start, end, votes, PRIMARY KEY (verse, start, end)) WITHOUT ROWID',
      links,
    ),
    table(
      'hanja',
      '(verse, start, word, hanja, PRIMARY KEY (verse, start)) WITHOUT ROWID',
      hanja.map(place => [place.verse, place.start, place.word, place.hanja]),
    ),
    table(
      'glossary',
      '(word, hanja, gloss, PRIMARY KEY (word, hanja)) WITHOUT ROWID',
      readTable('glossary'),
    ),
    table(
      'reading',
      '(character PRIMARY KEY, readings) WITHOUT ROWID',
      readTable('hanja-readings').map(row => row.slice(0, 2)),
    ),
    table(
      'section',
      '(start, level, end, PRIMARY KEY (start, level)) WITHOUT ROWID',
      sections.map(({ start, level, end }) => [start, level, end]),
    ),
    table(
      'parallel',
      '(start, end, otherStart, otherEnd, overlap)',
      uniqBy(
        sections.flatMap(here =>
          here.parallels.map(there => {
            return [here.start, here.end, there.start, there.end, overlap(texts, here, there)];
          }),
        ),
        String,
      ),
    ),
    table('thesaurus', '(term TEXT, related TEXT, weight REAL)', readTable('thesaurus')),
    table(
      'syllable_pair',
      '(pair PRIMARY KEY, verses) WITHOUT ROWID',
      Object.entries(countBy(krv.flatMap(row => syllablePairs(row.text)))),
    ),
    verseIndexStatements(krv),
  ].flat();
}
