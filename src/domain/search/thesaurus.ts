import groupBy from 'lodash/groupBy';
import { followsNoun, followsVerb, verbForms } from './inflection';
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
const CLOSE = 0.8;

export const joinLetters = (text: string): string => foldWords(text).join('');

export function createThesaurus(rows: readonly ThesaurusRow[]): Thesaurus {
  const byForm = new Map<string, Entry[]>();
  const add = (form: string, entry: Entry): void =>
    void byForm.set(form, [...(byForm.get(form) ?? []), entry]);

  for (const [headword, related] of Object.entries(groupBy(rows, 'term'))) {
    const term = joinLetters(headword);
    const isVerb = term.length > 1 && term.endsWith('다');
    add(term, { term, isVerb: false, related });
    if (isVerb)
      for (const form of verbForms(term.slice(0, -1))) add(form, { term, isVerb, related });
  }
  const isNounWithParticle = (word: string): boolean =>
    /^.[이가은는을를의]$/.test(word) && !!byForm.get(word.charAt(0))?.some(entry => !entry.isVerb);
  const closeRows = rows.filter(row => row.weight >= CLOSE);
  for (const [term, leading] of Object.entries(groupBy(closeRows, 'related'))) {
    if (term.length < 2 || term.includes(' ') || byForm.has(term)) continue;
    // 돈이 is listed so as to find 돈, and must not hide that headword.
    if (isNounWithParticle(term)) continue;
    const related = leading.map(row => ({ term, related: row.term, weight: BACKWARD_WEIGHT }));
    add(term, { term, isVerb: false, related: related.filter(row => !row.related.endsWith('다')) });
  }

  return {
    lookUp(letters) {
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
    },
  };
}
