import type { VerseRange } from '../../domain/bible/passage';
import { chapterStart } from '../../domain/bible/verseKey';

/**
 * A subquery for the `verse_link` rows of a kind that overlap a range. Those that begin in an
 * earlier chapter are few and have their own index, so the cost does not grow with the library.
 */
export function touching(kind: 'reflection' | 'materialLink', range: VerseRange): string {
  const links = `SELECT recordId, startKey, endKey FROM verse_link`;
  const reaching = `kind = '${kind}' AND endKey >= ${range.start}`;
  const first = chapterStart(range.start);
  return `(${links} WHERE ${reaching} AND startKey BETWEEN ${first} AND ${range.end}
    UNION ALL ${links} INDEXED BY verse_link_long
    WHERE ${reaching} AND startKey < ${first} AND startKey / 1000 <> endKey / 1000)`;
}

/** The same, joined to each `link` and its live `material`. */
export const touchingMaterials = (range: VerseRange): string =>
  `${touching('materialLink', range)} CROSS JOIN materialLink AS link ON link.id = recordId
   CROSS JOIN material ON material.id = materialId AND material.deleted = 0`;
