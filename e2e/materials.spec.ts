import { expect } from '@playwright/test';
import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { hwp5, paragraph } from '../test/hwpDocuments';
import { pdfWithText } from '../test/pdfDocuments';
import { hasShared, sharedPath } from '../test/shared';
import { toVerseId } from '../src/domain/bible/verseKey';
import { joinMaterialText } from '../src/domain/search/pieces';
import { parsePassageId } from '../src/domain/bible/passage';
import { DESKTOP, test } from './support/app';
import { drawPng } from './support/pictures';

const hwpWithText = lines => hwp5([Buffer.concat(lines.map(line => paragraph(line)))]);
const OCR = { timeout: 45_000 };
const filler = (count, word) =>
  Array.from({ length: count }, (_, line) => `${word} ${line}번째 줄이다.`);
const keptFiles = page =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    return (await Array.fromAsync((await root.getDirectoryHandle('materials')).keys())).length;
  });

test('acceptance 6: a PDF is linked to the passage it cites, and opens beside it', async ({
  app,
  page,
}) => {
  const pdf = pdfWithText([
    '섭리를 배운다. 본문은 롬 8:28-30 말씀이다.',
    '모임은 오후 3:16에 끝났다.',
  ]);
  await app.import([`${'설교'.normalize('NFD')}.txt`, pdf]);
  await app.tap(/^설교 PDF · 완료 · 연결 1$/);
  await app.tab('원본');
  await expect(page.locator('.original canvas')).toBeVisible();
  await app.tab(/^연결 구절/);
  await app.tap(/^로마서 8:28–30/);
  await app.expectTop('a', 'ROM.8.28');
  await app.read('ROM.8');
  await app.tap('자료');
  await app.tap('로마서 8:28–30 본문은 롬 8:28-30 말씀이다.');
  await expect(page.getByTestId('material-mark')).toHaveText('본문은 롬 8:28-30 말씀이다.');
  await expect(app.verse('ROM.8.28')).toBeInViewport();

  await app.tap('자료 화면에서 열기');
  await app.tap('메뉴: 설교');
  await app.tap('텍스트 전체 복사');
  await expect.poll(app.clipboard).toMatch(/^섭리를 배운다.*끝났다\.$/s);
  await app.tap('메뉴: 설교');
  const download = page.waitForEvent('download');
  await app.tap('원본 저장');
  expect(readFileSync(await (await download).path())).toEqual(pdf);
  await app.tap('메뉴: 설교');
  await app.tap('삭제');
  await app.confirm('삭제');
  await expect(page.getByTestId('materials-panel')).toBeHidden();
  await expect.poll(() => keptFiles(page)).toBe(0);
});

test('acceptance 7: a picture without text is done, and can be linked by hand', async ({
  app,
  page,
}) => {
  const lines = ['오늘의 말씀은 요한복음 3장 16절입니다.', '하나님의 은혜(恩惠)를 함께 나눕니다.'];
  await app.import(['풍경.png', await drawPng(page)], ['주보.png', await drawPng(page, lines)]);
  await expect(app.button('주보 이미지 · 완료 · 연결 1')).toBeVisible(OCR);
  await app.tap('풍경 이미지 · 완료 · 연결 0');
  await expect(app.text('읽을 수 있는 글자가 없습니다')).toBeVisible();
  await app.tab(/^연결 구절/);
  await app.field('성경 구절').fill('시 23:1');
  await app.tap('연결');
  await app.tap(/^시편 23:1/);
  await app.tap('자료');
  await expect(page.getByRole('dialog').getByText('풍경')).toBeVisible();
});

test('a page photographed on its side or upside down is read too', async ({ app, page }) => {
  const lines = ['오늘 함께 읽을 말씀은 시편 23편입니다.', '목자는 양의 이름을 하나하나 부릅니다.'];
  await app.import(
    ['옆.png', await drawPng(page, lines, 1)],
    ['뒤.png', await drawPng(page, lines, 2)],
  );
  await expect(page.getByTestId('material')).toHaveText([/완료 · 연결 1/, /완료 · 연결 1/], {
    timeout: 70_000,
  });
});

test('acceptance 9: a word is found in a verse, a reflection and a material', async ({
  app,
  page,
}) => {
  await app.reflect('GEN.1.1', { 내용: '나의 목자를 생각한다' });
  const lines = [...filler(400, '앞'), '선한 목자는 양을 안다.', ...filler(400, '뒤')];
  await app.import(['강해.hwp', hwpWithText(lines)]);
  await expect(app.button(/완료/)).toBeVisible();
  await app.tab('검색');
  await app.field('성경과 노트 검색').fill('목자');
  await expect(app.text('성경 99')).toBeVisible();
  await app.toggle('묵상');
  await app.toggle('자료');
  await expect(app.button(/나의 목자를 생각한다/)).toBeVisible();
  await app.tap(/^강해.*선한 목자는/);
  await expect(page.getByTestId('material-mark')).toHaveText('목자');
  await expect(page.getByTestId('material-mark')).toBeInViewport();
  await app.tap('뒤로');
  await app.button(/^강해/).click({ delay: 700 });
  await app.confirm('복사');
  expect(await app.clipboard()).toContain('선한 목자는 양을 안다');
  await app.toggle('성경');
  await app.tap(/창세기 13:7/);
  await app.expectTop('a', 'GEN.13.7');
});

