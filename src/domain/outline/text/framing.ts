/** Tells an outline's points from the lines around them: titles, 서론 and 결론, and remarks. */
import countBy from 'lodash/countBy';
import takeWhile from 'lodash/takeWhile';
import { rangesOverlap, type VerseRange } from '../../bible/passage';
import { soundsLikeFraming } from './framingWords';
import type { Branch } from './nesting';
import { isNumbered, type OutlineLine } from './readLine';

const SENTENCE_END = /(?:[.!"”]|니다|[세어아]요|[니일]까\?)$/;

const isMarkdownHeading = (line: OutlineLine): boolean => line.style.startsWith('#');
const kindOf = (line: OutlineLine): string => `${line.indent} ${line.style}`;

/** A first line that is unnumbered, names no part of the passage, and is the only one of its kind. */
function opensWithTitle([first, ...rest]: readonly OutlineLine[], whole: VerseRange): boolean {
  if (!first || first.problem || !rest[0] || !/^#{0,2}$/.test(first.style)) return false;
  if (first.range) return first.range.start === whole.start && first.range.end === whole.end;
  const isPeer = (line: OutlineLine): boolean => kindOf(line) === kindOf(first);
  return isPeer(rest[0]) || !rest.some(isPeer);
}

/** Above a numbered list, a title may cite the verses that the list goes on to divide. */
function titlesAboveList(lines: readonly OutlineLine[]): OutlineLine[] {
  const above = takeWhile(lines, line => /^#?$/.test(line.style));
  const list = lines.slice(above.length);
  const [head] = list;
  if (!head || !(isNumbered(head) || isMarkdownHeading(head))) return [];
  const kinds = new Set(list.filter(line => line.range && !soundsLikeFraming(line)).map(kindOf));
  const ranges = list.flatMap(line => line.range ?? []);
  return above.filter(line => {
    if (line.indent < head.indent || kinds.has(kindOf(line))) return false;
    const cited = ranges.filter(range => line.range && rangesOverlap(range, line.range));
    // 서론 (1절) may share its verse with the first point.
    return cited.length > 0 && (cited.length === ranges.length || !soundsLikeFraming(line));
  });
}

export const findTitles = (lines: readonly OutlineLine[], whole: VerseRange): Set<OutlineLine> =>
  new Set([...(opensWithTitle(lines, whole) ? lines.slice(0, 1) : []), ...titlesAboveList(lines)]);

/**
 * Lines with no verses, no number and nothing indented beneath them. They head the list that
 * follows only as one of a series, as 제1부 and 제2부 do.
 */
export function findRemarks(lines: readonly OutlineLine[]): Set<OutlineLine> {
  const remarks = new Set<OutlineLine>();
  const heads: OutlineLine[] = [];
  for (const [at, line] of lines.entries()) {
    if (isNumbered(line) || isMarkdownHeading(line)) continue;
    const next = lines[at + 1];
    if (!line.range && (next?.indent ?? 0) <= line.indent) remarks.add(line);
    const opensList = next?.style && next.style !== line.style && !SENTENCE_END.test(line.heading);
    if ((line.range ? !line.style : opensList) && !soundsLikeFraming(line)) heads.push(line);
  }
  const series = countBy(heads, kindOf);
  for (const head of heads) if (series[kindOf(head)] !== 1) remarks.delete(head);
  return remarks;
}

/** Whether a line without verses only wraps the points beneath it, and is no section beside others. */
export function onlyWraps(
  { line, parts }: Branch<OutlineLine>,
  siblings: readonly Branch<OutlineLine>[],
  level: number,
): boolean {
  if (line.range || !parts[0]) return false;
  const others = siblings.filter(sibling => sibling.line !== line);
  if (others.some(other => other.range && !soundsLikeFraming(other.line))) return false;
  if (!soundsLikeFraming(line))
    return !line.style && (level === 0 || parts[0].line.indent === line.indent);
  // A book can be divided into Ⅰ. 서론, Ⅱ. 본론 and Ⅲ. 결론, each with verses.
  return !(isNumbered(line) && others.length > 0 && others.every(other => other.range));
}
