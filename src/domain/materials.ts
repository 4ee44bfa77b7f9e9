import type { TextSpan } from './text';

/** How far a sentence is followed on each side of a mention. */
export const SENTENCE_REACH = 120;
const BLOCK_LENGTH = 1200;

/** A single line break ends nothing: PDFs and scans break lines inside sentences. */
const SENTENCE_END = /(?<=\D[.!?。])\s+|\n\s*\n/g;

export function sentenceAround(text: string, offset: number): TextSpan {
  const from = Math.max(0, offset - SENTENCE_REACH);
  const near = text.slice(from, offset + SENTENCE_REACH);
  // Without a sentence's end in reach, the mention's own line will do, or else whole words.
  const at = offset - from;
  const start = near.lastIndexOf('\n', at - 1) + 1 || (from > 0 ? near.indexOf(' ') + 1 : 0);
  const span = { start: Math.min(start, at), end: near.length };
  for (const { index, 0: gap } of near.matchAll(SENTENCE_END)) {
    if (index + gap.length <= at) span.start = index + gap.length;
    else if (index > at) span.end = Math.min(span.end, index);
  }
  return { start: from + span.start, end: from + span.end };
}

function lastBreak(text: string, from: number, to: number): number {
  const stretch = text.slice(from, to);
  const gap = stretch.lastIndexOf('\n') + 1 || stretch.lastIndexOf(' ') + 1;
  return gap ? from + gap : to - Number(/[\uDC00-\uDFFF]/.test(text.charAt(to)));
}

/** Cuts a text into blocks for a list, one of which begins just before `place`. */
export function textBlocks(text: string, place = 0): { blocks: TextSpan[]; first: number } {
  const blocks: TextSpan[] = [];
  function cut(from: number, to: number): void {
    for (let start = from; start < to;) {
      const end = to - start > BLOCK_LENGTH ? lastBreak(text, start, start + BLOCK_LENGTH) : to;
      blocks.push({ start, end });
      start = end;
    }
  }
  const within = Math.min(place, text.length);
  const middle = within > SENTENCE_REACH ? lastBreak(text, within - SENTENCE_REACH, within) : 0;
  cut(0, middle);
  const first = blocks.length;
  cut(middle, text.length);
  return { blocks, first };
}
