import type { Term } from '../../domain/search/query';
import { scoreUnits } from '../../domain/search/ranking';
import type { Database } from '../database';
import type { Catalogue, IndexedDocument, IndexedPart } from './catalogue';
import { lookUp } from './indexLookup';
import type { ExactPlan, MeaningPlan, Plan } from './plan';
import { TITLE_POSITION } from './recordIndex';

export interface FoundDocument {
  score: number;
  /** The part to show: the best, and a title only when nothing else matched. */
  part: IndexedPart;
  partScore: number;
  /** The term that counted most in that part, in Meaning mode. */
  lead?: Term;
}

type Found = Map<IndexedDocument, FoundDocument>;

const isTitle = (part: IndexedPart): boolean => part.position === TITLE_POSITION;

/** Notes a matching part, and returns its document's entry. */
function offerPart(found: Found, part: IndexedPart, score: number, lead?: Term): FoundDocument {
  const partScore = isTitle(part) ? 0 : score;
  const known = found.get(part.document);
  if (!known) {
    const entry = { score: 0, part, partScore, lead };
    found.set(part.document, entry);
    return entry;
  }
  if ((partScore - known.partScore || known.part.position - part.position) > 0) {
    Object.assign(known, { part, partScore, lead });
  }
  return known;
}

const IN_TITLE = 1;
const HAS_PHRASE = 2;

async function findExactly(
  database: Database,
  catalogue: Catalogue,
  plan: ExactPlan,
): Promise<Found> {
  const [phraseIds, ...wordIds] = await Promise.all([
    plan.phrase ? lookUp(database, 'search_index', plan.phrase) : [],
    ...plan.words.map(word => lookUp(database, 'search_index', word)),
  ]);
  // The words may lie in different parts of a document, so both are counted.
  const wordsInDocument = new Map<IndexedDocument, number>();
  const wordsInPart = new Map<IndexedPart, number>();
  wordIds.forEach((ids, earlierWords) => {
    for (const id of ids) {
      const part = catalogue.get(id);
      if (!part || (wordsInDocument.get(part.document) ?? 0) < earlierWords) continue;
      wordsInDocument.set(part.document, earlierWords + 1);
      wordsInPart.set(part, (wordsInPart.get(part) ?? 0) + 1);
    }
  });
  const withPhrase = new Set(phraseIds);
  const found: Found = new Map();
  wordsInPart.forEach((words, part) => {
    if (wordsInDocument.get(part.document) !== wordIds.length) return;
    const phrase = withPhrase.has(part.id) ? HAS_PHRASE : 0;
    const title = isTitle(part) && words === wordIds.length ? IN_TITLE : 0;
    offerPart(found, part, words + phrase).score |= phrase | title;
  });
  return found;
}

const TITLE_WEIGHT = 1.5;
/** A document counts as its best part and this share of every part, so a theme beats a mention. */
const BREADTH = 0.05;

async function findByMeaning(
  database: Database,
  catalogue: Catalogue,
  plan: MeaningPlan,
): Promise<Found> {
  const postings = await Promise.all(
    plan.weighted.map(async term => ({
      ...term,
      units: await lookUp(database, 'search_index', term.term),
    })),
  );
  const found: Found = new Map();
  scoreUnits(postings, catalogue.size).forEach(({ score, lead }, id) => {
    const part = catalogue.get(id);
    if (!part) return;
    offerPart(found, part, score, lead.term).score +=
      score * (isTitle(part) ? TITLE_WEIGHT : BREADTH);
  });
  found.forEach(entry => void (entry.score += entry.partScore));
  return found;
}

/** The user's documents that answer the plan: the best first, and among equals the latest. */
export async function findDocuments(
  database: Database,
  catalogue: Catalogue,
  plan: Plan,
): Promise<FoundDocument[]> {
  const found = await ('weighted' in plan
    ? findByMeaning(database, catalogue, plan)
    : findExactly(database, catalogue, plan));
  return [...found.values()].sort(
    ({ score, part: { document } }, other) =>
      other.score - score ||
      other.part.document.updatedAt - document.updatedAt ||
      other.part.document.id - document.id,
  );
}
