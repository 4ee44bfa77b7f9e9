import { expect } from '@playwright/test';
import { DESKTOP, test } from './support/app';

const PRAYERS = 'MAT.6.9-MAT.6.13?with=LUK.11.2-LUK.11.4';

test('acceptance 3: a cross-reference opens beside John 3, and steps on', async ({ app, page }) => {
  await app.read('JHN.3.16');
  await app.verse('JHN.3.16').click();
  await app.tap('관주');
  await page.getByTestId('cross-references').getByRole('button').first().click();
  await expect(app.title('b')).toContainText('로마서 5:8');
  await app.expectTop('b', 'ROM.5.8');
  expect((await page.getByTestId('header-a').boundingBox()).y).toBe(0);
  await app.tap('다음 관주');
  await expect(app.pane('b')).toContainText(/2 \/ \d+/);
  await app.expectTop('a', 'JHN.3.16');
});

test('each pane is a full reader, and keys act on the active one', async ({ app, page }) => {
  await page.setViewportSize(DESKTOP);
  await app.read('PSA.18?with=2SA.22');
  await expect(app.pane('b').getByTestId('outline-card')).toBeVisible();
  await app.scroll('b', 600);
  await app.expectTop('a', 'PSA.18.1');
  await app.tap('다음 장', app.pane('b'));
  await expect(page.getByTestId('header-b')).toHaveAttribute('aria-current', 'true');
  await page.keyboard.press('ArrowRight');
  await expect(app.title('b')).toContainText('사무엘하 24장');
  await app.tap('읽던 곳으로', app.pane('b'));
  await expect(app.title('b')).toContainText('사무엘하 23장');
  await app.menu('앞으로', 'b');
  await expect(app.title('b')).toContainText('사무엘하 24장');
  await expect(app.title('a')).toContainText('시편 18편');
});

test('a bad link or saved place gets a message and leaves a valid pane', async ({ app, page }) => {
  await app.read(PRAYERS);
  await app.read('JHN.3?with=ROM.17');
  await expect(app.text('성경에 없는 곳')).toBeVisible();
  await expect(app.title('a')).toContainText('마태복음 6:9–13');
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find(name => name.endsWith('reader'));
    localStorage[key] = localStorage[key].replaceAll('MAT.6', 'MAT.66').replace('0.5', '7');
  });
  await app.restart();
  await expect(app.text('저장된 위치가 성경에 없어')).toBeVisible();
  await expect(app.title('b')).toContainText('누가복음 11:2–4');
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '75');
});

test('a range across books is marked within its context', async ({ app, page }) => {
  await page.setViewportSize(DESKTOP);
  await app.read('JHN.1?with=GEN.50.26-EXO.1.1');
  await app.expectTop('b', 'GEN.50.26');
  await expect(app.verse('EXO.1.1', 'b')).toHaveAttribute('aria-current', 'true');
  await expect(app.verse('EXO.1.2', 'b')).toHaveAttribute('aria-current', 'false');
});

test('panes stack on a phone with six lines each, and stand side by side when wide', async ({
  app,
  page,
}) => {
  await app.read(PRAYERS);
  const boxes = () => Promise.all(['a', 'b'].map(side => app.pane(side).boundingBox()));
  const isStacked = () => boxes().then(([a, b]) => b.y >= a.y + a.height);
  expect(await isStacked()).toBe(true);
  for (const box of await boxes()) expect(box.height - 44).toBeGreaterThanOrEqual(6 * 32);
  await page.setViewportSize({ width: 640, height: 360 });
  await expect.poll(isStacked).toBe(false);
  await page.setViewportSize(DESKTOP);
  await app.menu('설정');
  await app.toggle('항상 위아래로');
  await app.tap('뒤로');
  await expect.poll(isStacked).toBe(true);
});

test('the divider is clamped, and either side can be closed', async ({ app, page }) => {
  await app.read(PRAYERS);
  const divider = page.getByRole('slider');
  await app.drag(divider, 0, -280);
  await expect(divider).toHaveAttribute('aria-valuenow', '25');
  await divider.press('ArrowDown');
  await expect(divider).toHaveAttribute('aria-valuenow', '30');
  await app.tap('이 창 닫기', app.pane('a'));
  await expect(app.pane('b')).toBeHidden();
  await app.expectTop('a', 'LUK.11.2');
});

