import { firstOf } from '../../domain/search/ranking';
import { SEARCH_KINDS, type ResultGroup, type SearchRequest } from '../../domain/search/results';
import type { Marker } from '../../domain/search/snippet';
import type { Library } from '../library';
import { followCatalogue, type DocumentKind } from './catalogue';
import type { Plan } from './plan';
import { readHits } from './recordHits';
import { scoreDocuments } from './recordRanking';

export const RECORD_KINDS = SEARCH_KINDS.filter(kind => kind !== 'verse');

export interface RecordSearch {
  find(plan: Plan, marker: Marker, limits: SearchRequest['limits']): Promise<ResultGroup[]>;
  prepare(): Promise<unknown>;
}

/** Searches the user's documents: the best first, and among equals the latest. */
export function createRecordSearch(library: Library): RecordSearch {
  const { database } = library;
  const currentCatalogue = followCatalogue(library);
  return {
    prepare: currentCatalogue,
    async find(plan, marker, limits) {
      const catalogue = await currentCatalogue();
      const { ids, scores, shown, leadOf } = await scoreDocuments(database, catalogue, plan);
      const { kinds, updatedAt } = catalogue.documents;
      const notes: number[] = [];
      const byKind: Record<DocumentKind, number[]> = {
        reflection: notes,
        phraseMemo: notes,
        summary: [],
        material: [],
        outline: [],
      };
      ids.forEach(id => {
        const kind = kinds[id];
        if (kind) byKind[kind].push(id);
      });
      const best = (a: number, b: number): number =>
        (scores[b] ?? 0) - (scores[a] ?? 0) || (updatedAt[b] ?? 0) - (updatedAt[a] ?? 0) || b - a;
      const literal = 'literal' in plan ? plan.literal : undefined;
      return Promise.all(
        RECORD_KINDS.map(async kind => {
          const page = firstOf(byKind[kind], limits[kind] ?? 0, best).map(id => {
            const slot = shown[id] ?? 0;
            return { partId: catalogue.parts.ids[slot] ?? 0, lead: leadOf?.(slot) };
          });
          return {
            kind,
            count: byKind[kind].length,
            hits: await readHits(database, page, marker, literal),
          };
        }),
      );
    },
  };
}
