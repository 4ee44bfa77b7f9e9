import { foldText, markOldEndings, SPACE } from './letters';

/** Suffixes that let the index alone apply the spacing rule. */
export const STARTS_WORD = 's';
const CROSSES_SPACE = 'x';
/** Completes the pair of a text's last letter. */
const END = '¶';

/** A call can take only so many arguments. */
const UNITS_PER_CALL = 8192;

function textOf(units: Uint16Array): string {
  let text = '';
  for (let from = 0; from < units.length; from += UNITS_PER_CALL) {
    text += Reflect.apply(String.fromCharCode, null, units.subarray(from, from + UNITS_PER_CALL));
  }
  return text;
}

/**
 * A text as overlapping letter pairs: `놋 활을` gives `놋활sx 활을s 을¶`. Stored indexes hold these,
 * so a change here needs a migration that rebuilds them.
 *
 * @param continues The text is a later piece of a document, so it may begin inside a word.
 */
export function indexTokens(text: string, continues = false): string {
  const letters = markOldEndings(foldText(text)).trimEnd() + END;
  // Phones have no JIT, so the loop makes no strings and keeps to local numbers.
  const space = SPACE.charCodeAt(0);
  const startsWord = STARTS_WORD.charCodeAt(0);
  const crossesSpace = CROSSES_SPACE.charCodeAt(0);
  const { length } = letters;
  const units = new Uint16Array(length * 5);
  let size = 0;
  let previous = 0;
  let previousLowHalf = 0;
  let previousStarts = false;
  let afterSpace = !continues;
  for (let index = 0; index < length; index++) {
    const letter = letters.charCodeAt(index);
    if (letter === space) {
      afterSpace = true;
      continue;
    }
    const lowHalf = letter >= 0xd800 && letter <= 0xdbff ? letters.charCodeAt(++index) : 0;
    if (previous) {
      units[size++] = previous;
      if (previousLowHalf) units[size++] = previousLowHalf;
      units[size++] = letter;
      if (lowHalf) units[size++] = lowHalf;
      if (previousStarts) units[size++] = startsWord;
      if (afterSpace) units[size++] = crossesSpace;
      units[size++] = space;
    }
    previous = letter;
    previousLowHalf = lowHalf;
    previousStarts = afterSpace;
    afterSpace = false;
  }
  return textOf(units.subarray(0, Math.max(size - 1, 0)));
}
