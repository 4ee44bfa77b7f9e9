import { createSearch } from '../src/storage/search/search';
import { verseIndexStatements } from '../src/storage/search/verseIndex';
import { openNodeDatabase } from '../tools/nodeDatabase';
import { emptyLibrary } from './library';

/** Search over an empty library and a small Bible, whose texts are the verses of Psalm 119. */
export async function openTestSearch(texts, thesaurus = []) {
  const verses = texts.map((text, index) => ({ key: 19_119_001 + index, text }));
  const bible = openNodeDatabase();
  await bible.transact([
    { sql: 'CREATE TABLE verse (key INTEGER PRIMARY KEY, text, votes)' },
    { sql: 'CREATE TABLE thesaurus (term, related, weight)' },
    ...verses.map(({ key, text }) => ({
      sql: 'INSERT INTO verse VALUES (?, ?, 0)',
      params: [key, text],
    })),
    ...thesaurus.map(params => ({ sql: 'INSERT INTO thesaurus VALUES (?, ?, ?)', params })),
    ...verseIndexStatements(verses),
  ]);
  const library = await emptyLibrary();
  return { library, search: createSearch(bible, library) };
}
