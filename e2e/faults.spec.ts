import { expect } from '@playwright/test';
import { test } from './support/app';

/** The file of the SQLite pool that holds the user's database, which names it in its header. */
const USER_FILE = `(async () => {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('.bible-study-notes');
  for await (const file of (await pool.getDirectoryHandle('.opaque')).values()) {
    if ((await (await file.getFile()).slice(0, 9).text()) === '/user.db\\0') return file;
  }
})()`;
const overwriteHeader = (page, text) =>
  expect(() =>
    page.evaluate(`${USER_FILE}.then(async file => {
      const stream = await file.createWritable({ keepExistingData: true });
      await stream.write({ type: 'write', position: 4096, data: '${text}' });
      await stream.close();
    })`),
  ).toPass();
async function expectKept(app, title) {
  await app.tab('노트');
  await expect(app.button(new RegExp(`^${title}`))).toBeVisible();
}

test('a full disk refuses a save with its reason, and the text stays to be saved later', async ({
  app,
  page,
  baseURL,
}) => {
  await app.reflect('GEN.1.1', { 제목: '먼저 쓴 글' });
  const devtools = await page.context().newCDPSession(page);
  const origin = new URL(baseURL).origin;
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const { usage } = await devtools.send('Storage.getUsageAndQuota', { origin });
  await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + 100_000 });
  await app.restart();
  await app.tap('요약');
  const text = '긴 요약입니다. '.repeat(20_000);
  await app.field('내용').fill(text);
  await app.tap('저장');
  await expect(app.text('저장 공간이 부족')).toBeVisible();
  expect((await app.field('내용').inputValue()) === text).toBe(true);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin });
  await app.save();
  await app.restart();
  await expectKept(app, '먼저 쓴 글');
  await expectKept(app, '창세기 1장 요약');
});

test('a page killed in the middle of long writes keeps what was saved, and can go on', async ({
  app,
  page,
}) => {
  await app.reflect('GEN.1.1', { 제목: '먼저 쓴 글' });
  const records = Array.from({ length: 3000 }, (_, index) => ({
    ...{ kind: 'phraseMemo', id: `memo-${index}`, updatedAt: 1, deleted: false, vector: { a: 1 } },
    ...{ verseId: 'REV.1.1', startChar: 0, endChar: 2, text: `되살릴 메모 ${index} `.repeat(9) },
  }));
  const backup = {
    name: 'b.json',
    mimeType: '',
    buffer: Buffer.from(JSON.stringify({ format: 1, records })),
  };
  await app.menu('설정');
  await page.evaluate(() => {
    const send = Worker.prototype.postMessage;
    let writes = 0;
    Worker.prototype.postMessage = function (request) {
      send.call(this, request);
      if (request.action === 'transact' && ++writes === 2) setTimeout(() => location.reload(), 20);
    };
  });
  await Promise.all([page.waitForEvent('load'), app.choose(/^백업에서 복원/, backup)]);
  await app.menu('설정');
  await app.choose(/^백업에서 복원/, backup);
  await expect(app.text('복원했습니다')).toBeVisible({ timeout: 60_000 });
  await app.tap('뒤로');
  await expectKept(app, '먼저 쓴 글');
  await app.tab('검색');
  await app.field('성경과 노트 검색').fill('되살릴');
  await expect(app.text('묵상 3000')).toBeVisible();
});

test('a database that cannot be opened is reported and kept', async ({ app, page }) => {
  await app.reflect('GEN.1.1', { 제목: '먼저 쓴 글' });
  await page.goto('/icon.svg');
  await overwriteHeader(page, 'Broken');
  await page.goto('/');
  await expect(app.text(/저장한 내용은 그대로.*not a database/s)).toBeVisible();
  await page.goto('/icon.svg');
  await overwriteHeader(page, 'SQLite');
  await page.goto('/');
  await expectKept(app, '먼저 쓴 글');
});

test('files that an old page still holds are waited for, never deleted', async ({
  app,
  page,
  context,
}) => {
  await app.reflect('GEN.1.1', { 제목: '먼저 쓴 글' });
  await page.goto('/icon.svg');
  const old = await context.newPage();
  await old.goto('/icon.svg');
  await expect(() =>
    old.evaluate(
      `${USER_FILE}.then(async file => void (window.held = await file.createWritable()))`,
    ),
  ).toPass();
  await page.goto('/');
  await expect(app.text('저장한 내용은 그대로')).toBeVisible();
  await old.close();
  await app.restart();
  await expectKept(app, '먼저 쓴 글');
});

test('a new version waits for the open page, and takes over with the draft', async ({
  app,
  page,
  context,
}) => {
  const worker = () => page.evaluate(() => navigator.serviceWorker.controller?.scriptURL);
  await expect.poll(worker).toBeDefined();
  await app.tap('요약');
  await app.field('내용').fill('쓰던 요약');
  await page.evaluate(() => navigator.serviceWorker.register('./serviceWorker.js?next'));
  await expect
    .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
    .toBe(true);
  await expect(app.field('내용')).toHaveValue('쓰던 요약');
  expect(await worker()).not.toContain('next');
  const next = context.serviceWorkers().at(-1);
  await page.goto('about:blank');
  await expect.poll(() => next.evaluate('self.registration.active.scriptURL')).toContain('next');
  await page.goto('/');
  await expect(app.field('내용')).toHaveValue('쓰던 요약');
});

test('the browser’s Back closes a screen, asking first if that would lose text', async ({
  app,
  page,
}) => {
  await app.tap('요약');
  await app.field('내용').fill('쓰던 요약');
  await page.goBack();
  await app.confirm('취소');
  await expect(app.field('내용')).toHaveValue('쓰던 요약');
  await page.goBack();
  await app.confirm('버리기');
  await expect(app.verse('GEN.1.1')).toBeVisible();
});

test('the browser’s Back closes a sheet, and returns from another tab', async ({ app, page }) => {
  await app.verse('GEN.1.1').click();
  await app.button('묵상 쓰기').waitFor();
  await page.goBack();
  await expect(app.button('묵상 쓰기')).toBeHidden();
  await app.tab('노트');
  await app.tap('새 폴더');
  await page.goBack();
  await expect(page.getByRole('alertdialog')).toBeHidden();
  await expect(app.button('새 폴더')).toBeVisible();
  await page.goBack();
  await expect(app.button('비교')).toBeVisible();
});
