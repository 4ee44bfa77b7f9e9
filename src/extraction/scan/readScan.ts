import { fillInHanja, isDoubtful, spell, type Glyph } from './hanja';
import { findTextBlocks } from './layout';
import { cropToPgm, evenLight, type Picture } from './picture';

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

/** The Korean and Hanja of a scan or a photograph, a line of the picture to a line of text. */
export async function readScan(scan: Picture, read: LineReader): Promise<string> {
  const picture = evenLight(scan);
  const paragraphs: string[] = [];
  for (const block of findTextBlocks(picture)) {
    const lines: string[] = [];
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
      if (sure) lines.push(spell(glyphs));
    }
    if (lines.length > 0) paragraphs.push(lines.join('\n'));
  }
  return paragraphs.join('\n');
}
