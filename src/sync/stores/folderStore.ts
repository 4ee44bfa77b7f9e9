import { newId } from '../../domain/ids';
import { listSince, statusFrom, type CloudStore } from '../cloudStore';

/** A folder that the system keeps in step with the cloud. */
export interface SyncedFolder {
  names(): Promise<string[]>;
  /** Nothing for a file that is absent or not downloaded. */
  read(name: string): Promise<string | undefined>;
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** iCloud lists a file that it has yet to download as `.name.icloud`. */
const PLACEHOLDER = /^\.(.+)\.icloud$/;
/** A folder tells of no account, so an empty file of a random name stands for one. */
const MARKER = /^library-[\da-f-]+\.id$/;

/** The same files on iOS and in a folder that a desktop user picks. */
export function createFolderStore(folder: SyncedFolder): CloudStore {
  const names = async (): Promise<string[]> =>
    (await folder.names()).map(name => name.replace(PLACEHOLDER, '$1'));

  async function markers(): Promise<string[]> {
    const found = (await names()).filter(name => MARKER.test(name));
    if (found.length > 0) return found;
    const marker = `library-${newId()}.id`;
    await folder.write(marker, '');
    return [marker];
  }
  return {
    // A write is merely local, and nothing tells when it has been uploaded.
    uploadDays: 30,
    status: () => statusFrom(markers()),
    list: async since =>
      listSince(
        since,
        (await names()).filter(name => !MARKER.test(name)),
      ),
    put: ({ name, text }) => folder.write(name, text),
    get: name => folder.read(name),
    remove: name => folder.remove(name),
  };
}
