import { expect } from '@playwright/test';
import axe from 'axe-core';
import { test } from './support/app';

test('the main screens have no serious accessibility finding', async ({ app, page }) => {
  await page.evaluate(axe.source);
  const findings = [];
  async function audit(screen) {
    const { violations } = await page.evaluate(() => window.axe.run());
    for (const { id, impact, nodes } of violations) {
      if (/serious|critical/.test(impact))
        findings.push(`${screen}: ${id} ${nodes[0].html.slice(0, 150)}`);
    }
  }
  await audit('reader');
  await app.tap('개요');
  await app.field('Ⅰ. 제목').waitFor();
  await audit('outline editor');
  await app.tap('뒤로');
  await app.tap('비교');
  await app.title('b').waitFor();
  await audit('comparison');
  await app.title('b').click();
  await app.field('성경 구절').waitFor();
  await audit('picker');
  expect(findings).toEqual([]);
});
