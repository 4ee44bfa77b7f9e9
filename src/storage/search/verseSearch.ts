import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import { toVerseId, type VerseKey } from '../../domain/bible/verseKey';
import { rankVerses, scoreUnits } from '../../domain/search/ranking';
import type { ResultGroup } from '../../domain/search/results';
import { markText } from '../../domain/search/snippet';
import { LISTED, type Database } from '../database';
import { lookUp, selectColumns } from './indexLookup';
import { markedTerms, type ExactPlan, type MeaningPlan, type Plan } from './plan';

const VERSES_IN_THE_BIBLE = 31_000;

function intersectAscending(a: VerseKey[], b: VerseKey[]): VerseKey[] {
  let next = 0;
  return a.filter(key => {
    while ((b[next] ?? Infinity) < key) next++;
    return b[next] === key;
  });
}

async function findExactly(database: Database, { words, phrase }: ExactPlan): Promise<VerseKey[]> {
  const lists = await Promise.all(words.map(word => lookUp(database, 'verse_index', word)));
  const keys = lists.reduce(intersectAscending);
  if (!phrase || keys.length === 0) return keys;
  const withPhrase = new Set(await lookUp(database, 'verse_index', phrase));
  return partition(keys, key => withPhrase.has(key)).flat();
}

async function findByMeaning(database: Database, { weighted }: MeaningPlan): Promise<VerseKey[]> {
  const postings = await Promise.all(
    weighted.map(async term => ({
      ...term,
      units: await lookUp(database, 'verse_index', term.term),
    })),
  );
  const scores = scoreUnits(postings, VERSES_IN_THE_BIBLE);
  const [keys, votes] = await selectColumns<[number[], number[]]>(
    database,
    ['key', 'votes'],
    `verse WHERE key IN ${LISTED}`,
    [JSON.stringify([...scores.keys()])],
  );
  return rankVerses(scores, new Map(keys.map((key, index) => [key, votes[index] ?? 0])));
}

/** Searches the KRV in the Bible database. */
export async function searchVerses(
  database: Database,
  plan: Plan,
  limit = 0,
): Promise<ResultGroup> {
  const keys = await ('weighted' in plan
    ? findByMeaning(database, plan)
    : findExactly(database, plan));
  const shown = keys.slice(0, limit);
  const rows = keyBy(
    await database.all<{ key: VerseKey; text: string }>(
      `SELECT key, text FROM verse WHERE key IN ${LISTED}`,
      [JSON.stringify(shown)],
    ),
    'key',
  );
  const terms = markedTerms(plan);
  const hits = shown
    .flatMap(key => rows[key] ?? [])
    .map(row => ({
      kind: 'verse' as const,
      id: toVerseId(row.key),
      verse: row.key,
      snippet: markText(row.text, terms),
    }));
  return { kind: 'verse', count: keys.length, hits };
}
