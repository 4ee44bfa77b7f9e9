import { byMember, spellPath, type FolderLabel, type Label } from '../domain/labels';
import type { UserRecord } from '../domain/records';
import type { Change, Library } from '../storage/library';
import {
  countTags,
  findOrCreateFolder,
  findOrCreateTags,
  readFolders,
  readTags,
  tagsAmong,
  type TagCount,
} from '../storage/queries/labels';
import { listItems, type ItemFilter, type ListedItem } from '../storage/queries/notes';
import { useQuery } from './services';
import { usePaged, type Paged } from './usePaged';

export { deleteLabel, renameFolder, renameTag } from '../storage/queries/labels';
export type { ItemFilter, ListedItem };

const TAGGED = ['reflection', 'summary', 'material'] as const;

export const useItems = (filter: ItemFilter): Paged<ListedItem> =>
  usePaged(['items', filter], TAGGED, (library, limit) => listItems(library, filter, limit));

export const useTags = (): Label[] | undefined =>
  useQuery(['tags'], ['tag'], ({ library }) => readTags(library)).data;

export const useFolders = (): FolderLabel[] | undefined =>
  useQuery(['folders'], ['folder'], ({ library }) => readFolders(library)).data;

export const useTagCounts = (alongside?: Label): TagCount[] | undefined =>
  useQuery(['tagCounts', alongside], [...TAGGED, 'tag'], ({ library }) =>
    countTags(library, alongside),
  ).data;

/** Where an item is filed, as its editor holds it: a folder's path, and tag names between commas. */
export interface Filing {
  folder: string;
  tags: string;
}

interface FiledIn {
  folderId: string | null;
  tagIds: string[];
}

async function readFiling(library: Library, item: Partial<FiledIn> = {}): Promise<Filing> {
  const folder = byMember(await readFolders(library)).get(item.folderId ?? '');
  const tags = await tagsAmong(library, item.tagIds ?? []);
  return { folder: folder ? spellPath(folder) : '', tags: tags.map(tag => tag.name).join(', ') };
}

/** An item for its editor. A new one has no `item` yet. */
export const useFiled = <Kind extends (typeof TAGGED)[number]>(
  kind: Kind,
  id: string,
): { item?: UserRecord<Kind>; filing: Filing } | undefined =>
  useQuery(['filed', kind, id], [kind, 'tag', 'folder'], async ({ library }) => {
    const item = await library.get(kind, id);
    return { item, filing: await readFiling(library, item) };
  }).data;

/** Saves an item together with whatever folder and tags it is the first to name. */
export async function saveFiled(
  library: Library,
  filing: Partial<Filing>,
  item: (filed: FiledIn) => Change,
): Promise<void> {
  const { folderId, changes: folders } = await findOrCreateFolder(library, filing.folder ?? '');
  const { tagIds, changes: tags } = await findOrCreateTags(library, filing.tags ?? '');
  await library.write([...folders, ...tags, item({ folderId, tagIds })]);
}

export const moveNote = (
  library: Library,
  { kind, id }: { kind: 'reflection' | 'summary'; id: string },
  folderId: string | null,
): Promise<void> => library.write([{ kind, id, patch: { folderId } } as Change]);
