import { expect } from '@playwright/test';
import { fillPage } from '../src/platform/editor/fillPage';
import { FORMATS } from '../src/platform/editor/editorOptions';
import { buildEditorPage } from '../web/build/editorPage.cjs';
import { DESKTOP, test } from './support/app';

const HOSTILE = `"a" 🙂 <script>alert(1)</script> '); DROP TABLE tag; -- &amp;`;

test('formats survive saving, typed markup stays text, and pasted pictures go', async ({
  app,
  page,
}) => {
  await app.verse('GEN.1.1').click();
  await app.tap('묵상 쓰기');
  await app.field('제목').fill(HOSTILE);
  await app.field('내용').click();
  for (const [format, text] of [
    ['소제목', '머리'],
    ['인용', HOSTILE],
    ['글머리 목록', '항목'],
  ]) {
    await app.tap(format);
    await page.keyboard.insertText(text);
    await page.keyboard.press('Enter');
    if (format !== '소제목') await page.keyboard.press('Enter');
  }
  await app.field('내용').evaluate(field => {
    const clipboardData = new DataTransfer();
    clipboardData.setData(
      'text/html',
      '<b>굵게</b><img src="/x.png"><a href="/x"><i>기울게</i></a>',
    );
    field.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  });
  await app.save();
  await app.tab('노트');
  await app.tap(/^"a" 🙂 <script>/);
  const body = app.field('내용');
  for (const [tag, text] of Object.entries({
    h2: '머리',
    blockquote: HOSTILE,
    'ul li': '항목',
    strong: '굵게',
    em: '기울게',
  })) {
    await expect(body.locator(tag)).toHaveText(text);
  }
  await expect(body.locator('img, a, script')).toHaveCount(0);
  await app.tap('뒤로');
  await expect(app.text('노트')).toBeVisible();
});

test('a syllable still in composition is saved, in every kind of field', async ({ app }) => {
  await app.verse('GEN.1.1').click();
  await app.tap('묵상 쓰기');
  const typed = { 제목: '제목글', 폴더: '폴더글', 태그: '태그글', 내용: '본문글' };
  for (const [label, text] of Object.entries(typed)) {
    await app.field(new RegExp(`^${label}`)).click();
    await app.compose(text);
  }
  await app.save();
  await app.tap('요약');
  await app.field('내용').click();
  await app.compose('요약글');
  await app.save();
  await app.verse('GEN.1.1').click();
  await app.tap('구절 메모');
  await app.tap('태초에');
  await app.field('구절 메모').click();
  await app.compose('메모글');
  await app.save();
  await app.tab('노트');
  await expect(app.button(/요약 요약글/)).toBeVisible();
  await app.tap('폴더글');
  await app.tap('이름 바꾸기');
  await app.field('이름').fill('');
  await app.compose('새이름');
  await app.confirm('저장');
  await app.tap(/^제목글 본문글/);
  await expect(app.field('폴더')).toHaveValue('새이름');
  await expect(app.field(/^태그/)).toHaveValue('태그글');
  await app.tap('뒤로');
  await app.tab('검색');
  await app.field('성경과 노트 검색').click();
  await app.compose('메모글');
  await expect(app.button('창세기 1:1 메모글')).toBeVisible();
});

test('a reload brings the draft back, and so does an update from plain-text drafts', async ({
  app,
  page,
}) => {
  const plain = { title: '', body: '첫 줄\n<둘째>  줄', folder: '', tags: '', verses: [1_001_002] };
  await page.evaluate(
    draft => localStorage.setItem('preferences\\draft/reflection/GEN.1.2', draft),
    JSON.stringify(plain),
  );
  const open = verse =>
    app
      .verse(verse)
      .click()
      .then(() => app.tap('묵상 쓰기'));
  await open('GEN.1.1');
  await app.field('내용').fill('쓰던 글');
  await app.tap('뒤로');
  await app.confirm('취소');
  await app.restart();
  await expect(app.field('내용')).toHaveText('쓰던 글');
  await app.save();
  await open('GEN.1.2');
  await expect
    .poll(() => app.field('내용').locator('p').allTextContents())
    .toEqual(['첫 줄', '<둘째>  줄']);
});

