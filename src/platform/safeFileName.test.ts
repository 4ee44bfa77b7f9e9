import { expect, test } from '@jest/globals';
import { safeFileName } from './safeFileName';

test.each([
  ['설교 #3 100%.pdf', '설교 #3 100%.pdf'],
  ['롬 8:28/30?.hwp', '롬 8_28_30_.hwp'],
  ['../../user.db', '_.._user.db'],
  ['줄\n바꿈\ud83d.png', '줄_바꿈_.png'],
  ['.json', '_.json'],
  ['..', '_'],
  ['', '_'],
])('%j is saved as %j', (wanted, name) => {
  expect(safeFileName(wanted)).toBe(name);
});

test('a long title fits a file system even as jamo, and keeps its extension', () => {
  const name = safeFileName(`${'말씀🙏'.repeat(100)}.hwpx`);
  expect(name).toMatch(/^(말씀🙏){10}말?\.hwpx$/u);
  expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThanOrEqual(255);
});
