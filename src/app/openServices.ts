import once from 'lodash/once';
import { newWriter } from '../domain/ids';
import { createImporter } from '../extraction/importer';
import { openDatabases } from '../platform/databases';
import { documentEngines } from '../platform/documents';
import { keptFiles } from '../platform/files';
import type { Services } from '../state/services';
import { startSync } from '../state/sync';
import { openBible } from '../storage/bible/openBible';
import { openLibrary } from '../storage/openLibrary';
import { createSearch } from '../storage/search/search';
import { createSync } from '../sync/sync';

/** Once, although Android mounts the app again after a change of font size or language. */
export const openServices = once(async (): Promise<Services> => {
  const databases = await openDatabases();
  const [bible, library] = await Promise.all([
    openBible(databases.bible),
    openLibrary(databases.user, newWriter()),
  ]);
  const sync = await createSync(library);
  startSync(sync);
  const importer = createImporter(library, { files: keptFiles, engines: documentEngines });
  return { bible, library, search: createSearch(databases.bible, library), importer, sync };
});
