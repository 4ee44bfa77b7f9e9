import { bookByCode } from '../../src/domain/bible/books';
import { bookPassage, type VerseRange } from '../../src/domain/bible/passage';
import {
  adjacentVerse,
  bookOf,
  chapterOf,
  verseOf,
  type VerseKey,
} from '../../src/domain/bible/verseKey';
import { parseReference } from '../../src/domain/references/parseReference';
import type { Section } from '../../src/storage/bible/bible';
import { fromEnglish } from './numbering';

export interface LinkedSection extends Section {
  parallels: VerseRange[];
}

function readParallels(line: string): VerseRange[] {
  return line
    .replace(/^\\r|[()]/g, '')
    .split(';')
    .flatMap(reference => {
      const { passage } = parseReference(reference);
      if (!passage || passage.wholeChapters) return [];
      const renumber = (key: VerseKey): [VerseKey, VerseKey] =>
        fromEnglish(bookOf(key), chapterOf(key), verseOf(key));
      return [{ start: renumber(passage.start)[0], end: renumber(passage.end)[1] }];
    });
}

function readBook([fileName, usfm]: [string, Buffer]): LinkedSection[] {
  const book = bookByCode(fileName.slice(2, 5))?.number ?? 0;
  const sections: LinkedSection[] = [];
  let waiting: LinkedSection[] = [];
  let [chapter, current] = [0, 0];
  for (const line of String(usfm).split(/\r?\n/)) {
    const [, marker = '', rest = ''] = /^\\(\w+) *(.*)/.exec(line) ?? [];
    const numbers = [...line.matchAll(/\\v (\d+)/g)].map(match => Number(match[1]));
    const keys = numbers.map(number => fromEnglish(book, chapter, number));
    if (marker === 'c') [chapter, current] = [parseInt(rest), 0];
    else if (/^s[12]$/.test(marker)) {
      waiting.push({ start: 0, end: 0, level: Number(marker[1]), parallels: [] });
    } else if (marker === 'r') waiting.at(-1)?.parallels.push(...readParallels(line));
    else if (rest && !/^(ms|mr|qa)/.test(marker)) {
      // Text before any verse number means that the heading stands within a verse.
      const start = /^(\\\w+ )?\\v /.test(line) ? keys[0]?.[0] : current;
      if (start) {
        sections.push(...waiting.map(section => ({ ...section, start })));
        waiting = [];
      }
    }
    current = keys.at(-1)?.[1] ?? current;
  }
  return sections.map((section, index) => {
    const next = sections
      .slice(index + 1)
      .find(later => later.level <= section.level && later.start > section.start);
    return { ...section, end: (next && adjacentVerse(next.start, -1)) ?? bookPassage(book).end };
  });
}

export const readSections = (files: Map<string, Buffer>): LinkedSection[] =>
  [...files].flatMap(readBook);
