import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import type { WeightedTerm } from '../../domain/search/meaning';
import { phraseOf, termOf, type Term } from '../../domain/search/query';

/** Every word must occur, and the phrase ranks first. */
export interface ExactPlan {
  words: Term[];
  phrase?: Term;
  /** The query as one text. Wherever a text holds it, the first of `markedTerms` matches. */
  literal: string;
}

/** Any term may occur, and the weights rank. */
export interface MeaningPlan {
  weighted: WeightedTerm[];
}

export type Plan = ExactPlan | MeaningPlan;

export const exactPlan = (words: readonly string[]): ExactPlan => ({
  words: uniq(words).map(word => termOf(word, 'word')),
  phrase: phraseOf(words),
  literal: words.join(' '),
});

/** The terms to mark, in the order in which a snippet prefers them. */
export function markedTerms(plan: Plan): Term[] {
  if ('weighted' in plan) return plan.weighted.map(({ term }) => term);
  const longestFirst = sortBy(plan.words, ({ spellings: [word = ''] }) => -word.length);
  return plan.phrase ? [plan.phrase, ...longestFirst] : longestFirst;
}
