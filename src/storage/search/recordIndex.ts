import isEqual from 'lodash/isEqual';
import type { RecordFields, RecordKind } from '../../domain/records';
import { indexTokens } from '../../domain/search/tokens';
import type { Statement } from '../database';

/**
 * A document is one search result, and its parts are the texts indexed for it. `updatedAt` is null
 * while only a material's text is here, without the material.
 */
export const RECORD_INDEX_SCHEMA: readonly Statement[] = [
  `CREATE TABLE search_document (
     id INTEGER PRIMARY KEY, kind TEXT NOT NULL, recordId TEXT NOT NULL, updatedAt INTEGER,
     UNIQUE (kind, recordId))`,
  `CREATE TABLE search_part (
     id INTEGER PRIMARY KEY AUTOINCREMENT, document INTEGER NOT NULL, kind TEXT NOT NULL,
     recordId TEXT NOT NULL, position INTEGER NOT NULL, UNIQUE (kind, recordId, position))`,
  'CREATE INDEX search_part_document ON search_part (document)',
  `CREATE VIRTUAL TABLE search_index
   USING fts5(tokens, content='', columnsize=0, tokenize='ascii', prefix='1')`,
].map(sql => ({ sql }));

/** A part's position is this, an outline item's index, or a piece's offset in its material. */
export const TITLE_POSITION = -1;

type Part = [position: number, text: string];

const PARTS: { [Kind in RecordKind]?: (fields: RecordFields[Kind]) => Part[] } = {
  reflection: ({ title, bodyText }) => [
    [TITLE_POSITION, title],
    [0, bodyText],
  ],
  phraseMemo: ({ text }) => [[0, text]],
  summary: ({ bodyText }) => [[0, bodyText]],
  outline: ({ items }) => items.map((item, index) => [index, item.heading]),
  material: ({ title }) => [[TITLE_POSITION, title]],
  materialText: ({ offset, text }) => [[offset, text]],
};

type Version<Kind extends RecordKind> = RecordFields[Kind] & { updatedAt: number };

interface Entry {
  document: [kind: RecordKind, recordId: string];
  parts: Part[];
  continues: boolean;
}

function entryOf<Kind extends RecordKind>(kind: Kind, id: string, fields: Version<Kind>): Entry {
  const parts = PARTS[kind]?.(fields) ?? [];
  if (kind !== 'materialText') return { document: [kind, id], parts, continues: false };
  const { materialId, offset } = fields as Version<'materialText'>;
  return { document: ['material', materialId], parts, continues: offset > 0 };
}

// Each insert has VALUES and one row. An INSERT … SELECT opens a savepoint, at which FTS5 writes
// out all that it has gathered, and merging those small segments costs more than the indexing.
function addParts(kind: RecordKind, id: string, entry: Entry): Statement[] {
  return [
    {
      sql: 'INSERT OR IGNORE INTO search_document (kind, recordId) VALUES (?, ?)',
      params: entry.document,
    },
    ...entry.parts.flatMap(([position, text]) => [
      {
        sql: `INSERT INTO search_part (document, kind, recordId, position)
              VALUES ((SELECT id FROM search_document WHERE kind = ? AND recordId = ?), ?, ?, ?)`,
        params: [...entry.document, kind, id, position],
      },
      {
        sql: 'INSERT INTO search_index (rowid, tokens) VALUES (last_insert_rowid(), ?)',
        params: [indexTokens(text, entry.continues)],
      },
    ]),
  ];
}

// The index keeps no copy of its text, so SQLite must be told the tokens that it is to forget.
function forgetTokens(kind: RecordKind, id: string, entry: Entry): Statement[] {
  return entry.parts.map(([position, text]) => ({
    sql: `INSERT INTO search_index (search_index, rowid, tokens) VALUES ('delete',
            (SELECT id FROM search_part WHERE kind = ? AND recordId = ? AND position = ?), ?)`,
    params: [kind, id, position, indexTokens(text, entry.continues)],
  }));
}

/**
 * Takes the index from one version of a record to the next. A version that is absent or deleted
 * is `undefined`.
 */
export function reindexStatements<Kind extends RecordKind>(
  kind: Kind,
  id: string,
  before: Version<Kind> | undefined,
  after: Version<Kind> | undefined,
): Statement[] {
  if (!(kind in PARTS)) return [];
  const [old, next] = [before, after].map(version => version && entryOf(kind, id, version));
  const statements: Statement[] = [];
  if (!isEqual(old, next)) {
    statements.push(
      ...(old ? forgetTokens(kind, id, old) : []),
      { sql: 'DELETE FROM search_part WHERE kind = ? AND recordId = ?', params: [kind, id] },
      ...(next ? addParts(kind, id, next) : []),
    );
  }
  if (kind !== 'materialText') {
    statements.push({
      sql: 'UPDATE search_document SET updatedAt = ? WHERE kind = ? AND recordId = ?',
      params: [after?.updatedAt ?? null, kind, id],
    });
  }
  if (old && !next) {
    statements.push({
      sql: `DELETE FROM search_document WHERE kind = ? AND recordId = ?
            AND NOT EXISTS (SELECT 1 FROM search_part WHERE document = search_document.id)`,
      params: old.document,
    });
  }
  return statements;
}
