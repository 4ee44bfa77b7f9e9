import keyBy from 'lodash/keyBy';
import { fromVerseId } from '../../domain/bible/verseKey';
import type { Term } from '../../domain/search/query';
import type { Hit } from '../../domain/search/results';
import { SNIPPET_REACH, type Marker } from '../../domain/search/snippet';
import { LISTED, type Database } from '../database';
import { DOCUMENT_KINDS } from './catalogue';

export interface FoundPart {
  partId: number;
  /** The term to cut the snippet around. */
  lead?: Term;
}

type PartRow = { partId: number; id: string; text: string } & (
  | { kind: 'reflection'; title: string }
  | { kind: 'phraseMemo'; verseId: string }
  | { kind: 'summary'; book: number; chapter: number }
  | { kind: 'material'; title: string; offset: number }
  | { kind: 'outline'; book: number; chapter: number | null; verseId: string; endVerseId: string }
);

const ofItem = (field: string): string =>
  `json_extract(outline.items, '$[' || max(part.position, 0) || '].${field}')`;

/**
 * Handing text to JavaScript is the main cost, so a piece ends soon after a sure match. One with
 * a NUL is read whole, since `substr` would stop there. So does `printf`, the quickest test.
 */
const PIECE_TEXT = `CASE WHEN piece.text <> printf('%s', piece.text) THEN piece.text
  ELSE coalesce(substr(piece.text, 1, nullif(instr(piece.text, ?), 0) + ?), piece.text) END`;

// Whole records would bring each reflection's HTML, and cost a query for each kind.
// A join on NULL is skipped, where a second condition would be tested after the lookup.
const PART_ROWS = `
  SELECT part.id AS partId, document.kind, document.recordId AS id,
    coalesce(reflection.title, material.title) AS title,
    coalesce(reflection.bodyText, phraseMemo.text, summary.bodyText, ${PIECE_TEXT},
      ${ofItem('heading')}, '') AS text,
    coalesce(piece.offset, 0) AS offset,
    coalesce(summary.book, outline.book) AS book,
    coalesce(summary.chapter, outline.chapter) AS chapter,
    coalesce(phraseMemo.verseId, ${ofItem('startVerseId')}) AS verseId,
    ${ofItem('endVerseId')} AS endVerseId
  FROM search_part part JOIN search_document document ON document.id = part.document
  ${DOCUMENT_KINDS.map(
    kind =>
      `LEFT JOIN ${kind} ON ${kind}.id = iif(document.kind = '${kind}', document.recordId, NULL)`,
  ).join(' ')}
  LEFT JOIN materialText piece ON piece.id = iif(part.kind = 'materialText', part.recordId, NULL)
  WHERE part.id IN ${LISTED} AND document.updatedAt IS NOT NULL`;

function toHit(row: PartRow, marker: Marker, lead: Term | undefined): Hit {
  const { id, text } = row;
  if (row.kind === 'outline') {
    const { kind, book, chapter } = row;
    const [start, end] = [fromVerseId(row.verseId), fromVerseId(row.endVerseId)];
    return { kind, id, book, chapter, start, end, snippet: marker.mark(text) };
  }
  const offset = row.kind === 'material' ? row.offset : 0;
  const { runs: snippet, match } = marker.cut({ text, continues: offset > 0 }, lead);
  switch (row.kind) {
    case 'reflection':
      return { kind: row.kind, id, title: marker.mark(row.title), snippet };
    case 'phraseMemo':
      return { kind: row.kind, id, verse: fromVerseId(row.verseId), snippet };
    case 'summary':
      return { kind: row.kind, id, book: row.book, chapter: row.chapter, snippet };
    case 'material':
      return {
        kind: row.kind,
        id,
        title: marker.mark(row.title),
        snippet,
        match: match && { start: offset + match.start, end: offset + match.end },
      };
  }
}

/** Reads one page and cuts its snippets. What was deleted while the search ran is left out. */
export async function readHits(
  database: Database,
  page: readonly FoundPart[],
  marker: Marker,
  literal: string | undefined,
): Promise<Hit[]> {
  if (page.length === 0) return [];
  const partIds = JSON.stringify(page.map(({ partId }) => partId));
  const params = [literal ?? null, (literal?.length ?? 0) + SNIPPET_REACH, partIds];
  const rows = keyBy(await database.all<PartRow>(PART_ROWS, params), 'partId');
  return page.flatMap(({ partId, lead }) => {
    const row = rows[partId];
    return row ? toHit(row, marker, lead) : [];
  });
}
