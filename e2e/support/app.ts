import { test as base, expect } from '@playwright/test';

export const DESKTOP = { width: 1280, height: 800 };

function drive(page) {
  const named = (role, name, within = page) =>
    within.getByRole(role, { name, exact: typeof name === 'string' }).first();
  const app = {
    page,
    pane: side => page.getByTestId(`pane-${side}`),
    verse: (id, side = 'a') => app.pane(side).getByTestId(`verse-${id}`),
    title: side => page.getByTestId(`pick-book-${side}`),
    button: (name, within?) => named('button', name, within),
    field: name => named('textbox', name),
    tap: (name, within?) => app.button(name, within).click(),
    toggle: name => named('switch', name).click(),
    tab: name => named('tab', name).click(),
    text: text => page.getByText(text).locator('visible=true').first(),
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    async read(link) {
      await page.evaluate(path => (location.hash = `#/read/${path}`), link);
      await expect(page).not.toHaveURL(/#/);
    },
    async menu(name, side = 'a') {
      await app.tap('본문 메뉴', app.pane(side));
      await app.tap(name, page.getByRole('dialog'));
    },
    async restart() {
      await page.reload();
      await page.getByRole('button').first().waitFor();
    },
    /** The first verse of which a pane shows more than a sliver. */
    topVerse: side =>
      app.pane(side).evaluate(pane => {
        const rows = [...pane.querySelectorAll('[data-testid^=verse-]')];
        let list = rows[0];
        while (list && getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
        const line = pane.querySelector('[data-testid=section-line]')?.getBoundingClientRect();
        const edge = (line?.bottom ?? list?.getBoundingClientRect().top) + 2;
        return rows
          .map(row => [row.getBoundingClientRect().bottom, row.dataset.testid.slice(6)])
          .filter(([bottom]) => bottom > edge)
          .sort((x, y) => x[0] - y[0])[0]?.[1];
      }),
    expectTop: (side, id) => expect.poll(() => app.topVerse(side)).toBe(id),
    async scroll(side, pixels) {
      const before = await app.topVerse(side);
      await app.pane(side).hover();
      await page.mouse.wheel(0, pixels);
      await expect.poll(() => app.topVerse(side)).not.toBe(before);
      let [last, now] = [undefined, await app.topVerse(side)];
      while (last !== now) {
        await page.waitForTimeout(250);
        [last, now] = [now, await app.topVerse(side)];
      }
      return now;
    },
    async drag(locator, dx, dy) {
      const box = await locator.boundingBox();
      const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(x + dx, y + dy, { steps: 12 });
      await page.mouse.up();
    },
    /** Types as a Korean keyboard does, leaving the last syllable still in composition. */
    async compose(text) {
      const keyboard = await page.context().newCDPSession(page);
      await page.keyboard.insertText(text.slice(0, -1));
      await keyboard.send('Input.imeSetComposition', {
        text: text.at(-1),
        selectionStart: 1,
        selectionEnd: 1,
      });
    },
    async pasteOutline(text) {
      await app.tap('붙여넣기');
      await app.field('여기에 개요를 붙여넣으세요').fill(text);
      await app.tap('적용');
    },
    async save() {
      await app.tap('저장');
      await expect(app.button('저장')).toBeHidden();
    },
    /** Writes a reflection on a verse, by the fields' labels. */
    async reflect(verse, fields, side = 'a') {
      await app.verse(verse, side).click();
      await app.tap('묵상 쓰기');
      for (const [label, text] of Object.entries(fields)) {
        await app.field(new RegExp(`^${label}`)).fill(text);
      }
      await app.save();
    },
    async choose(button, files) {
      const chooser = page.waitForEvent('filechooser');
      await app.tap(button);
      await (await chooser).setFiles(files);
    },
    async import(...files) {
      await app.tab('자료');
      await app.choose(
        '가져오기',
        files.map(([name, bytes]) => ({ name, mimeType: '', buffer: Buffer.from(bytes) })),
      );
    },
    confirm: name => app.tap(name, page.getByRole('alertdialog')),
  };
  return app;
}

/** Opens the app in a profile. Page errors, and requests to any other address, go into `faults`. */
async function start(page, addresses, faults) {
  page.context().on('request', request => {
    const url = request.url().replace(/^blob:/, '');
    if (!url.startsWith('data:') && !addresses.some(own => url.startsWith(own))) faults.push(url);
  });
  page.on('pageerror', error => faults.push(error.stack));
  page.on('dialog', dialog => dialog.accept());
  await page.goto('/');
  await page.getByTestId('verse-GEN.1.1').waitFor({ timeout: 60_000 });
  return drive(page);
}

/** Every test fails on a page error, or on any request that leaves the app's own address. */
export const test = base.extend({
  async app({ page, baseURL }, use) {
    const faults = [];
    await use(await start(page, [baseURL], faults));
    expect(faults).toEqual([]);
  },
  /** Opens the app in a further browser profile, which may be given a stand-in for Drive. */
  async device({ browser, baseURL }, use) {
    const [faults, profiles] = [[], []];
    await use(async (testDrive?, options?) => {
      const profile = await browser.newContext(options);
      profiles.push(profile);
      if (testDrive) await profile.addInitScript(`window.testDrive = ${JSON.stringify(testDrive)}`);
      return start(await profile.newPage(), [baseURL, testDrive?.address ?? baseURL], faults);
    });
    for (const profile of profiles) await profile.close();
    expect(faults).toEqual([]);
  },
});
