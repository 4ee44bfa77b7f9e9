import { fillInHanja, isDoubtful, spell, type Glyph } from './hanja';
import { findTextBlocks } from './layout';
import { cropToPgm, evenLight, turnClockwise, type Picture } from './picture';

/** What we use of Tesseract's answer. */
export interface ReadLine {
  text: string;
  confidence: number;
  bbox: { y0: number; y1: number };
  words: { symbols: { text: string; confidence: number; bbox: { x0: number; x1: number } }[] }[];
}

export type LineReader = (language: 'kor' | 'chi_tra', picture: Uint8Array) => Promise<ReadLine[]>;

const MARGIN = 20;
/** Below this, Tesseract is reading the grain of a photograph. */
const LEAST_CONFIDENCE = 50;
const CLEAR = 99;
const SURELY_UPRIGHT = 5;

/** Tesseract's Korean "words" are single syllables; only the line's text has the real spaces. */
function glyphsOf(line: ReadLine): Glyph[] {
  let at = 0;
  return line.words
    .flatMap(word => word.symbols)
    .map(({ text, confidence, bbox }) => {
      const found = Math.max(at, line.text.indexOf(text, at));
      const spaceBefore = found > at;
      at = found + text.length;
      return { text, confidence, left: bbox.x0, right: bbox.x1, spaceBefore };
    });
}

async function readUpright(scan: Picture, read: LineReader): Promise<Glyph[][]> {
  const picture = evenLight(scan);
  const lines: Glyph[][] = [];
  for (const block of findTextBlocks(picture)) {
    for (const line of await read('kor', cropToPgm(picture, block, MARGIN))) {
      let glyphs = glyphsOf(line);
      let sure = line.confidence >= LEAST_CONFIDENCE;
      if (glyphs.some(isDoubtful)) {
        const top = Math.max(block.top, block.top + line.bbox.y0 - MARGIN);
        const bottom = Math.min(block.bottom, block.top + line.bbox.y1 - MARGIN);
        const again = await read('chi_tra', cropToPgm(picture, { ...block, top, bottom }, MARGIN));
        glyphs = fillInHanja(glyphs, again.flatMap(glyphsOf));
        sure ||= glyphs.length > 1 && glyphs.filter(isDoubtful).length < glyphs.length / 4;
      }
      if (sure) lines.push(glyphs);
    }
  }
  return lines;
}

/** Above zero for upright print, where most marks are clear letters. On its side, under a tenth are. */
function legibility(lines: readonly Glyph[][]): number {
  const glyphs = lines.flat();
  const clear = glyphs.filter(({ text, confidence }) => confidence >= CLEAR && /\p{L}/u.test(text));
  return clear.length - glyphs.length / 4;
}

/** The Korean and Hanja of a scan or a photograph, whichever way up it lies, a line to a line. */
export async function readScan(scan: Picture, read: LineReader): Promise<string> {
  let best = await readUpright(scan, read);
  let turned = scan;
  for (let turns = 0; turns < 3 && legibility(best) < SURELY_UPRIGHT; turns++) {
    turned = turnClockwise(turned);
    const lines = await readUpright(turned, read);
    if (legibility(lines) > Math.max(1, legibility(best))) best = lines;
  }
  return best.map(spell).join('\n');
}
