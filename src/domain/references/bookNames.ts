import { getChoseong } from 'es-hangul';
import { BOOKS, type Book } from '../bible/books';

/** Other names that people write, common misspellings among them, folded and by book code. */
const ALIASES: Record<string, string> = {
  EXO: '출애굽 ex',
  DEU: 'dt',
  JDG: 'judg',
  '1SA': '사무엘서상 사무엘기상',
  '2SA': '사무엘서하 사무엘기하',
  '1KI': '열왕상 1kgs',
  '2KI': '열왕하 2kgs',
  '1CH': '역대기상 역대지상',
  '2CH': '역대기하 역대지하',
  NEH: '느헤미아',
  PSA: 'ps psalm',
  SNG: 'song songofsongs',
  JER: '예레미아',
  LAM: '애가 예레미아애가',
  MAT: 'mt',
  MRK: 'mk',
  LUK: 'lk',
  JHN: 'jn',
  ACT: '행전',
  COL: '골로세서',
  '1TH': '데살로니카전서',
  '2TH': '데살로니카후서',
  '1JN': '요한1서 요1서 요한ⅰ서 요한i서',
  '2JN': '요한2서 요2서 요한ⅱ서 요한ii서',
  '3JN': '요한3서 요3서 요한ⅲ서 요한iii서',
  PHM: 'phlm',
  JUD: 'jude',
  REV: '계시록 묵시록 요한묵시록',
};

/** Book names are compared without case, spaces or full stops. */
export const foldName = (name: string): string => name.toLowerCase().replace(/[\s.]/g, '');

function namesOf({ code, name, koShort }: Book): string[] {
  const english = foldName(name.en);
  const stem = name.ko.replace(/(?<=..)(복음|서)$/, '');
  const korean = [name.ko, koShort, `${name.ko}서`, `${name.ko}기`, stem];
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
