import isEqual from 'lodash/isEqual';
import { chapterPassage, containsVerse, type Passage } from '../../domain/bible/passage';
import type { TranslationId } from '../../domain/bible/verse';
import type { VerseKey } from '../../domain/bible/verseKey';
import type { Comparison } from '../../domain/compare/comparison';
import { rankParallels } from '../../domain/compare/suggestions';
import { chapterBeside, type Place, type Side } from '../../domain/panes';
import { loadComparison, type ComparedSide } from '../../storage/queries/comparison';
import { useQuery, useServices, type Services } from '../services';
import { useAppSelector, useAppStore } from '../store';
import { comparedIn, paneOf, reader } from './readerSlice';
import { useAvailable } from './useReading';

function useComparedSide(side: Side): ComparedSide {
  const passage = useAppSelector(state => comparedIn(state.reader, side));
  const asked = useAppSelector(state => paneOf(state.reader, side).translation);
  return { passage, translation: useAvailable(asked) };
}

/** How the two panes relate; nothing while that is unwanted or not yet known for this pair. */
export function useComparison(wanted: boolean): Comparison | undefined {
  const comparing = useAppSelector(state => state.reader.b !== null) && wanted;
  const pair = [useComparedSide('a'), useComparedSide('b')] as const;
  const { data } = useQuery(comparing ? ['comparison', pair] : null, [], async ({ bible }) => ({
    pair,
    comparison: await loadComparison(bible, ...pair),
  }));
  return comparing && isEqual(data?.pair, pair) ? data?.comparison : undefined;
}

export interface Suggestion {
  passage: Passage;
  translation: TranslationId;
  /** The part of this pane's chapter that it runs parallel to, and its first words. */
  parallel?: { here: Passage; preview: string };
}

/** What to read beside a place, best first. */
export async function suggestionsFor({ bible }: Services, place: Place): Promise<Suggestion[]> {
  const { passage, translation, top } = place;
  const links = rankParallels(await bible.parallels(chapterPassage(top)), top);
  const parallels = await Promise.all(
    links.map(async ({ here, there }) => {
      const [first] = await bible.verses(translation, { start: there.start, end: there.start });
      return { passage: there, translation, parallel: { here, preview: first?.text ?? '' } };
    }),
  );
  const others = bible.translations.filter(other => other !== translation);
  return [...parallels, ...others.map(other => ({ passage, translation: other }))];
}

/** Opens the second pane on the best suggestion for the first. */
export function useStartComparing(): () => Promise<void> {
  const services = useServices();
  const store = useAppStore();
  return async () => {
    const { a } = store.getState().reader;
    const [best] = await suggestionsFor(services, a);
    const passage = best?.passage ?? chapterBeside(a.passage, 1) ?? a.passage;
    const top: VerseKey | undefined = best && !best.parallel ? a.top : undefined;
    // The first pane is not moved, and a range that the user marked there stands.
    const here = a.passage.wholeChapters ? best?.parallel?.here : undefined;
    const source = here && containsVerse(here, a.top) ? here : undefined;
    store.dispatch(
      reader.open({ side: 'b', passage, translation: best?.translation, top, source }),
    );
  };
}
