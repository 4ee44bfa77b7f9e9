import { expect, test } from '@jest/globals';
import { readdirSync, readFileSync } from 'node:fs';
import { emptyLibrary } from '../../test/library';
import { readJsonLines } from '../../test/shared';
import { builtBible } from '../../tools/builtBible';
import { openNodeDatabase } from '../../tools/nodeDatabase';
import { fromVerseId } from '../domain/bible/verseKey';
import { highlightId, outlineId, summaryId } from '../domain/ids';
import { RECORD_KINDS } from '../domain/records';
import { makeBackup, restoreBackup } from '../sync/backup';
import { syncRound } from '../sync/round';
import { createMemoryStore } from '../sync/stores/memoryStore';
import { openLibrary } from './openLibrary';
import { countTags } from './queries/labels';
import { localPathOf } from './queries/materials';
import { createSearch } from './search/search';

/** How many reflections, summaries, materials and outlines hold a word. */
async function countsFor(library, query) {
  const search = createSearch((await builtBible()).database, library);
  const groups = await search.find({ query, meaning: false, limits: {} });
  return groups.slice(1).map(group => group.count);
}

test('a user database of format 1 opens whole', async () => {
  const database = openNodeDatabase();
  await database.transact(readJsonLines('test/fixtures/user-database-1.jsonl'));
  // A migration that is cut short leaves the database as it was.
  await database.all('PRAGMA max_page_count = 1');
  await expect(openLibrary(database, 'later-device')).rejects.toMatchObject({
    code: 'SQLITE_FULL',
  });
  await database.all('PRAGMA max_page_count = 100000');
  const library = await openLibrary(database, 'later-device');
  const restored = await emptyLibrary();
  await restoreBackup(restored, (await makeBackup(library)).join(''));
  const expected = [
    ['highlight', highlightId(fromVerseId('JHN.3.16')), { color: 'yellow' }],
    [
      'outline',
      outlineId({ book: 19, chapter: 23 }),
      { items: [{ heading: '목자' }, { level: 1 }] },
    ],
    ['summary', summaryId(19, 23), { bodyText: '요약' }],
    ['reflection', 'reflection', { bodyText: '선한 목자', folderId: 'folder', tagIds: ['tag'] }],
    ['phraseMemo', 'memo', { text: '메모', endChar: 4 }],
    ['bookmark', 'bookmark', { label: '아침', wholeChapter: true }],
    ['folder', 'folder', { name: '주일' }],
    ['tag', 'tag', { name: '은혜' }],
  ];
  for (const [kind, id, fields] of expected) {
    expect(await library.get(kind, id)).toMatchObject(fields);
    expect(await restored.get(kind, id)).toEqual(await library.get(kind, id));
  }
  expect(await countTags(library)).toMatchObject([{ name: '은혜', uses: 1 }]);
  expect(await countsFor(library, '목자')).toEqual([1, 0, 0, 1]);
});

const CLOUD = 'test/fixtures/cloud-1';
const releasedCloud = () =>
  new Map(readdirSync(CLOUD).map(name => [name, readFileSync(`${CLOUD}/${name}`, 'utf8')]));
const recordsIn = files => [...files.values()].flatMap(text => JSON.parse(text).records);
const sync = (library, files) => syncRound(library, createMemoryStore(files), new Map(), 0);

test('a cloud batch of format 1 opens whole', async () => {
  const [library, records] = [await emptyLibrary(), recordsIn(releasedCloud())];
  await sync(library, releasedCloud());
  expect(new Set(records.map(record => record.kind))).toEqual(new Set(RECORD_KINDS));
  expect(await library.versions(records)).toMatchObject(records);
});

test('a user database of format 2 opens whole, and sends what it still had queued', async () => {
  const database = openNodeDatabase();
  await database.transact(readJsonLines('test/fixtures/user-database-2.jsonl'));
  const library = await openLibrary(database, 'later-device');
  const files = releasedCloud();
  const records = recordsIn(files);
  expect(await library.versions(records)).toMatchObject(records);
  expect(await localPathOf(library, 'material')).toBe('material.hwp');
  expect(await countTags(library)).toMatchObject([{ name: '은혜', uses: 2 }]);
  expect(await countsFor(library, '목자')).toEqual([2, 0, 0, 1]);
  await sync(library, files);
  expect(recordsIn(files).slice(records.length)).toMatchObject([{ bodyText: '목자의 음성' }]);
});
