import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { emptyLibrary, reflection } from '../../test/library';
import { createMemoryStore } from './stores/memoryStore';
import { createSync } from './sync';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());
const wait = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

async function device(files, library?) {
  library ??= await emptyLibrary();
  const store = createMemoryStore(files);
  const sync = await createSync(library);
  await sync.use({ id: 'icloud', store });
  return { library, store, sync, status: () => sync.state.get().status };
}

test('an edit leaves 5 s after the last one, and an idle device has it within a minute', async () => {
  const files = new Map();
  const [a, b] = [await device(files), await device(files)];
  await a.library.write([reflection('one')]);
  await wait(4);
  await a.library.write([reflection('two')]);
  await wait(4.9);
  expect(files.size).toBe(0);
  await wait(0.2);
  expect(files.size).toBe(1);
  await wait(30);
  expect(await b.library.select('reflection')).toHaveLength(2);
  expect(b.sync.state.get()).toMatchObject({ status: 'idle', lastSyncAt: expect.any(Number) });
});

test.each(['offline', 'disabled'])('while %s, changes queue across a restart', async mode => {
  const files = new Map();
  const a = await device(files);
  a.store.mode = mode;
  await a.library.write([reflection('one')]);
  await wait(60);
  expect([a.status(), files.size]).toEqual([mode, 0]);
  a.sync.setForeground(false);
  await device(files, a.library);
  expect(files.size).toBe(1);
});

test('a synced folder takes changes without a network, and the status says offline', async () => {
  const files = new Map();
  const a = await device(files);
  const { lastSyncAt } = a.sync.state.get();
  a.store.uploadDays = 30;
  a.sync.setOnline(false);
  await a.library.write([reflection('one')]);
  await wait(60);
  expect(files.size).toBe(1);
  expect(a.sync.state.get()).toMatchObject({ status: 'offline', lastSyncAt });
  a.sync.setOnline(true);
  await wait(0);
  expect(a.status()).toBe('idle');
});

test('errors back off, and "Sync now" does not wait', async () => {
  const a = await device(new Map());
  const asked = jest.spyOn(a.store, 'status');
  a.store.mode = 'error';
  await wait(1200);
  expect(a.status()).toBe('error');
  expect(asked.mock.calls.length).toBeGreaterThan(6);
  expect(asked.mock.calls.length).toBeLessThan(10);
  a.store.mode = 'ready';
  await a.sync.now();
  expect(a.status()).toBe('idle');
});

test('going to the background sends what waits, and polling stops until the return', async () => {
  const files = new Map();
  const a = await device(files);
  await a.library.write([reflection('one')]);
  const listed = jest.spyOn(a.store, 'list');
  a.sync.setForeground(false);
  await wait(600);
  expect([files.size, listed.mock.calls.length]).toEqual([1, 1]);
  a.sync.setForeground(true);
  await wait(0);
  expect(listed).toHaveBeenCalledTimes(2);
});
