import uniqBy from 'lodash/uniqBy';
import { isFraming, onlyNarrows } from './framing';
import {
  asInCompound,
  ENDING_STARTS,
  guessStem,
  guessVerbStem,
  joinsWords,
  nounOfVerb,
  PARTICLE_STARTS,
  verbForms,
} from './inflection';
import { isSyllable } from './letters';
import { phraseOf, termOf, type Term } from './query';
import { joinLetters, type Entry, type Thesaurus } from './thesaurus';
import { withoutLooseJamo } from './typing';

export interface WeightedTerm {
  term: Term;
  weight: number;
  /** Terms with one number express one idea of the query. */
  idea: number;
}

const LONGEST_HEADWORD = 4;
const MOST_IDEAS = 8;
/** The typed word inside another word is often something else: 화 in 평화. */
const INSIDE_WEIGHT = 0.25;
/** What a word counts for when the thesaurus knows another word of the query, but not this one. */
const UNKNOWN_WEIGHT = 0.7;

/** What a word counts for that only narrows another: 이웃 in 이웃 사랑, 마음이 in 마음이 아파요. */
const PART_WEIGHT = 0.3;

type Choice = Omit<WeightedTerm, 'idea'>;

/** One syllable begins too many words, so it must be followed by a particle or an ending. */
function atWordStart(letters: string, followers = PARTICLE_STARTS): Term {
  if (letters.length > 1) return termOf(letters, 'start');
  if (!isSyllable(letters)) return termOf(letters, 'word');
  return { spellings: followers.map(follower => letters + follower), fit: 'start' };
}

function typedChoices(word: string, start: Term, weight = 1): Choice[] {
  if (word.length === 1) return [{ term: start, weight }];
  // Where `start` is the word itself, only its other places are left to look up.
  const fit = start.fit === 'start' && start.spellings[0] === word ? 'inside' : 'word';
  return [
    { term: start, weight },
    { term: termOf(word, fit), weight: weight * INSIDE_WEIGHT },
  ];
}

const relatedChoices = (entries: readonly Entry[]): Choice[] =>
  entries
    .flatMap(entry => entry.related)
    .map(row => ({ term: atWordStart(joinLetters(row.related)), weight: row.weight }));

const partChoices = (word: string): Choice[] => [
  { term: atWordStart(guessStem(word)), weight: PART_WEIGHT },
];

/** For a word that is no form of a headword. A verb may still make one: 싸웠어요 gives 싸움. */
function guessedChoices([word = '', next]: readonly string[], thesaurus: Thesaurus): Choice[] {
  const noun = guessStem(word);
  const stem = noun === word || word.endsWith('을') ? guessVerbStem(word, next) : undefined;
  if (!stem) return typedChoices(word, atWordStart(noun), UNKNOWN_WEIGHT);
  const forms = stem.length > 1 ? verbForms(stem).filter(form => form.length > 1) : [stem];
  const spellings = forms.flatMap(form => atWordStart(form, ENDING_STARTS).spellings);
  const made = thesaurus.lookUp(nounOfVerb(stem));
  return [
    ...typedChoices(word, { spellings, fit: 'start' }, UNKNOWN_WEIGHT),
    ...relatedChoices(stem.length > 1 && made?.form === nounOfVerb(stem) ? made.entries : []),
  ];
}

/** The longest framing word that is looked for in text without spaces. */
const LONGEST_FRAME = 3;

/** Text typed without spaces, from its first headword on, if only framing words precede that. */
function fromHeadword(letters: string, thesaurus: Thesaurus): string | undefined {
  const reached = new Set([0]);
  for (const start of reached) {
    const rest = letters.slice(start);
    if ((thesaurus.lookUp(rest)?.form.length ?? 0) > 1) return rest;
    // Other framing words of one syllable, such as 나 and 안, begin too many names.
    for (
      let length = /^[왜못더좀잘]/.test(rest) ? 1 : 2;
      length <= Math.min(LONGEST_FRAME, rest.length);
      length++
    ) {
      if (isFraming(rest.slice(0, length), true)) reached.add(start + length);
    }
  }
  return undefined;
}