test('each pane keeps its verse through every change', async ({ app, page }) => {
  await app.read('PSA.119.100?with=LUK.1.40');
  await app.expectTop('b', 'LUK.1.40');
  let tops = [await app.scroll('a', 500), 'LUK.1.40'];
  const unmoved = async () => {
    await app.expectTop('a', tops[0]);
    await app.expectTop('b', tops[1]);
  };
  await page.setViewportSize({ width: 640, height: 360 });
  await unmoved();
  await page.setViewportSize(DESKTOP);
  await unmoved();
  await app.tap('자리 바꾸기');
  tops = [tops[1], tops[0]];
  await unmoved();
  await app.menu('설정');
  for (let step = 0; step < 5; step++) await app.tap('크게');
  await app.tap('뒤로');
  await unmoved();
  await app.tab('노트');
  await app.tab('성경');
  await unmoved();
  await app.restart();
  await unmoved();
});

test('the chip switches to the KJV at the same place, highlight and all', async ({ app }) => {
  await app.read('2CO.13.13?with=JHN.1');
  await app.verse('2CO.13.13').click();
  await app.tap('초록');
  await app.tap(/번역 바꾸기/, app.pane('a'));
  await expect(app.verse('2CO.13.13')).toContainText('14.The grace of the Lord');
  await expect(app.verse('2CO.13.13').getByText('The grace')).toHaveCSS(
    'background-color',
    'rgb(200, 249, 192)',
  );
  await app.expectTop('a', '2CO.13.13');
  await app.toggle('차이');
  await expect(app.text('언어가 달라')).toBeVisible();
});

test('Compare opens on the best parallel, and the picker leads with the rest', async ({
  app,
  page,
}) => {
  await app.read('MAT.6.9');
  await app.expectTop('a', 'MAT.6.9');
  await app.tap('비교');
  await expect(app.title('b')).toContainText('누가복음 11:1–4');
  await app.title('b').click();
  await expect(page.getByTestId('suggestions')).toContainText(
    /누가복음 11:1–4.*누가복음 12.*KJV.*최근 비교/,
  );
});

test('the verses that a pane was opened for are marked, shown and copied', async ({
  app,
  page,
}) => {
  const copyBoth = async () => {
    await app.tap('비교 메뉴');
    await app.tap('두 본문 복사');
    return app.clipboard();
  };
  await app.read('MAT.6?with=GEN.1');
  await app.title('b').click();
  await app.tap(/^누가복음 12:22–31/);
  await app.expectTop('a', 'MAT.6.25');
  expect(await copyBoth()).toMatch(/\(마태복음 6:25–34, .*\(누가복음 12:22–31, /s);
  await app.verse('MAT.6.25').click();
  await app.tap('관주');
  await page.getByTestId('cross-references').getByRole('button').first().click();
  await app.tap('다음 관주');
  expect(await copyBoth()).toContain('(마태복음 6:25, ');
  await app.tap('이 창 닫기', app.pane('b'));
  await expect(app.verse('MAT.6.25')).toHaveAttribute('aria-current', 'false');
});

test('a phone on its side keeps both citations whole, and the switches in place', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 640, height: 360 });
  await app.read('MAT.6.9?with=LUK.12.22-LUK.12.31');
  const isCut = text => text.scrollWidth > text.clientWidth;
  expect(await app.text('눅 12:22–31').evaluate(isCut)).toBe(false);
  const top = async () => (await page.getByRole('switch', { name: '절별' }).boundingBox()).y;
  const before = await top();
  await app.toggle('절별');
  await page.getByTestId('paired-row').first().waitFor();
  expect(await top()).toBe(before);
});

