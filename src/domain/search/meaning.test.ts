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
    하나님: '여호와',
    위로: '안위',
    위안: '위로가',
    억울하다: '원통',
    괴로움: '고초',
    '영적 전쟁': '전신갑주',
    기도응답: '들으시',
    성욕: '음란 정욕',
  }).flatMap(([term, words]) => words.split(' ').map(related => ({ term, related, weight: 0.9 }))),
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
  ['위로가 되는 말씀', '안위'],
  ['억울', '원통'],
  ['괴로운 날', '고초'],
  ['하나님 뜻', '경륜'],
  ['영적인 전쟁', '전신갑주'],
  ['기도의 응답', '들으시'],
  ['음란', '정욕'],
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

test.each([
  ['하나님의 위로', '여호와', '하나님'],
  ['위로하기 힘들어요', '환난', '힘들 때 위로'],
])('%s does not stray to %s, as %s does', (narrowed, related, topical) => {
  expect(spellings(narrowed)).toContain('안위');
  expect(spellings(narrowed)).not.toContain(related);
  expect(spellings(topical)).toContain(related);
});

test('ㅠㅠ, 게, question words and helping verbs are no topics', () => {
  const ideas = query =>
    expandQuery(queryWords(query), thesaurus).filter(({ term }) => term.fit !== 'phrase');
  expect(ideas('ㅠㅠ 슬픈 게')).toEqual(ideas('슬픈'));
  expect(ideas('위로란 무엇인가')).toEqual(ideas('위로란'));
  expect(ideas('걱정을 했어요')).toEqual(ideas('걱정을'));
});
