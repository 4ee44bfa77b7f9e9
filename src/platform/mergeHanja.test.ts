import { expect, test } from '@jest/globals';
import { mergeHanja } from './mergeHanja';

// A Hangul or Hanja character is 20 wide, and ASCII 10.
const at = (text, left, width, top = 0) => ({ text, left, top, width, height: 20 });

test('Hangul and verse references stand, whatever the Chinese model saw in them', () => {
  const korean = [[at('롬', 0, 20), at('8:28', 30, 40), at('말씀', 80, 40)]];
  expect(mergeHanja(korean, [[at('吾八二八吐告', 0, 120)]])).toBe('롬 8:28 말씀');
});

test('nothing is read into the space inside a reference', () => {
  const korean = [[at('롬', 0, 20), at('8:28', 30, 40)]];
  expect(mergeHanja(korean, [[at('吾', 15, 20)]])).toBe('롬 8:28');
});

test('Hanja that the Korean model skipped take their place in the line', () => {
  const korean = [[at('주의', 0, 40), at('는', 90, 20), at('크다', 120, 40)]];
  const chinese = [[at('子列', 0, 40), at('恩惠世', 50, 60), at('三叶', 120, 40)]];
  expect(mergeHanja(korean, chinese)).toBe('주의 恩惠 는 크다');
});

test('Hanja replace stray marks, while Latin that both models read stays', () => {
  const korean = [[at('(B#)', 0, 60), at('grace', 70, 50)]];
  expect(mergeHanja(korean, [[at('\uff08恩惠\uff09', 0, 60), at('grace', 70, 50)]])).toBe(
    '(恩惠) grace',
  );
});

test('a gloss fills brackets with nothing legible, but not those with Hangul or a reference', () => {
  const chinese = [[at('名司(恩惠)', 0, 100)]];
  const merged = text => mergeHanja([[at(text, 0, 100)]], chinese);
  expect(merged('은혜()')).toBe('은혜(恩惠)');
  expect(merged('은혜(B)')).toBe('은혜(恩惠)');
  expect(merged('은혜(선물)')).toBe('은혜(선물)');
  expect(merged('은혜(2:8)')).toBe('은혜(2:8)');
});

test('Hanja that both models read appear once', () => {
  expect(mergeHanja([[at('聖靈', 0, 40)]], [[at('聖靈', 1, 40)]])).toBe('聖靈');
});

test('a line of Hanja alone goes between its neighbours', () => {
  const korean = [[at('위', 0, 20)], [at('아래', 0, 40, 60)]];
  const chinese = [[at('三位', 0, 40, 30), at('一體', 50, 40, 30)]];
  expect(mergeHanja(korean, chinese)).toBe('위\n三位 一體\n아래');
});

test('on a page of two columns, Hanja join the nearer one', () => {
  const korean = [[at('왼쪽', 0, 40)], [at('오른쪽', 350, 60)]];
  expect(mergeHanja(korean, [[at('福音', 300, 40)]])).toBe('왼쪽\n福音 오른쪽');
});

test('a word without a place is kept, and a blank picture gives no text', () => {
  const nowhere = { text: 'Amen', left: 0, top: 0, width: 0, height: 0 };
  expect(mergeHanja([[nowhere]], [[{ ...nowhere, text: '亞' }]])).toBe('Amen');
  expect(mergeHanja([], [])).toBe('');
});
