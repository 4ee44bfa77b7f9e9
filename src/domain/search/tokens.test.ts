import { expect, test } from '@jest/globals';
import { indexTokens } from './tokens';

// Stored indexes hold these, so no expectation here may change without a migration.
test.each([
  ['놋 활을', false, '놋활sx 활을s 을¶'],
  ['놋 활을', true, '놋활x 활을s 을¶'],
  [' “주”, \n', false, '주¶s'],
  ['할.찌라 할 찌', false, '할¡s ¡라 라할x 할찌sx 찌¶s'],
  ['Ｇoς 𠀀1😀', false, 'gos oσ σ𠀀x 𠀀1s 1¶'],
  ['목자'.normalize('NFD'), false, '목자s 자¶'],
  ['¶¡ \ud800', false, ''],
])('the tokens of %j', (text, continues, tokens) => {
  expect(indexTokens(text, continues)).toBe(tokens);
});

test('a very long text keeps every pair', () => {
  expect(indexTokens('가'.repeat(200_000), true)).toBe(`${'가가 '.repeat(199_999)}가¶`);
});
