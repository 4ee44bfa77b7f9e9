import { describe, expect, test } from '@jest/globals';
import { Zip, ZipDeflate } from 'fflate';
import mapKeys from 'lodash/mapKeys';
import { deflateRawSync } from 'node:zlib';
import {
  compoundFile,
  control,
  fileHeader,
  hwp5,
  HWP5_FLAGS,
  hwpml,
  hwpmlParagraph,
  hwpx,
  hwpxParagraph,
  hwpxParts,
  madeUpLines,
  paragraph,
  record,
  wideControl,
  zip,
} from '../../../test/hwpDocuments';
import { readHwp } from './readHwp';
import { SectionRecords } from './sectionRecords';
import { isHwpFamily } from './signature';

const { compressed, distribution } = HWP5_FLAGS;
const read = bytes => readHwp(new Uint8Array(bytes), () => undefined);
const sectionOf = lines => Buffer.concat(lines.map(line => paragraph(line)));

const SERMON = Buffer.concat([
  paragraph(`은혜${wideControl(9)}롬 8\x1828${wideControl(11)}의\x1e뜻\n둘째 줄 𠀀`),
  control('tbl ', ['첫 칸', '', '둘째 칸']),
  control('tcmt', ['숨은 설명']),
  control('fn  ', [`${wideControl(18)}각주`]),
  record(999, 0, Buffer.alloc(5000)),
  paragraph('맺음말'),
]);
const SERMON_TEXT = '은혜\t롬 8-28의 뜻\n둘째 줄 𠀀\n첫 칸\n둘째 칸\n각주\n맺음말';

describe('HWP 5', () => {
  test.each([0, compressed, compressed | distribution])('is read with flags %d', async flags => {
    expect(await read(hwp5([SERMON], flags))).toBe(SERMON_TEXT);
  });

  test('gives the same text wherever a section is cut into pieces', () => {
    const records = new SectionRecords();
    const text = [...SERMON].map(byte => records.textOf(Uint8Array.of(byte))).join('');
    expect(text.replace(/\n+/g, '\n')).toBe(`${SERMON_TEXT}\n`);
  });

  test('puts a glossed word back into its sentence, wherever the section is cut', async () => {
    const counted = text => Buffer.from(String.fromCharCode(text.length) + text, 'utf16le');
    const glossed = (level, ...texts) =>
      record(
        71,
        level,
        Buffer.concat([Buffer.from('tudt'), ...texts.map(counted), Buffer.alloc(20)]),
      );
    const gap = wideControl(23);
    const section = Buffer.concat([
      paragraph(`${gap}${wideControl(11)}본문은 ${gap} 1:1`),
      control('tcps', []),
      control('tbl ', [`칸의 ${gap}로`]),
      glossed(3, '은혜', '카리스'),
      glossed(1, '창세기', '創世記'),
      paragraph(`맺음${gap}말`),
    ]);
    const expected = '본문은 창세기 1:1\n칸의 은혜로\n카리스\n創世記\n맺음말';
    expect(await read(hwp5([section]))).toBe(expected);
    const records = new SectionRecords();
    const text = [...section].map(byte => records.textOf(Uint8Array.of(byte))).join('');
    expect((text + records.end()).replace(/\n+/g, '\n')).toBe(`${expected}\n`);
  });

  test('is read when its last sector is not padded', async () => {
    expect(await read(hwp5([paragraph('맺음말')], 0).subarray(0, -64))).toBe('맺음말');
  });

  test('orders sections by number', async () => {
    const lines = Array.from({ length: 12 }, (_, number) => `구역 ${number}`);
    expect(await read(hwp5(lines.map(line => paragraph(line))))).toBe(lines.join('\n'));
  });

  test('gives NFC without controls or half characters', async () => {
    const typed = `${'요한복음'.normalize('NFD')}\x00\x85 3\udc00\udc00:16\ud800`;
    expect(await read(hwp5([paragraph(typed)]))).toBe('요한복음 3:16');
  });

  test('ignores what trails a compressed section', async () => {
    const section = Buffer.concat([deflateRawSync(SERMON), Buffer.alloc(300_000, 7)]);
    expect(await read(hwp5([], compressed, { 'BodyText/Section0': section }))).toBe(SERMON_TEXT);
  });

  test('finds a section behind pictures that need a longer allocation table', async () => {
    const lines = madeUpLines(50);
    const pictures = { 'BinData/BIN0001.jpg': Buffer.alloc(17_000_000) };
    expect(await read(hwp5([sectionOf(lines)], 0, pictures))).toBe(lines.join('\n'));
  });
});