test('linked scrolling follows content, from whichever pane is touched', async ({ app, page }) => {
  await page.setViewportSize(DESKTOP);
  await app.read('PSA.18?with=2SA.22');
  await app.toggle('연동');
  await app.toggle('차이');
  await page.getByTestId('mark-only').first().waitFor();
  const number = id => Number(id.split('.')[2]);
  await app.expectTop('b', `2SA.22.${number(await app.scroll('a', 700)) + 1}`);
  const top = await app.scroll('b', 2200);
  await app.expectTop('a', `PSA.18.${number(top) - 1}`);
  await app.expectTop('b', top);
});

test('linked panes without partners move together and keep their offset', async ({ app, page }) => {
  await page.setViewportSize(DESKTOP);
  await app.read('PSA.136.3?with=1CH.1.20');
  await app.toggle('차이');
  await app.toggle('연동');
  await app.text('나란한 절이 없어').waitFor();
  const gap = async () => {
    const [a, b] = [app.verse('PSA.136.9'), app.verse('1CH.1.26', 'b')];
    return Math.round((await a.boundingBox()).y - (await b.boundingBox()).y);
  };
  const before = await gap();
  await app.scroll('a', 200);
  await expect.poll(async () => Math.abs((await gap()) - before)).toBeLessThan(3);
});

test('differences are marked in two ways, or the reason is given', async ({ app }) => {
  await app.read(PRAYERS);
  await app.toggle('차이');
  await expect(app.verse('MAT.6.9').getByTestId('mark-only').first()).toHaveText('그러므로');
  await expect(app.verse('MAT.6.9').getByTestId('mark-ending').first()).toHaveText('기도하라');
  await app.tap('비교 메뉴');
  await expect(app.text('어미·조사만 다른 말')).toBeVisible();
  await app.tap('닫기');
  await app.read('PSA.117?with=1CH.1');
  await expect(app.text('나란한 절이 없어')).toBeVisible();
});

test('verse by verse pairs one verse with several, and the KRV with the KJV', async ({
  app,
  page,
}) => {
  await page.setViewportSize(DESKTOP);
  await app.read('PSA.18?with=2SA.22');
  await app.toggle('절별');
  const rowOf = id =>
    page.getByTestId('paired-row').filter({ has: page.getByTestId(`verse-${id}`) });
  await expect(rowOf('PSA.18.2').getByTestId(/verse-2SA.22.[23]$/)).toHaveCount(2);
  await app.read('ROM.9?with=ROM.9');
  await app.tap(/번역 바꾸기/, page.getByTestId('header-b'));
  await expect(rowOf('ROM.9.1')).toContainText(/내가 그리스도 안에서.*I say the truth/);
  await app.read('PSA.117?with=1CH.1');
  await expect(rowOf('PSA.117.1')).toContainText('짝이 되는 절 없음');
  await expect(rowOf('PSA.117.1').getByTestId('outline-card')).toBeVisible();
  await app.drag(page.getByTestId('verse-1CH.1.2'), -150, 0);
  await expect(app.title('b')).toContainText('역대상 2장');
  await expect(app.title('a')).toContainText('시편 117편');
});

test('a shared word lights its forms in both panes', async ({ app, page }) => {
  await app.read('ROM.4?with=JAS.2.21-JAS.2.26');
  await app.tap('비교 메뉴');
  await app.tap('함께 쓰인 낱말');
  await page.getByRole('switch', { name: /^아브라함/ }).click();
  for (const side of ['a', 'b']) {
    await expect(app.pane(side).getByTestId('mark-echo').first()).toContainText('아브라함');
  }
});

test('both passages can be copied, or reflected on', async ({ app }) => {
  await app.read(PRAYERS);
  await app.expectTop('b', 'LUK.11.2');
  await app.tap('비교 메뉴');
  await app.tap('두 본문 복사');
  expect(await app.clipboard()).toMatch(
    /^9 그러므로.*\(마태복음 6:9–13, 개역한글\).*\(누가복음 11:2–4, 개역한글\)$/s,
  );
  await app.tap('비교 메뉴');
  await app.tap('두 본문으로 묵상 쓰기');
  await app.save();
  await expect(app.verse('MAT.6.9').getByLabel('노트 있음')).toBeVisible();
  await expect(app.verse('LUK.11.2', 'b').getByLabel('노트 있음')).toBeVisible();
});
