import { expect } from '@playwright/test';
import { test } from './support/app';

async function search(app, query) {
  await app.tab('검색');
  await app.field('성경과 노트 검색').fill(query);
}
const chip = (app, name) => app.page.getByRole('switch', { name });

test('each kind of hit opens its own place, and a deleted note is gone at once', async ({
  app,
  page,
}) => {
  await app.reflect('GEN.1.1', { 제목: '새벽 산책길', 내용: '빛을 생각한다' });
  await app.tap('요약');
  await app.field('내용').fill('산책길에 읽은 창조');
  await app.save();
  await app.tap('개요');
  await app.pasteOutline('1. 엿새 (1-25절)\n2. 산책길의 사람 (26-31절)');
  await app.save();
  await search(app, '산책길');
  await expect(page.getByTestId('match')).toHaveText(['산책길', '산책길', '산책길']);
  await app.tap(/산책길에 읽은 창조/);
  await expect(app.field('내용')).toHaveValue('산책길에 읽은 창조');
  await app.tap('뒤로');
  await expect(chip(app, '묵상')).toHaveText('묵상1');
  await app.tap(/^새벽 산책길/);
  await app.tap('삭제');
  await app.confirm('삭제');
  await expect(chip(app, '묵상')).toHaveText('묵상');
  await app.tap(/산책길의 사람/);
  await app.expectTop('a', 'GEN.1.26');
});

test('a half-typed syllable keeps the list, but a finished word finds only itself', async ({
  app,
  page,
}) => {
  await search(app, '');
  await app.compose('예룻');
  await expect(app.text('‘예루’까지 찾은 결과입니다')).toBeVisible();
  await expect(page.getByTestId('match').first()).toHaveText('예루');
  await search(app, '바르트');
  await expect(app.text('찾은 것이 없습니다')).toBeVisible();
});

test('Meaning marks the word that matched, and a reference is offered', async ({ app }) => {
  await search(app, '걱정될 때');
  await app.toggle('뜻으로');
  await expect(app.button(/^빌립보서 4:6/).getByTestId('match')).toHaveText('염려');
  await search(app, '롬 8:28');
  await app.tap('로마서 8:28');
  await app.expectTop('a', 'ROM.8.28');
});

test('Show more goes on past the first fifty', async ({ app, page }) => {
  const scrollTo = target =>
    expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(target).toBeInViewport({ timeout: 300 });
    }).toPass();
  await search(app, '목자');
  await app.button(/^창세기 13:7/).hover();
  await scrollTo(app.button('더 보기'));
  await app.tap('더 보기');
  await scrollTo(app.button(/^요한계시록 7:17/));
  await expect(app.button('더 보기')).toBeHidden();
});