describe('HWPX', () => {
  test('gives nested paragraphs after the one that holds them', async () => {
    const inner = (name, text) =>
      `<hp:${name}><hp:subList>${hwpxParagraph(text)}</hp:subList></hp:${name}>`;
    const body =
      `<hp:p>\r\n<hp:run><hp:t>요 3</hp:t>${inner('footNote', '각주')}</hp:run>` +
      `<hp:run>${inner('hiddenComment', '숨은 설명')}<hp:script>x over y</hp:script>` +
      `<hp:t>:16<hp:tab/>Q&amp;A<hp:lineBreak/>&#xB05D;</hp:t></hp:run></hp:p>`;
    expect(await read(hwpx([body]))).toBe('요 3:16\tQ&A\n끝\n각주');
  });

  test('keeps a glossed word in its sentence', async () => {
    const glossed =
      '<hp:dutmal><hp:mainText>창세기</hp:mainText><hp:subText>創世記</hp:subText></hp:dutmal>';
    const body = `<hp:p><hp:run>${glossed}<hp:t> 1:1</hp:t></hp:run></hp:p>`;
    expect(await read(hwpx([body]))).toBe('창세기 1:1\n創世記');
  });

  test('leaves out tracked deletions, which end with their paragraph at the latest', async () => {
    const body = [
      '요 3:<hp:deleteBegin/>15<hp:deleteEnd/><hp:insertBegin/>16<hp:insertEnd/>',
      '둘째<hp:deleteBegin/> 문단',
      '끝',
    ];
    expect(await read(hwpx([body.map(hwpxParagraph).join('')]))).toBe('요 3:16\n둘째\n끝');
  });

  test('is read when its paths have backslashes', async () => {
    const parts = mapKeys(hwpxParts([hwpxParagraph('끝')]), (_, path) => path.replace('/', '\\'));
    expect(await read(zip(parts))).toBe('끝');
  });

  test('follows the spine', async () => {
    const parts = hwpxParts(['가', '나', '다'].map(hwpxParagraph), [2, 0, 1]);
    expect(await read(zip(parts))).toBe('다\n가\n나');
  });

  test('is read when its ZIP was written as a stream, without sizes', async () => {
    const lines = madeUpLines(1000);
    const chunks = [];
    const archive = new Zip((_, chunk) => chunks.push(chunk));
    for (const [path, bytes] of Object.entries(hwpxParts([lines.map(hwpxParagraph).join('')]))) {
      const entry = new ZipDeflate(path);
      archive.add(entry);
      entry.push(bytes, true);
    }
    archive.end();
    expect(await read(Buffer.concat(chunks))).toBe(lines.join('\n'));
  });
});

test('HWPML is read with its declared entity', async () => {
  const doctype = '\r\n<!DOCTYPE HWPML [\r\n<!ENTITY nbsp "&#160;">\r\n]>\r\n';
  const file = hwpml(hwpmlParagraph('시&nbsp;23편<TAB/>목자') + hwpmlParagraph('끝'), doctype);
  expect(await read(file)).toBe('시 23편\t목자\n끝');
});

test('HWPML keeps a glossed word in its sentence', async () => {
  const glossed = '<DUTMAL><MAINTEXT>시편</MAINTEXT><SUBTEXT>詩篇</SUBTEXT></DUTMAL>';
  const file = hwpml(`<P><TEXT>${glossed}<CHAR> 23편</CHAR></TEXT></P>`);
  expect(await read(file)).toBe('시편 23편\n詩篇');
});

describe('a long section', () => {
  const lines = madeUpLines(5000);
  const cells = lines.map(hwpxParagraph).join('');

  test.each([
    ['HWP 5', () => hwp5([sectionOf(lines)])],
    ['one paragraph', () => hwp5([paragraph(lines.join('\n'))], 0)],
    ['a distribution document', () => hwp5([sectionOf(lines)], compressed | distribution)],
    ['an HWPX table', () => hwpx([`<hp:p><hp:tbl>${cells}</hp:tbl></hp:p>`])],
    ['HWPML', () => hwpml(lines.map(hwpmlParagraph).join(''))],
  ])('of %s is read in small steps', async (_, build) => {
    const shares = [];
    expect(await readHwp(build(), share => void shares.push(share))).toBe(lines.join('\n'));
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    expect(Math.max(...shares.map((share, at) => share - (shares[at - 1] ?? 0)))).toBeLessThan(
      0.05,
    );
    expect(shares.at(-1)).toBeCloseTo(1);
  });

  test('is abandoned when the pause rejects', async () => {
    const stop = new Error('deleted meanwhile');
    await expect(readHwp(hwpx([cells]), () => Promise.reject(stop))).rejects.toBe(stop);
  });
});

test.each([
  ['a password', 'password', () => hwp5([SERMON], HWP5_FLAGS.password)],
  ['DRM', 'password', () => hwp5([SERMON], HWP5_FLAGS.drm)],
  [
    'an encrypted HWPX',
    'password',
    () =>
      zip({
        ...hwpxParts(['']),
        'META-INF/manifest.xml': Buffer.from('<m><odf:encryption-data/></m>'),
      }),
  ],
  ['HWP 3', 'hwp3', () => Buffer.from('HWP Document File V3.00 \x1a\x01\x02\x03\x04\x05')],
  ['a Word file', 'unsupported', () => compoundFile({ WordDocument: Buffer.alloc(9000) })],
  ['an Excel file', 'unsupported', () => zip({ 'xl/workbook.xml': Buffer.from('<workbook/>') })],
  ['an EPUB', 'unsupported', () => zip({ mimetype: Buffer.from('application/epub+zip') })],
  ['an empty file', 'unsupported', () => Buffer.alloc(0)],
  ['no sections', 'damaged', () => compoundFile({ FileHeader: fileHeader(0) })],
  ['a missing section', 'damaged', () => hwp5([SERMON], 0, { 'BodyText/Section2': SERMON })],
  ['half a record', 'damaged', () => hwp5([SERMON.subarray(0, 40)])],
  [
    'half a deflate stream',
    'damaged',
    () => hwp5([], compressed, { 'BodyText/Section0': deflateRawSync(SERMON).subarray(0, 60) }),
  ],
  ['half an HWPML file', 'damaged', () => hwpml(hwpmlParagraph('가')).subarray(0, -10)],
])('%s is refused as %s', async (_, problem, build) => {
  await expect(read(build())).rejects.toMatchObject({ problem });
});

test('other kinds of file are not of the family', () => {
  const heads = ['%PDF-1.7', '\x89PNG', '<?xml version="1.0"?><svg>', 'about <HWPML>', ''];
  expect(heads.filter(head => isHwpFamily(Buffer.from(head, 'latin1')))).toEqual([]);
});
