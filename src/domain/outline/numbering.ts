import type { Language } from '../language';

const ROMAN_VALUES = Object.entries({
  M: 1000,
  CM: 900,
  D: 500,
  CD: 400,
  C: 100,
  XC: 90,
  L: 50,
  XL: 40,
  X: 10,
  IX: 9,
  V: 5,
  IV: 4,
  I: 1,
});

function roman(ordinal: number): string {
  let [rest, numeral] = [ordinal, ''];
  for (const [letters, value] of ROMAN_VALUES) {
    numeral += letters.repeat(Math.floor(rest / value));
    rest %= value;
  }
  return numeral;
}

/** Counts as spreadsheet columns do: A … Z, AA, AB. */
function lettered(alphabet: string, ordinal: number): string {
  if (ordinal === 0) return '';
  const before = lettered(alphabet, Math.floor((ordinal - 1) / alphabet.length));
  return before + alphabet.charAt((ordinal - 1) % alphabet.length);
}

/** Korean documents go on from 하 to 거, and from 허 to 고. */
const HANGUL =
  '가나다라마바사아자차카타파하거너더러머버서어저처커터퍼허고노도로모보소오조초코토포호';
const LATIN = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ROMAN_SIGNS = 'ⅠⅡⅢⅣⅤⅥⅦⅧⅨⅩⅪⅫ';

/** The label of the nth point (from 1) of a level. None of them looks like a verse number. */
export function levelLabel(level: number, ordinal: number, language: Language): string {
  const korean = language === 'ko';
  if (level === 0) return `${(korean && ROMAN_SIGNS[ordinal - 1]) || roman(ordinal)}.`;
  if (level % 2 === 0) return level === 2 ? `(${ordinal})` : `${ordinal})`;
  const letter = lettered(korean ? HANGUL : LATIN, ordinal);
  if (level === 1) return `${letter}.`;
  return level === 3 ? `(${letter.toLowerCase()})` : `${letter.toLowerCase()})`;
}

/** One label for each item, with its punctuation: `Ⅰ.`, `가.`, `(1)`. */
export function outlineLabels(items: readonly { level?: number }[], language: Language): string[] {
  const counts: number[] = [];
  return items.map(({ level = 0 }) => {
    const ordinal = (counts[level] ?? 0) + 1;
    counts.length = level;
    counts.push(ordinal);
    return levelLabel(level, ordinal, language);
  });
}
