/** Builds HWP 5, HWPX and HWPML documents for tests and benchmarks. */
import * as CFB from 'cfb';
import { zipSync } from 'fflate';
import { createCipheriv } from 'node:crypto';
import { deflateRawSync } from 'node:zlib';

export const HWP5_FLAGS = { compressed: 1, password: 2, distribution: 4, drm: 16 };

export function record(tag: number, level: number, body: Uint8Array): Buffer {
  const header = Buffer.alloc(body.length < 0xfff ? 4 : 8);
  header.writeUInt32LE(tag + level * 2 ** 10 + Math.min(body.length, 0xfff) * 2 ** 20);
  if (header.length === 8) header.writeUInt32LE(body.length, 4);
  return Buffer.concat([header, body]);
}

/** A control of eight units, whose payload would show as Hanja if it were read as text. */
export const wideControl = (code: number): string =>
  `${String.fromCharCode(code)}漢漢漢漢漢漢${String.fromCharCode(code)}`;

export const paragraph = (text: string, level = 0): Buffer =>
  Buffer.concat([
    record(66, level, Buffer.alloc(22)),
    record(67, level + 1, Buffer.from(`${text}\r`, 'utf16le')),
    record(68, level + 1, Buffer.alloc(8)),
  ]);

/** A table, note or the like that belongs to the top-level paragraph before it. */
export const control = (id: string, texts: string[]): Buffer =>
  Buffer.concat([
    record(71, 1, Buffer.from(id, 'latin1').reverse()),
    ...texts.flatMap(text => [record(72, 2, Buffer.alloc(8)), paragraph(text, 2)]),
  ]);

export function compoundFile(streams: Record<string, Uint8Array>): Buffer {
  const file = CFB.utils.cfb_new();
  for (const [path, bytes] of Object.entries(streams)) {
    CFB.utils.cfb_add(file, `/${path}`, Buffer.from(bytes));
  }
  return CFB.write(file, { type: 'buffer' });
}

export function fileHeader(flags: number): Buffer {
  const header = Buffer.alloc(256);
  header.write('HWP Document File');
  header.writeUInt32LE(0x05000300, 32);
  header.writeUInt32LE(flags, 36);
  return header;
}

function encryptForDistribution(section: Buffer, seed: number): Buffer {
  let state = BigInt(seed);
  const draw = (): number => Number((state = (state * 214013n + 2531011n) % 2n ** 32n) >> 16n);
  const mask: number[] = [];
  while (mask.length < 256) {
    const value = draw() % 256;
    mask.push(...Array<number>((draw() % 16) + 1).fill(value));
  }
  const key = Buffer.from('sixteen byte key');
  const plain = Buffer.alloc(256);
  key.copy(plain, 4 + (seed % 16));
  const masked = Buffer.from(plain.map((byte, at) => byte ^ (mask[at] ?? 0)));
  masked.writeUInt32LE(seed);
  const cipher = createCipheriv('aes-128-ecb', key, null);
  return Buffer.concat([record(28, 0, masked), cipher.update(section), cipher.final()]);
}

export function hwp5(
  sections: Buffer[],
  flags = HWP5_FLAGS.compressed,
  otherStreams: Record<string, Uint8Array> = {},
): Buffer {
  const streams: Record<string, Uint8Array> = { FileHeader: fileHeader(flags), ...otherStreams };
  sections.forEach((section, number) => {
    const stored = flags & HWP5_FLAGS.compressed ? deflateRawSync(section) : section;
    if (flags & HWP5_FLAGS.distribution) {
      streams[`ViewText/Section${number}`] = encryptForDistribution(stored, 0x9e3779b9 + number);
      streams[`BodyText/Section${number}`] = deflateRawSync(paragraph('자리 표시'));
    } else {
      streams[`BodyText/Section${number}`] = stored;
    }
  });
  return compoundFile(streams);
}

export const hwpxParagraph = (text: string): string =>
  `<hp:p paraPrIDRef="0"><hp:run charPrIDRef="0"><hp:t>${text}</hp:t></hp:run></hp:p>`;

/** `spine` is the order of reading, as numbers of `sections`. */
export function hwpxParts(
  sections: string[],
  spine = [...sections.keys()],
): Record<string, Uint8Array> {
  const items = sections.map((_, n) => `<opf:item id="s${n}" href="Contents/section${n}.xml"/>`);
  const references = spine.map(n => `<opf:itemref idref="s${n}"/>`);
  const parts: Record<string, Uint8Array> = { mimetype: Buffer.from('application/hwp+zip') };
  sections.forEach((body, n) => {
    parts[`Contents/section${n}.xml`] = Buffer.from(
      `<?xml version="1.0"?><hs:sec>${body}</hs:sec>`,
    );
  });
  parts['Contents/content.hpf'] = Buffer.from(
    `<opf:package><opf:manifest>${items.join('')}</opf:manifest>` +
      `<opf:spine>${references.join('')}</opf:spine></opf:package>`,
  );
  return parts;
}

export const zip = (parts: Record<string, Uint8Array>): Uint8Array =>
  zipSync(parts, { level: 1, mtime: '2020-01-01' });

export const hwpx = (sections: string[]): Uint8Array => zip(hwpxParts(sections));

export const hwpmlParagraph = (text: string): string => `<P><TEXT><CHAR>${text}</CHAR></TEXT></P>`;

export const hwpml = (body: string, doctype = ''): Buffer =>
  Buffer.from(
    `\ufeff<?xml version="1.0" encoding="UTF-8"?>${doctype}` +
      `<HWPML><HEAD><TITLE>제목</TITLE></HEAD><BODY><SECTION>${body}</SECTION></BODY></HWPML>`,
  );

/** Returns whole numbers below a bound, the same ones for the same seed. */
export function seededNumbers(seed: number): (bound: number) => number {
  let state = seed;
  return bound => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * bound);
  };
}

/** Lines of made-up Hangul words, which compress about as well as prose does. */
export function madeUpLines(count: number): string[] {
  const below = seededNumbers(count);
  const syllable = (): string => String.fromCharCode(0xac00 + below(400) * 27);
  const words = Array.from({ length: 5000 }, () =>
    Array.from({ length: 1 + below(5) }, syllable).join(''),
  );
  return Array.from({ length: count }, () =>
    Array.from({ length: 30 }, () => words[below(words.length)]).join(' '),
  );
}
