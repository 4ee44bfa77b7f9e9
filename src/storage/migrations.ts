import type { Database, Statement } from './database';
import { RECORD_INDEX_SCHEMA } from './search/recordIndex';

const recordTable = (name: string, columns: string): string =>
  `CREATE TABLE ${name} (id TEXT PRIMARY KEY, ${columns},
     updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL, vector TEXT NOT NULL)`;

const FIRST_SCHEMA = [
  recordTable('highlight', 'verseId TEXT, color TEXT, createdAt INTEGER'),
  recordTable('phraseMemo', 'verseId TEXT, startChar INTEGER, endChar INTEGER, text TEXT'),
  recordTable(
    'reflection',
    'title TEXT, bodyHtml TEXT, bodyText TEXT, verseIds TEXT, folderId TEXT, tagIds TEXT, createdAt INTEGER',
  ),
  recordTable('folder', 'name TEXT, parentId TEXT'),
  recordTable(
    'summary',
    'book INTEGER, chapter INTEGER, bodyText TEXT, folderId TEXT, tagIds TEXT',
  ),
  recordTable('outline', 'book INTEGER, chapter INTEGER, items TEXT'),
  recordTable(
    'material',
    'title TEXT, fileType TEXT, fileName TEXT, sizeBytes INTEGER, extractStatus TEXT, extractError TEXT, tagIds TEXT',
  ),
  recordTable('materialText', 'materialId TEXT, offset INTEGER, text TEXT'),
  recordTable(
    'materialLink',
    'materialId TEXT, startVerseId TEXT, endVerseId TEXT, source TEXT, offset INTEGER',
  ),
  recordTable('bookmark', 'label TEXT, verseId TEXT, wholeChapter TEXT, createdAt INTEGER'),
  recordTable('tag', 'name TEXT, mergedInto TEXT'),
  'CREATE INDEX outline_place ON outline (book, chapter)',
  'CREATE INDEX reflection_updated ON reflection (updatedAt)',
  'CREATE INDEX materialText_material ON materialText (materialId, offset)',
  'CREATE INDEX materialLink_material ON materialLink (materialId)',
  'CREATE TABLE verse_link (kind TEXT, recordId TEXT, startKey INTEGER, endKey INTEGER)',
  'CREATE INDEX verse_link_place ON verse_link (kind, startKey, endKey)',
  'CREATE INDEX verse_link_record ON verse_link (recordId)',
  'CREATE TABLE sync_queue (kind TEXT, recordId TEXT, PRIMARY KEY (kind, recordId))',
  'CREATE TABLE material_file (materialId TEXT PRIMARY KEY, localPath TEXT NOT NULL)',
].map(sql => ({ sql }));

const TAGGED = ['reflection', 'summary', 'material'];
const DELETABLE = [...TAGGED, 'highlight', 'phraseMemo', 'folder', 'outline', 'bookmark', 'tag'];

const SECOND_SCHEMA = [
  `CREATE TABLE item_tag (tagId TEXT, recordId TEXT, PRIMARY KEY (tagId, recordId)) WITHOUT ROWID`,
  'CREATE INDEX item_tag_record ON item_tag (recordId)',
  ...TAGGED.map(
    kind => `INSERT OR IGNORE INTO item_tag
             SELECT value, ${kind}.id FROM ${kind}, json_each(tagIds) WHERE deleted = 0`,
  ),
  `CREATE INDEX verse_link_long ON verse_link (kind, startKey, endKey)
   WHERE startKey / 1000 <> endKey / 1000`,
  'DROP INDEX reflection_updated',
  ...['reflection', 'summary'].map(
    kind => `CREATE INDEX ${kind}_listed ON ${kind} (deleted, updatedAt, folderId, id)`,
  ),
  'CREATE TABLE tombstone (kind TEXT, recordId TEXT, since INTEGER, PRIMARY KEY (kind, recordId))',
  ...DELETABLE.map(
    kind => `INSERT INTO tombstone SELECT '${kind}', id, updatedAt FROM ${kind} WHERE deleted = 1`,
  ),
  `CREATE TABLE rival (
     kind TEXT, recordId TEXT, versions TEXT, settled INTEGER, PRIMARY KEY (kind, recordId))`,
  `CREATE TABLE batch (
     id INTEGER PRIMARY KEY, name TEXT UNIQUE, fullness REAL, stale INTEGER, replacedAt INTEGER)`,
  `CREATE TABLE batch_record (batch INTEGER, kind TEXT, recordId TEXT, updatedAt INTEGER,
     vector TEXT, deleted INTEGER, PRIMARY KEY (recordId, kind, batch)) WITHOUT ROWID`,
  'CREATE INDEX batch_record_batch ON batch_record (batch)',
  'ALTER TABLE material_file ADD COLUMN attempts INTEGER NOT NULL DEFAULT 0',
  'CREATE TABLE sync_state (account TEXT, lastSyncAt INTEGER)',
  'INSERT INTO sync_state DEFAULT VALUES',
].map(sql => ({ sql }));

/** Never edit a released migration: add the next one. */
const MIGRATIONS: readonly (readonly Statement[])[] = [
  [...FIRST_SCHEMA, ...RECORD_INDEX_SCHEMA],
  SECOND_SCHEMA,
];

export class NewerDatabaseError extends Error {}

export async function migrate(database: Database): Promise<void> {
  const [row] = await database.all<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`The notes were saved in a newer format (${version})`);
  }
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await database.transact([...statements, { sql: `PRAGMA user_version = ${index + 1}` }]);
  }
}
