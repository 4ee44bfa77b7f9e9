import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { sentenceAround, textBlocks } from './materials';

test.each([
  ['앞 문장이다. 본문은 롬 8:28이다. 뒷 문장이다.', '본문은 롬 8:28이다.'],
  ['앞 문장이다. 줄이 바뀐\n롬 8:28\n말씀이다. 끝', '줄이 바뀐\n롬 8:28\n말씀이다.'],
  ['제목\n1. 롬 8:28의 뜻\n\n다음', '1. 롬 8:28의 뜻'],
  ['롬 8:28', '롬 8:28'],
])('the sentence around the mention in %j', (text, sentence) => {
  const { start, end } = sentenceAround(text, text.indexOf('롬'));
  expect(text.slice(start, end)).toBe(sentence);
});

test('blocks are the whole text, split no character, and one begins just before the place', () => {
  const texts = fc
    .array(fc.tuple(fc.constantFrom('가', '🙂', ' ', '\n'), fc.nat(900)), { maxLength: 9 })
    .map(runs => runs.map(([letter, times]) => letter.repeat(times)).join(''));
  fc.assert(
    fc.property(texts, fc.nat(3000), (text, place) => {
      const { blocks, first } = textBlocks(text, place);
      const parts = blocks.map(({ start, end }) => text.slice(start, end));
      expect(parts.join('')).toBe(text);
      expect(parts.filter(part => !part || /\p{Cs}/u.test(part))).toEqual([]);
      if (place < text.length) expect(place - blocks[first].start).toBeLessThanOrEqual(121);
    }),
    { seed: 1961, numRuns: 300 },
  );
});
