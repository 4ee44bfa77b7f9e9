import {
  chapterPassage,
  containsVerse,
  rangesOverlap,
  type Passage,
  type VerseRange,
} from '../../domain/bible/passage';
import {
  OMITTED_VERSE_TEXT,
  rangeOf,
  type TranslationId,
  type Verse,
} from '../../domain/bible/verse';
import { alignVerses, type Candidate } from '../../domain/compare/align';
import { matchByKey, MAX_COMPARED_VERSES, type Comparison } from '../../domain/compare/comparison';
import { pairRows } from '../../domain/compare/rows';
import { sharedWords } from '../../domain/compare/sharedWords';
import { syllablePairs } from '../../domain/compare/words';
import type { Bible } from '../bible/bible';

export interface ComparedSide {
  translation: TranslationId;
  passage: Passage;
}

const KRV_VERSES = 31_081;

async function readRarity(bible: Bible, sides: Candidate[][]): Promise<(pair: string) => number> {
  const pairs = new Set(sides.flat().flatMap(verse => verse.pairs));
  const [row] = await bible.database.all<{ counts: string }>(
    `SELECT json_group_object(pair, verses) AS counts
     FROM json_each(?) JOIN syllable_pair ON pair = value`,
    [JSON.stringify([...pairs])],
  );
  const counts = Object.entries(JSON.parse(row?.counts ?? '{}') as Record<string, number>);
  const rarity = new Map(counts.map(([pair, verses]) => [pair, Math.log(KRV_VERSES / verses)]));
  return pair => rarity.get(pair) ?? 0;
}

/** Verses are aligned by their KRV wording, whichever translation shows them. */
async function readSide(bible: Bible, { translation, passage }: ComparedSide) {
  const range = chapterPassage(passage.start, passage.end);
  const [verses, korean] = await Promise.all([
    bible.verses(translation, range),
    translation === 'krv' ? undefined : bible.verses('krv', range),
  ]);
  return { range, passage, verses, korean: korean ?? verses };
}

/** A Psalm's title can be a verse elsewhere (2 Samuel 22:1), but between Psalms it is only a formula. */
function candidates(
  side: { verses: Verse[]; korean: Verse[] },
  other: Verse[],
  within: VerseRange,
): Candidate[] {
  const withTitles = !other.some(verse => verse.title);
  const texts = new Map(
    side.korean.map(({ key, text, title = '' }) => [key, withTitles ? title + text : text]),
  );
  return side.verses.map(({ key }) => {
    const text = texts.get(key) ?? '';
    return {
      key,
      pairs: text !== OMITTED_VERSE_TEXT && containsVerse(within, key) ? syllablePairs(text) : [],
    };
  });
}

/** Relates the whole chapters that two panes show. */
export async function loadComparison(
  bible: Bible,
  first: ComparedSide,
  second: ComparedSide,
): Promise<Comparison> {
  const [a, b] = await Promise.all([readSide(bible, first), readSide(bible, second)]);
  const verses = { a: a.verses, b: b.verses };
  if (Math.max(a.verses.length, b.verses.length) > MAX_COMPARED_VERSES) {
    return { relation: 'tooLong', matches: [], rows: [], sharedWords: [] };
  }
  const marked = !a.passage.wholeChapters && !b.passage.wholeChapters;
  const sameChapter = rangesOverlap(a.range, b.range);
  // For two passages of one chapter, each verse would otherwise find itself in the other pane.
  const apart = sameChapter && marked && !rangesOverlap(a.passage, b.passage);
  const [ofA, ofB] = [
    candidates(a, b.korean, apart ? a.passage : a.range),
    candidates(b, a.korean, apart ? b.passage : b.range),
  ];
  const [rarity, ...links] = await Promise.all([
    readRarity(bible, [ofA, ofB]),
    bible.crossReferences(a.range, b.range),
    bible.crossReferences(b.range, a.range),
  ]);
  const matches =
    sameChapter && !apart
      ? matchByKey(verses)
      : alignVerses(ofA, ofB, {
          rarity,
          crossReferences: links.flat(),
          focus: marked ? { a: a.passage, b: b.passage } : undefined,
        });
  const inPassage = (side: typeof a): Verse[] =>
    side.verses.filter(verse => rangesOverlap(side.passage, rangeOf(verse)));
  const oneLanguage = first.translation === second.translation;
  return {
    relation: !oneLanguage ? 'languagesDiffer' : matches.length > 0 ? 'parallel' : 'unrelated',
    matches: matches.map(match => ({ a: ofA[match.a]?.key ?? 0, b: ofB[match.b]?.key ?? 0 })),
    rows: pairRows(verses, matches),
    sharedWords: oneLanguage ? sharedWords({ a: inPassage(a), b: inPassage(b) }, rarity) : [],
  };
}
