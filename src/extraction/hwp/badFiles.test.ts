import { describe, expect, test } from '@jest/globals';
import {
  control,
  hwp5,
  HWP5_FLAGS,
  hwpml,
  hwpmlParagraph,
  hwpx,
  hwpxParagraph,
  hwpxParts,
  madeUpLines,
  paragraph,
  seededNumbers,
  zip,
} from '../../../test/hwpDocuments';
import { ExtractionError, MAX_FILE_BYTES } from '../problems';
import { DocumentText } from './documentText';
import {
  EXPANSION_ALLOWANCE_BYTES,
  MAX_CONTAINER_ENTRIES,
  MAX_EXPANDED_BYTES,
  MAX_TEXT_LENGTH,
  MAX_XML_DEPTH,
  MAX_XML_TAG_LENGTH,
} from './limits';
import { readHwp } from './readHwp';

const read = bytes => readHwp(new Uint8Array(bytes), () => undefined);
const lines = madeUpLines(24);
const sections = [Buffer.concat([paragraph('표'), control('tbl ', lines)]), paragraph('끝')];

describe.each([
  ['uncompressed HWP 5', hwp5(sections, 0)],
  ['HWP 5', hwp5(sections)],
  ['a distribution document', hwp5(sections, HWP5_FLAGS.compressed | HWP5_FLAGS.distribution)],
  ['HWPX', hwpx([lines.map(hwpxParagraph).join(''), hwpxParagraph('끝')])],
  ['HWPML', hwpml(lines.map(hwpmlParagraph).join(''))],
])('%s', (_, file) => {
  const refusalOrText = bytes =>
    read(bytes).catch(error => {
      expect(error).toBeInstanceOf(ExtractionError);
      return undefined;
    });

  test('ends in clean text or a refusal after 500 seeded mutations', async () => {
    const below = seededNumbers(file.length);
    const outcomes = [];
    for (let run = 0; run < 500; run++) {
      const mutant = Buffer.from(file);
      for (let changes = 1 + below(6); changes > 0; changes--) {
        // Small numbers in whole fields make chains and folders point at each other.
        const field = [below(24), 0x7fffffff, 0xfffffffe][below(3)];
        if (below(2)) mutant.writeUInt32LE(field, below((file.length >> 2) - 1) * 4);
        else mutant[below(file.length)] = below(256);
      }
      outcomes.push(await refusalOrText(mutant));
    }
    const texts = outcomes.filter(text => text !== undefined);
    const unclean = text => /(?![\n\t])[\p{Cc}\p{Cs}]/u.test(text) || text !== text.normalize();
    expect(texts.filter(unclean)).toEqual([]);
    expect(texts.length).toBeGreaterThan(0);
    expect(texts.length).toBeLessThan(outcomes.length);
  });

  test('gives all of its text or a refusal when cut short', async () => {
    const whole = await read(file);
    for (let length = 0; length < file.length; length += 37) {
      expect([whole, undefined]).toContain(await refusalOrText(file.subarray(0, length)));
    }
  });
});

describe('a compound file', () => {
  const sectorAt = (file, field) => (file.readUInt32LE(field) + 1) * 512;
  const entryOf = (file, name) => file.indexOf(Buffer.from(name, 'utf16le'));
  const pointAtItself = (file, sector) =>
    file.writeUInt32LE(sector, sectorAt(file, 76) + sector * 4);

  test.each([
    ['a looping directory', /twice/, file => pointAtItself(file, file.readUInt32LE(48))],
    [
      'a looping section',
      /twice/,
      file => pointAtItself(file, file.readUInt32LE(entryOf(file, 'Section0') + 116)),
    ],
    [
      'a folder that loops',
      /loops/,
      file => {
        const entry = entryOf(file, 'Section0');
        file.writeUInt32LE((entry - sectorAt(file, 48)) / 128, entry + 68);
      },
    ],
    [
      'a section of 4 GB',
      /ends early/,
      file => file.writeUInt32LE(0xfffffff0, entryOf(file, 'Section0') + 120),
    ],
    ['sectors of 1 GB', /sector size/, file => file.writeUInt16LE(30, 30)],
  ])('with %s is damaged', async (_, message, spoil) => {
    const file = hwp5(sections, 0);
    spoil(file);
    await expect(read(file)).rejects.toMatchObject({
      problem: 'damaged',
      message: expect.stringMatching(message),
    });
  });

  test('is read whatever numbers of tables its header claims', async () => {
    const file = hwp5([paragraph('끝')]);
    for (const count of [40, 44, 64, 72]) file.writeUInt32LE(0x7fffffff, count);
    expect(await read(file)).toBe('끝');
  });
});

function overstatedHwpx() {
  const file = Buffer.from(hwpx(['']));
  const statedSize = file.indexOf('Contents/section0.xml') - 8;
  file.writeUInt32LE(MAX_EXPANDED_BYTES + 1, statedSize);
  return file;
}

function crowdedHwpx() {
  const entry = zip({ a: new Uint8Array(0) });
  return Buffer.concat([...Array(MAX_CONTAINER_ENTRIES).fill(entry), zip(hwpxParts(['']))]);
}

test.each([
  ['bytes.', () => Buffer.alloc(MAX_FILE_BYTES + 1)],
  ['bytes unpacked', () => hwp5([Buffer.alloc(2 * EXPANSION_ALLOWANCE_BYTES, 0x10)])],
  ['bytes unpacked', overstatedHwpx],
  ['levels of nesting', () => hwpx(['<hp:p>'.repeat(MAX_XML_DEPTH)])],
  ['characters in one tag', () => hwpml(`<P Style="${'0'.repeat(2 * MAX_XML_TAG_LENGTH)}"/>`)],
  ['parts', crowdedHwpx],
])('too many %s are refused', async (counted, build) => {
  await expect(read(build())).rejects.toMatchObject({
    problem: 'too-large',
    message: expect.stringContaining(counted),
  });
});

test('too much text is refused', () => {
  const text = new DocumentText();
  text.add('가');
  expect(() => text.add('a'.repeat(MAX_TEXT_LENGTH))).toThrow(/characters/);
});
