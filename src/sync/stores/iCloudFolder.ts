import { CloudError } from '../cloudStore';
import type { SyncedFolder } from './folderStore';

/** What we use of react-native-cloud-storage. */
export interface ICloudDocuments {
  isCloudAvailable(): Promise<boolean>;
  mkdir(path: string): Promise<void>;
  exists(path: string): Promise<boolean>;
  readdir(path: string): Promise<string[]>;
  readFile(path: string): Promise<string>;
  writeFile(path: string, text: string): Promise<void>;
  unlink(path: string): Promise<void>;
  triggerSync(path: string): Promise<void>;
}

export function iCloudFolder(documents: ICloudDocuments): SyncedFolder {
  async function signedIn<Result>(work: () => Promise<Result>): Promise<Result> {
    if (!(await documents.isCloudAvailable())) throw new CloudError('signedOut');
    return work().catch((error: unknown) => {
      throw new CloudError('refused', String(error));
    });
  }
  /** An undownloaded file goes by its own name on newer systems, and by a placeholder's on older. */
  async function presentAs(name: string): Promise<string | undefined> {
    for (const path of [name, `.${name}.icloud`]) if (await documents.exists(path)) return path;
    return undefined;
  }
  async function download(name: string): Promise<undefined> {
    const path = await presentAs(name);
    if (path) await documents.triggerSync(name).catch(() => documents.triggerSync(path));
  }
  return {
    // A new container has no Documents folder yet.
    names: () => signedIn(() => documents.mkdir('/').then(() => documents.readdir('/'))),
    read: name => signedIn(() => documents.readFile(name).catch(() => download(name))),
    write: (name, text) => signedIn(() => documents.writeFile(name, text)),
    remove: name =>
      signedIn(async () => {
        const path = await presentAs(name);
        if (path) await documents.unlink(path);
      }),
  };
}
