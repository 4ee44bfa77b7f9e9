import { OMITTED_VERSE_TEXT, type Verse } from '../../domain/bible/verse';
import { indexTokens } from '../../domain/search/tokens';
import type { Statement } from '../database';

/** Creates and fills the index of the KRV's rows, given in Bible order. */
export function verseIndexStatements(verses: readonly Pick<Verse, 'key' | 'text'>[]): Statement[] {
  return [
    {
      sql: `CREATE VIRTUAL TABLE verse_index
            USING fts5(tokens, content='', columnsize=0, tokenize='ascii')`,
    },
    ...verses
      .filter(verse => verse.text !== OMITTED_VERSE_TEXT)
      .map(verse => ({
        sql: 'INSERT INTO verse_index(rowid, tokens) VALUES (?, ?)',
        params: [verse.key, indexTokens(verse.text)],
      })),
    { sql: `INSERT INTO verse_index(verse_index) VALUES ('optimize')` },
  ];
}
