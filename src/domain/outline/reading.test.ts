import { expect, test } from '@jest/globals';
import { points, ROMANS, romans8 } from '../../../test/outlinePoints';
import { chapterOf, verseOf } from '../bible/verseKey';
import { bookMap } from './bookMap';
import { chapterHeadings, currentSection, innermost } from './headings';
import { levelLabel, outlineLabels } from './numbering';
import { toItems } from './points';

const chapterItems = toItems(points('A 1-17', ' a 1-4', 'B 31-39'));
const bookItems = toItems(points('Sin 1:1-5:21', 'Life 6:1-8:39'));

test('levels are numbered afresh under each parent, in either language', () => {
  const items = [0, 1, 2, 1, 0, 1].map(level => ({ level }));
  expect(outlineLabels(items, 'ko')).toEqual(['Ⅰ.', '가.', '(1)', '나.', 'Ⅱ.', '가.']);
  expect(outlineLabels(items, 'en')).toEqual(['I.', 'A.', '(1)', 'B.', 'II.', 'A.']);
  expect([levelLabel(0, 149, 'ko'), levelLabel(1, 15, 'ko'), levelLabel(1, 27, 'en')]).toEqual([
    'CXLIX.',
    '거.',
    'AA.',
  ]);
});

test("headings stand before their first verse, after the book's continuing section", () => {
  const headings = chapterHeadings(chapterItems, bookItems, romans8(1), 'en');
  const shown = [...headings].map(([verse, list]) => [
    verseOf(verse),
    list.map(h => `${h.label} ${h.heading}${h.continuing ? '…' : ''}`),
  ]);
  expect(shown).toEqual([
    [1, ['II. Life…', 'I. A', 'A. a']],
    [31, ['II. B']],
  ]);
  expect([2, 9, 20].map(verse => currentSection(headings, romans8(verse)).heading)).toEqual([
    'a',
    'A',
    'Life',
  ]);
});

test('the innermost sections are those with none beneath them', () => {
  const sections = points('A 1:1-8:4', ' a 6:1-8:4', '  x 7:1-8:4', 'B 5-9', 'C 10-39', ' c 10-39');
  expect(innermost(sections).map(section => section.heading)).toEqual(['x', 'B', 'c']);
});

test("the book map lists every chapter, with the chapters' main points beneath", () => {
  const rows = bookMap(ROMANS, bookItems, new Map([[8, chapterItems]]), 'en').map(row =>
    row.kind === 'chapters'
      ? row.chapters.map(c => `${chapterOf(c.key)}${c.outlined ? '*' : ''}`).join(' ')
      : (row.point?.heading ?? row.kind),
  );
  expect(rows).toEqual([
    'Sin',
    '1 2 3 4 5',
    'Life',
    '6 7 8*',
    'A',
    'B',
    'gap',
    '9 10 11 12 13 14 15 16',
  ]);
});
