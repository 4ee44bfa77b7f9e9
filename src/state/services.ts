import { createContext, useContext, useEffect } from 'react';
import useSWR, { type SWRResponse } from 'swr';
import type { RecordKind } from '../domain/records';
import type { Bible } from '../storage/bible/bible';
import type { Library } from '../storage/library';

export interface Services {
  bible: Bible;
  library: Library;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('The databases are not open');
  return services;
}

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
  const query = useSWR<Data, Error>(key, () => read(services), {
    keepPreviousData: true,
    revalidateOnFocus: false,
    revalidateOnReconnect: false,
    dedupingInterval: 0,
    // SWR's own comparison cannot see into a Map or a Set.
    compare: Object.is,
  });
  const { mutate } = query;
  const watched = kinds.join();
  useEffect(
    () =>
      services.library.subscribe(event => {
        if (watched.split(',').some(kind => event.kinds.has(kind as RecordKind))) void mutate();
      }),
    [services, watched, mutate],
  );
  return query;
}
