import keyBy from 'lodash/keyBy';
import sumBy from 'lodash/sumBy';
import { toVerseId, type VerseKey } from '../../domain/bible/verseKey';
import { fameOf, rankVerses, scoreUnits, type Slots } from '../../domain/search/ranking';
import type { ResultGroup } from '../../domain/search/results';
import type { Marker } from '../../domain/search/snippet';
import { LISTED, type Database } from '../database';
import { lookUp, lookUpEach, selectColumns } from './indexLookup';
import type { ExactPlan, MeaningPlan, Plan } from './plan';
import { remember } from './remember';

const VERSES_IN_THE_BIBLE = 31_000;

interface Page {
  count: number;
  keys: VerseKey[];
}

/** Every verse, by slot. */
interface VerseTable {
  keys: VerseKey[];
  fame: number[];
  slots: Slots;
}

async function readVerseTable(database: Database): Promise<VerseTable> {
  const [keys, votes] = await selectColumns<[VerseKey[], number[]]>(
    database,
    ['key', 'votes'],
    'verse',
  );
  const slotOf = new Map<VerseKey, number>();
  keys.forEach((key, slot) => slotOf.set(key, slot));
  return {
    keys,
    fame: votes.map(fameOf),
    slots: { count: keys.length, of: slotOf.get.bind(slotOf) },
  };
}

async function findExactly(database: Database, plan: ExactPlan, limit: number): Promise<Page> {
  const keys = await lookUp(database, 'verse_index', ...plan.words);
  const count = keys.length;
  if (!plan.phrase || count < 2) return { count, keys: keys.slice(0, limit) };
  const withWords = new Set(keys);
  const first = (await lookUp(database, 'verse_index', plan.phrase)).filter(key =>
    withWords.has(key),
  );
  return { count, keys: [...new Set([...first, ...keys.slice(0, limit)])].slice(0, limit) };
}

async function findByMeaning(
  database: Database,
  { keys, fame, slots }: VerseTable,
  plan: MeaningPlan,
  limit: number,
): Promise<Page> {
  const postings = await lookUpEach(database, 'verse_index', plan.weighted);
  const relevance = scoreUnits(postings, slots, VERSES_IN_THE_BIBLE);
  return {
    count: sumBy(relevance.groups, group => group.slots.length),
    keys: rankVerses(relevance, fame, limit).flatMap(slot => keys[slot] ?? []),
  };
}

export interface VerseSearch {
  find(plan: Plan, marker: Marker, limit?: number): Promise<ResultGroup>;
  prepareMeaning(): Promise<unknown>;
}

/** Searches the KRV in the Bible database. */
export function createVerseSearch(database: Database): VerseSearch {
  const table = remember(() => readVerseTable(database));
  return {
    prepareMeaning: table,
    async find(plan, marker, limit = 0) {
      const { count, keys } = await ('weighted' in plan
        ? findByMeaning(database, await table(), plan, limit)
        : findExactly(database, plan, limit));
      const rows = keyBy(
        await database.all<{ key: VerseKey; text: string }>(
          `SELECT key, text FROM verse WHERE key IN ${LISTED}`,
          [JSON.stringify(keys)],
        ),
        'key',
      );
      const hits = keys
        .flatMap(key => rows[key] ?? [])
        .map(row => ({
          kind: 'verse' as const,
          id: toVerseId(row.key),
          verse: row.key,
          snippet: marker.mark(row.text.normalize('NFC')),
        }));
      return { kind: 'verse', count, hits };
    },
  };
}
