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

const LONG_HEADING = '육신의 생각과 영의 생각은 어떻게 다르며 우리는 무엇을 따라 사는가';

const editorVerse = (page, id) => page.getByTestId(`verse-${id}`).locator('visible=true');
const heightOf = async locator => (await locator.boundingBox()).height;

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
  await expect(app.field('Ⅱ. 제목')).toHaveAttribute('placeholder', /^“그러므로 형제들아/);
  await app.tap('단락 제안');
  await expect(app.text('이미 제안대로 나뉘어 있습니다')).toBeVisible();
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
  await app.confirm('버리기');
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
  await expect(app.button('로마서 6 장, 단락이 시작되는 장')).toBeVisible();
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

test('text in the paste box survives a reload, and is discarded only when asked', async ({
  app,
}) => {
  await app.tap('개요');
  await app.tap('붙여넣기');
  const box = app.field('여기에 개요를 붙여넣으세요');
  await expect(box).toHaveAttribute('placeholder', /1\. 큰 제목 \(1-4절\)/);
  expect(await heightOf(box)).toBeGreaterThan(400);
  await expect(app.button('단락 제안')).toBeHidden();
  await box.fill('빛 1-5\n궁창 6-8');
  await app.restart();
  for (const [way, question] of [
    ['뒤로', '저장하지 않은 내용을'],
    ['취소', '붙여넣은 글을'],
  ]) {
    await app.tap(way);
    await expect(app.text(`${question} 버릴까요?`)).toBeVisible();
    await app.confirm('취소');
  }
  await expect(box).toHaveValue('빛 1-5\n궁창 6-8');
  await app.tap('적용');
  await app.restart();
  await expect(app.field('Ⅱ. 제목')).toHaveValue('궁창');
  await app.tap('붙여넣기');
  await expect(box).toHaveValue('');
  await expect(app.button('실행 취소')).toBeDisabled();
});

test('a draft of points alone, as earlier releases stored it, comes back', async ({
  app,
  page,
}) => {
  await page.evaluate(
    draft => localStorage.setItem('preferences\\draft/outline/1/1', draft),
    JSON.stringify([{ id: 0, heading: '창조', start: 1001001, end: 1001005, level: 0 }]),
  );
  await app.tap('개요');
  await expect(app.text('쓰던 내용을 되살렸습니다')).toBeVisible();
  expect(await copied(app)).toBe('Ⅰ. 창조 (1–5절)');
});

test('the range dialog applies typing and steps as one edit, or cancels them', async ({ app }) => {
  await editRomans8(app);
  await app.tap('1–11절');
  await app.tap('끝 절 −1');
  await app.confirm('취소');
  expect(await copied(app)).toBe(ROMANS_8);
  await app.tap('1–11절');
  await app.field('범위').fill('2-4');
  await app.tap('끝 절 +1');
  await app.confirm('적용');
  await expect(app.button('2–5절')).toBeVisible();
  await app.tap('실행 취소');
  expect(await copied(app)).toBe(ROMANS_8);
});

test('a heading wraps, grows and shrinks, and takes no line break', async ({ app, page }) => {
  await editRomans8(app);
  const [first, second] = [app.field('Ⅰ. 제목'), app.field('가. 제목')];
  await first.fill('');
  await app.compose(LONG_HEADING);
  expect(await heightOf(first)).toBeGreaterThan(80);
  expect(await first.evaluate(field => field.scrollHeight - field.clientHeight)).toBe(0);
  await page.keyboard.insertText('가');
  await page.keyboard.press('Shift+Enter');
  await expect(first).toHaveValue(LONG_HEADING);
  await expect(second).toBeFocused();
  await page.evaluate(() => navigator.clipboard.writeText(':\n결코'));
  await page.keyboard.press('ControlOrMeta+V');
  await expect(second).toHaveValue('정죄함이 없다: 결코');
  await page.keyboard.insertText('!');
  await expect(second).toHaveValue('정죄함이 없다: 결코!');
  await first.fill('자유');
  expect(await heightOf(first)).toBe(44);
});

