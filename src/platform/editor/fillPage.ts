import type { EditorOptions } from './editorOptions';

/** Puts a note into the bundled page as data. With `<` escaped, no text can end the script. */
export function fillPage(page: string, { html, label, formatLabels }: EditorOptions): string {
  const options = JSON.stringify({ html, label, formatLabels }).replace(/</g, '\\u003c');
  return page.replace('EDITOR_OPTIONS', () => options);
}
