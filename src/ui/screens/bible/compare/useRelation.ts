import { useMemo, useState } from 'react';
import { markDifferences, type Comparison } from '../../../../domain/compare/comparison';
import type { Side } from '../../../../domain/panes';
import { useComparison } from '../../../../state/reader/useComparison';
import { useAppSelector } from '../../../../state/store';
import type { TextMark } from '../../../blocks/VerseRow';
import type { MarksByVerse } from '../pane/useVerseRenderer';

interface Relation {
  comparison: Comparison | undefined;
  marks: Record<Side, MarksByVerse> | undefined;
  litWord: string | undefined;
  light: (word: string | undefined) => void;
}

/** Aligns the panes only once something that needs it is switched on. */
export function useRelation(): Relation {
  const {
    linkScrolling,
    pairVerses,
    showSharedWords,
    markDifferences: marking,
  } = useAppSelector(state => state.settings);
  const comparison = useComparison(linkScrolling || pairVerses || showSharedWords || marking);
  const [litWord, light] = useState<string>();
  const marks = useMemo(() => {
    if (!comparison) return undefined;
    const lit = comparison.sharedWords.find(({ word }) => showSharedWords && word === litWord);
    const marksOf = (side: Side): MarksByVerse => {
      const marked = new Map<number, TextMark[]>(marking ? markDifferences(comparison, side) : []);
      for (const { verse, start, end } of lit?.uses[side] ?? []) {
        marked.set(verse, [{ start, end, kind: 'echo' }, ...(marked.get(verse) ?? [])]);
      }
      return marked;
    };
    return { a: marksOf('a'), b: marksOf('b') };
  }, [comparison, marking, showSharedWords, litWord]);
  return { comparison, marks, litWord, light };
}
