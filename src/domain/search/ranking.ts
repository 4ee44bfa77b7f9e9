import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import type { WeightedTerm } from './meaning';
import type { Term } from './query';

/** A term with the ids of the units (verses, or parts of documents) that hold it. */
export interface Posting extends WeightedTerm {
  ids: readonly number[];
}

/** Numbers the ids from 0, so that a search can keep its sums in flat arrays. */
export interface Slots {
  count: number;
  of(id: number): number | undefined;
}

export interface Relevance {
  /** The slots that hold any term, grouped by the term that counted most: the one to show. */
  groups: { lead: Term; slots: number[] }[];
  /** By slot. */
  scores: Float64Array;
}

/** A second word for the same idea adds this share of its worth. */
const ECHO = 0.25;
/** A unit that joins the query's ideas beats a famous one with a single idea. */
const FURTHER_IDEA = 2;
/** Terms found in fewer units than this share are all equally rare. */
const RAREST = 1 / 600;

/** The worthiest first. A common word does not become rare by standing inside another. */
function ratePostings(postings: readonly Posting[], total: number) {
  const wordOf = ({ term }: Posting): string => term.spellings[0] ?? '';
  const atStart = groupBy(
    postings.filter(({ term }) => term.fit === 'start'),
    wordOf,
  );
  return postings
    .map(posting => {
      const alike = posting.term.fit === 'inside' ? (atStart[wordOf(posting)] ?? []) : [];
      const share = sumBy([posting, ...alike], ({ ids }) => ids.length) / total;
      return { ...posting, worth: posting.weight * Math.log(1 + 1 / Math.max(share, RAREST)) };
    })
    .sort((a, b) => b.worth - a.worth);
}

/** Scores each unit by the best term that it has for each idea. Rare terms count more. */
export function scoreUnits(
  postings: readonly Posting[],
  { count, of: slotOf }: Slots,
  total: number,
): Relevance {
  const scores = new Float64Array(count);
  const ideasMet = new Int32Array(count);
  const groups = ratePostings(postings, Math.max(total, 1)).map(({ term, idea, ids, worth }) => {
    const slots: number[] = [];
    const bit = 1 << idea;
    const [echo, further] = [worth * ECHO, worth * FURTHER_IDEA];
    ids.forEach(id => {
      const slot = slotOf(id);
      if (slot === undefined) return;
      const met = ideasMet[slot] ?? 0;
      if (met === 0) slots.push(slot);
      scores[slot] = met === 0 ? worth : (scores[slot] ?? 0) + (met & bit ? echo : further);
      ideasMet[slot] = met | bit;
    });
    return { lead: term, slots };
  });
  return { groups, scores };
}

/** The first `count` items of an order. Most items cost one comparison, where a sort has many. */
export function firstOf<Item>(
  items: readonly Item[],
  count: number,
  order: (a: Item, b: Item) => number,
): Item[] {
  if (count === 0) return [];
  let kept: Item[] = [];
  let last: Item | undefined;
  // From the end, since later records tend to rank earlier.
  for (let index = items.length - 1; index >= 0; index--) {
    const item = items[index] as Item;
    if (last !== undefined && order(item, last) > 0) continue;
    if (kept.push(item) < count * 2) continue;
    kept = kept.sort(order).slice(0, count);
    last = kept[count - 1];
  }
  return kept.sort(order).slice(0, count);
}

const VOTE_POWER = 0.3;
const VOTE_FLOOR = 20;
/** Each verse led by the same word counts this much less, so one word does not fill the page. */
const REPETITION = 0.02;

/** How much a verse counts for having been cross-referenced by readers. */
export const fameOf = (votes: number): number => (VOTE_FLOOR + Math.max(votes, 0)) ** VOTE_POWER;

/** The slots of the first `count` verses, by relevance and by fame. */
export function rankVerses(
  { groups, scores }: Relevance,
  fame: readonly number[],
  count: number,
): number[] {
  const weighted = new Float64Array(scores.length);
  const best = (a: number, b: number): number => (weighted[b] ?? 0) - (weighted[a] ?? 0) || a - b;
  const contenders = groups.flatMap(({ slots }) => {
    slots.forEach(slot => void (weighted[slot] = (scores[slot] ?? 0) * (fame[slot] ?? 0)));
    const first = firstOf(slots, count, best);
    first.forEach((slot, earlier) => {
      weighted[slot] = (weighted[slot] ?? 0) / (1 + earlier * REPETITION);
    });
    return first;
  });
  return firstOf(contenders, count, best);
}
