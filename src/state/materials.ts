import { useSyncExternalStore } from 'react';
import type { VerseRange } from '../domain/bible/passage';
import type { Material } from '../domain/records';
import {
  listMaterials,
  listMentions,
  localPathOf,
  readLinks,
  readMaterialText,
  type LinkedPassage,
  type ListedMaterial,
  type Mention,
} from '../storage/queries/materials';
import { useQuery, useServices } from './services';
import { usePaged, type Paged } from './usePaged';

export { PickRefusedError, type PickedFile, type PickSource } from '../extraction/device';
export { EXTRACTION_PROBLEMS, ExtractionError } from '../extraction/problems';
export { addLink, deleteMaterial, removeLinks } from '../storage/queries/materials';
export { readMaterialText, type ListedMaterial, type Mention };

const LINKED = ['material', 'materialLink'] as const;

export const useMaterials = (): Paged<ListedMaterial> =>
  usePaged(['materials'], LINKED, listMaterials);

export const useMentions = (range: VerseRange): Paged<Mention> =>
  usePaged(['mentions', range], [...LINKED, 'materialText'], (library, limit) =>
    listMentions(library, range, limit),
  );

/** Null once it is deleted. */
export const useMaterial = (id: string): (Material & { localPath?: string }) | null | undefined =>
  useQuery(['material', id], ['material'], async ({ library }) => {
    const material = await library.get('material', id);
    return material ? { ...material, localPath: await localPathOf(library, id) } : null;
  }).data;

/** Not read again for each piece while another document is being stored. */
export function useMaterialText(id: string): string | undefined {
  const extracting = useExtraction() !== undefined;
  const kinds = extracting ? (['material'] as const) : (['material', 'materialText'] as const);
  return useQuery(['materialText', id, extracting], kinds, ({ library }) =>
    readMaterialText(library, id),
  ).data;
}

export const useLinks = (id: string): LinkedPassage[] | undefined =>
  useQuery(['materialLinks', id], ['materialLink'], ({ library }) => readLinks(library, id)).data;

export function useExtraction(): { id: string; percent: number } | undefined {
  const { progress } = useServices().importer;
  return useSyncExternalStore(progress.subscribe, progress.get);
}
