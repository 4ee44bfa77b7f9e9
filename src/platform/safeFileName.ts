/** File systems allow 255 bytes, and iOS may store a Hangul syllable as three jamo of 3 bytes each. */
const MAX_STEM_BYTES = 230;

const storedBytes = (text: string) =>
  encodeURIComponent(text.normalize('NFD')).replace(/%../g, '.').length;

/** The user's text as one visible file name, with its extension kept. */
export function safeFileName(wanted: string): string {
  const plain = wanted.normalize('NFC').replace(/[\p{Cc}\p{Cs}/\\:*?"<>|]/gu, '_');
  const extension = /\.[a-z\d]{1,8}$/i.exec(plain)?.[0] ?? '';
  const whole = plain.slice(0, plain.length - extension.length).replace(/^[.\s]+/, '');
  let stem = '';
  for (const character of whole) {
    if (storedBytes(stem + character) > MAX_STEM_BYTES) break;
    stem += character;
  }
  return (stem || '_') + extension;
}
