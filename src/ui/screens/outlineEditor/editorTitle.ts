import i18next from 'i18next';
import { bookByNumber } from '../../../domain/bible/books';
import { bookName, formatNarrow, formatPassage } from '../../../domain/bible/citation';
import type { Language } from '../../../domain/language';
import { scopePassage, type OutlineScope } from '../../../domain/outline/scope';

/** The characters that fit on a phone beside Undo, Redo and Save. */
const NARROW_LENGTH = { ko: 11, en: 14 };

export function editorTitle(scope: OutlineScope, language: Language, wide: boolean): string {
  const book = bookName(scope.book, language);
  const named = (cite: typeof formatNarrow): string =>
    scope.chapter === null ? book : cite(scopePassage(scope), language);
  const full = i18next.t('outlines.of', { name: named(formatPassage) });
  if (wide || full.length <= NARROW_LENGTH[language]) return full;
  return language === 'ko'
    ? full.replace(book, bookByNumber(scope.book).koShort)
    : named(formatNarrow);
}
