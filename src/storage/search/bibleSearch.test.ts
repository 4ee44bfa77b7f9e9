import { describe, expect, test } from '@jest/globals';
import once from 'lodash/once';
import { existsSync } from 'node:fs';
import { hasShared } from '../../../test/shared';
import { openNodeDatabase } from '../../../tools/nodeDatabase';
import { BIBLE_DATABASE_PATH } from '../../../tools/paths';
import { createSearch } from './search';

const hasBible = hasShared && (existsSync(BIBLE_DATABASE_PATH) || process.env.CI);
const search = once(() => createSearch(openNodeDatabase(BIBLE_DATABASE_PATH, { readonly: true })));

(hasBible ? describe : describe.skip)('in the whole KRV', () => {
  const verses = async (query, meaning) =>
    (await search().find({ query, meaning, limits: { verse: 50 } }))[0];

  test('목자 gives 99 verses', async () => {
    expect((await verses('목자', false)).count).toBe(99);
  });

  test('Meaning finds 인애 and 자비 for 사랑', async () => {
    const runs = (await verses('사랑', true)).hits.flatMap(hit => hit.snippet);
    const marked = runs.filter(run => run.marked).map(run => run.text);
    expect(marked).toEqual(expect.arrayContaining(['사랑', '인애', '자비']));
  });

  test.each([
    ['걱정', 'PHP.4.6'],
    ['걱정될 때', 'PHP.4.6'],
    ['외로워요', 'HEB.13.5'],
    ['너무 지쳤어요', 'ISA.40.31'],
    ['죽음이 두려워요', 'PSA.23.4'],
    ['장례', 'JHN.11.25'],
    ['개업', 'JOB.8.7'],
  ])('the first page for %s has %s', async (query, id) => {
    expect((await verses(query, true)).hits.map(hit => hit.id)).toContain(id);
  });
});
