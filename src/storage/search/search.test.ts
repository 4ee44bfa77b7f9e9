import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { openTestSearch } from '../../../test/search';
import { splitMaterialText } from '../../domain/search/pieces';
import { QueryTooLongError } from '../../domain/search/query';
import { FIRST_PAGES } from '../../domain/search/results';

const reflection = (id, title, bodyText) => ({
  kind: 'reflection',
  id,
  fields: { title, bodyText, bodyHtml: '', verseIds: [], folderId: null, tagIds: [], createdAt: 1 },
});
const memo = (id, text) => ({
  kind: 'phraseMemo',
  id,
  fields: { verseId: 'PSA.23.1', startChar: 0, endChar: 2, text },
});
const summary = (id, bodyText) => ({
  kind: 'summary',
  id,
  fields: { book: 19, chapter: 23, bodyText, folderId: null, tagIds: [] },
});
const outline = (id, headings) => ({
  kind: 'outline',
  id,
  fields: {
    book: 19,
    chapter: 23,
    items: headings.map((heading, index) => ({
      heading,
      startVerseId: `PSA.23.${index + 1}`,
      endVerseId: `PSA.23.${index + 1}`,
    })),
  },
});
const material = (id, title) => ({
  kind: 'material',
  id,
  fields: {
    title,
    fileType: 'hwp',
    fileName: 'a.hwp',
    sizeBytes: 1,
    extractStatus: 'done',
    extractError: null,
    tagIds: [],
  },
});
const pieces = (materialId, text, pieceLetters) =>
  [...splitMaterialText(text, pieceLetters)].map(piece => ({
    kind: 'materialText',
    id: `${materialId}-${piece.offset}`,
    fields: { materialId, ...piece },
  }));

const hitsOf = async (search, query, meaning = false) =>
  (await search.find({ query, meaning, limits: FIRST_PAGES })).flatMap(group => group.hits);
const idsOf = async (...request) => (await hitsOf(...request)).map(hit => hit.id);
const marks = runs => runs.filter(run => run.marked).map(run => run.text);

test.each([
  ['목자', '여호와는 나의 목자시니', '목자'],
  ['놋활', '내 팔이 놋 활을 당기도다', '놋 활'],
  ['할지어다', '찬양할찌어다', '할찌어다'],
  ['찌어다', '찬양할찌어다', '찌어다'],
  ['셋째', '이는 세째 날이니라', '세째'],
  ['목자'.normalize('NFD'), '선한 목자', '목자'],
  ['GRACE', 'Amazing Ｇrace', 'Ｇrace'],
  ['"3:16*', '요3:16을 보라', '3:16'],
  ['near', 'OR NEAR', 'NEAR'],
  ['목ㅈ', '선한 목자', '목'],
  ['𠀀', '가𠀀나', '𠀀'],
])('%s finds and marks its match in %s', async (query, text, marked) => {
  const { search, library } = await openTestSearch([text]);
  await library.write([summary('s', text.normalize('NFC'))]);
  const hits = await hitsOf(search, query);
  expect(hits.map(hit => [hit.kind, ...marks(hit.snippet)])).toEqual([
    ['verse', marked],
    ['summary', marked],
  ]);
});

test.each([
  ['인자', '죽인 자'],
  ['지르', '칼로 찌르고'],
  ['새', '길을 갈쌔'],
  ['목자 OR 양', '목자'],
  ['"*()', '"*()'],
  ['없음', '(없음)'],
])('%s does not find %s', async (query, text) => {
  const { search } = await openTestSearch([text]);
  expect(await idsOf(search, query)).toEqual([]);
});

test('the exact phrase comes first', async () => {
  const texts = ['목자는 선한 일을 한다', '나는 선한 목자라', '목자가 선한지라'];
  const { search, library } = await openTestSearch(texts);
  await library.write(texts.map((text, index) => memo(`m${index}`, text)));
  const ids = await idsOf(search, '선한 목자');
  expect([ids.length, ids[0], ids[3]]).toEqual([6, 'PSA.119.2', 'm1']);
});

test('a hit leads to its section, or to its place in the material', async () => {
  const { search, library } = await openTestSearch([]);
  const text = `${'푸른 초장. '.repeat(2000)}선한 목자${' 쉴 만한 물가'.repeat(900)}`;
  await library.write([
    outline('o', ['초장', '목자', '잔치']),
    material('d', '강해'),
    ...pieces('d', text),
  ]);
  const start = text.indexOf('목자');
  expect(await hitsOf(search, '목자')).toMatchObject([
    { kind: 'material', match: { start, end: start + 2 } },
    { kind: 'outline', start: 19_023_002 },
  ]);
  expect(await idsOf(search, '물가 강해 초장')).toEqual(['d']);
});

test('a match after a NUL in a material is marked', async () => {
  const { search, library } = await openTestSearch([]);
  await library.write([material('d', '강해'), ...pieces('d', '초장\0 선한 목자')]);
  expect(await hitsOf(search, '목자')).toMatchObject([{ match: { start: 7, end: 9 } }]);
});

