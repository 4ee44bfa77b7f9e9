import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { hasShared, readJsonLines, sharedPath } from '../../../test/shared';
import { builtBible } from '../../../tools/builtBible';
import { loadComparison } from '../../storage/queries/comparison';
import { parsePassageId, versesOf } from '../bible/passage';
import { toVerseId } from '../bible/verseKey';
import { markDifferences } from './comparison';
import { differencesFrom } from './differences';
import { pairRows } from './rows';
import { markedRuns } from './runs';

const verse = (text, key = 1) => ({ key, lastKey: key, label: String(key), text });
const marksOf = (own, other) => differencesFrom([verse(own)], [verse(other)])[0][1];

test('words differ wholly, in their ending, or not at all when only the spacing does', () => {
  const text = '놋 활을 믿음이 당기도다';
  const marks = marksOf(text, '믿음으로 놋활을').map(
    m => `${text.slice(m.start, m.end)} ${m.kind}`,
  );
  expect(marks).toEqual(['믿음이 ending', '당기도다 only']);
  expect(marksOf('놋활을', '놋 활을')).toEqual([]);
  expect(marksOf('사십 일을', '사십일')).toEqual([{ start: 3, end: 5, kind: 'ending' }]);
  expect(marksOf('사십일', '사십 일을')).toEqual([{ start: 0, end: 3, kind: 'ending' }]);
});

test('marking never alters the text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'믿음이 으로놋활 (a,'), maxLength: 40 });
  const property = fc.property(text, text, fc.nat(40), (own, other, at) => {
    const runs = markedRuns(own, [...marksOf(own, other), { start: at, end: at + 5 }]);
    expect(runs.map(run => run.text).join('')).toBe(own);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('the rows hold every verse exactly once, whatever matches', () => {
  const size = fc.integer({ min: 1, max: 12 });
  const property = fc.property(
    size,
    size,
    fc.array(fc.tuple(fc.nat(), fc.nat())),
    (n, m, pairs) => {
      const [a, b] = [n, m].map(length => Array.from({ length }, (_, key) => verse('', key)));
      const rows = pairRows(
        { a, b },
        pairs.map(([i, j]) => ({ a: i % n, b: j % m, score: 1 })),
      );
      expect(rows.flatMap(row => row.a)).toEqual(a);
      expect(rows.flatMap(row => row.b).sort((x, y) => x.key - y.key)).toEqual(b);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

(hasShared ? describe : describe.skip)('in the KRV (needs ../shared)', () => {
  const opened = hasShared && builtBible();
  const compare = async (...ids) =>
    loadComparison(
      await opened,
      ...ids.map(id => ({ translation: 'krv', passage: parsePassageId(id) })),
    );

  test('known parallels find their partner, and unrelated chapters hardly any', async () => {
    const count = { right: 0, listed: 0, paired: 0, unrelated: 0 };
    for (const sample of readJsonLines(sharedPath('samples/alignment.jsonl'))) {
      const { matches } = await compare(sample.a, sample.b);
      for (const [id, partners] of Object.entries(sample.matches)) {
        const best = matches.find(match => toVerseId(match.a) === id);
        count.listed++;
        if (best && partners.includes(toVerseId(best.b))) count.right++;
      }
      if (Object.keys(sample.matches).length > 0) continue;
      count.unrelated += versesOf(parsePassageId(sample.a)).length;
      count.paired += new Set(matches.map(match => match.a)).size;
    }
    expect(count.right / count.listed).toBeGreaterThanOrEqual(0.9);
    expect(count.paired / count.unrelated).toBeLessThanOrEqual(0.03);
  });

  test('Romans 4 and James 2 share their telling words', async () => {
    const words = (await compare('ROM.4', 'JAS.2')).sharedWords.map(shared => shared.word);
    expect(words).toEqual(expect.arrayContaining(['믿음', '아브라함', '의롭다']));
    expect(words.filter(word => word.startsWith('그러'))).toEqual([]);
  });

  test('the title of Psalm 18 pairs with the verse that it repeats', async () => {
    const [{ a, b }] = (await compare('PSA.18', '2SA.22')).rows;
    expect([...a, ...b].map(({ key }) => toVerseId(key))).toEqual(['PSA.18.1', '2SA.22.1']);
  });

  test('words that only fall on the other side of a verse break are not marked', async () => {
    const comparison = await compare('MAT.4.1-MAT.4.11', 'LUK.4.1-LUK.4.13');
    const marks = markDifferences(comparison, 'a');
    const marked = number => {
      const { key, text } = comparison.rows.flatMap(row => row.a)[number - 1];
      return marks.get(key).flatMap(m => (m.kind === 'only' ? text.slice(m.start, m.end) : []));
    };
    expect(marked(1)).not.toContain('마귀에게');
    expect(marked(6)).not.toContain('뛰어내리라');
    expect(marked(5)).toContain('거룩한');
    expect(marked(4)).toContain('입으로');
  });

  test('a side past the limit is refused', async () => {
    expect((await compare('PSA.1-PSA.150', 'JHN.1')).relation).toBe('tooLong');
  });
});

test('two passages of one chapter are paired with each other, not with themselves', async () => {
  const side = id => ({ translation: 'krv', passage: parsePassageId(id) });
  const bible = await builtBible();
  const pairs = async (a, b) =>
    (await loadComparison(bible, side(a), side(b))).matches.map(
      m => `${toVerseId(m.a)} ${toVerseId(m.b)}`,
    );
  const apart = await pairs('MAT.6.2-MAT.6.4', 'MAT.6.16-MAT.6.18');
  expect(apart).toEqual(expect.arrayContaining(['MAT.6.2 MAT.6.16', 'MAT.6.4 MAT.6.18']));
  expect(apart).not.toContain('MAT.6.2 MAT.6.2');
  expect(await pairs('MAT.6.2-MAT.6.4', 'MAT.6')).toContain('MAT.6.2 MAT.6.2');
});
