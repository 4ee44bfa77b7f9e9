import { z } from 'zod';
import { parseVerseId } from '../../../src/domain/bible/verseKey';
import { toItems } from '../../../src/domain/outline/points';
import { chapterScope } from '../../../src/domain/outline/scope';
import { parseOutline } from '../../../src/domain/outline/text/parseOutline';
import { InspectError, type Verb } from '../verb';

const request = z.object({ scope: z.string(), text: z.string() });

export const verb: Verb = async () => input => {
  const { scope, text } = request.parse(input);
  const isBook = !scope.includes('.');
  const first = parseVerseId(isBook ? `${scope}.1.1` : `${scope}.1`);
  if (!first) throw new InspectError('bad-input', `"${scope}" is neither a book nor a chapter`);
  const place = { ...chapterScope(first), ...(isBook && { chapter: null }) };
  return toItems(parseOutline(text, place).points);
};
