import groupBy from 'lodash/groupBy';
import { expandQuery } from '../../domain/search/meaning';
import { queryWords } from '../../domain/search/query';
import {
  SEARCH_KINDS,
  type ResultGroup,
  type SearchKind,
  type SearchRequest,
} from '../../domain/search/results';
import { createThesaurus, type Thesaurus, type ThesaurusRow } from '../../domain/search/thesaurus';
import { withoutLooseJamo } from '../../domain/search/typing';
import type { Database } from '../database';
import type { Library } from '../library';
import { readCatalogue } from './catalogue';
import { markedTerms, exactPlan, type Plan } from './plan';
import { readHits } from './recordHits';
import { isSearchedKind } from './recordIndex';
import { findDocuments } from './recordSearch';
import { searchVerses } from './verseSearch';

export interface Search {
  /** A group for each of the five kinds. Rejects with `QueryTooLongError` past the limits. */
  find(request: SearchRequest): Promise<ResultGroup[]>;
  /** Reads ahead what the first search would otherwise wait for. */
  prepare(meaning: boolean): Promise<void>;
}

/** Keeps what a read gave until told to forget it. A failed read is tried again. */
function remember<Value>(read: () => Promise<Value>) {
  let kept: Promise<Value> | undefined;
  const forget = (): void => void (kept = undefined);
  const get = (): Promise<Value> => {
    if (!kept) (kept = read()).catch(forget);
    return kept;
  };
  return { get, forget };
}

const readThesaurus = async (bible: Database): Promise<Thesaurus> =>
  createThesaurus(await bible.all<ThesaurusRow>('SELECT term, related, weight FROM thesaurus'));

export const isEmpty = (groups: readonly ResultGroup[]): boolean =>
  groups.every(group => group.count === 0);

type RecordSearch = (plan: Plan, limits: SearchRequest['limits']) => Promise<ResultGroup[]>;

const RECORD_KINDS = SEARCH_KINDS.filter(kind => kind !== 'verse');

function followLibrary(library: Library): { find: RecordSearch; prepare(): Promise<unknown> } {
  const catalogue = remember(() => readCatalogue(library.database));
  library.subscribe(({ kinds }) => {
    if ([...kinds].some(isSearchedKind)) catalogue.forget();
  });
  const find: RecordSearch = async (plan, limits) => {
    const documents = await findDocuments(library.database, await catalogue.get(), plan);
    const byKind = groupBy(documents, ({ part: { document } }) =>
      document.kind === 'phraseMemo' ? 'reflection' : document.kind,
    );
    return Promise.all(
      RECORD_KINDS.map(async kind => {
        const found = byKind[kind] ?? [];
        const hits = await readHits(library, found.slice(0, limits[kind] ?? 0), markedTerms(plan));
        return { kind, count: found.length, hits };
      }),
    );
  };
  return { find, prepare: catalogue.get };
}

const noResults = (kind: SearchKind): ResultGroup => ({ kind, count: 0, hits: [] });

/** Make one for a library's whole life, since it follows the library's changes. */
export function createSearch(bible: Database, library?: Library): Search {
  const thesaurus = remember(() => readThesaurus(bible));
  const records = library && followLibrary(library);

  async function find(request: SearchRequest): Promise<ResultGroup[]> {
    const { query, meaning, limits } = request;
    const words = queryWords(query);
    if (words.length === 0) return SEARCH_KINDS.map(noResults);
    const plan = meaning
      ? { weighted: expandQuery(words, await thesaurus.get()) }
      : exactPlan(words);
    const [verses, others] = await Promise.all([
      searchVerses(bible, plan, limits.verse),
      records?.find(plan, limits) ?? RECORD_KINDS.map(noResults),
    ]);
    const groups = [verses, ...others];
    const finished = withoutLooseJamo(query);
    return isEmpty(groups) && finished !== query ? find({ ...request, query: finished }) : groups;
  }

  return {
    find,
    prepare: async meaning =>
      void (await Promise.all([records?.prepare(), meaning && thesaurus.get()])),
  };
}
