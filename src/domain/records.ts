import type { VerseId } from './bible/verseKey';

export const HIGHLIGHT_COLORS = ['yellow', 'green', 'blue', 'pink', 'orange'] as const;
export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];

export interface OutlineItem {
  heading: string;
  startVerseId: VerseId;
  endVerseId: VerseId;
  /** Depth of nesting; absent means the top level, 0. */
  level?: number;
}

/** What the user writes, by kind. Times are milliseconds since the epoch. */
export interface RecordFields {
  highlight: { verseId: VerseId; color: HighlightColor; createdAt: number };
  /** `startChar` and `endChar` (exclusive) index the KRV verse text. */
  phraseMemo: { verseId: VerseId; startChar: number; endChar: number; text: string };
  reflection: {
    title: string;
    bodyHtml: string;
    bodyText: string;
    verseIds: VerseId[];
    folderId: string | null;
    tagIds: string[];
    createdAt: number;
  };
  folder: { name: string; parentId: string | null };
  summary: {
    book: number;
    chapter: number;
    bodyText: string;
    folderId: string | null;
    tagIds: string[];
  };
  /** A null chapter means the book's outline. */
  outline: { book: number; chapter: number | null; items: OutlineItem[] };
  material: {
    title: string;
    fileType: 'hwp' | 'pdf' | 'image';
    fileName: string;
    sizeBytes: number;
    extractStatus: 'pending' | 'extracting' | 'done' | 'failed';
    extractError: string | null;
    tagIds: string[];
  };
  /** A piece of a material's extracted text, apart so that a new tag does not send it again. */
  materialText: { materialId: string; offset: number; text: string };
  materialLink: {
    materialId: string;
    startVerseId: VerseId;
    endVerseId: VerseId;
    source: 'auto' | 'manual';
    offset: number;
  };
  bookmark: { label: string; verseId: VerseId; wholeChapter: boolean; createdAt: number };
  /** A merged tag points at its survivor, so that merging rewrites no tagged item. */
  tag: { name: string; mergedInto: string | null };
}

export const RECORD_KINDS = [
  'tag',
  'folder',
  'reflection',
  'summary',
  'outline',
  'phraseMemo',
  'highlight',
  'bookmark',
  'material',
  'materialLink',
  'materialText',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** For each writer, how many of its edits a version includes. */
export type VersionVector = Readonly<Record<string, number>>;

export interface RecordStamp {
  id: string;
  updatedAt: number;
  deleted: boolean;
  vector: VersionVector;
}

export type UserRecord<Kind extends RecordKind> = RecordFields[Kind] & RecordStamp;

export type PhraseMemo = UserRecord<'phraseMemo'>;
export type Folder = UserRecord<'folder'>;
export type Outline = UserRecord<'outline'>;
export type Material = UserRecord<'material'>;
export type MaterialLink = UserRecord<'materialLink'>;
export type Bookmark = UserRecord<'bookmark'>;
export type Tag = UserRecord<'tag'>;

export type Content = {
  [Kind in RecordKind]: { kind: Kind; deleted?: boolean } & RecordFields[Kind];
}[RecordKind];

/** One state of one record. A deleted one may be a stub, with nothing but its stamp. */
export type Version = { [Kind in RecordKind]: { kind: Kind } & UserRecord<Kind> }[RecordKind];

export type RecordKey = Pick<Version, 'kind' | 'id'>;
