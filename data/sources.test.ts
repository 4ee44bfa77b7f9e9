import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openBible } from '../src/storage/bible/openBible';
import { openNodeDatabase } from '../tools/nodeDatabase';
import { bibleStatements } from './contents';
import { loadSources, sha256 } from './sources';

const folder = mkdtempSync(join(tmpdir(), 'sources-'));
const server = createServer((request, reply) => reply.end(decodeURI(request.url)));
const address = () => `http://127.0.0.1:${server.address().port}`;
const pin = (path, content) => ({
  text: { repository: 'a/b', commit: 'c', sha256: { [path]: sha256(content) } },
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
  server.close();
  rmSync(folder, { recursive: true });
});

test('a source is downloaded once, then read from the folder', async () => {
  const pinned = pin('성경.csv', '/a/b/c/성경.csv');
  await expect(loadSources(pinned, { folder })).rejects.toThrow('성경.csv is missing');
  await loadSources(pinned, { folder, downloadFrom: address() });
  expect(String((await loadSources(pinned, { folder })).text.get('성경.csv'))).toBe(
    '/a/b/c/성경.csv',
  );
});

test('a download that does not match its digest is refused and not kept', async () => {
  const pinned = pin('other.csv', 'something else');
  await expect(loadSources(pinned, { folder, downloadFrom: address() })).rejects.toThrow('SHA-256');
  await expect(loadSources(pinned, { folder })).rejects.toThrow('is missing');
});

test('without sources the database holds the KJV alone', async () => {
  const database = openNodeDatabase();
  await database.transact(bibleStatements());
  const bible = await openBible(database);
  expect(bible.translations).toEqual(['kjv']);
  expect(await bible.verses('kjv', { start: 1_001_001, end: 1_001_031 })).toHaveLength(31);
});