/** The next topic in what follows a headword within one typed word: 자녀교육, 사랑과용서. */
function topicAfter(tail: string, isVerb: boolean, thesaurus: Thesaurus): string[] {
  for (let length = isVerb ? 1 : 0; length <= LONGEST_FRAME; length++) {
    const topic = joinsWords(tail.slice(0, length)) && fromHeadword(tail.slice(length), thesaurus);
    if (topic) return [topic];
  }
  return [];
}

/** The headword that spans all these words, as they are typed or without their particles. */
function headwordOf(run: readonly string[], thesaurus: Thesaurus) {
  const [front, last] = [run.slice(0, -1), run[run.length - 1] ?? ''];
  for (const head of [front.join(''), front.map(asInCompound).join('')]) {
    const found = thesaurus.lookUp(head + last);
    if (found && found.form.length > head.length) return { ...found, letters: head + last };
  }
  return undefined;
}

/** The longest run of words at the front that is a form of one headword. */
function leadingIdea(words: readonly string[], thesaurus: Thesaurus) {
  for (let count = Math.min(words.length, LONGEST_HEADWORD); count > 0; count--) {
    const run = words.slice(0, count);
    const found = headwordOf(run, thesaurus);
    if (!found) continue;
    const { form, entries, letters } = found;
    const isVerb = entries.every(entry => entry.isVerb);
    const start = atWordStart(form, isVerb ? ENDING_STARTS : PARTICLE_STARTS);
    return {
      run,
      choices: [...typedChoices(letters, start), ...relatedChoices(entries)],
      rest: count === 1 ? topicAfter(letters.slice(form.length), isVerb, thesaurus) : [],
    };
  }
  return undefined;
}

function findIdeas(words: readonly string[], thesaurus: Thesaurus): Choice[][] {
  const frames = (word: string): boolean => isFraming(word, word === words[0]);
  const hasTopic = !words.every(frames);
  const mainAt = words.findIndex(word => !frames(word) && !onlyNarrows(word, false));
  const narrows = (word: string): boolean =>
    mainAt >= 0 && onlyNarrows(word, words.indexOf(word) > mainAt);
  const ideas: Choice[][] = [];
  for (let left = [...words]; left.length > 0 && ideas.length < MOST_IDEAS;) {
    const [word = ''] = left;
    const known = leadingIdea(left, thesaurus);
    const later = known ? undefined : fromHeadword(word, thesaurus);
    const run = known?.run ?? [word];
    if (known && run.length > 1) ideas.push(known.choices, ...run.map(partChoices));
    else if (later) ideas.push([{ term: termOf(word, 'word'), weight: 1 }]);
    else if (narrows(word)) ideas.push(partChoices(word));
    else if (!hasTopic || !frames(word))
      ideas.push(known?.choices ?? guessedChoices(left, thesaurus));
    left = [...(known?.rest ?? (later ? [later] : [])), ...left.slice(run.length)];
  }
  return ideas;
}

/** The query's own words and their relatives in the thesaurus. */
export function expandQuery(typed: readonly string[], thesaurus: Thesaurus): WeightedTerm[] {
  // ㅠㅠ and ㅋㅋ name no topic.
  const spelled = typed.map(withoutLooseJamo).filter(Boolean);
  const words = spelled.length > 0 ? spelled : typed;
  const phrase = phraseOf(words);
  const ideas = findIdeas(words, thesaurus);
  const [first = ''] = words;
  if (phrase) ideas.push([{ term: phrase, weight: 1 }]);
  // One syllable is inside most texts, so it is looked for there only when it is the whole query.
  else if (first.length === 1)
    ideas[0]?.push({ term: termOf(first, 'word'), weight: INSIDE_WEIGHT });
  const terms = ideas
    .flatMap((choices, idea) => choices.map(choice => ({ ...choice, idea })))
    .sort((a, b) => b.weight - a.weight);
  return uniqBy(terms, ({ term }) => term.fit + term.spellings[0]);
}
