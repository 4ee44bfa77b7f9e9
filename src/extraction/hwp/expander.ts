import { Inflate } from 'fflate';
import {
  EXPANSION_ALLOWANCE_BYTES,
  MAX_EXPANDED_BYTES,
  MAX_EXPANSION_RATIO,
  refuseOver,
} from './limits';

/** Work that yields wherever the thread may be handed back. */
export type Steps<Result = void> = Generator<void, Result, void>;

/** A stream or ZIP entry as it is stored. */
export interface Part {
  chunks: Iterable<Uint8Array>;
  deflated: boolean;
}

/** Some tens of milliseconds of XML on a phone. */
const PIECE_BYTES = 32 * 1024;
/** Deflate can swell a thousandfold, and one push cannot be interrupted. */
const INFLATE_BYTES = 2 * 1024;
/** Twice the largest stored block: after this much input without output, the stream is over. */
const SILENT_BYTES = 128 * 1024;
const NOTHING: Uint8Array = new Uint8Array(0);

/** An empty array gives one empty slice, so that its reader still gets a turn to pause. */
export function* slicesOf(bytes: Uint8Array, size = PIECE_BYTES): Generator<Uint8Array> {
  let at = 0;
  do yield bytes.subarray(at, (at += size));
  while (at < bytes.length);
}

/** Hands out one document's parts in small pieces, within the caps on expanded size. */
export class Expander {
  private storedBytes = 0;
  private expandedBytes = 0;
  private expectedBytes = Infinity;

  get shareDone(): number {
    return Math.min(1, this.storedBytes / this.expectedBytes);
  }

  /** Progress stays at 0 until the stored size of what is left to read is known. */
  expect(remainingBytes: number): void {
    this.expectedBytes = Math.max(1, this.storedBytes + remainingBytes);
  }

  *piecesOf({ chunks, deflated }: Part): Generator<Uint8Array> {
    const stored = this.storedSlices(chunks, deflated ? INFLATE_BYTES : PIECE_BYTES);
    for (const bytes of deflated ? inflated(stored) : stored) {
      this.expandedBytes += bytes.length;
      const plausible = EXPANSION_ALLOWANCE_BYTES + MAX_EXPANSION_RATIO * this.storedBytes;
      refuseOver(Math.min(MAX_EXPANDED_BYTES, plausible), this.expandedBytes, 'bytes unpacked');
      yield* slicesOf(bytes);
    }
  }

  private *storedSlices(chunks: Iterable<Uint8Array>, size: number): Generator<Uint8Array> {
    for (const chunk of chunks) {
      for (const slice of slicesOf(chunk, size)) {
        this.storedBytes += slice.length;
        yield slice;
      }
    }
  }
}

function* inflated(slices: Iterable<Uint8Array>): Generator<Uint8Array> {
  let output = NOTHING;
  const inflater = new Inflate(bytes => (output = bytes));
  let silentBytes = 0;
  for (const slice of slices) {
    inflater.push(slice);
    yield output;
    silentBytes = output.length > 0 ? 0 : silentBytes + slice.length;
    // fflate copies all the bytes that trail a stream again at every push.
    if (silentBytes > SILENT_BYTES) break;
  }
  // It notices a stream that was cut short only if the last push has something in it.
  inflater.push(Uint8Array.of(0xff), true);
  yield output;
}
