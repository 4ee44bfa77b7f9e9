import { expect, test } from '@jest/globals';
import { lines, points, ROMANS, romans8 } from '../../../test/outlinePoints';
import { addSubPoint, removePoint } from './sections';
import {
  applyEdit,
  nextHeading,
  openSession,
  redoEdit,
  selectPoint,
  tapVerse,
  typeHeading,
  undoEdit,
} from './session';
import { replacePoints } from './starters';

const open = (...outline) => openSession({ book: ROMANS, chapter: 8 }, points(...outline));
const shown = session => lines(session.history.present);
const type = (session, ...keystrokes) =>
  keystrokes.reduce((state, text) => typeHeading(state, state.selected, text), session);

test('two sections take one tap, and a typed heading is one step to undo', () => {
  const written = type(tapVerse(type(open(), 'ㅈ', '자', '자유'), romans8(18)), '영', '영광');
  expect(shown(written)).toEqual(['자유 1-17', '영광 18-39']);
  const undone = undoEdit(undoEdit(written));
  expect(shown(undone)).toEqual(['자유 1-39']);
  expect(undone.selected).toBe(0);
  expect(shown(redoEdit(redoEdit(undone)))).toEqual(shown(written));
});

test("tapping a section's first verse selects it", () => {
  const tapped = tapVerse(open('A 1-17', 'B 18-39'), romans8(18));
  expect([tapped.selected, tapped.history.past]).toEqual([1, []]);
});

test('Enter goes to the next heading, then to the verses that are left', () => {
  const second = nextHeading(open('A 1-17', 'B 18-30'));
  expect(second.selected).toBe(1);
  const third = nextHeading(second);
  expect(shown(third)).toEqual(['A 1-17', 'B 18-30', '_ 31-39']);
  expect(nextHeading(third)).toBe(third);
});

test('a syllable that arrives for a deleted point changes no other', () => {
  const session = applyEdit(open('A 1-17', 'B 18-39'), outline => removePoint(outline, 0));
  expect(shown(typeHeading(session, 0, '가'))).toEqual(['B 18-39']);
});

test('the 1,001st point is refused', () => {
  const session = applyEdit(open(...Array(1000).fill('A 1-1')), outline => addSubPoint(outline, 0));
  expect([session.full, session.history.present.length]).toEqual([true, 1000]);
});

test('a written outline opens on the section being read, until a point is taken up', () => {
  const scope = { book: ROMANS, chapter: 8 };
  const opened = openSession(scope, points('A 1-30', 'B 31-39', ' b 35-39'), romans8(36));
  expect([opened.selected, opened.readingAt]).toEqual([2, romans8(36)]);
  expect(selectPoint(opened, 2).readingAt).toBeUndefined();
  expect(tapVerse(opened, romans8(38)).readingAt).toBeUndefined();
  expect(openSession(scope, points('A 1-30', ' a 1-4'), romans8(1)).selected).toBe(0);
  expect(openSession(scope, [], romans8(36)).readingAt).toBeUndefined();
});

test('a heading holds no line break', () => {
  expect(shown(type(open(), '성령 안의\r\n자유'))).toEqual(['성령 안의 자유 1-39']);
});

test('replacing an outline with itself is no edit', () => {
  const replaced = (...fresh) =>
    applyEdit(open('A 1-17'), now => replacePoints(now, points(...fresh)));
  expect(replaced('A 1-17').history.past).toEqual([]);
  expect(shown(replaced('A 1-18'))).toEqual(['A 1-18']);
});
