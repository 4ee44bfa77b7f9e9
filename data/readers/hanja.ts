import { diffChars } from 'diff';
import groupBy from 'lodash/groupBy';
import { chapterStart, fromVerseId, type VerseKey } from '../../src/domain/bible/verseKey';
import { readTable } from '../tables';
import { readBookFiles, type TextRow } from './krv';

export interface HanjaPlace {
  verse: VerseKey;
  start: number;
  word: string;
  hanja: string;
}

/** For each syllable of `theirs`, its index in `ours`, or -1. */
function matchSyllables(theirs: string, ours: string): number[] {
  const matches: number[] = [];
  let next = 0;
  for (const { added, removed, count } of diffChars(theirs, ours)) {
    if (added) next += count;
    else for (let left = count; left > 0; left--) matches.push(removed ? -1 : next++);
  }
  return matches;
}

/** The mixed-script text differs a little in spacing and spelling, so only syllables are matched. */
function placeChapter(mixed: string, rows: TextRow[]): HanjaPlace[] {
  let theirs = '';
  const words: { end: number; hanja: string }[] = [];
  for (const [token, hanja] of mixed.normalize('NFC').matchAll(/\((\p{Script=Han}+)\)|[가-힣]/gu)) {
    if (hanja) words.push({ end: theirs.length, hanja });
    else theirs += token;
  }
  const ours = rows.flatMap(row =>
    [...row.text.matchAll(/[가-힣]/g)].map(match => ({ row, at: match.index, syllable: match[0] })),
  );
  const matches = matchSyllables(theirs, ours.map(({ syllable }) => syllable).join(''));
  return words.flatMap(({ end, hanja }) => {
    const places = matches.slice(end - [...hanja].length, end).map(index => ours[index]);
    const [first] = places;
    const whole = places.every((place, n) => first && place?.at === first.at + n);
    if (!first || !whole) return [];
    const word = first.row.text.slice(first.at, first.at + places.length);
    return [{ verse: first.row.key, start: first.at, word, hanja }];
  });
}

export function readHanja(files: Map<string, Buffer>, krv: TextRow[]): HanjaPlace[] {
  const mixed = groupBy(readBookFiles(files), row => chapterStart(row.key));
  const places = new Map<string, HanjaPlace>();
  for (const [chapter, rows] of Object.entries(groupBy(krv, row => chapterStart(row.key)))) {
    const text = (mixed[chapter] ?? []).map(row => row.text).join(' ');
    for (const place of placeChapter(text, rows))
      places.set(`${place.verse} ${place.start}`, place);
  }
  for (const [id = '', start, word = '', hanja] of readTable('hanja-corrections')) {
    const verse = fromVerseId(id);
    if (hanja) places.set(`${verse} ${start}`, { verse, start: Number(start), word, hanja });
    else places.delete(`${verse} ${start}`);
  }
  return [...places.values()];
}
