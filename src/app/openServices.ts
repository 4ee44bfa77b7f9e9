import { newId } from '../domain/ids';
import { createImporter } from '../extraction/importer';
import { openDatabases } from '../platform/databases';
import { documentEngines } from '../platform/documents';
import { keptFiles } from '../platform/files';
import { preferences } from '../platform/preferences';
import type { Services } from '../state/services';
import { startSync } from '../state/sync';
import { openBible } from '../storage/bible/openBible';
import { openLibrary } from '../storage/openLibrary';
import { createSearch } from '../storage/search/search';
import { createSync } from '../sync/sync';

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
  const sync = await createSync(library);
  startSync(sync);
  // Also without a cloud. What a full disk refuses now is purged at a later start.
  library.purge().catch(() => undefined);
  const importer = createImporter(library, { files: keptFiles, engines: documentEngines });
  return { bible, library, search: createSearch(databases.bible, library), importer, sync };
}
