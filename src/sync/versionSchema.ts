import { z } from 'zod';
import { BOOKS, verseCount } from '../domain/bible/books';
import { parseVerseId } from '../domain/bible/verseKey';
import {
  HIGHLIGHT_COLORS,
  RECORD_KINDS,
  type RecordFields,
  type RecordKind,
  type Version,
} from '../domain/records';

const LAST_DATE = 8.64e15;
/** Beyond the text of any file that can be imported. */
const LAST_OFFSET = 200_000_000;

const id = z.string().min(1).max(100);
const text = z.string();
const count = z.int().min(0);
const offset = count.max(LAST_OFFSET);
const time = count.max(LAST_DATE);
const verseId = z.string().refine(value => parseVerseId(value) !== undefined, 'Not a verse');
const book = z.int().min(1).max(BOOKS.length);
const filed = { folderId: id.nullable(), tagIds: z.array(id) };
const range = { startVerseId: verseId, endVerseId: verseId };

const chapterExists = (place: { book: number; chapter: number | null }): boolean =>
  place.chapter === null || verseCount(place.book, place.chapter) > 0;
const runsForward = (ends: { startVerseId: string; endVerseId: string }): boolean =>
  (parseVerseId(ends.startVerseId) ?? 0) <= (parseVerseId(ends.endVerseId) ?? 0);

/** No limits on length: another device may count characters differently, and its text is kept. */
const FIELDS: { [Kind in RecordKind]: z.ZodType<RecordFields[Kind]> } = {
  highlight: z.object({ verseId, color: z.enum(HIGHLIGHT_COLORS), createdAt: time }),
  phraseMemo: z.object({ verseId, startChar: count, endChar: count, text }),
  reflection: z.object({
    title: text,
    bodyHtml: text,
    bodyText: text,
    verseIds: z.array(verseId),
    createdAt: time,
    ...filed,
  }),
  folder: z.object({ name: text, parentId: id.nullable() }),
  summary: z.object({ book, chapter: count, bodyText: text, ...filed }).refine(chapterExists),
  outline: z
    .object({
      book,
      chapter: count.nullable(),
      items: z.array(
        z.object({ heading: text, ...range, level: count.max(9).optional() }).refine(runsForward),
      ),
    })
    .refine(chapterExists),
  material: z.object({
    title: text,
    fileType: z.enum(['hwp', 'pdf', 'image']),
    fileName: text,
    sizeBytes: count,
    extractStatus: z.enum(['pending', 'extracting', 'done', 'failed']),
    extractError: text.nullable(),
    tagIds: filed.tagIds,
  }),
  materialText: z.object({ materialId: id, offset, text }),
  materialLink: z
    .object({ materialId: id, ...range, source: z.enum(['auto', 'manual']), offset })
    .refine(runsForward),
  bookmark: z.object({ label: text, verseId, wholeChapter: z.boolean(), createdAt: time }),
  tag: z.object({ name: text, mergedInto: id.nullable() }),
};

const stampSchema = z.object({
  kind: z.enum(RECORD_KINDS),
  id,
  updatedAt: time,
  deleted: z.boolean(),
  vector: z.record(id, count),
});

/** Throws for anything that is not a whole version. Unknown fields are left behind. */
export function parseVersion(value: unknown): Version {
  const stamp = stampSchema.parse(value);
  return (stamp.deleted ? stamp : { ...FIELDS[stamp.kind].parse(value), ...stamp }) as Version;
}
