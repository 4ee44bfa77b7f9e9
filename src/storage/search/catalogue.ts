import type { RecordKind } from '../../domain/records';
import type { Database } from '../database';
import type { Library } from '../library';
import { selectColumns } from './indexLookup';

export const DOCUMENT_KINDS = [
  'reflection',
  'phraseMemo',
  'summary',
  'material',
  'outline',
] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

/** The index's parts and documents as flat arrays. Held in memory, it spares each search a join. */
export interface Catalogue {
  /** By part id, and 0 for none. Deleted parts stay, since the index no longer gives their ids. */
  slotOf: Int32Array;
  /** By slot. Slot 0 belongs to no document, and takes the parts written during a search. */
  parts: { ids: number[]; documents: number[]; positions: number[] };
  /** By document id. A material whose text is here without it has no kind. */
  documents: { kinds: (DocumentKind | undefined)[]; updatedAt: number[] };
  /** How many parts there are now. */
  partCount: number;
}

/** A part never changes and its id is never used again, so only the newer ones are read. */
async function readNewParts(database: Database, catalogue: Catalogue): Promise<void> {
  const { parts } = catalogue;
  const [[ids, documents, positions], [counted]] = await Promise.all([
    selectColumns<[number[], number[], number[]]>(
      database,
      ['id', 'document', 'position'],
      'search_part WHERE id > ?',
      [parts.ids[parts.ids.length - 1] ?? 0],
    ),
    database.all<{ parts: number }>('SELECT count(*) AS parts FROM search_part'),
  ]);
  const slotOf = new Int32Array(Math.max((ids[ids.length - 1] ?? 0) + 1, catalogue.slotOf.length));
  slotOf.set(catalogue.slotOf);
  const firstSlot = parts.ids.length;
  ids.forEach((id, row) => void (slotOf[id] = firstSlot + row));
  catalogue.slotOf = slotOf;
  catalogue.partCount = counted?.parts ?? 0;
  catalogue.parts = {
    ids: parts.ids.concat(ids),
    documents: parts.documents.concat(documents),
    positions: parts.positions.concat(positions),
  };
}

async function readDocuments(
  database: Database,
  { documents: { kinds, updatedAt } }: Catalogue,
  kind: DocumentKind,
): Promise<void> {
  const [ids, times] = await selectColumns<[number[], number[]]>(
    database,
    ['id', 'updatedAt'],
    // The index on kind would visit the rows in the random order of their record ids.
    'search_document WHERE +kind = ? AND updatedAt IS NOT NULL',
    [kind],
  );
  for (let id = kinds.indexOf(kind); id >= 0; id = kinds.indexOf(kind, id)) kinds[id] = undefined;
  const length = (ids[ids.length - 1] ?? 0) + 1;
  // Arrays with gaps are slow.
  while (kinds.length < length) updatedAt[kinds.push(undefined) - 1] = 0;
  ids.forEach((id, row) => {
    kinds[id] = kind;
    updatedAt[id] = times[row] ?? 0;
  });
}

/** Gives the catalogue as of the library's last commit, reading only what may have changed. */
export function followCatalogue(library: Library): () => Promise<Catalogue> {
  const { database } = library;
  const catalogue: Catalogue = {
    slotOf: new Int32Array(),
    parts: { ids: [0], documents: [0], positions: [0] },
    documents: { kinds: [], updatedAt: [] },
    partCount: 0,
  };
  const revisionsRead = new Map<string, number>();

  async function ifChanged(kinds: readonly RecordKind[], read: () => Promise<void>): Promise<void> {
    const revision = library.revision(kinds);
    if (revisionsRead.get(kinds.join()) === revision) return;
    await read();
    revisionsRead.set(kinds.join(), revision);
  }

  async function update(): Promise<Catalogue> {
    await ifChanged([...DOCUMENT_KINDS, 'materialText'], () => readNewParts(database, catalogue));
    for (const kind of DOCUMENT_KINDS) {
      await ifChanged([kind], () => readDocuments(database, catalogue, kind));
    }
    return catalogue;
  }

  // One at a time, or two would add the same parts.
  let latest = Promise.resolve(catalogue);
  return () => (latest = latest.then(update, update));
}
