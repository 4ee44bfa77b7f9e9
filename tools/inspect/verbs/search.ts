import { z } from 'zod';
import { QueryTooLongError } from '../../../src/domain/search/query';
import { PAGE_SIZE } from '../../../src/domain/search/results';
import { createSearch } from '../../../src/storage/search/search';
import { openNodeDatabase } from '../../nodeDatabase';
import { BIBLE_DATABASE_PATH } from '../../paths';
import { InspectError, type Verb } from '../verb';

const Input = z.object({
  query: z.string(),
  meaning: z.boolean().default(false),
  limit: z.int().nonnegative().default(PAGE_SIZE),
});

export const verb: Verb = async () => {
  const search = createSearch(openNodeDatabase(BIBLE_DATABASE_PATH, { readonly: true }));
  await search.prepare(true);
  return async input => {
    const { query, meaning, limit } = Input.parse(input);
    try {
      const groups = await search.find({ query, meaning, limits: { verse: limit } });
      return groups.flatMap(group => group.hits.map(hit => hit.id));
    } catch (error) {
      throw error instanceof QueryTooLongError
        ? new InspectError('too-long', error.message)
        : error;
    }
  };
};
