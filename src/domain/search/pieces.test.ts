import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { joinMaterialText, splitMaterialText } from './pieces';

test('pieces in any order join to the text that was split', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'가나𠀀a .\n😀'),
    maxLength: 900,
    size: 'max',
  });
  fc.assert(
    fc.property(text, fc.integer({ min: 1, max: 200 }), (whole, pieceLetters) => {
      expect(joinMaterialText([...splitMaterialText(whole, pieceLetters)].reverse())).toBe(whole);
    }),
    { seed: 7 },
  );
});

test('a missing piece leaves the later ones at their offsets', () => {
  const pieces = [
    { offset: 5, text: '목자' },
    { offset: 0, text: '선한' },
  ];
  expect(joinMaterialText(pieces)).toBe('선한   목자');
});
