import i18next from 'i18next';
import type { Language } from '../../domain/language';
import { MAX_OUTLINE_ITEMS } from '../../domain/outline/scope';
import type { LineProblem } from '../../domain/outline/text/parseOutline';
import { LENGTH_LIMITS } from '../../domain/text';
import { describeReferenceProblem } from './referenceProblems';

/** Why a row of an outline, typed or pasted, is refused. */
export function describeLineProblem(problem: LineProblem, language: Language): string {
  switch (problem.code) {
    case 'longHeading':
      return i18next.t('common.tooLong', {
        limit: LENGTH_LIMITS.outlineHeading,
        length: problem.length,
      });
    case 'emptyHeading':
    case 'framing':
    case 'noRange':
    case 'title':
    case 'tooMany':
      return i18next.t(`outlines.${problem.code}`, { limit: MAX_OUTLINE_ITEMS });
    default:
      return describeReferenceProblem(problem, language);
  }
}
