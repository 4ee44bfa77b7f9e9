import { v4, v5 } from 'uuid';
import { toVerseId, type VerseKey } from './bible/verseKey';
import type { OutlineScope } from './outline/scope';

const NAMESPACE = '6f0c1d5e-8a47-4b1b-9c53-2d7e4a90b3f1';

export const newId = (): string => v4();

/** New at each start: a name that was stored would be copied with a profile or a backup. */
export const newWriter = (): string => v4().slice(-12);

/** The same id for the same name, on every device. */
export const derivedId = (name: string): string => v5(name, NAMESPACE);

// Derived from the passage, so that two devices never make two records for one place.
export const highlightId = (verse: VerseKey): string => derivedId(`highlight/${toVerseId(verse)}`);
export const outlineId = ({ book, chapter }: OutlineScope): string =>
  derivedId(`outline/${book}/${chapter ?? 'book'}`);
export const summaryId = (book: number, chapter: number): string =>
  derivedId(`summary/${book}/${chapter}`);
