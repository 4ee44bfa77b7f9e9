import { cleanText, countCharacters, LENGTH_LIMITS } from '../text';

export type HeadingProblem = { code: 'emptyHeading' } | { code: 'longHeading'; length: number };

export function headingProblem(heading: string): HeadingProblem | undefined {
  const text = cleanText(heading);
  if (!text) return { code: 'emptyHeading' };
  if (text.length <= LENGTH_LIMITS.outlineHeading) return undefined;
  const length = countCharacters(text);
  return length > LENGTH_LIMITS.outlineHeading ? { code: 'longHeading', length } : undefined;
}
