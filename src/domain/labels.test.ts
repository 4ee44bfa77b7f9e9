import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { foldName, resolveFolders, resolveTags, spellPath, tagNames } from './labels';

const IDS = [...'abcdefg'];
const pointing = fc
  .array(
    fc.tuple(
      fc.constantFrom('은혜', 'Grace', 'grace', '믿음'),
      fc.constantFrom(null, 'gone', ...IDS),
    ),
    { maxLength: IDS.length },
  )
  .map(rows => rows.map(([name, to], at) => ({ id: IDS[at], name, parentId: to, mergedInto: to })));

test.each([
  ['tags', resolveTags, label => label.name],
  ['folders', resolveFolders, spellPath],
])('%s resolve the same in any order, cycles and all, each into one label', (_, resolve, spell) => {
  fc.assert(
    fc.property(pointing, records => {
      const tidy = labels =>
        labels.map(label => ({ ...label, members: [...label.members].sort() }));
      const labels = tidy(resolve(records));
      expect(tidy(resolve([...records].reverse()))).toEqual(labels);
      expect(labels.flatMap(label => label.members).sort()).toEqual(records.map(({ id }) => id));
      expect(new Set(labels.map(label => foldName(spell(label)))).size).toBe(labels.length);
    }),
    { seed: 1961, numRuns: 500 },
  );
});

test('tags are typed between commas or as hashtags, and a stored name is never taken apart', () => {
  expect(tagNames('#비유 #하나님 나라#씨, C#，은혜')).toEqual([
    '비유',
    '하나님 나라',
    '씨',
    'C#',
    '은혜',
  ]);
  expect(tagNames('#1 설교, #은혜', [{ name: '#1 설교' }])).toEqual(['#1 설교', '은혜']);
});
