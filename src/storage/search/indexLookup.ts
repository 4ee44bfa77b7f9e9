import type { WeightedTerm } from '../../domain/search/meaning';
import type { Term } from '../../domain/search/query';
import type { Posting } from '../../domain/search/ranking';
import { STARTS_WORD } from '../../domain/search/tokens';
import type { Database, SqlValue } from '../database';

// Spellings hold only letters and digits, so nothing that the user types is read as syntax.
function spellingExpression(spelling: string, fit: Term['fit']): string {
  const letters = [...spelling];
  if (letters.length === 1) return `"${spelling}"*`;
  const pairs = letters.slice(1).map((letter, index) => letters[index] + letter);
  // A pair without a suffix lies inside a word; as a prefix it takes any spacing.
  const anySpacing = (tokens: string[]): string => tokens.map(token => `"${token}"*`).join('+');
  if (fit === 'phrase') return anySpacing(pairs);
  const fromWordStart = anySpacing([pairs[0] + STARTS_WORD, ...pairs.slice(1)]);
  const inside = `"${pairs.join(' ')}"`;
  return { start: fromWordStart, inside, word: `${fromWordStart} OR ${inside}` }[fit];
}

const matchExpression = ({ spellings, fit }: Term): string =>
  spellings.map(spelling => spellingExpression(spelling, fit)).join(' OR ');

/**
 * Whole columns of a query's rows. One JSON text crosses from SQLite to JavaScript many times
 * faster than thousands of row objects.
 */
export async function selectColumns<Columns extends unknown[][]>(
  database: Database,
  columns: readonly string[],
  from: string,
  params?: readonly SqlValue[],
): Promise<Columns> {
  const arrays = columns.map(column => `json_group_array(${column})`).join(` || ',' || `);
  const [row] = await database.all<{ json: string }>(
    `SELECT ${arrays} AS json FROM ${from}`,
    params,
  );
  return JSON.parse(`[${row?.json}]`) as Columns;
}

type Index = 'verse_index' | 'search_index';

/** The ids of the index's rows that hold all the terms, ascending. */
export async function lookUp(
  database: Database,
  index: Index,
  ...terms: Term[]
): Promise<number[]> {
  const expression = terms.map(term => `(${matchExpression(term)})`).join(' AND ');
  const [ids] = await selectColumns<[number[]]>(database, ['rowid'], `${index}(?)`, [expression]);
  return ids;
}

export const lookUpEach = (
  database: Database,
  index: Index,
  terms: readonly WeightedTerm[],
): Promise<Posting[]> =>
  Promise.all(
    terms.map(async term => ({ ...term, ids: await lookUp(database, index, term.term) })),
  );
