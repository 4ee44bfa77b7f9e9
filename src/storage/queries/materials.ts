import {
  chapterPassage,
  versePassage,
  type Passage,
  type VerseRange,
} from '../../domain/bible/passage';
import { fromVerseId, toVerseId } from '../../domain/bible/verseKey';
import { newId } from '../../domain/ids';
import { SENTENCE_REACH, sentenceAround } from '../../domain/materials';
import type { Material, MaterialLink } from '../../domain/records';
import { joinMaterialText, type TextPiece } from '../../domain/search/pieces';
import type { Library } from '../library';
import { touchingMaterials } from './touching';

export type ListedMaterial = Pick<Material, 'id' | 'title' | 'fileType' | 'extractStatus'> & {
  links: number;
};

export const listMaterials = (library: Library, limit: number): Promise<ListedMaterial[]> =>
  library.database.all(
    `SELECT id, title, fileType, extractStatus,
       (SELECT count(DISTINCT startVerseId || endVerseId) FROM materialLink
        WHERE materialId = material.id AND deleted = 0) AS links
     FROM (SELECT * FROM material WHERE deleted = 0 ORDER BY updatedAt DESC LIMIT ?) AS material`,
    [limit],
  );

/** Where the original is, if it is on this device. */
export async function localPathOf(library: Library, id: string): Promise<string | undefined> {
  const sql = 'SELECT localPath FROM material_file WHERE materialId = ?';
  return (await library.database.all<{ localPath: string }>(sql, [id]))[0]?.localPath;
}

const PIECES = 'SELECT offset, text FROM materialText WHERE materialId = ? AND deleted = 0';

export const readMaterialText = async (library: Library, id: string): Promise<string> =>
  joinMaterialText(await library.database.all<TextPiece>(PIECES, [id]));

/** A link keeps only its two ends, so whole chapters are known by those. */
function linkedPassage({ start, end }: VerseRange): Passage {
  const chapters = chapterPassage(start, end);
  return chapters.start === start && chapters.end === end ? chapters : versePassage(start, end);
}

/** A passage that a material is linked to, with one link for each mention. */
export interface LinkedPassage {
  passage: Passage;
  links: MaterialLink[];
}

export async function readLinks(library: Library, id: string): Promise<LinkedPassage[]> {
  const byPassage = new Map<string, LinkedPassage>();
  for (const link of await library.select('materialLink', 'WHERE materialId = ?', [id])) {
    const [start, end] = [fromVerseId(link.startVerseId), fromVerseId(link.endVerseId)];
    const key = `${start} ${end}`;
    if (!byPassage.has(key))
      byPassage.set(key, { passage: linkedPassage({ start, end }), links: [] });
    byPassage.get(key)?.links.push(link);
  }
  return [...byPassage.values()].sort(
    (a, b) => a.passage.start - b.passage.start || a.passage.end - b.passage.end,
  );
}

export function addLink(library: Library, materialId: string, passage: Passage): Promise<void> {
  const ends = { startVerseId: toVerseId(passage.start), endVerseId: toVerseId(passage.end) };
  const fields = { materialId, ...ends, source: 'manual', offset: 0 } as const;
  return library.write([{ kind: 'materialLink', id: newId(), fields }]);
}

export const removeLinks = (library: Library, links: readonly { id: string }[]): Promise<void> =>
  library.write(links.map(({ id }) => ({ kind: 'materialLink', id, deleted: true })));

/** Its text and links stay unseen until the purge, in case an edit elsewhere brings it back. */
export const deleteMaterial = (library: Library, id: string): Promise<void> =>
  library.write([{ kind: 'material', id, deleted: true }]);

export interface Mention {
  id: string;
  materialId: string;
  title: string;
  passage: Passage;
  /** Absent for a link that the user added. */
  offset?: number;
  sentence: string;
}

async function readSentence(library: Library, id: string, offset: number): Promise<string> {
  const pieces = await library.database.all<TextPiece>(
    `${PIECES} AND offset <= ? ORDER BY offset DESC LIMIT 2`,
    [id, offset + SENTENCE_REACH],
  );
  const from = pieces[pieces.length - 1]?.offset ?? 0;
  const text = joinMaterialText(pieces, from);
  const { start, end } = sentenceAround(text, offset - from);
  return text.slice(start, end).replace(/\s+/g, ' ').trim();
}

/** The first `limit` links that touch a range, document by document. */
export async function listMentions(
  library: Library,
  range: VerseRange,
  limit: number,
): Promise<Mention[]> {
  type Row = Pick<MaterialLink, 'id' | 'materialId' | 'source' | 'offset'> & VerseRange;
  const rows = await library.database.all<Row & { title: string }>(
    `SELECT link.id, materialId, title, source, offset, startKey AS start, endKey AS end
     FROM ${touchingMaterials(range)}
     ORDER BY title, materialId, offset LIMIT ?`,
    [limit],
  );
  return Promise.all(
    rows.map(async ({ id, materialId, title, source, offset, ...ends }) => ({
      id,
      materialId,
      title,
      passage: linkedPassage(ends),
      offset: source === 'auto' ? offset : undefined,
      sentence: source === 'auto' ? await readSentence(library, materialId, offset) : '',
    })),
  );
}
