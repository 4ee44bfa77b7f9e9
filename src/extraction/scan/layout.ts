import sum from 'lodash/sum';
import { INK, type Box, type Picture } from './picture';

// Tesseract's own layout analysis takes Hangul syllables for noise and reads across table cells.

/** In heights of a line of text. */
const RULE = { leastLength: 3, mostThickness: 0.2 };
const LEAST_GAP = { columns: 1.4, rows: 1.6 };
const STRIP_WIDTH = 96;

type Axis = 'rows' | 'columns';
type Run = [start: number, end: number];

function runsWhere(from: number, to: number, holds: (at: number) => boolean): Run[] {
  const runs: Run[] = [];
  for (let at = from; at < to; at++) {
    const start = at;
    while (at < to && holds(at)) at++;
    if (at > start) runs.push([start, at]);
  }
  return runs;
}

/** How much ink each row, and each column, of a box holds. */
function profiles({ width, grey }: Picture, box: Box): Record<Axis, Uint32Array> {
  const [rows, columns] = [new Uint32Array(box.bottom), new Uint32Array(box.right)];
  for (let y = box.top; y < box.bottom; y++) {
    for (let x = box.left; x < box.right; x++) {
      if ((grey[y * width + x] ?? INK) >= INK) continue;
      rows[y] = (rows[y] ?? 0) + 1;
      columns[x] = (columns[x] ?? 0) + 1;
    }
  }
  return { rows, columns };
}

/** Measured in narrow strips, where a tilted page's lines do not yet run into each other. */
function lineHeight(picture: Picture): number {
  const heights: number[] = [];
  for (let left = 0; left + STRIP_WIDTH <= picture.width; left += STRIP_WIDTH) {
    const { rows } = profiles(picture, {
      left,
      right: left + STRIP_WIDTH,
      top: 0,
      bottom: picture.height,
    });
    const runs = runsWhere(0, picture.height, y => Boolean(rows[y]));
    heights.push(...runs.map(([start, end]) => end - start).filter(height => height >= 10));
  }
  return heights.sort((a, b) => a - b)[heights.length >> 1] ?? picture.height;
}

/** Whitens a table's lines in `picture`, and returns a picture of them alone. */
function liftRules(picture: Picture, line: number): Picture {
  const { width, height, grey } = picture;
  const rules = new Uint8Array(grey.length).fill(255);
  const reach = Math.ceil(line * RULE.mostThickness);
  const isInk = (at: number): boolean => (grey[at] ?? 255) < INK + 50;
  function find(lines: number, length: number, across: number, along: number): void {
    for (let index = 0; index < lines; index++) {
      for (const [start, end] of runsWhere(0, length, at => isInk(index * across + at * along))) {
        if (end - start < line * RULE.leastLength) continue;
        for (let step = start; step < end; step++) {
          const at = index * across + step * along;
          const thick = isInk(at - reach * across) || isInk(at + reach * across);
          if (!thick) rules[at] = rules[at - across] = rules[at + across] = 0;
        }
      }
    }
  }
  find(height, width, width, 1);
  find(width, height, 1, width);
  for (let at = 0; at < grey.length; at++) if (rules[at] === 0) grey[at] = 255;
  return { width, height, grey: rules };
}

/** The stretches of plain text in reading order: columns, paragraphs and a table's cells. */
export function findTextBlocks(picture: Picture): Box[] {
  const line = lineHeight(picture);
  const rules = liftRules(picture, line);

  /** The runs of ink along an axis, joined across whatever gaps `parts` does not accept. */
  function bands(ink: Uint32Array, parts: (from: number, to: number) => boolean): Run[] {
    const joined: Run[] = [];
    for (const run of runsWhere(0, ink.length, at => Boolean(ink[at]))) {
      // Specks, such as what is left where two rules crossed.
      if (sum(ink.subarray(...run)) < line) continue;
      const last = joined[joined.length - 1];
      if (last && !parts(last[1], run[0])) last[1] = run[1];
      else joined.push(run);
    }
    return joined;
  }

  function cut(box: Box): Box[] {
    const [ink, ruled] = [profiles(picture, box), profiles(rules, box)];
    const span = { rows: box.right - box.left, columns: box.bottom - box.top };
    const atRules = (axis: Axis): Run[] =>
      bands(ink[axis], (from, to) => sum(ruled[axis].subarray(from, to)) > span[axis] * 2);
    const atGaps = (axis: Axis): Run[] =>
      bands(ink[axis], (from, to) => to - from > line * LEAST_GAP[axis]);
    const ways = [
      ['rows', atRules('rows')],
      ['columns', atRules('columns')],
      ['columns', atGaps('columns')],
      ['rows', atGaps('rows')],
    ] as const;
    const [axis, runs] = ways.find(([, found]) => found.length > 1) ?? [];
    if (runs) {
      return runs.flatMap(([from, to]) =>
        cut(
          axis === 'rows' ? { ...box, top: from, bottom: to } : { ...box, left: from, right: to },
        ),
      );
    }
    const [[[top, bottom] = [0, 0]], [[left, right] = [0, 0]]] = [ways[0][1], ways[1][1]];
    return bottom - top > line / 2 && right > left ? [{ left, top, right, bottom }] : [];
  }
  return cut({ left: 0, top: 0, right: picture.width, bottom: picture.height });
}
