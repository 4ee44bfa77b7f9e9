import { expect, test } from '@jest/globals';
import { readJsonLines } from '../../test/shared';
import { builtBible } from '../../tools/builtBible';
import { openNodeDatabase } from '../../tools/nodeDatabase';
import { fromVerseId } from '../domain/bible/verseKey';
import { highlightId, outlineId, summaryId } from '../domain/ids';
import { openLibrary } from './openLibrary';
import { createSearch } from './search/search';

test('a user database of format 1 opens whole', async () => {
  const database = openNodeDatabase();
  await database.transact(readJsonLines('test/fixtures/user-database-1.jsonl'));
  const library = await openLibrary(database, 'later-device');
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
  for (const [kind, id, fields] of expected)
    expect(await library.get(kind, id)).toMatchObject(fields);
  const search = createSearch((await builtBible()).database, library);
  const groups = await search.find({ query: '목자', meaning: false, limits: {} });
  expect(groups.slice(1).map(group => group.count)).toEqual([1, 0, 0, 1]);
});
