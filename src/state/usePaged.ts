import { useState } from 'react';
import type { RecordKind } from '../domain/records';
import type { Library } from '../storage/library';
import { useQuery } from './services';

const FIRST_ROWS = 30;

export interface Paged<Row> {
  rows: Row[] | undefined;
  /** Absent at the list's end. */
  showMore?: () => void;
}

/** The start of a list, so that opening it costs the same however long it is. */
export function usePaged<Row>(
  key: readonly unknown[],
  kinds: readonly RecordKind[],
  read: (library: Library, limit: number) => Promise<Row[]>,
): Paged<Row> {
  const list = JSON.stringify(key);
  const [grown, setGrown] = useState({ list, limit: FIRST_ROWS });
  const limit = grown.list === list ? grown.limit : FIRST_ROWS;
  const { data } = useQuery([list, limit], kinds, ({ library }) => read(library, limit));
  const full = data !== undefined && data.length >= limit;
  return { rows: data, showMore: full ? () => setGrown({ list, limit: limit * 2 }) : undefined };
}
