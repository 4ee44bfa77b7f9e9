import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { Folder, Tag } from './records';
import { cleanText } from './text';

/**
 * A tag or a folder as the user sees it. It stands for every record that was merged into it or has
 * its name, so that merging rewrites no note.
 */
export interface Label {
  id: string;
  name: string;
  members: string[];
}

export interface FolderLabel extends Label {
  parentId: string | null;
  /** The names from the top of the tree down to this one. */
  path: string[];
}

export const foldName = (name: string): string => cleanText(name).toLowerCase();

export const named = <Item extends Label>(
  labels: readonly Item[],
  name: string,
): Item | undefined => labels.find(label => foldName(label.name) === foldName(name));

export const byMember = <Item extends Label>(labels: readonly Item[]): Map<string, Item> =>
  new Map(labels.flatMap(label => label.members.map(id => [id, label] as const)));

/** Where each record points. A pointer to nothing is dropped, and a cycle is cut at its least id. */
function withoutCycles(pointers: Map<string, string | null>): Map<string, string> {
  const kept = new Map<string, string>();
  for (const id of [...pointers.keys()].sort().reverse()) {
    const target = pointers.get(id);
    if (!target || !pointers.has(target)) continue;
    let reached: string | undefined = target;
    while (reached !== undefined && reached !== id) reached = kept.get(reached);
    if (reached === undefined) kept.set(id, target);
  }
  return kept;
}

/** Records of one name, least id first, in the order of their names. */
const namesakes = <Item extends Tag | Folder>(records: readonly Item[]): Item[][] =>
  sortBy(Object.entries(groupBy(sortBy(records, 'id'), ({ name }) => `:${foldName(name)}`)), 0).map(
    ([, group]) => group,
  );

export function resolveTags(tags: readonly Tag[]): Label[] {
  const survivors = withoutCycles(new Map(tags.map(tag => [tag.id, tag.mergedInto])));
  const labels = namesakes(tags.filter(tag => !survivors.has(tag.id))).flatMap(group =>
    group.slice(0, 1).map(({ id, name }) => ({ id, name, members: group.map(tag => tag.id) })),
  );
  const labelOf = byMember(labels);
  for (const id of survivors.keys()) {
    let root = id;
    while (survivors.has(root)) root = survivors.get(root) ?? root;
    labelOf.get(root)?.members.push(id);
  }
  return labels;
}

/** The tree from top to bottom. What was in a deleted folder is at the top level. */
export function resolveFolders(folders: readonly Folder[]): FolderLabel[] {
  const parents = withoutCycles(new Map(folders.map(folder => [folder.id, folder.parentId])));
  const inside = groupBy(folders, ({ id }) => `:${parents.get(id) ?? ''}`);
  function below(parent?: FolderLabel): FolderLabel[] {
    const children = (parent?.members ?? ['']).flatMap(id => inside[`:${id}`] ?? []);
    return namesakes(children).flatMap(group => {
      const { id, name } = group[0] as Folder;
      const members = group.map(folder => folder.id);
      const path = [...(parent?.path ?? []), name];
      const label = { id, name, members, path, parentId: parent?.id ?? null };
      return [label, ...below(label)];
    });
  }
  return below();
}

/** With its spaces, so that a date such as 1/5 can be part of a name. */
const PATH_SEPARATOR = ' / ';

export const spellPath = (folder: FolderLabel): string => folder.path.join(PATH_SEPARATOR);

const typedNames = (text: string, separator: string | RegExp): string[] =>
  text.split(separator).map(cleanText).filter(Boolean);
export const folderNames = (path: string): string[] => typedNames(path, PATH_SEPARATOR);

export const TAG_SEPARATOR = /[,，、]/;

/** Names between commas, or written as #은혜 #믿음 unless a tag has that very name. */
export const tagNames = (typed: string, known: readonly Label[] = []): string[] =>
  typedNames(typed, TAG_SEPARATOR).flatMap(name =>
    name.startsWith('#') && !named(known, name) ? typedNames(name, '#') : name,
  );
