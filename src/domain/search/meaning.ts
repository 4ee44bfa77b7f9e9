import uniqBy from 'lodash/uniqBy';
import { guessStem, PARTICLE_STARTS } from './inflection';
import { isSyllable } from './letters';
import { phraseOf, termOf, type Term } from './query';
import { joinLetters, type Thesaurus } from './thesaurus';

export interface WeightedTerm {
  term: Term;
  weight: number;
  /** Terms with one number express one idea of the query. */
  idea: number;
}

/** Words that frame a request (…때 읽을 말씀) and say nothing of its topic. */
const FRAMING = new RegExp(
  `^(?:${[
    '때(?:문)?(?:에|는|에는|마다)?',
    '(?:나|내|저|제|우리)(?:가|는|를|의|도|에게)?',
    '(?:것|거|수)[이가은는을를]?|(?:몸|마음|생각)[이은도]|들었[을어다].*|알고',
    '(?:관|대|위)(?:한|해|해서|하여)|관련(?:된)?',
    '너무|정말|진짜|많이|자꾸|계속|요즘|오늘|지금|좀|잘|더|안|못|왜|어떻게|어떤|무엇|뭐|그냥',
    '[싶있없않같][다어은는을고지습아].*',
    '[하되주읽보드받나들오][는을고지기면어]요?|[할될줄볼날들한된해돼]|[해돼나와]요|[하되]나요',
    '해야|할까요?|합니다|됩니다|납니다|좋은|필요[한할해].*|알려.*|찾아.*|주세요|느껴.*|느낄|앞두고|앞둔',
  ].join('|')})$`,
);

/** These name what is asked for, unless the query begins with them (말씀 묵상). */
const REQUESTED = /^(?:성경|말씀|구절|성구|성경구절|본문|설교|방법|법|사람)들?[이가은는을를에]?$/;

const LONGEST_HEADWORD = 4;
const MOST_IDEAS = 8;
/** The typed word inside another word is often something else: 화 in 평화. */
const INSIDE_WEIGHT = 0.25;
/** What a word counts for when the thesaurus knows another word of the query, but not this one. */
const UNKNOWN_WEIGHT = 0.7;

/** What each word of a headword such as 이웃 사랑 counts for alone. */
const PART_WEIGHT = 0.3;

type Choice = Omit<WeightedTerm, 'idea'>;

/** One syllable begins too many words, so it must be followed by a particle. */
function atWordStart(letters: string): Term {
  if (letters.length > 1) return termOf(letters, 'start');
  if (!isSyllable(letters)) return termOf(letters, 'word');
  return { spellings: PARTICLE_STARTS.map(particle => letters + particle), fit: 'start' };
}

const typedChoices = (word: string, stem: string, weight = 1): Choice[] => [
  { term: atWordStart(stem), weight },
  { term: termOf(word, 'word'), weight: weight * INSIDE_WEIGHT },
];

/** The longest run of words at the front that is a form of one headword. */
function leadingIdea(words: readonly string[], thesaurus: Thesaurus) {
  for (let count = Math.min(words.length, LONGEST_HEADWORD); count > 0; count--) {
    const run = words.slice(0, count);
    const letters = run.join('');
    const found = thesaurus.lookUp(letters);
    const reachesLastWord = found && found.form.length > run.slice(0, -1).join('').length;
    if (!reachesLastWord) continue;
    const related = found.entries.flatMap(entry => entry.related);
    const choices = [
      ...typedChoices(letters, found.form),
      ...related.map(row => ({ term: atWordStart(joinLetters(row.related)), weight: row.weight })),
    ];
    // 자녀교육 typed as one word: what follows the headword may be another.
    const tail = count === 1 ? letters.slice(found.form.length) : '';
    const rest = (thesaurus.lookUp(tail)?.form.length ?? 0) > 1 && !found.entries[0]?.isVerb;
    return { run, choices, rest: rest ? [tail] : [] };
  }
  return undefined;
}

function findIdeas(words: readonly string[], thesaurus: Thesaurus): Choice[][] {
  const frames = (word: string): boolean =>
    FRAMING.test(word) || (word !== words[0] && REQUESTED.test(word));
  const hasTopic = !words.every(frames);
  const ideas: Choice[][] = [];
  for (let left = [...words]; left.length > 0 && ideas.length < MOST_IDEAS;) {
    const [word = ''] = left;
    const known = leadingIdea(left, thesaurus);
    const count = known?.run.length ?? 1;
    if (count > 1 || !hasTopic || !frames(word)) {
      ideas.push(known?.choices ?? typedChoices(word, guessStem(word), UNKNOWN_WEIGHT));
    }
    if (known && count > 1)
      ideas.push(...known.run.map(part => typedChoices(part, guessStem(part), PART_WEIGHT)));
    left = [...(known?.rest ?? []), ...left.slice(count)];
  }
  return ideas;
}

/** The query's own words and their relatives in the thesaurus. */
export function expandQuery(words: readonly string[], thesaurus: Thesaurus): WeightedTerm[] {
  const phrase = phraseOf(words);
  const ideas = [
    ...findIdeas(words, thesaurus),
    ...(phrase ? [[{ term: phrase, weight: 1 }]] : []),
  ];
  const terms = ideas
    .flatMap((choices, idea) => choices.map(choice => ({ ...choice, idea })))
    .sort((a, b) => b.weight - a.weight);
  return uniqBy(terms, ({ term }) => term.fit + term.spellings[0]);
}
