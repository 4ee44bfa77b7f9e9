import type { VerseRange } from '../../bible/passage';
import type { ReferenceProblem } from '../../references/grammar';
import type { Point } from '../points';
import { MAX_OUTLINE_ITEMS, scopePassage, type OutlineScope } from '../scope';
import { MAX_LEVEL } from '../sections';
import { settle } from '../tree';
import { headingProblem, type HeadingProblem } from '../validation';
import { readLine, type OutlineLine } from './readLine';

export type LineProblem =
  ReferenceProblem | HeadingProblem | { code: 'noRange' | 'tooMany' | 'title' };

export interface PastedOutline {
  points: Point[];
  /** Every line that gave no point, with the reason. */
  skipped: { line: number; text: string; problem: LineProblem }[];
}

const LONGEST_LINE = 2000;

const within = (inner: VerseRange, outer: VerseRange): boolean =>
  outer.start <= inner.start &&
  inner.end <= outer.end &&
  inner.end - inner.start < outer.end - outer.start;

/** Indentation decides, then the kind of numbering; lines that show neither nest by their ranges. */
function levelsOf(lines: readonly OutlineLine[]): number[] {
  const indented = new Set(lines.map(line => line.indent)).size > 1;
  const styled = new Set(lines.map(line => line.style)).size > 1;
  const numbered = lines.every(line => /[1AaⅠ가①]/.test(line.style));
  const open: OutlineLine[] = [];
  const isChild = (line: OutlineLine, parent: OutlineLine, depth: number): boolean => {
    if (line.indent !== parent.indent) return line.indent > parent.indent;
    if (styled) {
      const seen = open.slice(0, depth + 1).some(outer => outer.style === line.style);
      const contained = !line.range || !parent.range || within(line.range, parent.range);
      return !seen && (contained || (!indented && Boolean(line.style && parent.style)));
    }
    if (indented || numbered || !line.range || !parent.range) return false;
    return within(line.range, parent.range);
  };
  return lines.map(line => {
    for (let parent; (parent = open[open.length - 1]) && !isChild(line, parent, open.length - 1);)
      open.pop();
    return Math.min(open.push(line) - 1, MAX_LEVEL);
  });
}

/** A heading without verses of its own takes those of its sub-points. */
function rangeOfParts(lines: OutlineLine[], levels: number[], at: number): VerseRange | undefined {
  const parts: VerseRange[] = [];
  for (let next = at + 1; (levels[next] ?? -1) > (levels[at] ?? 0); next++) {
    const range = lines[next]?.range;
    if (range) parts.push(range);
  }
  if (parts.length === 0) return undefined;
  return { start: Math.min(...parts.map(p => p.start)), end: Math.max(...parts.map(p => p.end)) };
}

/** A first line that is unnumbered, names no part of the passage, and is the only one of its kind. */
function isTitle(first: OutlineLine, rest: readonly OutlineLine[], whole: VerseRange): boolean {
  const { range, style, indent, problem } = first;
  if (problem || rest.length === 0 || !/^#{0,2}$/.test(style)) return false;
  if (range) return range.start === whole.start && range.end === whole.end;
  const isPeer = (line?: OutlineLine): boolean => line?.style === style && line.indent === indent;
  return isPeer(rest[0]) || !rest.some(isPeer);
}

/** An outline as people write it in a word processor, in Markdown or in a spreadsheet. */
export function parseOutline(pasted: string, scope: OutlineScope): PastedOutline {
  const skipped: PastedOutline['skipped'] = [];
  const lines: (OutlineLine & { line: number; text: string })[] = [];
  let romanSeen = false;
  const plain = pasted
    .normalize('NFC')
    .replace(/[\ufeff\u200b]/g, '')
    .replace(/\u00a0/g, ' ');
  for (const [index, text] of plain.split(/\r\n|[\n\r\v\u2028\u2029]/).entries()) {
    if (!/[^\s,|]/.test(text)) continue;
    const place = { line: index + 1, text: text.trim() };
    if (text.length > LONGEST_LINE) {
      skipped.push({ ...place, problem: { code: 'longHeading', length: text.length } });
      continue;
    }
    const line = readLine(text, scope, romanSeen);
    romanSeen ||= line.style === 'Ⅰ';
    const previous = lines[lines.length - 1];
    // A range on a line of its own belongs to the heading above it.
    if (line.range && !line.heading && previous && !previous.range) previous.range = line.range;
    else lines.push({ ...line, ...place });
  }
  const [first] = lines;
  if (first && isTitle(first, lines.slice(1), scopePassage(scope))) {
    skipped.push({ line: first.line, text: first.text, problem: { code: 'title' } });
    lines.shift();
  }
  // "1 …", "2 …" is numbering only when every line counts on.
  if (
    lines.length > 1 &&
    lines.every(
      (line, at) => !line.style && line.heading.match(/^\d+\s/)?.[0].trim() === `${at + 1}`,
    )
  ) {
    for (const line of lines) line.heading = line.heading.replace(/^\d+\s+/, '');
  }
  const levels = levelsOf(lines);
  const points: Point[] = [];
  for (const [at, { line, text, heading, ...read }] of lines.entries()) {
    const range = read.range ?? rangeOfParts(lines, levels, at);
    const full = points.length === MAX_OUTLINE_ITEMS ? ({ code: 'tooMany' } as const) : undefined;
    const problem = read.problem ?? (range && headingProblem(heading)) ?? full;
    if (problem || !range) skipped.push({ line, text, problem: problem ?? { code: 'noRange' } });
    else
      points.push({ id: at, heading, start: range.start, end: range.end, level: levels[at] ?? 0 });
  }
  return { points: settle(points), skipped: skipped.sort((a, b) => a.line - b.line) };
}
