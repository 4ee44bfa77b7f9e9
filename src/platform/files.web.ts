import type { KeptFiles } from '../extraction/device';
import { ignoreMissing, namesIn, writeInto } from './directoryFolder.web';

const folder = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('materials', { create: true });

export const keptFile = async (localPath: string): Promise<File> =>
  (await (await folder()).getFileHandle(localPath)).getFile();

export const keepFile = async (localPath: string, file: Blob): Promise<void> =>
  writeInto(await folder(), localPath, file);

export const keptFiles: KeptFiles = {
  list: async () => namesIn(await folder()),
  read: async localPath => new Uint8Array(await (await keptFile(localPath)).arrayBuffer()),
  remove: async localPath => (await folder()).removeEntry(localPath).catch(ignoreMissing),
};

const DOWNLOAD_STARTED_MS = 60_000;

function download(parts: readonly BlobPart[], fileName: string): boolean {
  // Untyped, or the browser would add the extension of the app's own copy.
  const href = URL.createObjectURL(new Blob([...parts], { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTED_MS);
  return true;
}

export const saveOriginal = async (localPath: string, fileName: string): Promise<boolean> =>
  download([await keptFile(localPath)], fileName);

export const saveText = async (fileName: string, pieces: readonly string[]): Promise<boolean> =>
  download(pieces, fileName);
