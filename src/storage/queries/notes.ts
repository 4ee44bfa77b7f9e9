import { newId } from '../../domain/ids';
import { cleanText } from '../../domain/text';
import type { Change, Library } from '../library';

/** A reflection or a summary, as lists show it. Summaries have a book and a chapter. */
export interface NoteEntry {
  id: string;
  title: string | null;
  book: number | null;
  chapter: number | null;
  preview: string;
  updatedAt: number;
}

const NOTES = `(
  SELECT id, title, NULL AS book, NULL AS chapter, bodyText, folderId, tagIds, updatedAt
  FROM reflection WHERE deleted = 0 UNION ALL
  SELECT id, NULL, book, chapter, bodyText, folderId, tagIds, updatedAt
  FROM summary WHERE deleted = 0) AS note`;
const HAS_TAG = 'instr(note.tagIds, json_quote(?))';

export function listNotes(
  library: Library,
  filter: { folderId?: string; tagId?: string },
): Promise<NoteEntry[]> {
  const where = filter.tagId ? HAS_TAG : filter.folderId ? 'folderId = ?' : '? IS NULL';
  return library.database.all(
    `SELECT id, title, book, chapter, substr(bodyText, 1, 80) AS preview, updatedAt
     FROM ${NOTES} WHERE ${where} ORDER BY updatedAt DESC`,
    [filter.tagId ?? filter.folderId ?? null],
  );
}

export interface TagCount {
  id: string;
  name: string;
  uses: number;
}

/** Each tag with the number of notes that carry it; with `alongside`, that carry both. */
export function countTags(library: Library, alongside?: string): Promise<TagCount[]> {
  return library.database.all(
    `SELECT tag.id, name, count(*) AS uses
     FROM ${NOTES}, json_each(note.tagIds) AS used JOIN tag ON tag.id = used.value
     WHERE tag.deleted = 0 AND (? IS NULL OR (${HAS_TAG} AND tag.id <> ?))
     GROUP BY tag.id ORDER BY uses DESC, name`,
    Array<string | null>(3).fill(alongside ?? null),
  );
}

const foldName = (name: string): string => cleanText(name).toLowerCase();

/** The ids of tags or folders by name, with the changes that create those that are new. */
export async function findOrCreate(
  library: Library,
  kind: 'tag' | 'folder',
  names: readonly string[],
): Promise<{ ids: string[]; changes: Change[] }> {
  const known = new Map((await library.select(kind)).map(({ name, id }) => [foldName(name), id]));
  const changes: Change[] = [];
  const ids = names
    .map(cleanText)
    .filter(Boolean)
    .map(name => {
      const existing = known.get(foldName(name));
      if (existing) return existing;
      const id = newId();
      known.set(foldName(name), id);
      changes.push(
        kind === 'tag'
          ? { kind, id, fields: { name, mergedInto: null } }
          : { kind, id, fields: { name, parentId: null } },
      );
      return id;
    });
  return { ids: [...new Set(ids)], changes };
}
