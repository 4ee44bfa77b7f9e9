import { josa } from 'es-hangul';
import { chapterCount, verseCount } from '../../domain/bible/books';
import { bookName, chapterCounter, formatPassage } from '../../domain/bible/citation';
import { chapterPassage } from '../../domain/bible/passage';
import { verseKey } from '../../domain/bible/verseKey';
import type { Language } from '../../domain/language';
import type { ReferenceProblem } from '../../domain/references/grammar';

/** Written as code, since Korean particles depend on the name before them. */
export function describeReferenceProblem(problem: ReferenceProblem, language: Language): string {
  const say = (ko: string, en: string): string => (language === 'ko' ? ko : en);
  const topic = (name: string): string => (language === 'ko' ? josa(name, '은/는') : name);
  switch (problem.code) {
    case 'unreadable':
      return say(
        '읽을 수 없는 표기입니다. 예: 롬 8:28-30',
        'That cannot be read. Example: Rom 8:28-30',
      );
    case 'reversed':
      return say('범위의 끝이 시작보다 앞에 있습니다', 'The range ends before it starts');
    case 'unknownBook':
      return say(`성경에 없는 책입니다: ${problem.name}`, `No book is called ${problem.name}`);
    case 'ambiguousBook': {
      const names = problem.books.map(book => bookName(book, language)).join(', ');
      return say(`어느 책인지 골라 주세요: ${names}`, `Which book? ${names}`);
    }
    case 'noChapter': {
      const [book, last] = [topic(bookName(problem.book, language)), chapterCount(problem.book)];
      const counter = chapterCounter(problem.book);
      return say(`${book} ${last}${counter}까지 있습니다`, `${book} ends at chapter ${last}`);
    }
    case 'noVerse': {
      const passage = chapterPassage(verseKey(problem.book, problem.chapter, 1));
      const chapter = topic(formatPassage(passage, language));
      const last = verseCount(problem.book, problem.chapter);
      return say(`${chapter} ${last}절까지 있습니다`, `${chapter} ends at verse ${last}`);
    }
    case 'outside': {
      const scope = formatPassage(problem.scope, language);
      return say(`${scope} 밖의 범위입니다`, `That range is outside ${scope}`);
    }
  }
}
