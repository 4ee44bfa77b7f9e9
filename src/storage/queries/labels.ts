import { newId } from '../../domain/ids';
import {
  byMember,
  foldName,
  folderNames,
  named,
  resolveFolders,
  resolveTags,
  spellPath,
  tagNames,
  type FolderLabel,
  type Label,
} from '../../domain/labels';
import type { RecordKind } from '../../domain/records';
import { LISTED } from '../database';
import type { Change, Library } from '../library';

/** Resolved once for each state of the records, since every list and editor needs them. */
function cached<Value>(kind: RecordKind, read: (library: Library) => Promise<Value>) {
  const answers = new WeakMap<Library, { revision: number; value: Value }>();
  return async (library: Library): Promise<Value> => {
    const revision = library.revision([kind]);
    const known = answers.get(library);
    if (known?.revision === revision) return known.value;
    const value = await read(library);
    answers.set(library, { revision, value });
    return value;
  };
}

export const readTags = cached('tag', async library => resolveTags(await library.select('tag')));
export const readFolders = cached('folder', async library =>
  resolveFolders(await library.select('folder')),
);

/** The tags named between commas, with the changes that create those that are new. */
export async function findOrCreateTags(
  library: Library,
  typed: string,
): Promise<{ tagIds: string[]; changes: Change[] }> {
  const tags = await readTags(library);
  const known = new Map(tags.map(({ name, id }) => [foldName(name), id]));
  const changes: Change[] = [];
  const ids = tagNames(typed, tags).map(name => {
    const id = known.get(foldName(name)) ?? newId();
    if (!known.has(foldName(name))) {
      known.set(foldName(name), id);
      changes.push({ kind: 'tag', id, fields: { name, mergedInto: null } });
    }
    return id;
  });
  return { tagIds: [...new Set(ids)], changes };
}

/** The folder at a typed path, with the changes that create whatever part of it is new. */
export async function findOrCreateFolder(
  library: Library,
  typed: string,
): Promise<{ folderId: string | null; changes: Change[] }> {
  const folders = await readFolders(library);
  const exact = folders.find(folder => foldName(spellPath(folder)) === foldName(typed));
  if (exact) return { folderId: exact.id, changes: [] };
  const changes: Change[] = [];
  let folderId: string | null = null;
  for (const name of folderNames(typed)) {
    const parentId: string | null = folderId;
    const existing: FolderLabel | undefined = named(
      folders.filter(folder => folder.parentId === parentId),
      name,
    );
    folderId = existing?.id ?? newId();
    if (!existing) changes.push({ kind: 'folder', id: folderId, fields: { name, parentId } });
  }
  return { folderId, changes };
}

/** Renaming onto another tag's name merges into that one. */
export async function renameTag(library: Library, tag: Label, name: string): Promise<void> {
  const survivor = named(await readTags(library), name)?.id ?? tag.id;
  return library.write(
    tag.members.map(id => ({
      kind: 'tag',
      id,
      patch: id === survivor ? { name, mergedInto: null } : { mergedInto: survivor },
    })),
  );
}

/** Neighbours of one name are one folder, so renaming is merging too. */
export const renameFolder = (library: Library, folder: Label, name: string): Promise<void> =>
  library.write(folder.members.map(id => ({ kind: 'folder', id, patch: { name } })));

export const deleteLabel = (library: Library, kind: 'tag' | 'folder', of: Label): Promise<void> =>
  library.write(of.members.map(id => ({ kind, id, deleted: true })));

export async function tagsAmong(library: Library, ids: readonly string[]): Promise<Label[]> {
  const labelOf = byMember(await readTags(library));
  return [...new Set(ids.flatMap(id => labelOf.get(id) ?? []))];
}

export interface TagCount extends Label {
  uses: number;
}

/** Each tag with the number of items that carry it; with `alongside`, the others that carry both. */
export async function countTags(library: Library, alongside?: Label): Promise<TagCount[]> {
  const tags = (await readTags(library)).filter(tag => tag.id !== alongside?.id);
  const among = alongside
    ? `recordId IN (SELECT recordId FROM item_tag WHERE tagId IN ${LISTED})`
    : '? IS NULL';
  const scope = alongside ? JSON.stringify(alongside.members) : null;
  const rows = await library.database.all<{ tagId: string; uses: number }>(
    `SELECT tagId, count(*) AS uses FROM item_tag WHERE ${among} GROUP BY tagId`,
    [scope],
  );
  const uses = new Map(rows.map(row => [row.tagId, row.uses]));
  // An item may carry several records of a merged tag, and counts once.
  for (const { id, members } of tags.filter(tag => tag.members.length > 1)) {
    const [merged] = await library.database.all<{ uses: number }>(
      `SELECT count(DISTINCT recordId) AS uses FROM item_tag WHERE ${among} AND tagId IN ${LISTED}`,
      [scope, JSON.stringify(members)],
    );
    uses.set(id, merged?.uses ?? 0);
  }
  return tags
    .map(tag => ({ ...tag, uses: uses.get(tag.id) ?? 0 }))
    .filter(tag => !alongside || tag.uses > 0)
    .sort((one, other) => other.uses - one.uses);
}
