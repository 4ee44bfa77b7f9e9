import { describe, expect, test } from '@jest/globals';
import { lines, points, ROMANS, romans8 } from '../../../test/outlinePoints';
import { bookPassage, chapterPassage } from '../bible/passage';
import { verseKey } from '../bible/verseKey';
import { indentPoint, movePointBy, outdentPoint } from './arrange';
import { setRange, stepEdge, strandsSubPoint } from './boundaries';
import { fixNotice } from './fixes';
import { findNotices } from './notices';
import { addSubPoint, mergeWithPrevious, removePoint, startSectionAt } from './sections';
import { pointsFromChapters, suggestPoints } from './starters';
import { toItems } from './points';
import { headingProblem } from './validation';

const chapter = chapterPassage(romans8(1));
const book = bookPassage(ROMANS);
const nested = points('A 1-17', ' a 1-4', ' b 5-17', 'B 18-39');

describe('tapping a verse', () => {
  const tap = (outline, verse, level = 0) =>
    lines(startSectionAt(outline, chapter, romans8(verse), level));

  test('cuts a main point, and the sub-point under the cut', () => {
    expect(tap(nested, 12)).toEqual(['A 1-11', ' a 1-4', ' b 5-11', '_ 12-17', 'B 18-39']);
    expect(tap(nested, 5)).toEqual(['A 1-4', ' a 1-4', '_ 5-17', ' b 5-17', 'B 18-39']);
  });

  test('cuts sub-points for someone who is writing sub-points', () => {
    expect(tap(nested, 12, 1)).toEqual(['A 1-17', ' a 1-4', ' b 5-11', ' _ 12-17', 'B 18-39']);
    expect(tap(nested, 31, 1).slice(3)).toEqual(['B 18-30', '_ 31-39']);
  });

  test('takes the rest of a gap', () => {
    expect(tap(points('A 1-4', 'B 18-39'), 9)).toEqual(['A 1-4', '_ 9-17', 'B 18-39']);
  });

  test('changes nothing where a section starts', () => {
    expect(startSectionAt(nested, chapter, romans8(18), 0)).toBe(nested);
  });

  test('never cuts verses that are printed as one', () => {
    const split = startSectionAt(points('A 8:1-9:33'), book, verseKey(ROMANS, 9, 3), 0);
    expect(lines(split)).toEqual(['A 1-9:1', '_ 9:3-9:33']);
  });
});

test('three sub-points can share one verse without remark', () => {
  const three = [1, 2, 3].reduce(outline => addSubPoint(outline, 0), points('A 28-28'));
  expect(lines(three)).toEqual(['A 28-28', ' _ 28-28', ' _ 28-28', ' _ 28-28']);
  expect(findNotices(three, three[0])).toEqual([]);
});

test('merging keeps both headings, and deleting keeps the sub-points', () => {
  expect(lines(mergeWithPrevious(nested, 3))).toEqual(['A / B 1-39', ' a 1-4', ' b 5-17']);
  expect(lines(removePoint(nested, 0))).toEqual(['a 1-4', 'b 5-17', 'B 18-39']);
  expect(lines(removePoint(points('A 1-4', '_ 5-39'), 1))).toEqual(['A 1-39']);
});

test('outdenting takes back what indenting gave the parent', () => {
  const flat = points('A 1-4', 'B 5-11');
  expect(lines(indentPoint(flat, 1))).toEqual(['A 1-11', ' B 5-11']);
  expect(outdentPoint(indentPoint(flat, 1), 1)).toEqual(flat);
});

test('a parent moves with its children, and a sub-point can move to another parent', () => {
  expect(lines(movePointBy(nested, 0, 1))).toEqual(['B 18-39', 'A 1-17', ' a 1-4', ' b 5-17']);
  expect(lines(movePointBy(nested, 2, 1))).toEqual(['A 1-17', ' a 1-4', 'B 5-39', ' b 5-17']);
});

describe('moving a boundary', () => {
  const step = (outline, index, edge, by, unit = 'verse', whole = chapter) =>
    lines(stepEdge(outline, index, whole, { edge, step: by, unit }));

  test('takes along the neighbour, the parent and the sub-point that share it', () => {
    const expected = ['A 1-18', ' a 1-4', ' b 5-18', 'B 19-39'];
    expect(step(nested, 0, 'end', 1)).toEqual(expected);
    expect(step(nested, 2, 'end', 1)).toEqual(expected);
    expect(step(nested, 3, 'start', 1)).toEqual(expected);
  });

  test('stops at the end of the chapter', () => {
    expect(step(nested, 3, 'end', 1)).toEqual(lines(nested));
  });

  test('goes by whole chapters in a book', () => {
    const halves = points('A 1:1-3:20', 'B 3:21-16:27');
    expect(step(halves, 0, 'end', 1, 'chapter', book)).toEqual(['A 1:1-3:31', 'B 4:1-16:27']);
    expect(step(halves, 0, 'end', -1, 'chapter', book)).toEqual(['A 1:1-2:29', 'B 3:1-16:27']);
  });

  test('a typed range widens the parent, and may not strand a sub-point', () => {
    const range = { start: romans8(5), end: romans8(20) };
    expect(lines(setRange(nested, 2, range))).toEqual(['A 1-20', ' a 1-4', ' b 5-20', 'B 18-39']);
    expect(strandsSubPoint(nested, 0, range)).toBe(true);
  });
});

test('gaps and overlaps are found at each level, and each has a fix', () => {
  const outline = points('A 1-20', ' a 1-4', 'B 18-30');
  const notices = findNotices(outline, chapter);
  expect(notices.map(notice => lines(fixNotice(outline, notice)))).toEqual([
    ['A 1-20', ' a 1-4', ' _ 5-20', 'B 18-30'],
    ['A 1-17', ' a 1-4', 'B 18-30'],
    ['A 1-20', ' a 1-4', 'B 18-30', '_ 31-39'],
  ]);
});

test('a heading needs 1 to 200 characters, counted as a person sees them', () => {
  expect(headingProblem(' ')).toEqual({ code: 'emptyHeading' });
  expect(headingProblem('👨‍👩‍👧'.repeat(200))).toBeUndefined();
  expect(headingProblem('가'.repeat(201))).toEqual({ code: 'longHeading', length: 201 });
});

test('suggestions are cut to the chapter, and use parts where it is all one section', () => {
  const sections = (...spec) => points(...spec).map(p => ({ ...p, level: p.level + 1 }));
  const scope = { book: ROMANS, chapter: 8 };
  expect(lines(suggestPoints(sections('x 7:7-4', 'y 5-39', ' z 9-11'), scope))).toEqual([
    '_ 1-4',
    '_ 5-39',
  ]);
  expect(lines(suggestPoints(sections('x 1-39', ' y 3-5', ' z 6-39'), scope))).toEqual([
    '_ 1-2',
    '_ 3-5',
    '_ 6-39',
  ]);
});

test("a book's outline can start from its chapters' main points", () => {
  const started = pointsFromChapters([toItems(points('Z 7:1-7:25')), toItems(nested)]);
  expect(lines(started)).toEqual(['Z 7:1-7:25', 'A 1-17', 'B 18-39']);
});