test('results follow a change that leaves the words alone', async () => {
  const { search, library } = await openTestSearch([]);
  await library.write([summary('a', '목자'), summary('b', '목자'), ...pieces('d', '목자')]);
  expect(await idsOf(search, '목자')).toEqual(['b', 'a']);
  const [version] = await library.versions([{ kind: 'summary', id: 'a' }]);
  const later = { updatedAt: version.updatedAt + 1000, vector: { ...version.vector, other: 1 } };
  await library.receive([{ ...version, ...later }], { queue: false });
  await library.write([material('d', '강해')]);
  const twice = await Promise.all([idsOf(search, '목자'), idsOf(search, '목자', true)]);
  expect(twice).toEqual(Array(2).fill(['a', 'b', 'd']));
  await library.write([{ kind: 'material', id: 'd', deleted: true }]);
  expect(await idsOf(search, '목자')).toEqual(['a', 'b']);
});

test('the count covers what the page leaves out', async () => {
  const { search, library } = await openTestSearch([]);
  await library.write(Array.from({ length: 60 }, (_, index) => memo(`m${index}`, '목자')));
  const [, group] = await search.find({ query: '목자', meaning: false, limits: FIRST_PAGES });
  expect([group.kind, group.count, group.hits.length]).toEqual(['reflection', 60, 50]);
});

test('Meaning finds related words, at the start of a word, in all five kinds', async () => {
  const text = '아무 것도 염려하지 말고';
  const { search, library } = await openTestSearch([text, '무염려'], [['걱정', '염려', 0.9]]);
  await library.write([
    reflection('r', '기도', text),
    summary('s', text),
    material('d', '강해'),
    ...pieces('d', text),
    outline('o', [text]),
  ]);
  const hits = await hitsOf(search, '걱정될 때', true);
  expect(hits.map(hit => marks(hit.snippet))).toEqual(Array(5).fill(['염려']));
});

test('a query past the limit is refused', async () => {
  const { search } = await openTestSearch([]);
  await expect(idsOf(search, '가'.repeat(101))).rejects.toThrow(QueryTooLongError);
});

/** The rules in docs/search.md, as a scan that shares no code with the index. */
const wordsOf = text =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\s]/gu, '')
    .split(/\s+/)
    .filter(Boolean);
function holds(text, word) {
  const letters = [...word].map((letter, index) => {
    if (!'지찌'.includes(letter)) return letter;
    if (word[index - 1] === '할') return letter === '지' ? '(?:지|(?<=할)찌)' : '[지찌]';
    return index === 0 && word.length > 1 && letter === '지' ? '(?:지|(?<=할)찌)' : letter;
  });
  return new RegExp(`${letters.join('')}|(?<!\\S)${letters.join(' ?')}`).test(
    wordsOf(text).join(' '),
  );
}
const scan = (texts, query) =>
  wordsOf(query).length > 0 && wordsOf(query).every(word => texts.some(text => holds(text, word)));

const characters = (letters, maxLength) =>
  fc.string({ unit: fc.constantFrom(...letters), maxLength, size: 'max' });
const ALPHABET = '인자할지찌sxA1  \n,"*';
const short = characters(ALPHABET, 16);
const slot = fc.integer({ min: 0, max: 1 });
const edit = fc.oneof(
  fc.tuple(slot, short, short).map(([n, title, body]) => ({
    texts: [title, body],
    changes: [reflection(`r${n}`, title, body)],
  })),
  fc.tuple(slot, short).map(([n, text]) => ({ texts: [text], changes: [memo(`p${n}`, text)] })),
  fc.tuple(slot, short).map(([n, text]) => ({ texts: [text], changes: [summary(`s${n}`, text)] })),
  fc.tuple(slot, fc.array(short, { maxLength: 3 })).map(([n, texts]) => ({
    texts,
    changes: [outline(`o${n}`, texts)],
  })),
  fc.tuple(slot, short, characters(ALPHABET, 500)).map(([n, title, text]) => ({
    texts: [title, text],
    changes: [material(`d${n}`, title), ...pieces(`d${n}`, text, 40)],
  })),
);
const query = fc.tuple(characters(ALPHABET, 6), fc.constantFrom('NFC', 'NFD'));
const step = fc.record({
  edit,
  deleting: fc.boolean(),
  queries: fc.array(query, { minLength: 6 }),
});

test('after any edits, search finds what a plain scan finds', async () => {
  const story = fc.asyncProperty(fc.array(short), fc.array(step), async (verses, steps) => {
    const { search, library } = await openTestSearch(verses);
    const live = new Map(verses.map((text, index) => [`PSA.119.${index + 1}`, { texts: [text] }]));
    for (const { edit, deleting, queries } of steps) {
      const { id } = edit.changes[0];
      const earlier = live.get(id)?.changes ?? [];
      const saved = deleting && earlier.length > 0 ? [] : edit.changes;
      const dropped = earlier.filter(change => !saved.some(next => next.id === change.id));
      await library.write([
        ...dropped.map(change => ({ kind: change.kind, id: change.id, deleted: true })),
        ...[...saved].reverse(),
      ]);
      if (saved.length > 0) live.set(id, edit);
      else live.delete(id);
      for (const [text, form] of queries) {
        const hits = await hitsOf(search, text.normalize(form));
        const expected = [...live.keys()].filter(key => scan(live.get(key).texts, text));
        expect(hits.map(hit => hit.id).sort()).toEqual(expected.sort());
        expect(
          hits.filter(hit => marks([...hit.snippet, ...(hit.title ?? [])]).length === 0),
        ).toEqual([]);
      }
    }
  });
  await fc.assert(story, { seed: 7, numRuns: 60 });
});
