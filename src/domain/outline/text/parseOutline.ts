import type { ReferenceProblem } from '../../references/grammar';
import type { Point } from '../points';
import { MAX_OUTLINE_ITEMS, scopePassage, type OutlineScope } from '../scope';
import { MAX_LEVEL } from '../sections';
import { settle } from '../tree';
import { headingProblem, type HeadingProblem } from '../validation';
import { findRemarks, findTitles, onlyWraps } from './framing';
import { isFact, soundsLikeFraming } from './framingWords';
import { nestLines, type Branch } from './nesting';
import { isNumbered, readLine, type OutlineLine } from './readLine';

export type LineProblem =
  ReferenceProblem | HeadingProblem | { code: 'noRange' | 'tooMany' | 'title' | 'framing' };

export interface SkippedLine {
  line: number;
  text: string;
  problem: LineProblem;
}

export interface PastedOutline {
  points: Point[];
  /** Every line that gave no point, with the reason. */
  skipped: SkippedLine[];
}

type PastedLine = OutlineLine & { line: number; text: string };

const LONGEST_LINE = 2000;
/** Empty cells and ruled lines say as little as blank ones. */
const BLANK = /^[\s,|:=_*─━-]*$/;

function readLines(
  pasted: string,
  scope: OutlineScope,
): { lines: PastedLine[]; overlong: SkippedLine[] } {
  const lines: PastedLine[] = [];
  const overlong: SkippedLine[] = [];
  let romanSeen = false;
  const plain = pasted
    .normalize('NFC')
    .replace(/[\ufeff\u200b]/g, '')
    .replace(/\u00a0/g, ' ');
  for (const [index, text] of plain.split(/\r\n|[\n\r\v\u2028\u2029]/).entries()) {
    if (BLANK.test(text)) continue;
    const place = { line: index + 1, text: text.trim() };
    if (text.length > LONGEST_LINE) {
      overlong.push({ ...place, problem: { code: 'longHeading', length: text.length } });
      continue;
    }
    const line = readLine(text, scope, romanSeen);
    romanSeen ||= line.style === 'Ⅰ';
    const previous = lines[lines.length - 1];
    // A range on a line of its own belongs to the heading above it, as does a point's own 본문.
    const alone =
      previous &&
      (!line.heading || (isFact(line) && isNumbered(previous) && !soundsLikeFraming(previous)));
    if (line.range && alone && !previous.range) previous.range = line.range;
    else lines.push({ ...line, ...place });
  }
  return { lines, overlong };
}

/** "1 …", "2 …" is numbering only when every line counts on. */
function withoutBareNumbers(lines: PastedLine[]): PastedLine[] {
  const counts = lines.every(
    (line, at) => !line.style && line.heading.match(/^\d+\s/)?.[0].trim() === `${at + 1}`,
  );
  if (lines.length < 2 || !counts) return lines;
  return lines.map(line => ({ ...line, heading: line.heading.replace(/^\d+\s+/, '') }));
}

/** Why a line without verses gives no point. An illustration may well cite another passage. */
function reasonFor(line: OutlineLine, otherwise: 'title' | 'noRange'): LineProblem {
  const mistaken = line.problem && line.problem.code !== 'outside';
  if (soundsLikeFraming(line) && !mistaken) return { code: 'framing' };
  return line.problem ?? { code: otherwise };
}

/** An outline as people write it in a word processor, in Markdown or in a spreadsheet. */
export function parseOutline(pasted: string, scope: OutlineScope): PastedOutline {
  const { lines, overlong: skipped } = readLines(pasted, scope);
  const points: Point[] = [];
  const skip = ({ line, text }: PastedLine, problem: LineProblem): void =>
    void skipped.push({ line, text, problem });
  function skipVerseless(line: PastedLine): void {
    const headsOthers = lines.length > 1 && line.line === lines[0]?.line && !line.style;
    skip(line, reasonFor(line, headsOthers ? 'title' : 'noRange'));
  }

  /** Says whether the line gave a point. */
  function take(
    branch: Branch<PastedLine>,
    siblings: Branch<PastedLine>[],
    level: number,
  ): boolean {
    const { line, range } = branch;
    if (!range || onlyWraps(branch, siblings, level)) return (skipVerseless(line), false);
    const full = points.length === MAX_OUTLINE_ITEMS ? ({ code: 'tooMany' } as const) : undefined;
    const problem = line.problem ?? headingProblem(line.heading) ?? full;
    const { start, end } = range;
    if (problem) skip(line, problem);
    else points.push({ id: points.length, heading: line.heading, start, end, level });
    return !problem;
  }
  /** The parts of a line that is left out take its place. */
  function takeAll(branches: Branch<PastedLine>[], level: number): void {
    for (const branch of branches) {
      const taken = take(branch, branches, level);
      takeAll(branch.parts, taken ? Math.min(level + 1, MAX_LEVEL) : level);
    }
  }

  const written = lines.filter(line => !isFact(line));
  const titles = findTitles(written, scopePassage(scope));
  const body = written.filter(line => !titles.has(line));
  const remarks = findRemarks(body);
  for (const line of lines) {
    if (isFact(line)) skip(line, { code: 'framing' });
    else if (titles.has(line)) skip(line, reasonFor(line, 'title'));
    else if (remarks.has(line)) skipVerseless(line);
  }
  takeAll(nestLines(withoutBareNumbers(body.filter(line => !remarks.has(line)))), 0);
  return { points: settle(points), skipped: skipped.sort((a, b) => a.line - b.line) };
}
