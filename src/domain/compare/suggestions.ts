import sortBy from 'lodash/sortBy';
import { containsVerse, type Passage } from '../bible/passage';
import type { VerseKey } from '../bible/verseKey';

/** Under this share of common wording, two passages share only a theme. */
const WORDED_ALIKE = 0.2;

/** Parallels of the verse in view come first, then those worded alike, then the nearest. */
export function rankParallels<Link extends { here: Passage; overlap: number }>(
  links: readonly Link[],
  inView: VerseKey,
): Link[] {
  const distance = ({ here }: Link): number =>
    containsVerse(here, inView)
      ? 0
      : Math.min(Math.abs(here.start - inView), Math.abs(here.end - inView));
  return sortBy(
    links,
    link => distance(link) > 0,
    link => link.overlap < WORDED_ALIKE,
    distance,
    link => -link.overlap,
  );
}
