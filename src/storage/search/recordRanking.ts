import type { Term } from '../../domain/search/query';
import { scoreUnits } from '../../domain/search/ranking';
import type { Database } from '../database';
import type { Catalogue } from './catalogue';
import { lookUp, lookUpEach } from './indexLookup';
import type { ExactPlan, MeaningPlan, Plan } from './plan';
import { TITLE_POSITION } from './recordIndex';

/** The documents that answer a plan. A common word is in thousands, so none gets an object. */
export interface ScoredDocuments {
  ids: number[];
  /** By document id. */
  scores: Float64Array;
  /** By document id, the slot of the part to show: the best, and a title only if it alone matched. */
  shown: Int32Array;
  /** The term that counted most in a part, in Meaning mode. */
  leadOf?: (slot: number) => Term | undefined;
}

const NONE = -1;

function collectDocuments({ parts: { positions }, documents: { kinds } }: Catalogue) {
  const ids: number[] = [];
  const scores = new Float64Array(kinds.length);
  const shown = new Int32Array(kinds.length).fill(NONE);
  const shownScores = new Float64Array(kinds.length);

  function offerPart(document: number, slot: number, score: number): void {
    const rival = shown[document];
    if (rival === undefined) return;
    if (rival === NONE) ids.push(document);
    else {
      const lead = score - (shownScores[document] ?? 0);
      if ((lead || (positions[rival] ?? 0) - (positions[slot] ?? 0)) <= 0) return;
    }
    shown[document] = slot;
    shownScores[document] = score;
  }
  return { ids, scores, shown, shownScores, offerPart };
}

const IN_TITLE = 1;
const HAS_PHRASE = 2;

/** The words may lie in different parts of a document, so both are counted. */
function countWords({ slotOf, parts, documents: { kinds } }: Catalogue, idsByWord: number[][]) {
  const { documents } = parts;
  const inDocument = new Uint16Array(kinds.length);
  const inPart = new Uint16Array(documents.length);
  const slots: number[] = [];
  idsByWord.forEach((ids, earlierWords) =>
    ids.forEach(id => {
      const slot = slotOf[id] ?? 0;
      const document = documents[slot] ?? 0;
      if ((inDocument[document] ?? 0) < earlierWords) return;
      inDocument[document] = earlierWords + 1;
      if ((inPart[slot] = (inPart[slot] ?? 0) + 1) === 1) slots.push(slot);
    }),
  );
  return { slots, inPart, inDocument };
}

async function scoreExactly(
  database: Database,
  catalogue: Catalogue,
  { words, phrase }: ExactPlan,
): Promise<ScoredDocuments> {
  const idsByWord = await Promise.all(words.map(word => lookUp(database, 'search_index', word)));
  const mayMatch = phrase && idsByWord.every(ids => ids.length > 0);
  const withPhrase = new Set(mayMatch ? await lookUp(database, 'search_index', phrase) : []);
  // The rarest word first, since it rules out the most.
  idsByWord.sort((a, b) => a.length - b.length);
  const { slots, inPart, inDocument } = countWords(catalogue, idsByWord);
  const { ids: partIds, documents, positions } = catalogue.parts;
  const { ids, scores, shown, offerPart } = collectDocuments(catalogue);
  const wanted = words.length;
  slots.forEach(slot => {
    const document = documents[slot] ?? 0;
    if (inDocument[document] !== wanted) return;
    const met = inPart[slot] ?? 0;
    const isTitle = positions[slot] === TITLE_POSITION;
    const inOrder = phrase && withPhrase.has(partIds[slot] ?? 0) ? HAS_PHRASE : 0;
    offerPart(document, slot, isTitle ? 0 : met + inOrder);
    scores[document] =
      (scores[document] ?? 0) | inOrder | (isTitle && met === wanted ? IN_TITLE : 0);
  });
  return { ids, scores, shown };
}

const TITLE_WEIGHT = 1.5;
/** A document counts as its best part and this share of every part, so a theme beats a mention. */
const BREADTH = 0.05;

async function scoreByMeaning(
  database: Database,
  catalogue: Catalogue,
  plan: MeaningPlan,
): Promise<ScoredDocuments> {
  const postings = await lookUpEach(database, 'search_index', plan.weighted);
  const { slotOf, parts, partCount } = catalogue;
  const { documents, positions } = parts;
  const { groups, scores: partScores } = scoreUnits(
    postings,
    { count: documents.length, of: id => slotOf[id] },
    partCount,
  );
  const { ids, scores, shown, shownScores, offerPart } = collectDocuments(catalogue);
  const groupOf = new Uint16Array(documents.length);
  groups.forEach(({ slots }, group) =>
    slots.forEach(slot => {
      const document = documents[slot] ?? 0;
      const score = partScores[slot] ?? 0;
      const isTitle = positions[slot] === TITLE_POSITION;
      offerPart(document, slot, isTitle ? 0 : score);
      scores[document] = (scores[document] ?? 0) + score * (isTitle ? TITLE_WEIGHT : BREADTH);
      groupOf[slot] = group;
    }),
  );
  ids.forEach(id => void (scores[id] = (scores[id] ?? 0) + (shownScores[id] ?? 0)));
  return { ids, scores, shown, leadOf: slot => groups[groupOf[slot] ?? 0]?.lead };
}

export const scoreDocuments = (
  database: Database,
  catalogue: Catalogue,
  plan: Plan,
): Promise<ScoredDocuments> =>
  'weighted' in plan
    ? scoreByMeaning(database, catalogue, plan)
    : scoreExactly(database, catalogue, plan);
