import type { WeightedTerm } from './meaning';

/** A term with the units (verses, or parts of documents) that hold it. */
export interface Posting extends WeightedTerm {
  units: readonly number[];
}

export interface Relevance {
  score: number;
  /** The posting that counted most, whose word the snippet shows. */
  lead: Posting;
}

/** A second word for the same idea adds this share of its worth. */
const ECHO = 0.25;
/** A unit that joins the query's ideas beats a famous one with a single idea. */
const FURTHER_IDEA = 2;
/** Terms found in fewer units than this share are all equally rare. */
const RAREST = 1 / 600;

/** Scores each unit by the best term that it has for each idea. Rare terms count more. */
export function scoreUnits(postings: readonly Posting[], total: number): Map<number, Relevance> {
  const rated = postings
    .map(posting => {
      const rarity = Math.log(1 + 1 / Math.max(posting.units.length / total, RAREST));
      return { posting, worth: posting.weight * rarity };
    })
    .sort((a, b) => b.worth - a.worth);
  const scores = new Map<number, Relevance & { ideas: number }>();
  for (const { posting, worth } of rated) {
    const idea = 1 << posting.idea;
    for (const unit of posting.units) {
      const known = scores.get(unit);
      if (!known) scores.set(unit, { score: worth, lead: posting, ideas: idea });
      else {
        known.score += known.ideas & idea ? worth * ECHO : worth * FURTHER_IDEA;
        known.ideas |= idea;
      }
    }
  }
  return scores;
}

const VOTE_POWER = 0.3;
const VOTE_FLOOR = 20;
/** Each verse led by the same word counts this much less, so one word does not fill the page. */
const REPETITION = 0.02;

/** Verses by relevance, and by how often readers have cross-referenced them. */
export function rankVerses(
  scores: ReadonlyMap<number, Relevance>,
  votes: ReadonlyMap<number, number>,
): number[] {
  const verses = Array.from(scores, ([key, { score, lead }]) => ({
    key,
    lead,
    score: score * (VOTE_FLOOR + Math.max(votes.get(key) ?? 0, 0)) ** VOTE_POWER,
  }));
  const best = (a: (typeof verses)[0], b: typeof a): number => b.score - a.score || a.key - b.key;
  const led = new Map<Posting, number>();
  for (const verse of verses.sort(best)) {
    const earlier = led.get(verse.lead) ?? 0;
    led.set(verse.lead, earlier + 1);
    verse.score /= 1 + earlier * REPETITION;
  }
  return verses.sort(best).map(verse => verse.key);
}
