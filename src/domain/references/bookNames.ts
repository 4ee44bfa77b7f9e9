import { getChoseong } from 'es-hangul';
import { BOOKS, type Book } from '../bible/books';

/** Other names that people write, by book code. */
const ALIASES: Record<string, string> = {
  EXO: '출애굽 ex',
  DEU: 'dt',
  JDG: 'judg',
  '1KI': '열왕상 1kgs',
  '2KI': '열왕하 2kgs',
  '1CH': '역대기상',
  '2CH': '역대기하',
  PSA: 'ps psalm',
  SNG: 'song songofsongs',
  LAM: '애가',
  MAT: 'mt',
  MRK: 'mk',
  LUK: 'lk',
  JHN: 'jn',
  '1JN': '요한1서 요1서',
  '2JN': '요한2서 요2서',
  '3JN': '요한3서 요3서',
  PHM: 'phlm',
  JUD: 'jude',
  REV: '계시록',
};

/** Book names are compared without case, spaces or full stops. */
export const foldName = (name: string): string => name.toLowerCase().replace(/[\s.]/g, '');

function namesOf({ code, name, koShort }: Book): string[] {
  const english = foldName(name.en);
  const stem = name.ko.replace(/(?<=..)(복음|서)$/, '');
  const korean = [name.ko, koShort, `${name.ko}서`, stem];
  const abbreviations = [3, 4, 5, 6].map(length => english.slice(0, length));
  const withRomanNumeral = [english, ...abbreviations.slice(1)].map(form =>
    form.replace(/^\d/, digit => 'i'.repeat(Number(digit))),
  );
  const aliases = ALIASES[code]?.split(' ') ?? [];
  return [...korean, english, ...aliases, ...abbreviations, ...withRomanNumeral];
}

/** Where books share an abbreviation, the code's owner has it, else the earlier book. */
const BY_NAME = new Map<string, Book>([
  ...[...BOOKS].reverse().flatMap(book => namesOf(book).map(name => [name, book] as const)),
  ...BOOKS.map(book => [book.code.toLowerCase(), book] as const),
]);

export const bookNamed = (foldedName: string): Book | undefined => BY_NAME.get(foldedName);

/** The books that a name, its beginning or its initials (ㄹㅁㅅ) could mean, the likeliest first. */
export function matchBooks(text: string): Book[] {
  const typed = foldName(text.normalize('NFC'));
  const initials = (book: Book): string => getChoseong(book.name.ko);
  const exact = BOOKS.filter(book => bookNamed(typed) === book || initials(book) === typed);
  const begun = BOOKS.filter(book =>
    [book.name.ko, foldName(book.name.en), initials(book)].some(name => name.startsWith(typed)),
  );
  return [...new Set([...exact, ...begun])];
}

/** The books that a typed name settles on: one when it is clear. */
export function booksMeant(text: string): Book[] {
  const typed = foldName(text);
  const named = bookNamed(typed);
  if (named) return [named];
  const matches = matchBooks(text);
  const byInitials = matches.filter(book => getChoseong(book.name.ko) === typed);
  return byInitials.length > 0 ? byInitials : matches;
}
