/** The longest single word that a query may hold, in letters. */
export const LONGEST_WORD = 100;

/** What `foldCharacter` gives for white space, which ends a word. */
export const SPACE = ' ';

const SEARCHABLE = /[\p{L}\p{N}]/u;
const FULL_WIDTH = /[０-ｚ]/;
const folded = new Map<string, string>();

export const isSyllable = (character: string): boolean => character >= '가' && character <= '힣';

export const characterAt = (text: string, index: number): string =>
  String.fromCodePoint(text.codePointAt(index) ?? 0);

/** One character as search sees it: a lower-case letter or digit, `SPACE`, or '' if ignored. */
export function foldCharacter(character: string): string {
  if (isSyllable(character)) return character;
  let letter = folded.get(character);
  if (letter === undefined) {
    if (/\s/.test(character) && character !== '\ufeff') letter = SPACE;
    else if (!SEARCHABLE.test(character)) letter = '';
    else {
      const narrow = FULL_WIDTH.test(character) ? character.normalize('NFKC') : character;
      letter = [...narrow.toLowerCase().replace('ς', 'σ')][0] ?? '';
    }
    folded.set(character, letter);
  }
  return letter;
}

/** Everything that folding may change. The engine's own scan skips the rest. */
const UNFOLDED = /[^가-힣a-z0-9 ]/gu;

/** A text's folded letters, with one or more `SPACE` between its words. */
export const foldText = (text: string): string =>
  text.normalize('NFC').replace(UNFOLDED, foldCharacter);

const RIEUL = 8;
export const endsInRieul = (letter: string): boolean =>
  isSyllable(letter) && (letter.charCodeAt(0) - 0xac00) % 28 === RIEUL;

/**
 * Endings that the 1961 text doubles after ㄹ (할찌어다, 할찐대, 갈쌔). Each gets a mark of its own
 * there, so that 지 can find it without also finding 찌르다.
 */
export const OLD_ENDINGS = [
  { old: '찌', today: '지', mark: '¡' },
  { old: '찐', today: '진', mark: '¢' },
  { old: '쌔', today: '새', mark: '£' },
] as const;

const marks = new Map<string, string>(OLD_ENDINGS.map(({ old, mark }) => [old, mark]));

/** A folded letter as it is indexed, given the letter before it in its word. */
export function markOldEnding(letter: string, previous: string): string {
  const mark = marks.get(letter);
  return mark !== undefined && endsInRieul(previous) ? mark : letter;
}

const OLD_ENDING = new RegExp(`[${[...marks.keys()].join('')}]`, 'g');

/** A folded text as it is indexed. */
export const markOldEndings = (letters: string): string =>
  letters.replace(OLD_ENDING, (letter, at: number) =>
    markOldEnding(letter, letters.charAt(at - 1)),
  );
