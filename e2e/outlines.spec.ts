import { expect } from '@playwright/test';
import { test } from './support/app';

const ROMANS_8 = `Ⅰ. 성령 안의 자유 (1–17절)
    가. 정죄함이 없다 (1–11절)
    나. 양자의 영 (12–17절)
Ⅱ. 장차 나타날 영광 (18–30절)
    가. 탄식 (18–30절)
Ⅲ. 끊을 수 없는 사랑 (31–39절)`;

async function editRomans8(app) {
  await app.read('ROM.8');
  await app.verse('ROM.8.1').waitFor();
  await app.tap('개요');
  await app.pasteOutline(ROMANS_8);
}

async function copied(app) {
  await app.tap('복사·더보기');
  await app.tap('개요만 복사');
  return app.clipboard();
}

test('acceptance 8: three taps outline Psalm 23, and the card is there after a restart', async ({
  app,
  page,
}) => {
  await app.read('PSA.23?with=JHN.10');
  await app.tap('개요 쓰기', app.pane('a'));
  await expect(app.field('Ⅰ. 제목')).toBeFocused();
  await page.keyboard.insertText('목자이신 여호와');
  await page.getByTestId('verse-PSA.23.5').last().click();
  await expect(app.field('Ⅱ. 제목')).toBeFocused();
  await app.compose('잔치의 주인');
  await app.save();
  await app.restart();
  const card = app.pane('a').getByTestId('outline-card');
  await expect(card).toContainText(/목자이신 여호와1–4절.*잔치의 주인5–6절/);
  expect((await card.boundingBox()).y).toBeLessThan((await app.verse('PSA.23.1').boundingBox()).y);
  await expect(app.title('b')).toContainText('요한복음 10장');
});

test('the card is compact, leads to verses, collapses, and opens a section in Compare', async ({
  app,
  page,
}) => {
  await editRomans8(app);
  await app.save();
  const card = app.pane('a').getByTestId('outline-card');
  await expect(card).not.toContainText('양자의 영');
  await app.tap('6개 모두 보기');
  await app.tap(/^나\. ?양자의 영/, card);
  await app.expectTop('a', 'ROM.8.12');
  await expect(page.getByTestId('section-line')).toHaveText('나. 양자의 영');
  await app.verse('ROM.8.12').click();
  await app.tap('묵상 쓰기');
  await app.save();
  await page.getByTestId('section-line').click();
  await app.tap('단락 메뉴: 성령 안의 자유, 묵상 1, 자료 0');
  await expect(app.button('로마서 8:12')).toBeVisible();
  await app.tap('비교 창에서 열기');
  await expect(app.title('b')).toContainText('로마서 8:1–17');
  await app.tap('개요 접기');
  await app.restart();
  await expect(app.button('개요 펼치기')).toBeVisible();
  await expect(app.pane('a').getByTestId('text-headings').first()).toContainText('정죄함이 없다');
  await app.menu('본문 속 제목 숨기기');
  await expect(page.getByTestId('text-headings')).toHaveCount(0);
});

test('points move with their children, and undo restores everything', async ({ app, page }) => {
  await editRomans8(app);
  await app.tap('Ⅲ. 항목 메뉴');
  await app.tap('들여쓰기');
  expect(await copied(app)).toContain(
    '(18–39절)\n    가. 탄식 (18–30절)\n    나. 끊을 수 없는 사랑',
  );
  await app.tap('실행 취소');
  await app.drag(
    page.getByTestId('outline-point').filter({ hasText: 'Ⅰ.' }).getByTestId('drag-point'),
    0,
    90,
  );
  expect(await copied(app)).toMatch(/^Ⅰ\. 장차.*탄식.*Ⅱ\. 성령.*정죄함.*양자/s);
  await app.tap('실행 취소');
  expect(await copied(app)).toBe(ROMANS_8);
  await app.tap('다시 실행');
  await expect(app.field('Ⅰ. 제목')).toHaveValue('장차 나타날 영광');
});

