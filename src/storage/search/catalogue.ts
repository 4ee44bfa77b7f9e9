import type { SearchKind } from '../../domain/search/results';
import type { Database } from '../database';
import { selectColumns } from './indexLookup';

export type DocumentKind = Exclude<SearchKind, 'verse'> | 'phraseMemo';

export interface IndexedDocument {
  id: number;
  kind: DocumentKind;
  updatedAt: number;
}

export interface IndexedPart {
  id: number;
  document: IndexedDocument;
  position: number;
}

/** The indexed parts of live documents, by id. Held in memory, it spares each search a join. */
export type Catalogue = ReadonlyMap<number, IndexedPart>;

export async function readCatalogue(database: Database): Promise<Catalogue> {
  const [[documentIds, kinds, times], [partIds, owners, positions]] = await Promise.all([
    selectColumns<[number[], DocumentKind[], number[]]>(
      database,
      ['id', 'kind', 'updatedAt'],
      'search_document WHERE updatedAt IS NOT NULL',
    ),
    selectColumns<[number[], number[], number[]]>(
      database,
      ['id', 'document', 'position'],
      'search_part',
    ),
  ]);
  const documents = new Map<number | undefined, IndexedDocument>();
  documentIds.forEach((id, row) => {
    const kind = kinds[row];
    if (kind) documents.set(id, { id, kind, updatedAt: times[row] ?? 0 });
  });
  const parts = new Map<number, IndexedPart>();
  partIds.forEach((id, row) => {
    const document = documents.get(owners[row]);
    if (document) parts.set(id, { id, document, position: positions[row] ?? 0 });
  });
  return parts;
}
