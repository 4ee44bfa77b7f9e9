import { expect } from '@playwright/test';
import { hwpml, hwpmlParagraph } from '../test/hwpDocuments';
import { startLoopbackDrive } from '../test/loopbackDrive';
import { test as base } from './support/app';

const test = base.extend({
  async drive({ baseURL }, use) {
    expect(baseURL).toBeDefined();
    const drive = await startLoopbackDrive();
    await use(drive);
    drive.close();
  },
  connected: ({ device, drive }, use) =>
    use(async () => {
      const app = await device({ address: drive.address, clientId: 'test' });
      await app.menu('설정');
      await app.tap('Google 드라이브 연결');
      await expectStatus(app, '최신');
      await app.tap('뒤로');
      return app;
    }),
});

const expectStatus = (app, status) =>
  expect(app.page.getByTestId('sync-status')).toHaveText(status);
const everythingIn = (drive, account?) =>
  drive
    .files(account)
    .map(file => file.text)
    .join();
const syncNow = app => app.page.evaluate(() => dispatchEvent(new Event('online')));

test('acceptance 11: a bookmark reaches an idle second device within a minute', async ({
  connected,
}) => {
  test.slow();
  const [first, second] = [await connected(), await connected()];
  await first.verse('GEN.1.2').click();
  await first.tap('북마크');
  await expect(second.verse('GEN.1.2').getByLabel('북마크함')).toBeVisible({ timeout: 60_000 });
  await second.menu('북마크');
  await expect(second.button('창세기 1:2')).toBeVisible();
});

test('an open editor is left alone, and a document syncs without its file', async ({
  connected,
  drive,
}) => {
  const [first, second] = [await connected(), await connected()];
  await first.reflect('GEN.1.1', { 제목: '태초', 내용: '처음 글' });
  await first.import(['강해.hwp', hwpml(hwpmlParagraph('창 1:1을 풀이한다.'))]);
  await expect.poll(() => everythingIn(drive)).toContain('"done"');
  expect(everythingIn(drive)).not.toContain('HWPML');
  await syncNow(second);
  await second.tab('자료');
  await second.tap('강해 HWP · 완료 · 연결 1');
  await expect(second.text('창 1:1을 풀이한다.')).toBeVisible();
  await expect(second.text('가져온 기기에만')).toBeVisible();
  await second.tap('뒤로');

  for (const [app, text] of [
    [second, '둘째 기기'],
    [first, '첫째 기기'],
  ]) {
    await app.tab('노트');
    await app.tap(/^태초/);
    await app.field('내용').fill(text);
  }
  await first.save();
  await syncNow(first);
  await expect.poll(() => everythingIn(drive)).toContain('첫째 기기');
  await syncNow(second);
  await expect(second.page.getByText('첫째 기기')).toBeAttached();
  await expect(second.field('내용')).toHaveText('둘째 기기');
  await second.save();
  await expect(second.button(/^태초 둘째 기기/)).toBeVisible();
  await expect(second.button(/^태초 \(conflict\) 첫째 기기/)).toBeVisible();
});

test('changes wait through no network, an expired token and another account', async ({
  device,
  drive,
}) => {
  const app = await device({ address: drive.address, clientId: 'test' });
  await app.reflect('GEN.1.1', { 제목: '연결 전' });
  await app.menu('설정');
  await syncNow(app);
  expect(drive.requests).toBe(0);
  await app.tap('Google 드라이브 연결');
  await expect.poll(() => everythingIn(drive)).toContain('연결 전');
  await app.page.context().setOffline(true);
  await app.tap('지금 동기화');
  await expectStatus(app, '오프라인');
  await app.tap('뒤로');
  await app.reflect('GEN.1.2', { 제목: '기다린 글' });
  drive.expireTokens();
  await app.page.context().setOffline(false);
  await app.restart();
  await app.tab('노트');
  await app.tap(/연결이 만료되었습니다/);

  drive.account = 'other';
  await app.tap('다시 연결');
  await expect(app.button('이 계정으로 동기화')).toBeVisible();
  expect(drive.files('other')).toEqual([]);
  await app.tap('이 계정으로 동기화');
  await app.confirm('지금 동기화');
  await expectStatus(app, '최신');
  expect(everythingIn(drive, 'other')).toMatch(/연결 전.*기다린 글|기다린 글.*연결 전/s);
});