test('a short screen keeps its room for rows and text, side by side when it is wide', async ({
  app,
  page,
}) => {
  await editRomans8(app);
  await page.setViewportSize({ width: 360, height: 340 });
  await app.restart();
  await app.field('Ⅰ. 제목').waitFor();
  await expect(editorVerse(page, 'ROM.8.1')).toBeInViewport({ ratio: 1 });
  await app.field('나. 제목').click();
  const verse = editorVerse(page, 'ROM.8.12');
  await expect(verse).toBeInViewport({ ratio: 1 });
  await expect(app.text('쓰던 내용을 되살렸습니다')).not.toBeInViewport();
  await expect(app.text('절을 누르면')).not.toBeInViewport();
  await page.setViewportSize({ width: 640, height: 360 });
  await expect.poll(async () => (await verse.boundingBox()).x).toBeGreaterThanOrEqual(320);
});

test('a chapter of one section says that it has none to suggest, and stays unedited', async ({
  app,
}) => {
  await app.read('PSA.23');
  await app.verse('PSA.23.1').waitFor();
  await app.tap('개요');
  await app.tap('단락 제안');
  await expect(app.text('제안할 단락 구분이 없습니다')).toBeVisible();
  await app.tap('뒤로');
  await expect(app.button('개요 쓰기')).toBeVisible();
});

test('a written outline opens where the reader is, and waits for a tap', async ({ app, page }) => {
  await editRomans8(app);
  await app.save();
  await expect(app.button('로마서 8장 개요')).toBeVisible();
  await app.read('ROM.8.35');
  await app.expectTop('a', 'ROM.8.35');
  await app.tap('개요');
  await expect(page.getByRole('heading', { name: '로마서 8장 개요' })).toBeVisible();
  await expect(editorVerse(page, 'ROM.8.35')).toBeInViewport();
  await expect(app.field('Ⅲ. 제목')).toBeInViewport();
  await expect(page.locator('textarea:focus')).toHaveCount(0);
  await app.tap('뒤로');
  await app.verse('ROM.8.35').click();
  await app.tap('단락 시작');
  await expect(app.field('Ⅳ. 제목')).toBeFocused();
});

test('the card, the headings and the editor’s text follow the text size', async ({ app, page }) => {
  await editRomans8(app);
  await app.save();
  for (const [textSize, size] of [
    [20, '16px'],
    [30, '24px'],
  ]) {
    await page.evaluate(
      settings => localStorage.setItem('preferences\\settings', settings),
      JSON.stringify({ textSize }),
    );
    await app.restart();
    for (const block of ['outline-card', 'text-headings'])
      await expect(page.getByTestId(block).getByText('성령 안의 자유')).toHaveCSS(
        'font-size',
        size,
      );
    await app.tap('개요');
    await app.field('Ⅰ. 제목').waitFor();
    await expect(editorVerse(page, 'ROM.8.1').getByText('그러므로')).toHaveCSS('font-size', size);
    await app.tap('뒤로');
  }
});

test('a book outline of two levels reads inwards on its page, and continues in one line', async ({
  app,
  page,
}) => {
  await editRomans8(app);
  await app.save();
  await app.menu('책 개요');
  await app.tap('개요 쓰기');
  await app.pasteOutline('1. 교리 (1-11장)\n  가. 죄와 의 (1-5장)\n  나. 새 삶 (6-8장)');
  await app.save();
  const left = async name => (await app.button(name).boundingBox()).x;
  expect(await left(/^성령 안의 자유/)).toBeGreaterThan(await left(/^나\. ?새 삶/));
  await expect(app.button(/정죄함이 없다/)).toBeHidden();
  await app.tap('로마서 8 장, 개요 있음');
  await expect(app.button(/^로마서 ›/)).toHaveText('로마서 › 교리 › 새 삶6–8장');
  await expect(page.getByRole('heading', { name: '(계속)' })).toHaveText(['나. 새 삶 (계속)']);
});
