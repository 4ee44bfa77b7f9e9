import { Unzip, UnzipPassThrough } from 'fflate';
import { ExtractionError } from '../problems';
import { slicesOf, type Part, type Steps } from './expander';
import { MAX_CONTAINER_ENTRIES, refuseOver } from './limits';

const DEFLATE = 8;

export interface ZipPart extends Part {
  chunks: Uint8Array[];
  /** What the entry says it expands to; 0 if it does not say. */
  statedBytes: number;
}

/** Leaves an entry compressed, so that it can be inflated later, in order and in small steps. */
class StillDeflated extends UnzipPassThrough {
  static override compression = DEFLATE;
}

/** A ZIP's entries by path, as views of its bytes. */
export function* zipParts(bytes: Uint8Array): Steps<Map<string, ZipPart>> {
  const parts = new Map<string, ZipPart>();
  let count = 0;
  const zip = new Unzip(entry => {
    refuseOver(MAX_CONTAINER_ENTRIES, ++count, 'parts');
    const chunks: Uint8Array[] = [];
    const deflated = entry.compression === DEFLATE;
    // Some ZIP tools on Windows write backslashes.
    const path = entry.name.replace(/\\/g, '/');
    parts.set(path, { chunks, deflated, statedBytes: entry.originalSize ?? 0 });
    entry.ondata = (error, chunk) => {
      if (error) throw new ExtractionError('unsupported', 'The ZIP uses an unknown compression.');
      chunks.push(chunk);
    };
    entry.start();
  });
  zip.register(StillDeflated);
  for (const slice of slicesOf(bytes)) {
    zip.push(slice);
    yield;
  }
  zip.push(new Uint8Array(0), true);
  return parts;
}