test('suggested sections take headings by Enter; bad rows are refused, gaps offered a fix', async ({
  app,
  page,
}) => {
  await app.read('ROM.8');
  await app.verse('ROM.8.1').waitFor();
  await app.tap('개요 쓰기');
  await app.tap('단락 제안');
  await expect(app.field('Ⅱ. 제목')).toHaveAttribute('placeholder', /“그러므로 형제들아/);
  await app.field('Ⅰ. 제목').fill('자유');
  await page.keyboard.press('Enter');
  await expect(app.field('Ⅱ. 제목')).toBeFocused();
  await app.tap('저장');
  await expect(app.text('제목을 써 주세요')).toBeVisible();
  await app.tap('1–11절');
  for (const [typed, reason] of [
    ['1-40', '39절까지 있습니다'],
    ['9-3', '끝이 시작보다'],
    ['9:1', '로마서 8장 밖'],
  ]) {
    await app.field('범위').fill(typed);
    await app.tap('적용');
    await expect(app.text(reason)).toBeVisible();
  }
  await app.tap('끝 절 −1');
  await expect(app.field('범위')).toHaveValue('1–10절');
  await app.field('범위').fill('1~4');
  await app.tap('적용');
  await app.tap('채우기');
  await expect(app.button('5–10절')).toBeVisible();
});

test('points merge and split, copy with their verses, and start the book’s outline', async ({
  app,
}) => {
  await app.read('PSA.23');
  await app.verse('PSA.23.1').waitFor();
  await app.tap('개요');
  await app.pasteOutline('1. 목자 (1-2)\n2. 길 (3-4)\n3. 잔치 (5-6)');
  await app.tap('Ⅱ. 항목 메뉴');
  await app.tap('위 항목과 합치기');
  expect(await copied(app)).toMatch(/^Ⅰ\. 목자.*\(1–4절\)\nⅡ\. 잔치 \(5–6절\)$/);
  await app.tap('Ⅱ. 항목 메뉴');
  await app.tap('둘로 나누기');
  await app.field('Ⅲ. 제목').fill('집');
  await app.tap('복사·더보기');
  await app.tap('본문과 함께 복사');
  expect(await app.clipboard()).toMatch(
    /Ⅱ\. 잔치 \(5절\)\n +5 주께서.*\nⅢ\. 집 \(6절\)\n +6 나의 평생에/,
  );
  await app.save();
  await app.menu('책 개요');
  await app.tap('개요 쓰기');
  await app.tap('복사·더보기');
  await app.tap('장별 개요에서 가져오기');
  expect(await copied(app)).toMatch(/목자.*23/);
});

test('pasting shows what it did not understand, and a draft survives a reload', async ({
  app,
  page,
}) => {
  await editRomans8(app);
  await app.tap('붙여넣기');
  await app.field('여기에 개요를 붙여넣으세요').fill('1. 하나 (1-2)\n2. 둘 (3-99)');
  await expect(app.text('2: 2. 둘 (3-99) — 로마서 8장은 39절까지 있습니다')).toBeVisible();
  await expect(app.button('뒤에 추가')).toBeEnabled();
  await app.tap('취소');
  await app.restart();
  await expect(app.text('쓰던 내용을 되살렸습니다')).toBeVisible();
  expect(await copied(app)).toBe(ROMANS_8);
  await app.tap('뒤로');
  await app.tap('버리기');
  await expect(page.getByTestId('outline-card')).toContainText('개요 쓰기');
});

test('a book outline shows in its chapters, on its page and in the picker', async ({
  app,
  page,
}) => {
  await app.read('ROM.12.3');
  await app.verse('ROM.12.3').click();
  await app.tap('단락 시작');
  await app.field('Ⅰ. 제목').fill('산 제사');
  await app.field('Ⅱ. 제목').fill('한 몸');
  await app.save();
  await app.menu('책 개요');
  await app.tap('개요 쓰기');
  await app.field('Ⅰ. 제목').fill('복음');
  await app.tap('로마서 6 장');
  await app.field('Ⅱ. 제목').fill('새 삶');
  await app.save();
  await expect(app.text('16장 중 1장에 개요가 있습니다')).toBeVisible();
  await expect(app.button('로마서 12 장, 개요 있음')).toBeVisible();
  await app.tap('로마서 8 장');
  await expect(page.getByTestId('outline-card')).toContainText('로마서 › 새 삶, 6–16장');
  await expect(app.text('Ⅱ. 새 삶 (계속)')).toBeVisible();
  await page.getByTestId('pick-chapter-a').click();
  await app.tap(/한 몸/);
  await app.expectTop('a', 'ROM.12.3');
});
