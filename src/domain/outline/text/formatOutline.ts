import { formatNumbers, formatPassage } from '../../bible/citation';
import { chapterPassage, containsVerse, versePassage, type VerseRange } from '../../bible/passage';
import type { Verse } from '../../bible/verse';
import { chapterCount } from '../../bible/books';
import { bookOf, rowLastKey, verseOf } from '../../bible/verseKey';
import type { Language } from '../../language';
import { numberPoints, type Points } from '../points';
import { scopePassage, type OutlineScope } from '../scope';

/** `1–4절` within a chapter; `6–8장` or `1:1–3:20` within a book. `parseRange` reads each back. */
export function formatRange(range: VerseRange, scope: OutlineScope, language: Language): string {
  if (scope.chapter !== null) {
    const numbers = [...new Set([range.start, rowLastKey(range.end)].map(verseOf))];
    const span = numbers.join('–');
    return language === 'ko' ? `${span}절` : `${numbers.length > 1 ? 'vv.' : 'v.'} ${span}`;
  }
  const chapters = chapterPassage(range.start, range.end);
  const whole = chapters.start === range.start && chapters.end === range.end;
  const byChapter = whole && chapterCount(bookOf(range.start)) > 1;
  return formatNumbers(byChapter ? chapters : versePassage(range.start, range.end), language);
}

/** With `verses`, each point that has no sub-points is followed by its text. */
export function formatOutline(
  points: Points,
  scope: OutlineScope,
  language: Language,
  verses?: readonly Verse[],
): string {
  const lines = numberPoints(points, language).flatMap((point, index) => {
    const indent = '    '.repeat(point.level);
    const hasParts = (points[index + 1]?.level ?? 0) > point.level;
    const quoted = hasParts ? [] : (verses ?? []).filter(verse => containsVerse(point, verse.key));
    return [
      `${indent}${point.label} ${point.heading} (${formatRange(point, scope, language)})`,
      ...quoted.map(verse => `${indent}    ${verse.label} ${verse.text}`),
    ];
  });
  return [...(verses ? [formatPassage(scopePassage(scope), language)] : []), ...lines].join('\n');
}
