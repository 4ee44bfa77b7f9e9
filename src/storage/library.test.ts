import { expect, test } from '@jest/globals';
import { emptyLibrary, reflection } from '../../test/library';
import { builtBible } from '../../tools/builtBible';
import { openNodeDatabase } from '../../tools/nodeDatabase';
import { parsePassageId } from '../domain/bible/passage';
import { NewerDatabaseError } from './migrations';
import { openLibrary } from './openLibrary';
import { outlinedBooks } from './queries/outlines';
import { loadReading } from './queries/reading';

test('tests run on the SQLite that the phone app ships', async () => {
  expect(await openNodeDatabase().all('SELECT sqlite_version() AS version')).toEqual([
    { version: '3.39.4' },
  ]);
});

test('a write stores NFC text, counts a version and queues the record', async () => {
  const library = await emptyLibrary();
  await library.write([
    reflection('one', { title: "은혜'); DROP TABLE tag; --".normalize('NFD') }),
  ]);
  await library.write([{ kind: 'reflection', id: 'one', patch: { bodyText: '목자' } }]);
  expect(await library.get('reflection', 'one')).toMatchObject({
    title: "은혜'); DROP TABLE tag; --",
    bodyText: '목자',
  });
  expect(Object.values((await library.get('reflection', 'one')).vector)).toEqual([2]);
  expect(await library.database.all('SELECT recordId FROM sync_queue')).toEqual([
    { recordId: 'one' },
  ]);
  await library.write([{ kind: 'reflection', id: 'one', deleted: true }]);
  expect(await library.select('reflection')).toEqual([]);
  expect(await library.database.all('SELECT * FROM verse_link')).toEqual([]);
});

test('a full disk refuses the whole write, and the next one works', async () => {
  const library = await emptyLibrary();
  await library.database.all('PRAGMA max_page_count = 1');
  const large = reflection('large', { bodyText: '가'.repeat(100_000) });
  await expect(library.write([reflection('small'), large])).rejects.toMatchObject({
    code: 'SQLITE_FULL',
  });
  expect(await library.select('reflection')).toEqual([]);
  await library.write([reflection('small')]);
  expect(await library.select('reflection')).toHaveLength(1);
});

test('a database from a newer version is refused untouched', async () => {
  const database = openNodeDatabase();
  await database.all('PRAGMA user_version = 99');
  await expect(openLibrary(database, 'device')).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(await database.all('SELECT * FROM sqlite_master')).toEqual([]);
});

test('a reading holds its own outlines and the notes that touch it', async () => {
  const library = await emptyLibrary();
  const outline = chapter => ({
    kind: 'outline',
    id: `${chapter}`,
    fields: { book: 45, chapter, items: [] },
  });
  await library.write([
    ...[null, 7, 8].map(outline),
    reflection('across', { verseIds: ['ROM.7.25', 'ROM.8.1'] }),
  ]);
  const reading = await loadReading(await builtBible(), library, 'kjv', parsePassageId('ROM.8'));
  expect(reading.outlines.map(({ id }) => id).sort()).toEqual(['8', 'null']);
  expect(reading.links).toMatchObject([{ id: 'across' }]);
  expect(await outlinedBooks(library)).toEqual(new Set([45]));
});
