import { expect, test } from '@jest/globals';
import { lines, points, ROMANS, romans8 } from '../../../test/outlinePoints';
import { addSubPoint, removePoint } from './sections';
import {
  applyEdit,
  nextHeading,
  openSession,
  redoEdit,
  tapVerse,
  typeHeading,
  undoEdit,
} from './session';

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
