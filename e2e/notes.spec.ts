import { expect } from '@playwright/test';
import { test } from './support/app';

async function reflect(app, verse, fields) {
  await app.read(verse);
  await app.verse(verse).click();
  await app.tap('묵상 쓰기');
  for (const [label, text] of Object.entries(fields))
    await app.field(new RegExp(`^${label}`)).fill(text);
  await app.save();
}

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
  await reflect(app, 'ROM.8.28', { 제목: '합력하여', 폴더: '주일', 태그: '은혜, 섭리' });
  await reflect(app, 'JHN.3.16', { 제목: '이처럼', 태그: ` 섭리,${'은혜'.normalize('NFD')}` });
  await app.tab('노트');
  await app.toggle('주일');
  await expect(app.button(/합력하여/)).toBeVisible();
  await expect(app.button(/^이처럼/)).toBeHidden();
  await app.tab('태그');
  await app.tap(/은혜/);
  await expect(app.button(/^합력하여/)).toBeVisible();
  await expect(app.button('섭리 · 2')).toBeVisible();

  await app.tap('이름 바꾸기');
  await app.field('이름').fill('섭리');
  await app.tap('합치기');
  await expect(app.button(/섭리 ?2$/)).toBeVisible();
  await expect(app.button(/은혜/)).toBeHidden();
  await app.tab('노트');
  await app.tap('삭제');
  await app.text(/^삭제$/).click();
  await expect(app.button(/^이처럼/)).toBeVisible();
  await expect(app.button(/^합력하여/)).toBeVisible();
});

test('search finds verses, reflections and summaries, and opens a verse', async ({ app }) => {
  await reflect(app, 'PSA.23.1', { 내용: '나의 목자를 생각한다' });
  await app.tap('요약');
  await app.field('내용').click();
  await app.compose('선한 목자');
  await app.save();
  await app.tab('검색');
  await app.field('성경과 노트 검색').fill('목자');
  await expect(app.text('성경 99')).toBeVisible();
  await app.toggle('묵상');
  await app.toggle('요약');
  await expect(app.button(/나의 목자를 생각한다/)).toBeVisible();
  await expect(app.button(/선한 목자$/)).toBeVisible();
  await app.toggle('성경');
  await app.tap(/창세기 13:7/);
  await app.expectTop('a', 'GEN.13.7');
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
  await app.text(/^삭제$/).click();
  await expect(app.text('북마크가 없습니다')).toBeVisible();
});
