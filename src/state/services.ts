import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';
import useSWR, { useSWRConfig, type SWRResponse } from 'swr';
import type { RecordKind } from '../domain/records';
import type { Importer } from '../extraction/importer';
import type { Bible } from '../storage/bible/bible';
import type { Library } from '../storage/library';
import type { Search } from '../storage/search/search';
import type { Sync } from '../sync/sync';

export interface Services {
  bible: Bible;
  library: Library;
  search: Search;
  importer: Importer;
  sync: Sync;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('The databases are not open');
  return services;
}

/** SWR never forgets an answer by itself. */
const CACHED_ANSWERS = 60;
const inUse = new Map<string, number>();

/**
 * A database read, repeated whenever a record of the given kinds is written. The last answer stays
 * until the next one is there. A null key reads nothing.
 */
export function useQuery<Data>(
  key: readonly unknown[] | null,
  kinds: readonly RecordKind[],
  read: (services: Services) => Promise<Data>,
): SWRResponse<Data, Error> {
  const services = useServices();
  const { library } = services;
  // In the key, so that an answer cached before a write is never shown after it.
  const revision = useSyncExternalStore(library.subscribe, () => library.revision(kinds));
  const { cache } = useSWRConfig();
  const cacheKey = key && JSON.stringify([key, revision]);
  useEffect(() => {
    const surplus = [...cache.keys()].slice(0, -CACHED_ANSWERS);
    for (const old of surplus) if (!inUse.has(old)) cache.delete(old);
    if (!cacheKey) return;
    inUse.set(cacheKey, (inUse.get(cacheKey) ?? 0) + 1);
    return () => {
      const users = (inUse.get(cacheKey) ?? 1) - 1;
      if (users > 0) inUse.set(cacheKey, users);
      else inUse.delete(cacheKey);
    };
  }, [cache, cacheKey]);
  return useSWR<Data, Error>(cacheKey, () => read(services), {
    keepPreviousData: true,
    revalidateIfStale: false,
    revalidateOnFocus: false,
    revalidateOnReconnect: false,
    // SWR's own comparison cannot see into a Map or a Set.
    compare: Object.is,
    dedupingInterval: 0,
  });
}
