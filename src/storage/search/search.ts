import { expandQuery } from '../../domain/search/meaning';
import { queryWords } from '../../domain/search/query';
import {
  SEARCH_KINDS,
  type ResultGroup,
  type SearchKind,
  type SearchRequest,
} from '../../domain/search/results';
import { createMarker } from '../../domain/search/snippet';
import { createThesaurus, type Thesaurus, type ThesaurusRow } from '../../domain/search/thesaurus';
import { withoutLooseJamo } from '../../domain/search/typing';
import type { Database } from '../database';
import type { Library } from '../library';
import { markedTerms, exactPlan } from './plan';
import { createRecordSearch, RECORD_KINDS } from './recordSearch';
import { remember } from './remember';
import { createVerseSearch } from './verseSearch';

export interface Search {
  /** A group for each of the five kinds. Rejects with `QueryTooLongError` past the limits. */
  find(request: SearchRequest): Promise<ResultGroup[]>;
  /** Reads ahead what the first search would otherwise wait for. */
  prepare(meaning: boolean): Promise<void>;
}

const readThesaurus = async (bible: Database): Promise<Thesaurus> =>
  createThesaurus(await bible.all<ThesaurusRow>('SELECT term, related, weight FROM thesaurus'));

export const isEmpty = (groups: readonly ResultGroup[]): boolean =>
  groups.every(group => group.count === 0);

const noResults = (kind: SearchKind): ResultGroup => ({ kind, count: 0, hits: [] });

/** Make one for a library's whole life, since it follows the library's changes. */
export function createSearch(bible: Database, library?: Library): Search {
  const thesaurus = remember(() => readThesaurus(bible));
  const verses = createVerseSearch(bible);
  const records = library && createRecordSearch(library);

  async function find(request: SearchRequest): Promise<ResultGroup[]> {
    const { query, meaning, limits } = request;
    const words = queryWords(query);
    if (words.length === 0) return SEARCH_KINDS.map(noResults);
    const plan = meaning ? { weighted: expandQuery(words, await thesaurus()) } : exactPlan(words);
    const marker = createMarker(markedTerms(plan));
    const groups = (
      await Promise.all([
        verses.find(plan, marker, limits.verse),
        records?.find(plan, marker, limits) ?? RECORD_KINDS.map(noResults),
      ])
    ).flat();
    const finished = withoutLooseJamo(query);
    return isEmpty(groups) && finished !== query ? find({ ...request, query: finished }) : groups;
  }

  return {
    find,
    prepare: async meaning =>
      void (await Promise.all([
        records?.prepare(),
        meaning && thesaurus(),
        meaning && verses.prepareMeaning(),
      ])),
  };
}