test('a section counts its materials and reflections, and a tag gathers both', async ({
  app,
  page,
}) => {
  await page.setViewportSize(DESKTOP);
  await app.import(['창조.hwp', hwpWithText(['창 1:1과 창세기 1장 2절을 본다. 창 1:26도 본다.'])]);
  await app.tap(/완료 · 연결 3/);
  await app.tab(/^연결 구절/);
  await app.tap('창세기 1:26 연결 해제');
  await app.confirm('삭제');
  await app.tap('메뉴: 창조');
  await app.tap('제목과 태그');
  await app.field(/^태그/).fill('시작');
  await app.save();
  await app.read('GEN.1');
  await app.reflect('GEN.1.3', { 제목: '빛', 태그: '시작' });
  await app.tap('개요');
  await app.pasteOutline('1. 처음 (1-5절)\n2. 나중 (6-31절)');
  await app.save();
  await expect(app.button('단락 메뉴: 나중, 묵상 0, 자료 0')).toBeVisible();
  await app.tap('자료');
  await expect(
    page.getByTestId('materials-panel').getByRole('button', { name: /^창세기/ }),
  ).toHaveCount(2);
  await app.tap('단락 메뉴: 처음, 묵상 1, 자료 1');
  await app.tap('창조');
  await app.tap('#시작');
  await expect(app.button(/^창조 창조.hwp/)).toBeVisible();
  await expect(app.button(/^빛/)).toBeVisible();
});

test('bad files are refused by name before copying, or fail with a reason', async ({
  app,
  page,
}, info) => {
  const large = info.outputPath('large.pdf');
  writeFileSync(large, '%PDF-');
  truncateSync(large, 50 * 1024 * 1024 + 1);
  await app.import(['<b>메모.pdf', 'plain text']);
  await expect(app.text(/<b>메모.pdf\s+HWP, PDF, 이미지가 아닌/)).toBeVisible();
  await app.confirm('닫기');
  await app.choose('가져오기', large);
  await expect(app.text(/large.pdf\s+너무 큽니다/)).toBeVisible();
  await app.confirm('닫기');
  expect(await keptFiles(page)).toBe(0);

  await page.evaluate(() => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File(['%PDF-1.4 and no more'], '잘림.pdf'));
    dispatchEvent(new DragEvent('drop', { dataTransfer }));
  });
  await app.tap(/^잘림 PDF · 실패/);
  await app.tap('다시 시도');
  await app.tab('원본');
  await expect(page.getByText('파일이 손상되어 읽을 수 없습니다')).toHaveCount(2);
});

test('an import that the page is killed in goes on, offline too', async ({
  app,
  page,
  context,
}) => {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await app.import(['스캔.png', await drawPng(page, ['오늘은 로마서 8장 28절을 읽습니다.'])]);
  await expect(app.button(/추출 중/)).toBeVisible();
  await app.restart();
  await app.tab('자료');
  await expect(app.button('스캔 이미지 · 완료 · 연결 1')).toBeVisible(OCR);
});

test('every sample PDF gives its expected text and links', async ({ app, page }) => {
  test.skip(!hasShared, 'Needs ../shared/samples');
  test.slow();
  const samples = Object.entries(
    JSON.parse(readFileSync(sharedPath('samples/pdf/expected.json'), 'utf8')),
  );
  await app.import(
    ...samples.map(([name]) => [name, readFileSync(sharedPath('samples/pdf', name))]),
  );
  await expect(page.getByRole('button', { name: /완료|실패/ })).toHaveCount(samples.length, {
    timeout: 200_000,
  });
  await app.tab('성경');
  await app.menu('설정');
  const download = page.waitForEvent('download');
  await app.tap(/^백업 파일로 저장/);
  const { records } = JSON.parse(readFileSync(await (await download).path(), 'utf8'));
  const squeeze = text => text.replace(/\s/g, '');

  for (const [name, expected] of samples) {
    const material = records.find(record => record.fileName === name);
    const parts = kind =>
      records.filter(part => part.kind === kind && part.materialId === material.id);
    const text = squeeze(joinMaterialText(parts('materialText')));
    const links = parts('materialLink').map(link => `${link.startVerseId}-${link.endVerseId}`);
    const missing = [
      ...[...expected.mustContain, ...(expected.ocrMustContain ?? [])].filter(
        words => !text.includes(squeeze(words)),
      ),
      ...(expected.mustLink ?? []).filter(id => {
        const { start, end } = parsePassageId(id);
        return !links.includes(`${toVerseId(start)}-${toVerseId(end)}`);
      }),
    ];
    const outcome = material.extractError ? `refuse:${material.extractError}` : 'text';
    if (process.env.SHOW)
      console.log(
        name,
        text.length,
        expected.chars,
        expected.needsOcr && joinMaterialText(parts('materialText')),
      );
    expect
      .soft({ name, outcome, missing })
      .toEqual({ name, outcome: expected.outcome, missing: [] });
    if (expected.chars)
      expect.soft(Math.abs(text.length / expected.chars - 1), name).toBeLessThan(0.1);
  }
});
