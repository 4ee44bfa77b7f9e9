import { expect } from '@playwright/test';
import { test } from './support/app';

test('acceptance 4: a memo on two words gets a marker that leads to it', async ({ app }) => {
  const memo = "<b>처음</b> '만드심' 🙂 메모";
  await app.verse('GEN.1.1').click();
  await app.tap('구절 메모');
  await app.tap('하나님이');
  await app.tap('천지를');
  await app.field('구절 메모').fill('가'.repeat(501));
  await expect(app.text('500자까지 쓸 수 있습니다 (지금 501자)')).toBeVisible();
  await app.field('구절 메모').fill(memo);
  await app.save();
  await expect(app.verse('GEN.1.1').getByTestId('mark-memo')).toHaveText('하나님이 천지를');
  await app.verse('GEN.1.1').getByLabel('노트 있음').click();
  await expect(app.text(memo)).toBeVisible();
});

test('acceptance 5: a reflection appears in its folder and under its tag', async ({ app }) => {
  await app.reflect('GEN.1.1', { 제목: '태초' });
  await app.read('ROM.8.28');
  await app.reflect('ROM.8.28', { 제목: '합력하여', 폴더: '주일', 태그: '은혜' });
  await app.tab('노트');
  await app.tap('주일');
  await expect(app.button(/^합력하여/)).toBeVisible();
  await expect(app.button(/^태초/)).toBeHidden();
  await app.tab('태그');
  await app.tap(/은혜/);
  await expect(app.button(/^합력하여/)).toBeVisible();
});

test('acceptance 10: two tags that share two items are related with weight 2', async ({ app }) => {
  await app.reflect('GEN.1.1', { 제목: '하나', 태그: '은혜, Faith' });
  await app.reflect('GEN.1.2', { 제목: '둘', 태그: ` faith,${'은혜'.normalize('NFD')}, 소망` });
  await app.tab('태그');
  await app.tap(/^은혜/);
  await app.tab('관련 태그');
  await expect(app.page.getByTestId('tag-graph').getByRole('button')).toHaveText([
    'Faith2',
    '소망1',
  ]);

  await app.tap('Faith 2 항목에 함께');
  await app.tap('이름 바꾸기');
  await app.field('이름').fill(' 은혜');
  await app.confirm('합치기');
  await app.tap(/^하나/);
  await expect(app.field(/^태그/)).toHaveValue('은혜');
  await app.tap('#은혜');
  await app.tap('이름 바꾸기');
  await app.field('이름').fill('은총, 사랑');
  await expect(app.text('쉼표를 쓸 수 없습니다')).toBeVisible();
  await app.field('이름').fill('은총');
  await app.confirm('저장');
  await app.tap('뒤로');
  await app.save();
  await app.tap(/^하나/);
  await app.tap('#은총');
  await app.tap('삭제');
  await app.confirm('삭제');
  await app.tap('뒤로');
  await expect(app.button(/^소망 ?1$/)).toBeVisible();
  await expect(app.button(/^은[혜총]/)).toBeHidden();
});

test('folders nest, take notes, and can be renamed and deleted without losing one', async ({
  app,
}) => {
  await app.tab('노트');
  await expect(app.text('아직 묵상이 없습니다')).toBeVisible();
  await app.tap('성경 읽으러 가기');
  await app.reflect('GEN.1.1', { 제목: '태초' });
  await app.reflect('GEN.1.2', { 제목: '혼돈' });
  await app.tab('노트');
  for (const name of ['주일', '1/5 청년부']) {
    await app.tap(/새 폴더/);
    await app.field('이름').fill(name);
    await app.confirm('저장');
    await app.tap(name);
  }
  await app.tap('전체');
  await app.tap('메뉴: 태초');
  await app.tap('폴더로 옮기기');
  await app.tap('주일 / 1/5 청년부');
  await app.tap('메뉴: 혼돈');
  await app.tap('삭제');
  await app.confirm('삭제');
  await expect(app.button(/^혼돈/)).toBeHidden();
  await app.tap('주일');
  await app.tap('이름 바꾸기');
  await app.field('이름').fill('예배');
  await app.confirm('저장');
  await app.tap('1/5 청년부');
  await app.tap(/^태초/);
  await expect(app.field('폴더')).toHaveValue('예배 / 1/5 청년부');
  await app.tap('뒤로');
  await app.tap('삭제');
  await app.confirm('삭제');
  await expect(app.button('1/5 청년부')).toBeHidden();
  await expect(app.button(/^태초/)).toBeVisible();
});

test('the verse sheet gives Hanja and bookmarks, which can be renamed and deleted', async ({
  app,
}) => {
  await app.verse('GEN.1.1').click();
  await app.tap('한자');
  await expect(app.text('태초 太初')).toBeVisible();
  await app.tap('닫기');
  await app.verse('GEN.1.1').click();
  await app.tap('북마크');
  await app.menu('북마크');
  await app.tap('이름 바꾸기');
  await app.field('이름').fill('시작');
  await app.save();
  await expect(app.button(/^시작/)).toBeVisible();
  await app.tap('삭제');
  await app.confirm('삭제');
  await expect(app.text('북마크가 없습니다')).toBeVisible();
});
