import keyBy from 'lodash/keyBy';
import { fromVerseId } from '../../domain/bible/verseKey';
import type { RecordKind, UserRecord } from '../../domain/records';
import type { Term } from '../../domain/search/query';
import type { Hit } from '../../domain/search/results';
import { cutSnippet, markText, type MarkedText } from '../../domain/search/snippet';
import type { Library } from '../library';
import { LISTED } from '../database';
import type { FoundDocument } from './recordSearch';

interface PartRow {
  id: number;
  /** Of the record that holds the part's text. */
  kind: RecordKind;
  recordId: string;
  /** The same record, but for a piece of a material's text. */
  documentId: string;
}

async function readRecords(library: Library, rows: readonly PartRow[]) {
  async function read<Kind extends RecordKind>(
    kind: Kind,
    ids = rows.filter(row => row.kind === kind).map(row => row.recordId),
  ): Promise<Record<string, UserRecord<Kind> | undefined>> {
    if (ids.length === 0) return {};
    return keyBy(await library.select(kind, `WHERE id IN ${LISTED}`, [JSON.stringify(ids)]), 'id');
  }
  const materialIds = rows
    .filter(row => row.kind.startsWith('material'))
    .map(row => row.documentId);
  const [reflection, phraseMemo, summary, outline, materialText, material] = await Promise.all([
    read('reflection'),
    read('phraseMemo'),
    read('summary'),
    read('outline'),
    read('materialText'),
    read('material', materialIds),
  ]);
  return { reflection, phraseMemo, summary, outline, materialText, material };
}

type Records = Awaited<ReturnType<typeof readRecords>>;

/** Nothing for a record that was deleted while the search ran. */
function toHit(
  row: PartRow,
  position: number,
  records: Records,
  terms: readonly Term[],
): Hit | undefined {
  const id = row.documentId;
  const around = (text: string): MarkedText =>
    cutSnippet({ text: text.normalize('NFC') }, terms).runs;
  switch (row.kind) {
    case 'reflection': {
      const note = records.reflection[id];
      return (
        note && {
          kind: row.kind,
          id,
          title: markText(note.title, terms),
          snippet: around(note.bodyText),
        }
      );
    }
    case 'phraseMemo': {
      const memo = records.phraseMemo[id];
      return (
        memo && { kind: row.kind, id, verse: fromVerseId(memo.verseId), snippet: around(memo.text) }
      );
    }
    case 'summary': {
      const summary = records.summary[id];
      if (!summary) return undefined;
      const { book, chapter, bodyText } = summary;
      return { kind: row.kind, id, book, chapter, snippet: around(bodyText) };
    }
    case 'outline': {
      const outline = records.outline[id];
      const item = outline?.items[position];
      if (!outline || !item) return undefined;
      const { book, chapter } = outline;
      const [start, end] = [fromVerseId(item.startVerseId), fromVerseId(item.endVerseId)];
      return {
        kind: row.kind,
        id,
        book,
        chapter,
        start,
        end,
        snippet: markText(item.heading, terms),
      };
    }
    default: {
      const material = records.material[id];
      if (!material) return undefined;
      const { text = '', offset = 0 } = records.materialText[row.recordId] ?? {};
      const { runs, match } = cutSnippet({ text, continues: offset > 0 }, terms);
      return {
        kind: 'material',
        id,
        title: markText(material.title, terms),
        snippet: runs,
        match: match && { start: offset + match.start, end: offset + match.end },
      };
    }
  }
}

/** Reads the records of one page of documents and cuts their snippets. */
export async function readHits(
  library: Library,
  page: readonly FoundDocument[],
  terms: readonly Term[],
): Promise<Hit[]> {
  if (page.length === 0) return [];
  const rows = await library.database.all<PartRow>(
    `SELECT part.id, part.kind, part.recordId, document.recordId AS documentId
     FROM search_part part JOIN search_document document ON document.id = part.document
     WHERE part.id IN ${LISTED}`,
    [JSON.stringify(page.map(({ part }) => part.id))],
  );
  const records = await readRecords(library, rows);
  const rowsById = keyBy(rows, 'id');
  return page.flatMap(({ part, lead }) => {
    const row = rowsById[part.id];
    return (row && toHit(row, part.position, records, lead ? [lead, ...terms] : terms)) ?? [];
  });
}
