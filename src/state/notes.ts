import {
  countTags,
  findOrCreate,
  listNotes,
  namesake,
  renameOrMerge,
  type NamedLabel,
  type NoteEntry,
  type TagCount,
} from '../storage/queries/notes';
import type { Change, Library } from '../storage/library';
import { useQuery } from './services';

export { namesake, renameOrMerge, type NoteEntry };

const NOTE_KINDS = ['reflection', 'summary', 'tag', 'folder'] as const;

export const useNotes = (filter: { folderId?: string; tagId?: string }): NoteEntry[] | undefined =>
  useQuery(['notes', filter], NOTE_KINDS, ({ library }) => listNotes(library, filter)).data;

export const useTagCounts = (alongside?: string): TagCount[] | undefined =>
  useQuery(['tagCounts', alongside], NOTE_KINDS, ({ library }) => countTags(library, alongside))
    .data;

export const useLabels = (kind: 'tag' | 'folder'): NamedLabel[] | undefined =>
  useQuery(['labels', kind], [kind], ({ library }) => library.select(kind, 'ORDER BY name')).data;

/** Where a note is filed, as its editor holds it: a folder's name, and tag names between commas. */
export interface Filing {
  folder: string;
  tags: string;
}

interface FiledIn {
  folderId: string | null;
  tagIds: string[];
}

export const tagNames = (tags: string): string[] => tags.split(/[,，、]/);

export async function readFiling(library: Library, note: FiledIn | undefined): Promise<Filing> {
  const folder = note?.folderId ? await library.get('folder', note.folderId) : undefined;
  const tags = await Promise.all((note?.tagIds ?? []).map(id => library.get('tag', id)));
  return { folder: folder?.name ?? '', tags: tags.flatMap(tag => tag?.name ?? []).join(', ') };
}

/** Saves a note together with whatever folder and tags it is the first to name. */
export async function saveFiled(
  library: Library,
  filing: Filing,
  note: (filed: FiledIn) => Change,
): Promise<void> {
  const folder = await findOrCreate(library, 'folder', [filing.folder]);
  const tags = await findOrCreate(library, 'tag', tagNames(filing.tags));
  const filed = note({ folderId: folder.ids[0] ?? null, tagIds: tags.ids });
  await library.write([...folder.changes, ...tags.changes, filed]);
}
