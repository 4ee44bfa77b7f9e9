import { expect, test } from '@jest/globals';
import { emptyLibrary } from '../../test/library';
import { readJsonLines } from '../../test/shared';
import { builtBible } from '../../tools/builtBible';
import { openNodeDatabase } from '../../tools/nodeDatabase';
import { fromVerseId } from '../domain/bible/verseKey';
import { highlightId, outlineId, summaryId } from '../domain/ids';
import { makeBackup, restoreBackup } from '../sync/backup';
import { openLibrary } from './openLibrary';
import { countTags } from './queries/labels';
import { createSearch } from './search/search';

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
  const search = createSearch((await builtBible()).database, library);
  const groups = await search.find({ query: '목자', meaning: false, limits: {} });
  expect(groups.slice(1).map(group => group.count)).toEqual([1, 0, 0, 1]);
});
