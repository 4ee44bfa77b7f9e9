import { resolve } from 'node:path';

/** Every tool runs through an npm script, so from the project's root. */
export const BIBLE_DATABASE_PATH = resolve('data/build/bible.db');
export const BIBLE_MANIFEST_PATH = resolve('data/build/bible.json');
/** Material that the project may not contain: sources, expected results and sample documents. */
export const SHARED_PATH = resolve('../shared');
