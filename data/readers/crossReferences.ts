import { strFromU8, unzipSync } from 'fflate';
import type { VerseKey } from '../../src/domain/bible/verseKey';
import { tabRows } from '../tables';
import { fromEnglish } from './numbering';

export type Link = [from: VerseKey, start: VerseKey, end: VerseKey, votes: number];

export function readCrossReferences(zip: Buffer): Link[] {
  const rows = tabRows(strFromU8(unzipSync(zip)['cross_references.txt'] ?? new Uint8Array()));
  // The file is in Bible order, which gives each of its book names a number.
  const books = [...new Set(rows.map(([from = '']) => from.split('.')[0]))];
  const locate = (osis = ''): [VerseKey, VerseKey] => {
    const [book, chapter, verse] = osis.split('.');
    return fromEnglish(books.indexOf(book) + 1, Number(chapter), Number(verse));
  };
  const links = new Map<string, Link>();
  for (const [source, target = '', count] of rows) {
    const [first, last = first] = target.split('-');
    const [from, start, end] = [locate(source)[0], locate(first)[0], locate(last)[1]];
    const [name, votes] = [`${from} ${start} ${end}`, Number(count)];
    const toItself = from === start && from === end;
    if (!toItself && votes > (links.get(name)?.[3] ?? -1)) {
      links.set(name, [from, start, end, votes]);
    }
  }
  return [...links.values()];
}
