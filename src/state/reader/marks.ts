import type { Passage } from '../../domain/bible/passage';
import { toVerseId, type VerseKey } from '../../domain/bible/verseKey';
import { highlightId, newId } from '../../domain/ids';
import type { Bookmark, HighlightColor } from '../../domain/records';
import type { Library } from '../../storage/library';

export function setHighlight(
  library: Library,
  verse: VerseKey,
  color: HighlightColor | null,
): Promise<void> {
  const id = highlightId(verse);
  if (!color) return library.write([{ kind: 'highlight', id, deleted: true }]);
  const fields = { verseId: toVerseId(verse), color, createdAt: Date.now() };
  return library.write([{ kind: 'highlight', id, fields }]);
}

export async function bookmarksAt(library: Library, place: Passage): Promise<Bookmark[]> {
  const found = await library.select('bookmark', 'WHERE verseId = ?', [toVerseId(place.start)]);
  return found.filter(bookmark => bookmark.wholeChapter === place.wholeChapters);
}

export async function toggleBookmark(
  library: Library,
  place: Passage,
  label: string,
): Promise<void> {
  const existing = await bookmarksAt(library, place);
  if (existing.length > 0) {
    return library.write(existing.map(({ id }) => ({ kind: 'bookmark', id, deleted: true })));
  }
  const [verseId, wholeChapter] = [toVerseId(place.start), place.wholeChapters];
  const fields = { label, verseId, wholeChapter, createdAt: Date.now() };
  return library.write([{ kind: 'bookmark', id: newId(), fields }]);
}
