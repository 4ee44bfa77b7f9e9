import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { versesOf } from '../bible/passage';
import { indentPoint, movePoint, movePointBy, outdentPoint } from './arrange';
import { setRange, stepEdge } from './boundaries';
import { fixNotice } from './fixes';
import { record, redo, startHistory, undo } from './history';
import { findNotices } from './notices';
import { scopePassage } from './scope';
import * as sections from './sections';
import { blankPoint } from './tree';

const pick = (list, n) => list[n % list.length];

const EDITS = [
  ({ points, whole, verse, n }) => sections.startSectionAt(points, whole, verse, n % 3),
  ({ points, index, verse }) => sections.splitPoint(points, index, verse),
  ({ points, index, whole }) => sections.addPointAfter(points, index, whole),
  ({ points, index }) => sections.addSubPoint(points, index),
  ({ points, index }) => sections.mergeWithPrevious(points, index),
  ({ points, index }) => (points.length > 1 ? sections.removePoint(points, index) : points),
  ({ points, index, n }) => sections.setHeading(points, index, `heading ${n}`),
  ({ points, index }) => indentPoint(points, index),
  ({ points, index }) => outdentPoint(points, index),
  ({ points, index, n }) => movePoint(points, index, n % (points.length + 1)),
  ({ points, index, n }) => movePointBy(points, index, n % 2 ? 1 : -1),
  ({ points, index, verse, verses, n }) =>
    setRange(points, index, {
      start: verse,
      end: pick(
        verses.filter(v => v >= verse),
        n,
      ),
    }),
  ({ points, index, whole, n }) =>
    stepEdge(points, index, whole, {
      edge: n & 1 ? 'start' : 'end',
      step: n & 2 ? 1 : -1,
      unit: n & 4 ? 'verse' : 'chapter',
    }),
  ({ points, whole, n }) => {
    const notice = pick(findNotices(points, whole), n);
    return notice ? fixNotice(points, notice) : points;
  },
];

// Short chapters crowd the edits together; the rest have combined verses or end the Bible.
const scopes = fc.constantFrom(
  { book: 1, chapter: 1 },
  { book: 19, chapter: 23 },
  { book: 19, chapter: 92 },
  { book: 19, chapter: 117 },
  { book: 45, chapter: null },
  { book: 66, chapter: 22 },
);
const steps = fc.array(fc.tuple(fc.nat(), fc.nat(), fc.nat(), fc.nat()), {
  maxLength: 50,
  size: 'max',
});

function play(scope, script) {
  const whole = scopePassage(scope);
  const verses = versesOf(whole);
  let history = startHistory([blankPoint([], whole, 0)]);
  for (const [edit, row, verse, n] of script) {
    const points = history.present;
    const index = row % points.length;
    history = record(
      history,
      pick(EDITS, edit)({ points, index, whole, verses, verse: pick(verses, verse), n }),
    );
  }
  return { history, whole, verses: new Set(verses) };
}

function faults(points, verses) {
  const ancestors = [];
  return points.filter((point, index) => {
    const skipsLevel = point.level < 0 || point.level > ancestors.length;
    const parent = ancestors[point.level - 1] ?? point;
    ancestors.splice(point.level, Infinity, point);
    return (
      skipsLevel ||
      !verses.has(point.start) ||
      !verses.has(point.end) ||
      point.start > point.end ||
      point.start < parent.start ||
      point.end > parent.end ||
      points.findIndex(other => other.id === point.id) !== index
    );
  });
}

const check = assertion =>
  fc.assert(fc.property(scopes, steps, assertion), { seed: 4, numRuns: 300 });

test('any series of edits leaves valid ranges and nesting', () => {
  check((scope, script) => {
    const { history, verses } = play(scope, script);
    expect([...history.past, history.present].flatMap(points => faults(points, verses))).toEqual(
      [],
    );
  });
});

test('undoing everything restores the start, and redoing everything the end', () => {
  check((scope, script) => {
    const { history, whole } = play(scope, script);
    const undone = script.reduce(undo, history);
    expect(undone.present).toEqual([blankPoint([], whole, 0)]);
    expect(script.reduce(redo, undone).present).toEqual(history.present);
  });
});

test('the fix for an overlap parts the two points', () => {
  check((scope, script) => {
    const { history, whole } = play(scope, script);
    for (const notice of findNotices(history.present, whole).filter(n => n.kind === 'overlap')) {
      const fixed = fixNotice(history.present, notice);
      expect(fixed[notice.sibling].end).toBeLessThan(fixed[notice.at].start);
    }
  });
});
