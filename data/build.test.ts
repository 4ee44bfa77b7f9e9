import { beforeAll, describe, expect, test } from '@jest/globals';
import { readFileSync, statSync } from 'node:fs';
import { hasShared, sharedPath } from '../test/shared';
import { chapterPassage, chaptersOf, parsePassageId, versesOf } from '../src/domain/bible/passage';
import { fromVerseId, toVerseId as id } from '../src/domain/bible/verseKey';
import { builtBible } from '../tools/builtBible';
import { BIBLE_DATABASE_PATH } from '../tools/paths';
import { tabRows } from './tables';

const everything = parsePassageId('GEN.1-REV.22');
const expected = name => tabRows(readFileSync(sharedPath('expected', `${name}.tsv`), 'utf8'));

(hasShared ? describe : describe.skip)('the built database (needs ../shared)', () => {
  let bible;
  beforeAll(async () => void (bible = await builtBible()));

  test('all 1,189 chapters load with exactly the 1961 text', async () => {
    const rows = [];
    for (const chapter of chaptersOf(everything).map(key => chapterPassage(key))) {
      const verses = await bible.verses('krv', chapter);
      expect(verses.map(verse => verse.key)).toEqual(versesOf(chapter));
      rows.push(verses.map(verse => `${id(verse.key)} ${verse.text}`));
    }
    expect(rows).toHaveLength(1189);
    expect(rows.flat()).toEqual(
      expected('krv').map(([b, c, v, , text]) => `${b}.${c}.${v} ${text}`),
    );
    expect(statSync(BIBLE_DATABASE_PATH).size).toBeLessThan(40e6);
  });

  test.each([
    ['hanja', 'hanja', r => [id(r.verse), r.start, r.word, r.hanja]],
    ['sections', 'section', r => [id(r.start), id(r.end), r.level]],
    ['parallels', 'parallel', r => [r.start, r.end, r.otherStart, r.otherEnd].map(id)],
    [
      'cross-references',
      'cross_reference',
      r => [id(r.verse), id(r.start), r.end === r.start ? '' : id(r.end), r.votes],
    ],
  ])('%s agree to 99.5%', async (name, table, spell) => {
    const built = new Set(
      (await bible.database.all(`SELECT * FROM ${table}`)).map(r => spell(r).join()),
    );
    const wanted = expected(name).map(row => row.slice(0, 4).join());
    const missing = wanted.filter(row => !built.has(row));
    const agreement = (wanted.length - missing.length) / Math.max(wanted.length, built.size);
    expect(agreement < 0.995 ? [agreement, built.size, ...missing.slice(0, 14)] : []).toEqual([]);
  });

  test('combined verses, Psalm titles and the KJV keep their own numbers', async () => {
    const labels = async (translation, passage) =>
      (await bible.verses(translation, parsePassageId(passage))).map(verse => verse.label);
    expect(await labels('krv', 'ROM.9.2')).toEqual(['1-2']);
    expect(await labels('kjv', '2CO.13.11-2CO.13.13')).toEqual(['11-12', '13', '14']);
    expect(await labels('kjv', 'PHP.1.17')).toEqual(['16']);
    expect(await labels('kjv', 'SNG.6.14')).toEqual(['13']);
    const psalms = await bible.verses('krv', parsePassageId('PSA.1-PSA.150'));
    expect(psalms.filter(verse => verse.title)).toHaveLength(116);
  });

  test('a word has the Hanja of its verse', async () => {
    const injaIn = async verse =>
      (await bible.hanja(fromVerseId(verse))).find(w => w.word === '인자');
    expect(await injaIn('MAT.8.20')).toMatchObject({ hanja: '人子', readings: { length: 2 } });
    expect(await injaIn('PSA.51.1')).toMatchObject({ hanja: '仁慈' });
  });

  test('sections and parallels are found from either side', async () => {
    expect(await bible.sections(parsePassageId('ROM.8'))).toHaveLength(5);
    const parallels = await bible.parallels(parsePassageId('PSA.18'));
    expect(parallels.map(({ there }) => id(there.start))).toContain('2SA.22.1');
  });
});
