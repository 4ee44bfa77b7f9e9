import { foldCharacter, markOldEnding, SPACE } from './letters';

/** Suffixes that let the index alone apply the spacing rule. */
export const STARTS_WORD = 's';
export const CROSSES_SPACE = 'x';
/** Completes the pair of a text's last letter. */
const END = '¶';

/**
 * A text as overlapping letter pairs: `놋 활을` gives `놋활sx 활을s 을¶`. Stored indexes hold these,
 * so a change here needs a migration that rebuilds them.
 *
 * @param continues The text is a later piece of a document, so it may begin inside a word.
 */
export function indexTokens(text: string, continues = false): string {
  const tokens: string[] = [];
  let previous = '';
  let previousStart = '';
  let afterSpace = !continues;
  for (const character of text.normalize('NFC')) {
    const folded = foldCharacter(character);
    if (folded === SPACE) afterSpace = true;
    else if (folded) {
      const letter = afterSpace ? folded : markOldEnding(folded, previous);
      if (previous)
        tokens.push(previous + letter + previousStart + (afterSpace ? CROSSES_SPACE : ''));
      previous = letter;
      previousStart = afterSpace ? STARTS_WORD : '';
      afterSpace = false;
    }
  }
  if (previous) tokens.push(previous + END + previousStart);
  return tokens.join(' ');
}
