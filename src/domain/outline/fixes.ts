import { versesOf } from '../bible/passage';
import { setRange } from './boundaries';
import type { Notice, Overlap } from './notices';
import type { Points } from './points';
import { insertPoint } from './sections';
import { pointAt, verseAfter, verseBefore } from './tree';

function separate(points: Points, { sibling, at }: Overlap): Points {
  const [first, second] = [pointAt(points, sibling), pointAt(points, at)];
  let border = second.start;
  if (first.start === second.start) {
    const verses = versesOf(first);
    const middle = verses[Math.ceil(verses.length / 2)] ?? first.end;
    border = first.end < second.end ? verseAfter(first.end) : middle;
  }
  const shortened = setRange(points, sibling, { start: first.start, end: verseBefore(border) });
  return setRange(shortened, at, { start: border, end: second.end });
}

/** A gap gets a point of its own; shared verses go to one of the two points. */
export const fixNotice = (points: Points, notice: Notice): Points =>
  notice.kind === 'gap'
    ? insertPoint(points, notice.at, notice.range, notice.level)
    : separate(points, notice);
