import native from './specs/NativeDocuments';

/** Hermes has it, but React Native's types leave it out. */
declare function atob(base64: string): string;

/** Small enough to decode between two frames or so, and to leave little for the collector. */
const PIECE_BYTES = 256 * 1024;

/** A file's first `length` bytes, or all of them if it is shorter. */
export async function readBytes(uri: string, length: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(length);
  let filled = 0;
  while (filled < length) {
    const piece = atob(await native.readBytes(uri, filled, Math.min(PIECE_BYTES, length - filled)));
    if (!piece) return bytes.slice(0, filled);
    for (let at = 0; at < piece.length; at++) bytes[filled + at] = piece.charCodeAt(at);
    filled += piece.length;
  }
  return bytes;
}
