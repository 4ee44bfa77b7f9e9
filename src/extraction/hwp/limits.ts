import { ExtractionError } from '../problems';

const MEGABYTE = 1024 * 1024;

/** All that is inflated from one document. Its pictures are never inflated. */
export const MAX_EXPANDED_BYTES = 256 * MEGABYTE;
/** Past the allowance, data that swells faster than this is refused without waiting for the cap. */
export const MAX_EXPANSION_RATIO = 200;
export const EXPANSION_ALLOWANCE_BYTES = 32 * MEGABYTE;
export const MAX_TEXT_LENGTH = 30_000_000;
/** A table inside a table takes six levels. */
export const MAX_XML_DEPTH = 256;
/** The XML parser holds a tag or comment whole until it ends. */
export const MAX_XML_TAG_LENGTH = 4 * MEGABYTE;
/** Files in a ZIP, or entries in one folder of a compound file. */
export const MAX_CONTAINER_ENTRIES = 20_000;

export function refuseOver(limit: number, amount: number, counted: string): void {
  if (amount > limit) {
    throw new ExtractionError('too-large', `The document has more than ${limit} ${counted}.`);
  }
}
