import { chapterOf, verseKey, verseOf } from '../src/domain/bible/verseKey';

export const ROMANS = 45;
export const romans8 = verse => verseKey(ROMANS, 8, verse);

/** Points of Romans from lines such as `A 1-17` and ` a 9:3-9:5`; the chapter is 8 unless given. */
export function points(...lines) {
  const key = text => {
    const [verse, chapter = 8] = text.split(':').map(Number).reverse();
    return verseKey(ROMANS, chapter, verse);
  };
  return lines.map((line, id) => {
    const [, indent, heading, start, end] = /^( *)(.+) (\S+)-(\S+)$/.exec(line);
    return {
      id,
      heading: heading === '_' ? '' : heading,
      start: key(start),
      end: key(end),
      level: indent.length,
    };
  });
}

/** The reverse of `points`. */
export function lines(outline) {
  const number = key => (chapterOf(key) === 8 ? verseOf(key) : `${chapterOf(key)}:${verseOf(key)}`);
  return outline.map(
    p => `${' '.repeat(p.level)}${p.heading || '_'} ${number(p.start)}-${number(p.end)}`,
  );
}
