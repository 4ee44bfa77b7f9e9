/** One character as Tesseract read it: where along its line, and how surely, out of 100. */
export interface Glyph {
  text: string;
  left: number;
  right: number;
  confidence: number;
  spaceBefore: boolean;
}

const DOUBTFUL = 95;
const SURE = 95;
const LEAST_RUN = 2;
const HAN = /^\p{Script=Han}$/u;

export const isDoubtful = (glyph: Glyph): boolean => glyph.confidence < DOUBTFUL;

export const spell = (glyphs: readonly Glyph[]): string =>
  glyphs
    .map(glyph => (glyph.spaceBefore ? ' ' : '') + glyph.text)
    .join('')
    .trim();

function sureRuns(chinese: readonly Glyph[]): Glyph[][] {
  const runs: Glyph[][] = [[]];
  for (const glyph of chinese) {
    if (HAN.test(glyph.text) && glyph.confidence >= SURE) runs[runs.length - 1]?.push(glyph);
    else runs.push([]);
  }
  return runs.filter(run => run.length >= LEAST_RUN);
}

/** Positions are rough, so a stretch that lies within short brackets is taken to fill them. */
function replaced(korean: readonly Glyph[], run: readonly Glyph[]): [from: number, to: number] {
  const [left, right] = [run[0]?.left ?? 0, run[run.length - 1]?.right ?? 0];
  const before = (x: number): number => korean.filter(g => (g.left + g.right) / 2 < x).length;
  const middle = before((left + right) / 2);
  const texts = korean.map(glyph => glyph.text);
  const open = texts.lastIndexOf('(', middle);
  const close = texts.indexOf(')', open);
  const bracketed = open >= 0 && close >= middle - 1 && close - open <= 3 * run.length + 1;
  return bracketed ? [open + 1, close] : [before(left), before(right)];
}

/**
 * The Korean model's line, with Hanja where it doubted and the Chinese model was sure. Asked to
 * choose between the two itself, Tesseract turns clear Hangul into Hanja.
 */
export function fillInHanja(korean: readonly Glyph[], chinese: readonly Glyph[]): Glyph[] {
  const line = [...korean];
  for (const run of sureRuns(chinese)) {
    const [from, to] = replaced(line, run);
    if (!line.slice(from, to).some(isDoubtful)) continue;
    const spaced = line[from]?.spaceBefore ?? false;
    line.splice(
      from,
      to - from,
      ...run.map((g, at) => ({ ...g, spaceBefore: at === 0 && spaced })),
    );
  }
  return line;
}
