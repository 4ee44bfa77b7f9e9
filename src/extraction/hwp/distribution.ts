/** Distribution documents (배포용 문서) are encrypted with a key that each section carries. */
import { ecb } from '@noble/ciphers/aes.js';
import { ExtractionError } from '../problems';
import { slicesOf } from './expander';

const KEY_RECORD_TAG = 28;
const KEY_RECORD_START = 4;
const KEY_RECORD_END = KEY_RECORD_START + 256;
const SEED_BYTES = 4;
const AES_BYTES = 16;
const DECRYPT_BYTES = 16 * 1024;

/** Runs of bytes drawn from Microsoft C's `rand`. */
function maskFrom(seed: number, length: number): Uint8Array {
  let state = seed;
  const draw = (): number => {
    state = (Math.imul(state, 214013) + 2531011) | 0;
    return (state >>> 16) & 0x7fff;
  };
  const mask = new Uint8Array(length);
  for (let at = 0; at < length;) {
    const value = draw() & 0xff;
    const end = at + (draw() & 0xf) + 1;
    mask.fill(value, at, end);
    at = end;
  }
  return mask;
}

function keyOf(section: Uint8Array): Uint8Array {
  const view = new DataView(section.buffer, section.byteOffset, section.length);
  if (section.length < KEY_RECORD_END || (view.getUint16(0, true) & 0x3ff) !== KEY_RECORD_TAG) {
    throw new ExtractionError('damaged', 'A section of the distribution document has no key.');
  }
  const seed = view.getUint32(KEY_RECORD_START, true);
  const start = SEED_BYTES + (seed & 0xf);
  return maskFrom(seed, start + AES_BYTES)
    .map((byte, at) => byte ^ view.getUint8(KEY_RECORD_START + at))
    .slice(start);
}

export function* decryptSection(section: Uint8Array): Generator<Uint8Array> {
  const cipher = ecb(keyOf(section), { disablePadding: true });
  const end = section.length - ((section.length - KEY_RECORD_END) % AES_BYTES);
  for (const slice of slicesOf(section.subarray(KEY_RECORD_END, end), DECRYPT_BYTES)) {
    yield cipher.decrypt(slice);
  }
}
