import type { VerseRange } from '../../bible/passage';
import { isNumbered, type OutlineLine } from './readLine';

/** A pasted line with the lines beneath it. */
export interface Branch<Line> {
  line: Line;
  parts: Branch<Line>[];
  /** Its own verses, or else those of its parts. */
  range: VerseRange | undefined;
}

const within = (inner: VerseRange, outer: VerseRange): boolean =>
  outer.start <= inner.start &&
  inner.end <= outer.end &&
  inner.end - inner.start < outer.end - outer.start;

const joined = (a: VerseRange, b: VerseRange = a): VerseRange => ({
  start: Math.min(a.start, b.start),
  end: Math.max(a.end, b.end),
});

/** Indentation decides, then the kind of numbering; lines that show neither nest by their ranges. */
export function nestLines<Line extends OutlineLine>(lines: readonly Line[]): Branch<Line>[] {
  const indented = new Set(lines.map(line => line.indent)).size > 1;
  const styled = new Set(lines.map(line => line.style)).size > 1;
  const numbered = lines.every(isNumbered);
  const main: Branch<Line>[] = [];
  const open: Branch<Line>[] = [];
  function isChild(line: Line, parent: Line): boolean {
    const contained = !line.range || !parent.range || within(line.range, parent.range);
    // One space before " 9." only lines it up with "10.".
    const aligned = line.indent === parent.indent + 1 && line.style === parent.style && !contained;
    if (line.indent !== parent.indent) return line.indent > parent.indent && !aligned;
    if (styled) {
      const seen = open.some(outer => outer.line.style === line.style);
      return !seen && (contained || (!indented && Boolean(line.style && parent.style)));
    }
    return !indented && !numbered && Boolean(line.range && parent.range) && contained;
  }
  for (const line of lines) {
    for (let last; (last = open[open.length - 1]) && !isChild(line, last.line);) open.pop();
    for (const outer of open) {
      if (line.range && !outer.line.range) outer.range = joined(line.range, outer.range);
    }
    const branch: Branch<Line> = { line, parts: [], range: line.range };
    (open[open.length - 1]?.parts ?? main).push(branch);
    open.push(branch);
  }
  return main;
}
