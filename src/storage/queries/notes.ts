import type { VerseKey } from '../../domain/bible/verseKey';
import type { Label } from '../../domain/labels';
import { LISTED } from '../database';
import type { Library } from '../library';

/** A reflection, a summary or a material, as lists show it. */
export type ListedItem = { id: string; preview: string; updatedAt: number } &
  /** `start` and `end` are those of its first linked passage. */
  (
    | { kind: 'reflection'; title: string; start: VerseKey | null; end: VerseKey }
    | { kind: 'material'; title: string }
    | { kind: 'summary'; book: number; chapter: number }
  );

export type ItemFilter = { folder?: Label } | { tag: Label };

const firstLinked = (end: 'start' | 'end'): string =>
  `(SELECT min(${end}Key) FROM verse_link WHERE recordId = id) AS "${end}"`;
const COLUMNS = {
  reflection: `title, substr(bodyText, 1, 80) AS preview, ${firstLinked('start')}, ${firstLinked('end')}`,
  summary: 'book, chapter, substr(bodyText, 1, 80) AS preview',
  material: 'title, fileName AS preview',
};

/** The newest `limit` notes of all or of one folder, or items of every kind with one tag. */
export async function listItems(
  library: Library,
  filter: ItemFilter,
  limit: number,
): Promise<ListedItem[]> {
  const label = 'tag' in filter ? filter.tag : filter.folder;
  const kinds = ['reflection', 'summary', ...('tag' in filter ? ['material'] : [])];
  const where =
    'tag' in filter
      ? `id IN (SELECT recordId FROM item_tag WHERE tagId IN ${LISTED})`
      : label
        ? `folderId IN ${LISTED}`
        : '? IS NULL';
  const lists = await Promise.all(
    (kinds as ListedItem['kind'][]).map(kind =>
      // The inner query reads an index alone, so that only the page's long rows are touched.
      library.database.all<ListedItem>(
        `SELECT '${kind}' AS kind, id, updatedAt, ${COLUMNS[kind]} FROM ${kind} WHERE rowid IN
         (SELECT rowid FROM ${kind} WHERE deleted = 0 AND ${where} ORDER BY updatedAt DESC LIMIT ?)`,
        [label ? JSON.stringify(label.members) : null, limit],
      ),
    ),
  );
  return lists
    .flat()
    .sort((one, other) => other.updatedAt - one.updatedAt)
    .slice(0, limit);
}
