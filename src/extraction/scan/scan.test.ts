import { expect, test } from '@jest/globals';
import { fillInHanja, spell } from './hanja';
import { findTextBlocks } from './layout';
import { evenLight } from './picture';

/** A page of 1000 by 500 with lines of square letters, 20 high. */
function page(draw, paper = () => 255, ink = 0) {
  const [width, height] = [1000, 500];
  const grey = new Uint8Array(width * height).map((_, at) => paper(at % width));
  const fill = (left, top, wide, high) => {
    for (let y = top; y < top + high; y++)
      grey.fill(ink, y * width + left, y * width + left + wide);
  };
  const text = (left, top, letters, lines) => {
    for (let at = 0; at < letters * lines; at++) {
      fill(left + (at % letters) * 20, top + Math.floor(at / letters) * 32, 8, 20);
    }
  };
  draw(text, fill);
  return findTextBlocks(evenLight({ width, height, grey })).map(({ left, top }) => [left, top]);
}

test.each([
  ['white paper', () => 255, 0],
  ['paper in shadow', x => 240 - x / 7, 20],
  ['a dark slide', () => 40, 255],
])('a heading comes before two columns, on %s', (_, paper, ink) => {
  const draw = text => (text(100, 20, 40, 1), text(100, 100, 17, 10), text(540, 100, 17, 10));
  expect(page(draw, paper, ink)).toEqual([
    [100, 20],
    [100, 100],
    [540, 100],
  ]);
});

test('a table is read cell by cell, however close its text is to the rules', () => {
  const blocks = page((text, fill) => {
    for (const top of [50, 130, 210]) fill(50, top, 800, 2);
    for (const left of [50, 250, 848]) fill(left, 50, 2, 162);
    for (const top of [64, 144]) for (const left of [70, 260]) text(left, top, 9, 2);
  });
  expect(blocks).toEqual([
    [70, 64],
    [260, 64],
    [70, 144],
    [260, 144],
  ]);
});

const glyphs = (text, doubted) =>
  [...text].map((letter, at) => ({
    text: letter,
    left: at * 10,
    right: at * 10 + 10,
    confidence: doubted.includes(letter) ? 60 : 99,
    spaceBefore: false,
  }));

test('Hanja replace what the Korean model doubted, and nothing that it was sure of', () => {
  const chinese = glyphs('中生x恩惠x量羅馬8', 'x量');
  expect(spell(fillInHanja(glyphs('은혜(뽀롱)를롬8:', '뽀롱'), chinese))).toBe('은혜(恩惠)를롬8:');
});
