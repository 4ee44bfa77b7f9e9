import { CloudError } from '../sync/cloudStore';
import type { SyncedFolder } from '../sync/stores/folderStore';

export const isNamed = (error: unknown, name: string): boolean =>
  (error as Partial<DOMException>).name === name;

export function ignoreMissing(error: unknown): undefined {
  if (!isNamed(error, 'NotFoundError')) throw error;
}

export async function namesIn(directory: FileSystemDirectoryHandle): Promise<string[]> {
  const names: string[] = [];
  for await (const name of directory.keys()) names.push(name);
  return names;
}

/** Leaves no empty file behind when it fails. */
export async function writeInto(
  directory: FileSystemDirectoryHandle,
  name: string,
  content: string | Blob,
): Promise<void> {
  try {
    const stream = await (await directory.getFileHandle(name, { create: true })).createWritable();
    await stream.write(content);
    await stream.close();
  } catch (error) {
    await directory.removeEntry(name).catch(() => undefined);
    throw error;
  }
}

export function directoryFolder(open: () => Promise<FileSystemDirectoryHandle>): SyncedFolder {
  async function within<Result>(
    work: (directory: FileSystemDirectoryHandle) => Promise<Result>,
  ): Promise<Result> {
    return work(await open()).catch((error: unknown) => {
      throw new CloudError(isNamed(error, 'QuotaExceededError') ? 'full' : 'refused', `${error}`);
    });
  }
  async function read(directory: FileSystemDirectoryHandle, name: string) {
    const file = await (await directory.getFileHandle(name)).getFile();
    // The browser makes a file empty first, and fills it afterwards.
    return (await file.text()) || undefined;
  }
  return {
    names: () => within(namesIn),
    read: name => within(directory => read(directory, name).catch(ignoreMissing)),
    write: (name, text) => within(directory => writeInto(directory, name, text)),
    remove: name => within(directory => directory.removeEntry(name).catch(ignoreMissing)),
  };
}
