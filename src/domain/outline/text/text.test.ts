import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { readJsonLines } from '../../../../test/shared';
import { bookByCode } from '../../bible/books';
import { versesOf } from '../../bible/passage';
import { toItems } from '../points';
import { scopePassage } from '../scope';
import { settle } from '../tree';
import { formatOutline } from './formatOutline';
import { parseOutline } from './parseOutline';

const scopeOf = id => {
  const [code, chapter] = id.split('.');
  return { book: bookByCode(code).number, chapter: chapter ? Number(chapter) : null };
};
const levels = text => parseOutline(text, scopeOf('ROM.8')).points.map(point => point.level);

test.each(readJsonLines('test/fixtures/outlines.jsonl'))(
  'pastes $form',
  ({ scope, text, items }) => {
    const windows = `\ufeff${text.replace(/\r?\n/g, '\r\n')}\r\n`;
    const mac = text.replace(/\r?\n/g, '\r').normalize('NFD');
    for (const saved of [text, windows, mac, text.replaceAll(' ', '\u00a0')]) {
      expect(toItems(parseOutline(saved, scopeOf(scope)).points)).toMatchObject(items);
    }
  },
);

test.each([
  '자유\t1\t2\n삶\t3\t11',
  '제목,시작,끝\n자유,1,2\n삶,3,11',
  'o\t자유 (1, 2절)\no\t삶 ...... 3-11',
  '1. 자유\n(1-2절)\n2. 삶\n(3-11절)',
  '1 자유 (1-2)\n2 삶 (3-11)',
])('pastes %j', text => {
  expect(toItems(parseOutline(text, scopeOf('ROM.8')).points)).toEqual([
    { heading: '자유', startVerseId: 'ROM.8.1', endVerseId: 'ROM.8.2' },
    { heading: '삶', startVerseId: 'ROM.8.3', endVerseId: 'ROM.8.11' },
  ]);
});

test('levels come from indentation, numbering or ranges', () => {
  expect(levels('- 가 (1-9)\n  - 나 (1-2)\n- 다 (10)')).toEqual([0, 1, 0]);
  expect(levels('Ⅰ. 가 (1-9)\n1) 나 (1-2)\n2) 다 (3-9)\nⅡ. 라 (10)')).toEqual([0, 1, 1, 0]);
  expect(levels('큰 뜻 1-9\n작은 뜻 1-2\n다음 10-11')).toEqual([0, 1, 0]);
  expect(levels('전에는\n  죄 (1-3)\n이제는\n  은혜 (4-9)')).toEqual([0, 1, 0, 1]);
  expect(levels('하나 (28)\n둘 (28)\n셋 (28)')).toEqual([0, 0, 0]);
});

test('every line that gives no point is reported with its reason', () => {
  const { skipped } = parseOutline(
    '설교\n1. 가 (1-4)\n2. 나 (5-40)\n3. 다 (9-7)\n4. 라',
    scopeOf('ROM.8'),
  );
  expect(skipped.map(({ line, problem }) => `${line} ${problem.code}`)).toEqual([
    '1 title',
    '3 noVerse',
    '4 reversed',
    '5 noRange',
  ]);
});

test('copy then paste is the identity', () => {
  const word = fc.constantFrom(
    '은혜',
    '1.',
    '(3절)',
    '롬 8:1',
    '-',
    '"믿음"',
    '12',
    'A.',
    '[1]',
    '|',
  );
  const heading = fc.array(word, { minLength: 1, maxLength: 4 }).map(words => words.join(' '));
  const rows = fc.array(fc.tuple(heading, fc.nat(), fc.nat(), fc.nat(5)), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  });
  const scopes = fc.constantFrom('ROM.9', 'ISA', 'JUD', 'PSA.92').map(scopeOf);
  const property = fc.property(
    rows,
    scopes,
    fc.constantFrom('ko', 'en'),
    (made, scope, language) => {
      const verses = versesOf(scopePassage(scope));
      const points = settle(
        made.map(([heading, a, b, level], id) => {
          const [start, end] = [a, b].map(n => verses[n % verses.length]).sort((x, y) => x - y);
          return { id, heading, start, end, level };
        }),
      );
      const pasted = parseOutline(formatOutline(points, scope, language), scope);
      expect(toItems(pasted.points)).toEqual(toItems(points));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});
