import { z } from 'zod';
import { parsePassageId } from '../../../src/domain/bible/passage';
import { toVerseId } from '../../../src/domain/bible/verseKey';
import { MAX_COMPARED_VERSES } from '../../../src/domain/compare/comparison';
import { loadComparison, type ComparedSide } from '../../../src/storage/queries/comparison';
import { builtBible } from '../../builtBible';
import { InspectError, type Verb } from '../verb';

const request = z.object({ a: z.string(), b: z.string() });

function side(id: string): ComparedSide {
  const passage = parsePassageId(id);
  if (!passage) throw new InspectError('bad-input', `"${id}" is not a passage of the Bible`);
  return { translation: 'krv', passage };
}

export const verb: Verb = async () => {
  const bible = await builtBible();
  return async input => {
    const { a, b } = request.parse(input);
    const { relation, matches } = await loadComparison(bible, side(a), side(b));
    if (relation === 'tooLong') {
      throw new InspectError('too-large', `A side may hold ${MAX_COMPARED_VERSES} verses at most`);
    }
    const partners: Record<string, string[]> = {};
    for (const match of [...matches].sort((x, y) => x.a - y.a)) {
      (partners[toVerseId(match.a)] ??= []).push(toVerseId(match.b));
    }
    return partners;
  };
};
