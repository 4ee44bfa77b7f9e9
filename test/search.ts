import { createSearch } from '../src/storage/search/search';
import { verseIndexStatements } from '../src/storage/search/verseIndex';
import { RECORD_INDEX_SCHEMA, reindexStatements } from '../src/storage/search/recordIndex';
import { openNodeDatabase } from '../tools/nodeDatabase';

/** As much of a `Library` as search uses, around the real index. */
export async function openTestLibrary() {
  const database = openNodeDatabase();
  await database.transact([
    ...RECORD_INDEX_SCHEMA,
    { sql: 'CREATE TABLE record (kind, id, json, PRIMARY KEY (kind, id))' },
  ]);
  const listeners = [];
  let updatedAt = 0;
  const select = async (kind, where, params) => {
    const rows = await database.all(`SELECT json FROM record ${where} AND kind = ?`, [
      ...params,
      kind,
    ]);
    return rows.flatMap(row => JSON.parse(row.json) ?? []);
  };
  async function write(changes) {
    const statements = [];
    for (const { kind, id, fields } of changes) {
      const [before] = await select(kind, 'WHERE id = ?', [id]);
      const after = fields && { ...fields, id, updatedAt: ++updatedAt };
      statements.push(...reindexStatements(kind, id, before, after), {
        sql: 'REPLACE INTO record VALUES (?, ?, ?)',
        params: [kind, id, JSON.stringify(after ?? null)],
      });
    }
    await database.transact(statements);
    for (const listener of listeners) listener({ kinds: new Set(changes.map(({ kind }) => kind)) });
  }
  return { database, select, write, subscribe: listener => listeners.push(listener) };
}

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
  const library = await openTestLibrary();
  return { library, search: createSearch(bible, library) };
}
