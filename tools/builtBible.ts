import type { Bible } from '../src/storage/bible/bible';
import { openBible } from '../src/storage/bible/openBible';
import { openNodeDatabase } from './nodeDatabase';
import { BIBLE_DATABASE_PATH } from './paths';

export const builtBible = (): Promise<Bible> =>
  openBible(openNodeDatabase(BIBLE_DATABASE_PATH, { readonly: true }));
