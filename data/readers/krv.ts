import { gunzipSync } from 'node:zlib';
import { BOOKS, PSALMS } from '../../src/domain/bible/books';
import { rowKey, toVerseId, verseKey, type VerseKey } from '../../src/domain/bible/verseKey';
import { readTable } from '../tables';

export interface TextRow {
  key: VerseKey;
  text: string;
  title?: string;
}

interface BookFile {
  chapters: { chapter: number; verses: { verse: number; text: string }[] }[];
}

/** The rows of a source that has one JSON file a book. Combined verses repeat their text there. */
export function readBookFiles(files: Map<string, Buffer>): TextRow[] {
  return BOOKS.flatMap(book => {
    const file = files.get(`data/${book.name.en.replaceAll(' ', '')}.json`);
    return (JSON.parse(String(file)) as BookFile).chapters.flatMap(({ chapter, verses }) =>
      verses.map(({ verse, text }) => ({ key: verseKey(book.number, chapter, verse), text })),
    );
  }).filter(
    (row, index, rows) => rowKey(row.key) === row.key || row.text !== rows[index - 1]?.text,
  );
}

export function readKrv(books: Map<string, Buffer>, titlesCsv: Buffer): TextRow[] {
  const corrections = readTable('text-corrections');
  const mend = (place: string, text: string): string =>
    corrections
      .filter(([where]) => where === place)
      .reduce((mended, [, from = '', to = '']) => mended.replace(from, to), text);
  const titles = new Map<VerseKey, string>();
  const csv = String(gunzipSync(titlesCsv));
  for (const [, psalm, title = ''] of csv.matchAll(/^\d+,시,(\d+),1,"?\{([^}]+)\}/gm)) {
    const spaced = title.replace(/,\s*/g, ', ').trim();
    titles.set(verseKey(PSALMS, Number(psalm), 1), mend(`PSA.${psalm}.title`, spaced));
  }
  return readBookFiles(books)
    .filter(({ key }) => rowKey(key) === key)
    .map(({ key, text }) => ({ key, text: mend(toVerseId(key), text), title: titles.get(key) }));
}
