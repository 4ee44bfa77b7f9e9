/** The words with which a sermon or a handout frames its points. */
import { plainSigns } from '../../references/grammar';
import { isNumbered, type OutlineLine } from './readLine';

/** A line that is one of the words, or has one as its label: `[서 론]`, `적용 2: 기도하자`. */
function labelledBy(words: string): (line: OutlineLine) => boolean {
  const label = new RegExp(
    String.raw`^[[(<〈【*_]*(?:(?:${words})(?:및|과|와|and)?)+\d?(?:$|[-:.(/)\]>〉】*_])`,
    'i',
  );
  return line => label.test(plainSigns(line.heading).replace(/\s/g, ''));
}

const namesFact = labelledBy(
  '(?:설교)?제목|(?:성경|설교|오늘의?)?본문(?:말씀)?|성경봉독|요절|(?:핵심|중심|암송|참고)구절|날짜|일시|설교자|' +
    'title|text|passage|keyverse|date|preacher',
);

/** A fact about the sermon, such as its text. Its verses are not a section's. */
export const isFact = (line: OutlineLine): boolean => !isNumbered(line) && namesFact(line);

/** These can head a section too: a letter has its 서론, and Matthew 6 a section on 기도. */
export const soundsLikeFraming = labelledBy(
  '서론|본론|결론|도입|전개|서언|결어|결단|머리말|맺음말|맺는말|마무리|(?:들어|나)가(?:는말|는글|며|기)|여는말|' +
    '주제|목적|요약|정리|배경|개요|적용|예화|나눔|질문|기도|찬송|찬양|성경|말씀|' +
    'intro(?:duction)?|body|conclusion|theme|bigidea|summary|outline|application|illustration|prayer|scripture',
);
