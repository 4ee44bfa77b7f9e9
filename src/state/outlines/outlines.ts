import { outlineId } from '../../domain/ids';
import type { OutlineScope } from '../../domain/outline/scope';
import type { OutlineItem } from '../../domain/records';
import type { Library } from '../../storage/library';
import { outlinedBooks } from '../../storage/queries/outlines';
import { useQuery } from '../services';

export interface BookOutlines {
  book: number;
  own: OutlineItem[];
  byChapter: Map<number, OutlineItem[]>;
}

export function useBookOutlines(book: number): BookOutlines | undefined {
  const { data } = useQuery(['bookOutlines', book], ['outline'], async ({ library }) => {
    const outlines = await library.select('outline', 'WHERE book = ? ORDER BY chapter', [book]);
    return {
      book,
      own: outlines.find(({ chapter }) => chapter === null)?.items ?? [],
      byChapter: new Map(
        outlines.flatMap(({ chapter, items }) => (chapter ? [[chapter, items]] : [])),
      ),
    };
  });
  return data?.book === book ? data : undefined;
}

export function useOutlinedBooks(): ReadonlySet<number> | undefined {
  return useQuery(['outlinedBooks'], ['outline'], ({ library }) => outlinedBooks(library)).data;
}

/** An outline without items is deleted. */
export function saveOutline(
  library: Library,
  scope: OutlineScope,
  items: OutlineItem[],
  basedOn: string,
): Promise<void> {
  const target = { kind: 'outline', id: outlineId(scope), basedOn } as const;
  return library.write([
    items.length > 0 ? { ...target, fields: { ...scope, items } } : { ...target, deleted: true },
  ]);
}
