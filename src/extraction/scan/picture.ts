import { strToU8 } from 'fflate';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** One byte a pixel, row by row: 0 is black and 255 white. */
export interface Picture {
  width: number;
  height: number;
  grey: Uint8Array;
}

/** On evened paper, anything darker is ink. */
export const INK = 150;
const TILE = 48;
const DARKEST_PAPER = 40;
/** Over 255, so that the paper's own grain turns white. */
const PAPER = 280;

/** The pixels of each tile, as views on its rows. */
function tilesOf({ width, height, grey }: Picture): Uint8Array[][] {
  return range(0, height, TILE).flatMap(top =>
    range(0, width, TILE).map(left =>
      range(top, Math.min(top + TILE, height)).map(y =>
        grey.subarray(y * width + left, y * width + Math.min(left + TILE, width)),
      ),
    ),
  );
}

function shades(tile: Uint8Array[]): { darkest: number; lightest: number; mean: number } {
  let [darkest, lightest, total, count] = [255, 0, 0, 0];
  for (const row of tile) {
    for (const value of row) {
      darkest = Math.min(darkest, value);
      lightest = Math.max(lightest, value);
      total += value;
    }
    count += row.length;
  }
  return { darkest, lightest, mean: total / count };
}

/** Turns the paper white wherever it lies in shadow, and light text on a dark slide into dark. */
export function evenLight(picture: Picture): Picture {
  const even = { ...picture, grey: picture.grey.slice() };
  const tiles = tilesOf(even).map(rows => ({ rows, ...shades(rows) }));
  // Writing covers less of a tile than its ground does.
  const onDark = sumBy(tiles, tile => tile.darkest + tile.lightest - 2 * tile.mean) > 0;
  for (const { rows, darkest, lightest } of tiles) {
    const gain = PAPER / Math.max(DARKEST_PAPER, onDark ? 255 - darkest : lightest);
    for (const row of rows) {
      row.forEach((value, x) => (row[x] = Math.min(255, (onDark ? 255 - value : value) * gain)));
    }
  }
  return even;
}

export function turnClockwise({ width, height, grey }: Picture): Picture {
  const turned = grey.map(
    (_, at) => grey[(height - 1 - (at % height)) * width + Math.floor(at / height)] ?? 255,
  );
  return { width: height, height: width, grey: turned };
}

/** A part of a picture on a white margin, as a PGM file. */
export function cropToPgm({ width, grey }: Picture, box: Box, margin: number): Uint8Array {
  const [wide, high] = [box.right - box.left + 2 * margin, box.bottom - box.top + 2 * margin];
  const header = strToU8(`P5 ${wide} ${high} 255\n`);
  const file = new Uint8Array(header.length + wide * high).fill(255);
  file.set(header);
  for (let y = box.top; y < box.bottom; y++) {
    const row = grey.subarray(y * width + box.left, y * width + box.right);
    file.set(row, header.length + (y - box.top + margin) * wide + margin);
  }
  return file;
}
