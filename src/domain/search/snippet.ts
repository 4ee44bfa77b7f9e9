import memoize from 'lodash/memoize';
import type { TextSpan } from '../text';
import { createFinder, type Finder, type SearchedText } from './matching';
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
/** A snippet needs no more than this after its match, with room for a marked word at its edge. */
export const SNIPPET_REACH = 2 * (AFTER + SLACK);
const UNEVEN_SPACE = /\s{2,}|[^\S ]/g;
const ELLIPSIS = { text: '…', marked: false };

function markSpan(source: SearchedText, find: Finder, span: TextSpan): MarkedText {
  const runs: MarkedText = [];
  let done = span.start;
  const take = (end: number, marked: boolean): void => {
    if (end <= done) return;
    const text = source.text.slice(done, end).replace(UNEVEN_SPACE, ' ');
    const last = runs[runs.length - 1];
    if (last?.marked === marked) last.text += text;
    else runs.push({ text, marked });
    done = end;
  };
  for (const { start, end } of find(source, span)) {
    take(start, false);
    take(end, true);
  }
  take(span.end, false);
  return runs;
}

function wordEdge(text: string, index: number): number {
  if (index <= 0) return 0;
  const space = text.slice(index, index + SLACK).search(/\s/);
  if (space >= 0) return index + space;
  const splitsPair = (text.codePointAt(index - 1) ?? 0) > 0xffff;
  return Math.min(splitsPair ? index + 1 : index, text.length);
}

function cutAround(source: SearchedText, find: Finder, match: TextSpan | undefined): Snippet {
  const { text } = source;
  const edge = wordEdge(text, (match?.start ?? 0) - BEFORE);
  const start = /\s/.test(text.charAt(edge)) ? edge + 1 : edge;
  const end = wordEdge(text, (match?.end ?? BEFORE) + AFTER);
  const runs = [
    ...(edge > 0 || source.continues ? [ELLIPSIS] : []),
    ...markSpan(source, find, { start, end }),
    ...(end < text.length ? [ELLIPSIS] : []),
  ];
  return { runs, match };
}

export interface Marker {
  /** A whole text, such as a verse or a title, with its matches marked. */
  mark(text: string): MarkedText;
  /** The lines around `lead`, or the first of the terms that the text holds, or its beginning. */
  cut(source: SearchedText, lead?: Term): Snippet;
}

/** Marks one search's terms in all its results, which are in NFC. */
export function createMarker(terms: readonly Term[]): Marker {
  const findAny = createFinder(terms);
  const finderOf = memoize((term: Term) => createFinder([term]));
  return {
    mark: text => markSpan({ text }, findAny, { start: 0, end: text.length }),
    cut(source, lead) {
      let match: TextSpan | undefined;
      for (const term of lead ? [lead, ...terms] : terms) {
        [match] = finderOf(term)(source, { start: 0, end: source.text.length }, 1);
        if (match) break;
      }
      return cutAround(source, findAny, match);
    },
  };
}
