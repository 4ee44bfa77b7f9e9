import { bookByNumber } from '../../src/domain/bible/books';
import { fromVerseId, type VerseKey } from '../../src/domain/bible/verseKey';

/** English verse numbers, and the first and last KRV verse that hold their words. */
const RENUMBERED: Record<string, [string, string]> = {
  'SNG.6.13': ['SNG.6.13', 'SNG.6.14'],
  'MRK.7.15': ['MRK.7.15', 'MRK.7.16'],
  'MRK.7.16': ['MRK.7.15', 'MRK.7.16'],
  'ACT.24.7': ['ACT.24.7', 'ACT.24.8'],
  'ACT.24.8': ['ACT.24.7', 'ACT.24.8'],
  '2CO.13.12': ['2CO.13.11', '2CO.13.11'],
  '2CO.13.13': ['2CO.13.12', '2CO.13.12'],
  '2CO.13.14': ['2CO.13.13', '2CO.13.13'],
  '3JN.1.14': ['3JN.1.14', '3JN.1.15'],
};

export function fromEnglish(book: number, chapter: number, verse: number): [VerseKey, VerseKey] {
  const id = `${bookByNumber(book).code}.${chapter}.${verse}`;
  const [first, last] = RENUMBERED[id] ?? [id, id];
  return [fromVerseId(first), fromVerseId(last)];
}
