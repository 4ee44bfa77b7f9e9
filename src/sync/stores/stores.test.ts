import { afterEach, beforeEach, describe, expect, test } from '@jest/globals';
import { startLoopbackDrive } from '../../../test/loopbackDrive';
import { CONTRACT, observeStores } from '../../../test/storeContract';
import { CloudError } from '../cloudStore';
import { createDriveStore } from './driveStore';
import { createFolderStore } from './folderStore';
import { iCloudFolder } from './iCloudFolder';
import { createMemoryStore } from './memoryStore';

const NONE = new Set();

describe('in memory', () => {
  test('keeps the contract', async () => {
    const files = new Map();
    expect(await observeStores(createMemoryStore(files), createMemoryStore(files))).toEqual(
      CONTRACT,
    );
  });

  test.each([
    ['offline', 'offline'],
    ['disabled', 'signedOut'],
    ['error', 'refused'],
  ])('set to %s, it refuses', async (mode, problem) => {
    const store = Object.assign(createMemoryStore(), { mode });
    expect(await store.status()).toEqual({ problem });
    await expect(store.list(NONE)).rejects.toMatchObject({ problem });
  });
});

describe.each(['placeholders', 'plain names'])('iCloud that lists %s', listing => {
  /** A device has only what it wrote or asked for, as the library's Swift behaves. */
  function device(files, signedIn = true) {
    const downloaded = new Set();
    const shown = name =>
      downloaded.has(name) || listing === 'plain names' ? name : `.${name}.icloud`;
    const find = path => [...files.keys()].find(name => shown(name) === path);
    const documents = {
      isCloudAvailable: async () => signedIn,
      mkdir: async () => undefined,
      exists: async path => find(path) !== undefined,
      readdir: async () => [...files.keys()].map(shown),
      async readFile(path) {
        if (!downloaded.has(path) || !files.has(path)) throw new Error('ERR_FILE_NOT_FOUND');
        return files.get(path);
      },
      writeFile: async (path, text) => void (files.set(path, text), downloaded.add(path)),
      unlink: async path => void files.delete(find(path)),
      triggerSync: async path => void downloaded.add(path),
    };
    return createFolderStore(iCloudFolder(documents));
  }

  test('keeps the contract', async () => {
    const files = new Map();
    expect(await observeStores(device(files), device(files))).toEqual(CONTRACT);
  });

  test('a file that is only listed is asked for, and comes the next time', async () => {
    const store = device(new Map([['a.json', '{}']]));
    expect([await store.get('a.json'), await store.get('a.json')]).toEqual([undefined, '{}']);
  });

  test('tells a signed-out user and another account', async () => {
    expect(await device(new Map(), false).status()).toEqual({ problem: 'signedOut' });
    expect(await device(new Map()).status()).not.toEqual(await device(new Map()).status());
  });
});

describe('Drive', () => {
  let drive;
  beforeEach(async () => void (drive = await startLoopbackDrive()));
  afterEach(() => drive.close());
  function device(renewable = true) {
    let token = drive.grant();
    const renew = async () => {
      if (!renewable) throw new CloudError('expired');
      return (token = drive.grant());
    };
    return createDriveStore({ token: async () => token, renew }, drive.address);
  }

  test('keeps the contract, over short pages and files that share a name', async () => {
    drive.pageSize = 1;
    expect(await observeStores(device(), device())).toEqual(CONTRACT);
    expect(drive.files().map(file => file.name)).toEqual(['b.json', 'c.json']);
  });

  test('an expired token is renewed once, or else asks to reconnect', async () => {
    const [phone, browser] = [device(), device(false)];
    drive.expireTokens();
    expect(await phone.status()).toEqual({ accounts: ['first'] });
    expect(await browser.status()).toEqual({ problem: 'expired' });
  });

  test('rate limits, a full account and no network are told apart', async () => {
    const store = device();
    drive.refusals.push([403, 'userRateLimitExceeded'], [429, 'rateLimitExceeded']);
    await expect(store.list(NONE)).rejects.toThrow('HTTP 403 userRateLimitExceeded');
    await expect(store.list(NONE)).rejects.toMatchObject({ problem: 'busy' });
    drive.full = true;
    await expect(store.put({ name: 'a', text: '' })).rejects.toMatchObject({ problem: 'full' });
    drive.close();
    expect(await store.status()).toEqual({ problem: 'offline' });
  });
});