test('notes join a comparison: both panes, memos beside differences, and settings', async ({
  app,
  page,
}) => {
  await page.setViewportSize(DESKTOP);
  await app.read('MAT.6.9-MAT.6.13?with=LUK.11.2-LUK.11.4');
  await app.toggle('차이');
  await app.verse('MAT.6.9').click();
  await app.tap('구절 메모');
  await app.tap('하늘에');
  await app.field('구절 메모').fill('마태에만');
  await app.save();
  await expect(app.verse('MAT.6.9').getByTestId('mark-memo').first()).toContainText('하늘에');
  await expect(app.verse('MAT.6.9').getByTestId('mark-only').first()).toBeVisible();
  await app.reflect('LUK.11.3', { 제목: '양식' }, 'b');
  await expect(app.verse('LUK.11.3', 'b').getByLabel('노트 있음')).toBeVisible();

  await app.menu('설정');
  await app.tap('크게');
  await app.toggle('항상 위아래로');
  await app.tap('뒤로');
  await app.expectTop('a', 'MAT.6.9');
  await app.expectTop('b', 'LUK.11.2');
  const [a, b] = [await app.pane('a').boundingBox(), await app.pane('b').boundingBox()];
  expect(b.y).toBeGreaterThan(a.y + a.height);
  await expect(app.verse('MAT.6.9').getByText('하늘에').first()).toHaveCSS('font-size', '22px');
});

test('the phones’ editor page takes any text as data, and reaches no network', async ({
  page,
  baseURL,
}) => {
  const html = `<p>&lt;/script&gt; $& 글</p></script><img src="${baseURL}icon.svg">`;
  const formatLabels = Object.fromEntries(FORMATS.map(format => [format, format]));
  const answered = [];
  page.on('response', response => answered.push(response.url()));
  await page.evaluate(
    () => (window.ReactNativeWebView = { postMessage: text => (window.last = JSON.parse(text)) }),
  );
  await page.setContent(fillPage(buildEditorPage(), { html, label: '내용', formatLabels }));
  await page.getByRole('textbox').press('End');
  await page.getByRole('button', { name: 'bold' }).click();
  await page.keyboard.insertText('끝');
  await page.evaluate(() => dispatchEvent(new Event('read')));
  await expect
    .poll(() => page.evaluate('last'))
    .toEqual({ asked: true, html: '<p>&lt;/script&gt; $&amp; 글<strong>끝</strong></p>' });
  await page.evaluate(address => fetch(address, { mode: 'no-cors' }).catch(String), baseURL);
  expect(answered).toEqual([]);
});

test('Save links a reference that was only typed, or names the field that stops it', async ({
  app,
}) => {
  await app.verse('GEN.1.1').click();
  await app.tap('묵상 쓰기');
  await expect(app.button('태초에 하나님이 천지를 창조하시니라')).toBeVisible();
  await app.field('성경 구절').fill('창 1:40');
  await app.tap('저장');
  await expect(app.text('연결 구절: 창세기 1장은 31절까지 있습니다')).toBeInViewport();
  await app.field('성경 구절').fill('창 1:3');
  await app.field('제목').fill('빛');
  // The translation's chip lies under Save.
  await app.button('저장').dblclick({ position: { x: 10, y: 20 }, delay: 150 });
  await expect(app.verse('GEN.1.3').getByLabel('노트 있음')).toBeVisible();
  await expect(app.verse('GEN.1.3')).toContainText('빛이 있으라');
  await app.tab('노트');
  await expect(app.button(/^빛 창세기 1:1 ·/)).toBeVisible();
});

test('the cells of a pasted table stay apart', async ({ app }) => {
  await app.verse('GEN.1.1').click();
  await app.tap('묵상 쓰기');
  await app.field('내용').evaluate(editor => {
    const clipboardData = new DataTransfer();
    clipboardData.setData(
      'text/html',
      '<table><tr><th>칭의</th><td width=9>성화</td><tr><td><p>영화</table>',
    );
    editor.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  });
  await expect(app.field('내용').locator('p')).toHaveText(['칭의', '성화', '영화']);
});
