import { expect } from '@playwright/test';
import { buildSync } from 'esbuild';
import { readFileSync } from 'node:fs';
import { CONTRACT, observeStores } from '../test/storeContract';
import { test } from './support/app';

test('acceptance 12: signed out, a reflection saves and sync shows as disabled', async ({
  device,
}) => {
  // The released build takes no notice of a stand-in for Drive.
  const app = await device({ address: 'http://127.0.0.1:9', clientId: 'ignored' });
  await app.reflect('GEN.1.1', { 제목: '이 기기에' });
  await app.restart();
  await app.tab('노트');
  await expect(app.button(/^이 기기에/)).toBeVisible();
  await app.tap(/동기화가 꺼져 있어/);
  await expect(app.page.getByTestId('sync-status')).toHaveText('꺼짐');
  await app.tap('Google 드라이브 연결');
  await expect(app.text('OAuth 클라이언트 ID가 없어')).toBeVisible();
});

test('a backup restores into another profile, however it was saved since', async ({
  app,
  page,
  device,
}) => {
  await app.reflect('GEN.1.1', { 제목: '간직할 글', 태그: '은혜' });
  await app.menu('설정');
  const download = page.waitForEvent('download');
  await app.tap(/^백업 파일로 저장/);
  const backup = readFileSync(await (await download).path(), 'utf8');
  const other = await device();
  const restore = text =>
    other.choose(/^백업에서 복원/, { name: 'backup.txt', mimeType: '', buffer: Buffer.from(text) });
  await other.menu('설정');
  await restore(backup.slice(0, -20));
  await expect(other.text('손상되었습니다')).toBeVisible();
  await other.confirm('닫기');
  await restore(`\uFEFF${backup.replace(/\n/g, '\r\n')}`);
  await expect(other.text('복원했습니다')).toBeVisible();
  await other.tap('뒤로');
  await other.tab('태그');
  await other.tap(/^은혜/);
  await expect(other.button(/^간직할 글/)).toBeVisible();
});

const FOLDER = `navigator.storage.getDirectory().then(root => root.getDirectoryHandle('cloud', { create: true }))`;

test('a picked folder keeps the contract of every cloud', async ({ app }) => {
  const contents = `
    import { directoryFolder } from './src/platform/directoryFolder.web';
    import { createFolderStore } from './src/sync/stores/folderStore';
    window.folderStore = () => createFolderStore(directoryFolder(() => ${FOLDER}));`;
  const [script] = buildSync({
    stdin: { contents, resolveDir: '.' },
    bundle: true,
    write: false,
  }).outputFiles;
  await app.page.evaluate(script.text);
  expect(await app.page.evaluate(`(${observeStores})(folderStore(), folderStore())`)).toEqual(
    CONTRACT,
  );
});

test('a picked folder is synced to, also after a restart', async ({ app, page }) => {
  await page.evaluate(`void (window.showDirectoryPicker = () => ${FOLDER})`);
  await app.menu('설정');
  await app.tap('클라우드 폴더 선택');
  await expect(page.getByTestId('sync-status')).toHaveText('최신');
  await app.restart();
  await app.reflect('GEN.1.1', { 제목: '폴더로' });
  const names = `${FOLDER}.then(folder => Array.fromAsync(folder.keys()))`;
  await expect
    .poll(() => page.evaluate(names))
    .toContainEqual(expect.stringMatching(/^v1-.*\.json$/));
});
