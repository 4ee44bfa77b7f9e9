import type { Ref } from 'react';

export const FORMATS = [
  'bold',
  'italic',
  'heading',
  'bulletList',
  'orderedList',
  'blockquote',
] as const;
export type Format = (typeof FORMATS)[number];

export interface EditorOptions {
  /** Loaded once and never written back, which would split a syllable in composition. */
  html: string;
  label: string;
  formatLabels: Record<Format, string>;
}

export interface RichTextHandle {
  /** What the editor holds this instant, a syllable in composition included. */
  read(): Promise<string>;
}

export interface RichTextProps extends EditorOptions {
  onChange: (html: string) => void;
  ref?: Ref<RichTextHandle>;
}
