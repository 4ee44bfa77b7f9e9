import { expect, test } from '@jest/globals';
import { expandQuery } from './meaning';
import { queryWords } from './query';
import { createThesaurus } from './thesaurus';

const thesaurus = createThesaurus(
  Object.entries({
    걱정: '염려',
    외롭다: '고독',
    슬프다: '애통',
    지치다: '곤비',
    힘들다: '환난',
    게으르다: '나태',
    낫다: '치료',
    돕다: '구제',
    화: '분노',
    돈: '재물',
    무섭다: '두려움',
    싸움: '다툼',
    금전: '돈이',
    '하나님의 뜻': '경륜',
  }).map(([term, related]) => ({ term, related, weight: 0.9 })),
);
const spellings = query =>
  expandQuery(queryWords(query), thesaurus).flatMap(({ term }) => term.spellings);

test.each([
  ['걱정될 때', '염려'],
  ['외로워요', '고독'],
  ['외로운 밤', '고독'],
  ['너무 슬펐어요', '애통'],
  ['지쳤을 때', '곤비'],
  ['힘든 하루', '환난'],
  ['게을러서', '나태'],
  ['나았다', '치료'],
  ['도와주세요', '구제'],
  ['화가 나요', '분노'],
  ['돈걱정', '재물'],
  ['돈걱정', '염려'],
  ['하나님의 뜻을 알고 싶어요', '경륜'],
  ['염려', '걱정'],
  ['요즘너무힘들어요', '환난'],
  ['걱정과게으름', '나태'],
  ['외롭고힘들어요', '환난'],
  ['걱정은왜힘들까', '환난'],
  ['화가날때', '분노'],
  ['돈이 없어요', '재물'],
  ['돈이없어요', '재물'],
  ['무서워여ㅠㅠ', '두려움'],
  ['싸웠어요', '다툼'],
  ['흔들릴 때', '흔들리'],
  ['떨려요', '떨리'],
  ['잃었을 때', '잃은'],
  ['낫기를', '낫게'],
])('%s leads to %s', (query, related) => {
  expect(spellings(query)).toContain(related);
});

test('a headword of one syllable does not claim every word that begins with it', () => {
  expect(spellings('돈독')).not.toContain('재물');
  expect(spellings('화평')).not.toContain('분노');
});

test('words that only frame the request are searched when there is nothing else', () => {
  expect(spellings('걱정될 때 말씀')).not.toContain('말씀');
  expect(spellings('말씀')).toContain('말씀');
  expect(spellings('너무')).toContain('너무');
});

test('neither ㅠㅠ nor 게 is a topic', () => {
  const ideas = query =>
    expandQuery(queryWords(query), thesaurus).filter(({ term }) => term.fit !== 'phrase');
  expect(ideas('ㅠㅠ 슬픈 게')).toEqual(ideas('슬픈'));
});
