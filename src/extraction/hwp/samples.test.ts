import { describe, expect, test } from '@jest/globals';
import { readdirSync, readFileSync } from 'node:fs';
import { hasShared, sharedPath } from '../../../test/shared';
import { verb } from '../../../tools/inspect/verbs/extract';
import { isHwpFamily } from './signature';

const squeeze = text => text.normalize('NFC').replace(/\s/g, '');

(hasShared ? describe : describe.skip)('the sample documents (needs ../shared)', () => {
  const folder = sharedPath('samples', 'hwp');
  const files = hasShared ? readdirSync(folder).filter(name => name !== 'expected.json') : ['none'];

  test.each(files)('%s', async name => {
    const expected = JSON.parse(readFileSync(`${folder}/expected.json`, 'utf8'))[name];
    const file = `${folder}/${name}`;
    expect(isHwpFamily(readFileSync(file).subarray(0, 1024))).toBe(true);
    const extracting = (await verb())({ file });
    if (expected.outcome !== 'text') {
      await expect(extracting).rejects.toMatchObject({ code: expected.outcome.split(':')[1] });
      return;
    }
    const text = squeeze(await extracting);
    expect(expected.mustContain.filter(phrase => !text.includes(squeeze(phrase)))).toEqual([]);
    expect(Math.abs([...text].length - expected.chars)).toBeLessThanOrEqual(expected.chars / 10);
  });
});
