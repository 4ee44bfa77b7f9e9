import minBy from 'lodash/minBy';
import sum from 'lodash/sum';

export type Script = 'korean' | 'chinese';

/** What a recogniser read and where, in any unit, measured from the picture's top left corner. */
export interface Word {
  text: string;
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The Chinese model sees Hanja in Hangul too, so Korean words with any of these always stand. */
const TRUSTED = /[\p{Script=Hangul}\p{Script=Han}\d]/u;
const HANJA_RUN = /\(?\p{Script=Han}+\)?/gu;
const HANJA_GLOSS = /\(\p{Script=Han}+\)/gu;
const UNREAD_GLOSS = /\([^()\p{Script=Hangul}\p{Script=Han}\d]*\)/u;
/** A space is at most half a character wide, so nothing can be read into the one in 롬 8:28. */
const MOST_COVERED = 1 / 3;

const right = (word: Word) => word.left + word.width;
const bottom = (word: Word) => word.top + word.height;
const sharedWidth = (a: Word, b: Word) => Math.min(right(a), right(b)) - Math.max(a.left, b.left);
const onOneLine = (a: Word, b: Word) =>
  Math.min(bottom(a), bottom(b)) - Math.max(a.top, b.top) > Math.min(a.height, b.height) / 2;

function coveredShare(word: Word, others: Word[]): number {
  const beside = others.filter(other => onOneLine(word, other));
  return sum(beside.map(other => Math.max(0, sharedWidth(word, other)))) / word.width;
}

/** Recognisers place only whole words, so ASCII is taken to be half as wide as the rest. */
function part(word: Word, start: number, text: string): Word {
  const units = (some: string) => sum([...some].map(character => (character <= '~' ? 1 : 2)));
  const unit = word.width / units(word.text);
  const left = word.left + units(word.text.slice(0, start)) * unit;
  return { ...word, text, left, width: units(text) * unit };
}

const partsMatching = (word: Word, pattern: RegExp, text = word.text) =>
  [...text.matchAll(pattern)].map(match => part(word, match.index, match[0]));

/** In 은혜(恩惠) the Korean model's word spans the Hanja, but has nothing legible in its brackets. */
function fillGlosses(word: Word, glosses: Word[]): Word {
  let { text } = word;
  for (const gloss of glosses) {
    if (coveredShare(gloss, [word]) > 1 / 2) text = text.replace(UNREAD_GLOSS, gloss.text);
  }
  return { ...word, text };
}

function uncoveredRuns(word: Word, trusted: Word[]): Word[] {
  const near = trusted.filter(other => onOneLine(word, other));
  const blanked = partsMatching(word, /./gsu).map(character =>
    coveredShare(character, near) > MOST_COVERED
      ? ' '.repeat(character.text.length)
      : character.text,
  );
  return partsMatching(word, HANJA_RUN, blanked.join(''));
}

/** Beside the nearest word of its height, which keeps columns apart, or else on a line of its own. */
function insert(run: Word, lines: Word[][]): void {
  const level = lines.flat().filter(word => onOneLine(run, word));
  const nearest = minBy(level, word => -sharedWidth(run, word));
  const line = nearest && lines.find(words => words.includes(nearest));
  if (line) {
    const next = line.findIndex(word => word.left > run.left);
    line.splice(next < 0 ? line.length : next, 0, run);
  } else {
    const below = lines.findIndex(words => words.some(word => word.top > run.top));
    lines.splice(below < 0 ? lines.length : below, 0, [run]);
  }
}

/**
 * The Korean model's lines, with the Chinese model's Hanja wherever the first read nothing or only
 * stray marks. Hangul and digits are never replaced, so verse references stay as they were read.
 */
export function mergeHanja(korean: Word[][], chinese: Word[][]): string {
  const chineseWords = chinese
    .flat()
    .filter(word => word.width > 0)
    .map(word => ({ ...word, text: word.text.replace(/\uff08/g, '(').replace(/\uff09/g, ')') }));
  const glosses = chineseWords.flatMap(word => partsMatching(word, HANJA_GLOSS));
  const glossed = korean.map(line => line.map(word => fillGlosses(word, glosses)));
  const trusted = glossed.flat().filter(word => TRUSTED.test(word.text));
  const runs = chineseWords.flatMap(word => uncoveredRuns(word, trusted));
  const isMisread = (word: Word) => !TRUSTED.test(word.text) && coveredShare(word, runs) > 1 / 2;
  const lines = glossed.map(line => line.filter(word => !isMisread(word)));
  for (const run of runs) insert(run, lines);
  return lines
    .filter(line => line.length > 0)
    .map(line => line.map(word => word.text).join(' '))
    .join('\n');
}
