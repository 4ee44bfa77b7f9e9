import { newId } from '../../domain/ids';
import { cleanText } from '../../domain/text';
import type { Change, Library, Patch } from '../library';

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

export interface NamedLabel {
  id: string;
  name: string;
}

/** The other tag or folder that has a name already. */
export const namesake = (
  labels: readonly NamedLabel[],
  id: string,
  name: string,
): NamedLabel | undefined =>
  labels.find(label => label.id !== id && foldName(label.name) === foldName(name));

/** Renaming onto another's name moves every note there, and deletes this one. */
export async function renameOrMerge(
  library: Library,
  kind: 'tag' | 'folder',
  id: string,
  name: string,
): Promise<void> {
  const survivor = namesake(await library.select(kind), id, name)?.id;
  if (!survivor) return library.write([{ kind, id, patch: { name } } as Patch]);
  const changes: Change[] = [{ kind, id, deleted: true }];
  for (const noteKind of ['reflection', 'summary'] as const) {
    const where = kind === 'tag' ? 'WHERE instr(tagIds, json_quote(?))' : 'WHERE folderId = ?';
    for (const note of await library.select(noteKind, where, [id])) {
      const tagIds = [...new Set(note.tagIds.map(tag => (tag === id ? survivor : tag)))];
      changes.push({
        kind: noteKind,
        id: note.id,
        patch: kind === 'tag' ? { tagIds } : { folderId: survivor },
      } as Patch);
    }
  }
  return library.write(changes);
}
