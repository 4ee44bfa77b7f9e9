import { expect } from '@playwright/test';
import { DESKTOP, test } from './support/app';

async function goOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
}

test('acceptance 1: offline, Genesis 1 shows and the lists are empty', async ({ app, page }) => {
  await goOffline(page);
  await app.restart();
  await expect(app.verse('GEN.1.1')).toContainText('태초에 하나님이 천지를 창조하시니라');
  await app.tab('노트');
  await expect(app.text('아직 묵상이 없습니다')).toBeVisible();
  await app.tab('자료');
  await expect(app.text('아직 자료가 없습니다')).toBeVisible();
  await app.tab('성경');
  await app.menu('북마크');
  await expect(app.text('북마크가 없습니다')).toBeVisible();
});

test('acceptance 2: a highlight and the place survive a restart, offline', async ({
  app,
  page,
}) => {
  await goOffline(page);
  await app.read('JHN.3.16');
  await app.verse('JHN.3.16').click();
  await app.tap('노랑');
  const words = app.verse('JHN.3.16').getByText('하나님이 세상을');
  await expect(words).toHaveCSS('background-color', 'rgb(242, 243, 164)');
  await app.restart();
  await expect(words).toHaveCSS('background-color', 'rgb(242, 243, 164)');
  await app.verse('JHN.3.16').click();
  await app.tap('형광펜 지우기');
  await expect(words).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  const top = await app.scroll('a', 900);
  await app.restart();
  await app.expectTop('a', top);
});

test('the picker takes taps and typing, and explains an impossible place', async ({ app }) => {
  await app.title('a').click();
  await app.field('성경 구절').fill('롬 17');
  await app.tap('열기');
  await expect(app.text('로마서는 16장까지 있습니다')).toBeVisible();
  await app.field('성경 구절').fill('롬 9:2');
  await app.tap('열기');
  await expect(app.verse('ROM.9.1')).toContainText('1-2.');
  await app.title('a').click();
  await app.field('성경 구절').fill('ㅅㅍ');
  await app.tap('시편');
  await app.tap('시편 3 편');
  await expect(app.verse('PSA.3.1')).toContainText('압살롬을 피할 때에');
});

test('arrows, keys and swipes cross book boundaries', async ({ app, page }) => {
  await page.setViewportSize(DESKTOP);
  await expect(app.button('이전 장')).toBeDisabled();
  await app.read('MAL.4');
  await app.tap('다음 장');
  await expect(app.verse('MAT.1.1')).toBeVisible();
  await page.keyboard.press('ArrowLeft');
  await expect(app.verse('MAL.4.1')).toBeVisible();
  await app.drag(app.verse('MAL.4.1'), -200, 0);
  await expect(app.verse('MAT.1.1')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a second tab says so, and can take over', async ({ app, context }) => {
  await app.read('RUT.2');
  const second = await context.newPage();
  await second.goto('/');
  await second.getByRole('button', { name: '여기에서 열기' }).click();
  await expect(second.getByTestId('verse-RUT.2.1')).toBeVisible();
  await expect(app.text('다른 탭에 이미 열려 있습니다')).toBeVisible();
});

test('the interface switches to English', async ({ app }) => {
  await app.menu('설정');
  await app.toggle('English');
  await app.tap('Back');
  await expect(app.button('Write outline')).toBeVisible();
});

test('a covered reader goes on drawing only the verses in view', async ({ app, page }) => {
  await app.read('PSA.119');
  await app.verse('PSA.119.1').waitFor();
  await app.tap('요약');
  await app.field('내용').fill('요약');
  await app.save();
  expect(await page.getByTestId(/^verse-/).count()).toBeLessThan(40);
});
