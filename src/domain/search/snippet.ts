import type { TextSpan } from '../text';
import { findMatches, type SearchedText } from './matching';
import type { Term } from './query';

/** A text as runs, of which those that matched are marked. */
export type MarkedText = { text: string; marked: boolean }[];

export interface Snippet {
  runs: MarkedText;
  /** The match that the snippet was cut around, within the searched text. */
  match?: TextSpan;
}

const BEFORE = 30;
const AFTER = 80;
/** How far an edge moves to fall between words. */
const SLACK = 12;
const ELLIPSIS = { text: '…', marked: false };

function markSpan(source: SearchedText, terms: readonly Term[], span: TextSpan): MarkedText {
  const matches = terms
    .flatMap(term => findMatches(source, term, span))
    .sort((a, b) => a.start - b.start);
  const runs: MarkedText = [];
  let done = span.start;
  const take = (end: number, marked: boolean): void => {
    if (end <= done) return;
    const text = source.text.slice(done, end).replace(/\s+/g, ' ');
    const last = runs[runs.length - 1];
    if (last?.marked === marked) last.text += text;
    else runs.push({ text, marked });
    done = end;
  };
  for (const { start, end } of matches) {
    take(start, false);
    take(end, true);
  }
  take(span.end, false);
  return runs;
}

/** A whole text, such as a verse or a title, with its matches marked. */
export function markText(text: string, terms: readonly Term[]): MarkedText {
  const source = { text: text.normalize('NFC') };
  return markSpan(source, terms, { start: 0, end: source.text.length });
}

function wordEdge(text: string, index: number): number {
  if (index <= 0) return 0;
  const space = text.slice(index, index + SLACK).search(/\s/);
  if (space >= 0) return index + space;
  const splitsPair = (text.codePointAt(index - 1) ?? 0) > 0xffff;
  return Math.min(splitsPair ? index + 1 : index, text.length);
}

/** The lines around the first of the terms that the text holds; its beginning if it holds none. */
export function cutSnippet(source: SearchedText, terms: readonly Term[]): Snippet {
  const { text } = source;
  let match: TextSpan | undefined;
  for (const term of terms) {
    [match] = findMatches(source, term, { start: 0, end: text.length }, 1);
    if (match) break;
  }
  const edge = wordEdge(text, (match?.start ?? 0) - BEFORE);
  const start = /\s/.test(text.charAt(edge)) ? edge + 1 : edge;
  const end = wordEdge(text, (match?.end ?? BEFORE) + AFTER);
  const runs = [
    ...(edge > 0 || source.continues ? [ELLIPSIS] : []),
    ...markSpan(source, terms, { start, end }),
    ...(end < text.length ? [ELLIPSIS] : []),
  ];
  return { runs, match };
}
