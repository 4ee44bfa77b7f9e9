import type { VerseKey } from '../../../domain/bible/verseKey';
import type { Side } from '../../../domain/panes';
import type { OutlineItem } from '../../../domain/records';
import type { LinkedNote } from '../../../state/reader/useReading';

/** One chapter as a pane shows it, with the outlines that were read along with its verses. */
export interface OutlinedChapter {
  side: Side;
  /** The chapter's first verse. */
  chapter: VerseKey;
  chapterItems: readonly OutlineItem[];
  bookItems: readonly OutlineItem[];
  links: readonly LinkedNote[];
}
