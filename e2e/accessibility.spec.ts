import { expect } from '@playwright/test';
import axe from 'axe-core';
import range from 'lodash/range';
import { pdfWithText } from '../test/pdfDocuments';
import { test } from './support/app';

async function auditor(page) {
  await page.evaluate(axe.source);
  const findings = [];
  async function audit(screen, sign) {
    await sign.waitFor();
    // Sheets and dialogs fade in, and contrast is judged at rest.
    await page.waitForTimeout(300);
    const { violations } = await page.evaluate(() =>
      window.axe.run({ resultTypes: ['violations'] }),
    );
    for (const { id, impact, nodes } of violations) {
      if (/serious|critical/.test(impact))
        findings.push(`${screen}: ${id} ${nodes[0].html.slice(0, 200)}`);
    }
  }
  return { audit, findings };
}

test('reading, comparing and outlining have no serious accessibility finding', async ({
  app,
  page,
}) => {
  const { audit, findings } = await auditor(page);
  await audit('reader', app.verse('GEN.1.1'));
  await app.verse('GEN.1.1').click();
  await audit('verse sheet', app.button('관주'));
  await app.tap('구절 메모');
  await audit('memo', app.field('구절 메모'));
  await app.tap('뒤로');
  await app.tap('개요');
  await audit('outline editor', app.field('Ⅰ. 제목'));
  await app.pasteOutline('1. 처음 (1-5절)\n2. 나중 (6-31절)');
  await app.save();
  await app.menu('책 개요');
  await audit('book outline', app.button('뒤로'));
  await app.tap('뒤로');
  await app.menu('이 장 북마크');
  await app.menu('북마크');
  await app.tap('이름 바꾸기');
  await audit('bookmarks and a dialog', app.field('이름'));
  await app.confirm('취소');
  await app.tap('뒤로');
  await app.menu('설정');
  await audit('settings', app.button('크게'));
  await app.tap('앱 정보와 출처');
  await audit('about', app.text('한글과컴퓨터'));
  await app.read('GEN.1');
  await app.tap('비교');
  await audit('comparison', app.title('b'));
  await app.title('b').click();
  await audit('picker', app.field('성경 구절'));
  expect(findings).toEqual([]);
});

test('notes, materials, search and tags have no serious accessibility finding', async ({
  app,
  page,
}) => {
  const { audit, findings } = await auditor(page);
  await app.reflect('GEN.1.1', { 제목: '태초', 폴더: '주일', 태그: '은혜, 창조' });
  await app.tap('요약');
  await audit('summary', app.field('내용'));
  await app.tap('뒤로');
  await app.tab('노트');
  await audit('notes', app.button(/^태초/));
  await app.tap(/^태초/);
  await audit('reflection', app.field('내용'));
  await app.tap('#은혜');
  await audit('tag', app.button(/^태초/));
  await app.tab('관련 태그');
  await audit('graph', app.button(/^창조/));
  await app.read('GEN.1');
  await app.tab('태그');
  await audit('tags', app.button(/^창조/));
  await app.import([
    '강해.pdf',
    pdfWithText(['오늘 함께 읽을 본문은 창 1:1 말씀이며 태초의 창조를 다룹니다.']),
  ]);
  await audit('materials', app.button(/완료/));
  await app.tap(/완료/);
  await audit('material', app.text('오늘 함께'));
  await app.tab('원본');
  await audit('original', page.locator('canvas'));
  await app.tab(/^연결 구절/);
  await audit('links', app.field('성경 구절'));
  await app.tap(/^창세기 1:1 1번/);
  await app.tap('자료');
  await app.tap(/^창세기 1:1 오늘/);
  await audit('panel', page.getByTestId('material-mark'));
  await app.tab('검색');
  await app.field('성경과 노트 검색').fill('태초');
  await audit('search', app.button(/^창세기 1:1/));
  expect(findings).toEqual([]);
});

test('a keyboard goes into a sheet or a dialog, stays there, and comes back', async ({
  app,
  page,
}) => {
  const sheet = page.getByRole('dialog');
  await app.verse('GEN.1.2').press('Enter');
  await expect(sheet).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Tab');
  await expect(app.button('닫기')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(app.verse('GEN.1.2')).toBeFocused();

  await page.getByRole('tab', { name: '노트' }).press('Enter');
  await app.button('새 폴더').press('Enter');
  await expect(app.field('이름')).toBeFocused();
  await page.keyboard.insertText('주일');
  await page.keyboard.press('Enter');
  await app.button('주일').press('Space');
  await app.button('삭제').press('Enter');
  await expect(page.getByRole('alertdialog')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(app.button('삭제')).toBeFocused();
});

test('Tab follows a long list in order, both ways, and never enters a hidden screen', async ({
  app,
  page,
}) => {
  const pressUntil = async (key, verses) => {
    for (const verse of verses) {
      await app.verse(`GEN.1.${verse}`).waitFor({ state: 'attached' });
      await page.keyboard.press(key);
      await expect(app.verse(`GEN.1.${verse}`)).toBeFocused();
    }
  };
  await app.verse('GEN.1.1').focus();
  await pressUntil('Tab', range(2, 32));
  await pressUntil('Shift+Tab', range(30, 0));
  await page.getByRole('tab', { name: '검색' }).press(' ');
  await expect(app.field('성경과 노트 검색')).toBeVisible();
  await expect(app.verse('GEN.1.1')).toBeHidden();
});

test('keys scroll the reader at once, and Tab goes on from where a screen was opened', async ({
  app,
  page,
}) => {
  await page.keyboard.press('PageDown');
  await expect.poll(() => app.topVerse('a')).not.toBe('GEN.1.1');
  await app.button('요약').press('Enter');
  await app.button('뒤로').press('Enter');
  await app.button('자료').waitFor();
  await page.keyboard.press('Tab');
  await expect(app.button('자료')).toBeFocused();
});
