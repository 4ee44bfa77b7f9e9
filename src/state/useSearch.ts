import debounce from 'lodash/debounce';
import noop from 'lodash/noop';
import { useEffect, useMemo, useState } from 'react';
import type { ResultGroup, SearchRequest } from '../domain/search/results';
import { earlierQueries } from '../domain/search/typing';
import { isEmpty } from '../storage/search/search';
import { useQuery, useServices } from './services';

const TYPING_PAUSE = 120;
const SEARCHED = [
  'reflection',
  'phraseMemo',
  'summary',
  'outline',
  'material',
  'materialText',
] as const;

interface Searching {
  query: string;
  type: (text: string) => void;
  groups: ResultGroup[] | undefined;
  error: Error | undefined;
}

/** Each answer is kept under its own request, so a slow one never replaces a newer one. */
export function useSearch(options: Omit<SearchRequest, 'query'>): Searching {
  const [query, setQuery] = useState('');
  const type = useMemo(() => debounce(setQuery, TYPING_PAUSE), []);
  const { search } = useServices();
  // While the user types. A failure here shows when the search itself meets it.
  useEffect(() => void search.prepare(options.meaning).catch(noop), [search, options.meaning]);
  const { data, error } = useQuery(['search', query, options], SEARCHED, async () => {
    // A half-typed syllable finds what the query found a keystroke ago.
    for (const tried of [query, ...earlierQueries(query)]) {
      const groups = await search.find({ ...options, query: tried });
      if (!isEmpty(groups)) return groups;
    }
    return [];
  });
  return { query, type, groups: data, error };
}
