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

export interface Typed {
  query: string;
  /** The keyboard may still be putting the last syllable together. */
  composing: boolean;
}

interface Searching {
  query: string;
  type: (typed: Typed) => void;
  groups: ResultGroup[];
  /** The query as it was a keystroke ago, when `groups` answer that one. */
  earlier?: string;
  error: Error | undefined;
}

/** Each answer is kept under its own request, so a slow one never replaces a newer one. */
export function useSearch(options: Omit<SearchRequest, 'query'>): Searching {
  const [typed, setTyped] = useState<Typed>({ query: '', composing: false });
  const type = useMemo(() => debounce(setTyped, TYPING_PAUSE), []);
  const { search } = useServices();
  // While the user types. A failure here shows when the search itself meets it.
  useEffect(() => void search.prepare(options.meaning).catch(noop), [search, options.meaning]);
  const { query, composing } = typed;
  const { data, error } = useQuery(['search', typed, options], SEARCHED, async () => {
    for (const tried of [query, ...(composing ? earlierQueries(query) : [])]) {
      const groups = await search.find({ ...options, query: tried });
      if (!isEmpty(groups)) return { groups, earlier: tried === query ? undefined : tried.trim() };
    }
    return { groups: [] };
  });
  return { query, type, groups: [], ...data, error };
}
