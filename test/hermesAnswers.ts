import { verseKey } from '../src/domain/bible/verseKey';
import { alignVerses } from '../src/domain/compare/align';
import { differencesFrom } from '../src/domain/compare/differences';
import { sharedWords } from '../src/domain/compare/sharedWords';
import { syllablePairs } from '../src/domain/compare/words';
import { conflictCopy } from '../src/domain/conflicts';
import { formatOutline } from '../src/domain/outline/text/formatOutline';
import { parseOutline } from '../src/domain/outline/text/parseOutline';
import { findReferences } from '../src/domain/references/findReferences';
import { parseReference } from '../src/domain/references/parseReference';
import { cleanHtml, htmlToText } from '../src/domain/richText';
import { expandQuery } from '../src/domain/search/meaning';
import { queryWords, termOf } from '../src/domain/search/query';
import { createMarker } from '../src/domain/search/snippet';
import { createThesaurus } from '../src/domain/search/thesaurus';
import { indexTokens } from '../src/domain/search/tokens';
import { earlierQueries } from '../src/domain/search/typing';
import { countCharacters } from '../src/domain/text';
import { readHwp } from '../src/extraction/hwp/readHwp';
import { safeFileName } from '../src/platform/safeFileName';
import { encodeVersion, parseBatch, parseCloudFile, toCloudFile } from '../src/sync/batch';

const toVerses = (texts, book) =>
  texts.map((text, index) => {
    const key = verseKey(book, 1, index + 1);
    return { key, lastKey: key, label: `${index + 1}`, text };
  });

/** The shared logic by topic, from one JSON value to another, so that any engine can run it. */
export const TOPICS = {
  references: texts => texts.map(text => [findReferences(text), parseReference(text)]),

  outlines: pasted =>
    pasted.map(({ text, scope }) => {
      const { points, skipped } = parseOutline(text, scope);
      return [formatOutline(points, scope, 'ko'), skipped];
    }),

  comparison([first, second]) {
    const [a, b] = [toVerses(first, 40), toVerses(second, 42)];
    const [ofA, ofB] = [a, b].map(side =>
      side.map(({ key, text }) => ({ key, pairs: syllablePairs(text) })),
    );
    const rarity = () => 5;
    const matches = alignVerses(ofA, ofB, { rarity, crossReferences: [] });
    return [matches, differencesFrom(a, b), sharedWords({ a, b }, rarity)];
  },

  search: ({ queries, thesaurus, text }) =>
    queries.map(query => {
      const words = queryWords(query);
      return [
        createMarker(words.map(word => termOf(word, 'word'))).mark(text),
        expandQuery(words, createThesaurus(thesaurus)),
        indexTokens(query),
        earlierQueries(query),
      ];
    }),

  richText: pages => pages.map(cleanHtml).map(html => [html, htmlToText(html)]),

  names: names => names.map(name => [countCharacters(name), safeFileName(name)]),

  conflicts: batch =>
    parseBatch(batch).flatMap(loser => conflictCopy(loser, { ...loser, deleted: true }) ?? []),

  batches(batch) {
    const file = toCloudFile(parseBatch(batch).map(encodeVersion));
    const checksum = file.name.split('-').pop();
    return [checksum, file.text, parseCloudFile(file)];
  },

  hwp: files =>
    Promise.all(
      files.map(bytes =>
        readHwp(Uint8Array.from(bytes), () => undefined).catch(
          error => error.problem ?? `${error}`,
        ),
      ),
    ),
};
