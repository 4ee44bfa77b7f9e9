export type HwpContainer = 'compound' | 'zip' | 'hwp3' | 'hwpml';

const HEAD_BYTES = 1024;
const COMPOUND_FILE = '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1';
const ZIP = 'PK\x03\x04';
const OLD_HWP = /^HWP Document File V[1-3]\./;
const HWPML = /^(?:\xef\xbb\xbf)?\s*(?:<[?!][^]*)?<(?:!DOCTYPE\s+)?HWPML[\s>[]/;

export function containerOf(bytes: Uint8Array): HwpContainer | undefined {
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_BYTES));
  if (head.startsWith(COMPOUND_FILE)) return 'compound';
  if (head.startsWith(ZIP)) return 'zip';
  if (OLD_HWP.test(head)) return 'hwp3';
  return HWPML.test(head) ? 'hwpml' : undefined;
}

/** Word and Excel files share these containers; only reading them tells them apart. */
export function isHwpFamily(head: Uint8Array): boolean {
  return containerOf(head) !== undefined;
}
