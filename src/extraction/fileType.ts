import type { Material } from '../domain/records';
import { isHwpFamily } from './hwp/signature';

export const HEAD_BYTES = 1024;

const IMAGES = {
  png: /^\x89PNG\r\n/,
  jpg: /^\xFF\xD8\xFF/,
  gif: /^GIF8[79]a/,
  webp: /^RIFF.{4}WEBP/s,
  bmp: /^BM.{4}\0{4}/s,
  tiff: /^(II\*\0|MM\0\*)/,
  avif: /^.{4}ftypavif/s,
  heic: /^.{4}ftyp(hei[cx]|m[is]f1)/s,
};

/** By content, since names lie. The extension is for the app's own copy, which viewers go by. */
export function recogniseFile(
  head: Uint8Array,
): { fileType: Material['fileType']; extension: string } | undefined {
  if (isHwpFamily(head)) return { fileType: 'hwp', extension: 'hwp' };
  const start = String.fromCharCode(...head);
  const [extension] = Object.entries(IMAGES).find(([, signature]) => signature.test(start)) ?? [];
  if (extension) return { fileType: 'image', extension };
  return start.includes('%PDF-') ? { fileType: 'pdf', extension: 'pdf' } : undefined;
}
