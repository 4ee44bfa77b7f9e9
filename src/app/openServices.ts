import { newId } from '../domain/ids';
import { openDatabases } from '../platform/databases';
import { preferences } from '../platform/preferences';
import type { Services } from '../state/services';
import { openBible } from '../storage/bible/openBible';
import { openLibrary } from '../storage/openLibrary';
import { createSearch } from '../storage/search/search';

function writerId(): string {
  const known = preferences.read('writer');
  if (typeof known === 'string') return known;
  const id = newId();
  preferences.write('writer', id);
  return id;
}

export async function openServices(): Promise<Services> {
  const databases = await openDatabases();
  const [bible, library] = await Promise.all([
    openBible(databases.bible),
    openLibrary(databases.user, writerId()),
  ]);
  return { bible, library, search: createSearch(databases.bible, library) };
}
