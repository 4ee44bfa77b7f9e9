import groupBy from 'lodash/groupBy';
import { followsNoun, followsVerb, inflectsNoun, verbForms } from './inflection';
import { foldWords } from './query';

export interface ThesaurusRow {
  term: string;
  related: string;
  weight: number;
}

export interface Entry {
  /** The headword, folded and without spaces. */
  term: string;
  isVerb: boolean;
  related: readonly ThesaurusRow[];
}

export interface Thesaurus {
  /** The entries of the longest headword that this word, or run of words, is a form of. */
  lookUp(letters: string): { form: string; entries: Entry[] } | undefined;
}

/** A word listed only as related leads back to its close headwords, at this weight. */
const BACKWARD_WEIGHT = 0.55;
/** Those are today's words, so it also leads on to a few of their other close words. */
const SIBLING_WEIGHT = 0.4;
const MOST_SIBLINGS = 4;
const CLOSE = 0.8;

export const joinLetters = (text: string): string => foldWords(text).join('');

/** What a headword also stands for: 억울하다 for 억울, 어려움 for 어려운, 하나님의 뜻 for 하나님 뜻. */
function derivedForms(headword: string): { forms: string[]; isVerb: boolean } {
  if (/.움$/.test(headword)) {
    const forms = verbForms(`${joinLetters(headword).slice(0, -1)}우`);
    return { forms, isVerb: true };
  }
  const bare = headword.replace(/(?<=\S\S)(?:하다|함)$|(?<=..)의 /, '');
  return { forms: bare === headword ? [] : [joinLetters(bare)], isVerb: false };
}

export function createThesaurus(rows: readonly ThesaurusRow[]): Thesaurus {
  const byHeadword = groupBy(rows, 'term');
  const byForm = new Map<string, Entry[]>();
  const add = (form: string, entry: Entry): void =>
    void byForm.set(form, [...(byForm.get(form) ?? []), entry]);

  const lookUp: Thesaurus['lookUp'] = letters => {
    for (let length = letters.length; length > 0; length--) {
      const [form, tail] = [letters.slice(0, length), letters.slice(length)];
      const entries = (byForm.get(form) ?? []).filter(entry =>
        entry.isVerb
          ? followsVerb(tail)
          : followsNoun(form, tail) || (tail.length > 1 && byForm.has(tail)),
      );
      if (entries.length > 0) return { form, entries };
    }
    return undefined;
  };

  /** 돈이 and 기뻐하라 are listed so as to be found, and must not hide 돈 and 기뻐하다. */
  function inflectsHeadword(word: string): boolean {
    const found = lookUp(word);
    if (!found) return false;
    const tail = word.slice(found.form.length);
    if (found.form.length === 1)
      return /^[이가은는을를의]$/.test(tail) && found.entries.some(entry => !entry.isVerb);
    return inflectsNoun(tail) || found.entries.some(entry => entry.isVerb);
  }

  function backwardRows(term: string, leading: readonly ThesaurusRow[]): ThesaurusRow[] {
    const nouns = leading.filter(row => !row.term.endsWith('다'));
    const siblings = leading
      .flatMap(row => byHeadword[row.term] ?? [])
      .filter(row => row.weight >= CLOSE && row.related !== term)
      .slice(0, MOST_SIBLINGS);
    return [
      ...nouns.map(row => ({ term, related: row.term, weight: BACKWARD_WEIGHT })),
      ...siblings.map(({ related }) => ({ term, related, weight: SIBLING_WEIGHT })),
    ];
  }

  const headwords = Object.entries(byHeadword).map(([headword, related]) => ({
    headword,
    term: joinLetters(headword),
    related,
  }));
  for (const { term, related } of headwords) {
    const isVerb = term.length > 1 && term.endsWith('다');
    add(term, { term, isVerb: false, related });
    if (isVerb)
      for (const form of verbForms(term.slice(0, -1))) add(form, { term, isVerb, related });
  }
  for (const { headword, term, related } of headwords) {
    const { forms, isVerb } = derivedForms(headword);
    for (const form of forms) if (!byForm.has(form)) add(form, { term, isVerb, related });
  }
  const closeRows = rows.filter(row => row.weight >= CLOSE);
  const onlyRelated = Object.entries(groupBy(closeRows, 'related')).filter(
    ([term]) => term.length > 1 && !term.includes(' ') && !inflectsHeadword(term),
  );
  for (const [term, leading] of onlyRelated)
    add(term, { term, isVerb: false, related: backwardRows(term, leading) });

  return { lookUp };
}
