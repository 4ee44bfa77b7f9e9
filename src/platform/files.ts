import { saveDocuments } from '@react-native-documents/picker';
import chunk from 'lodash/chunk';
import blobs from 'react-native-blob-util';
import files from 'react-native-fs';
import type { KeptFiles } from '../extraction/device';
import { fileUri, originalPath, ORIGINALS, removeIfPresent, withScratchFile } from './folders';
import { readBytes } from './readBytes';
import { safeFileName } from './safeFileName';
import { unlessCancelled } from './unlessCancelled';

export const keptFiles: KeptFiles = {
  async list() {
    await files.mkdir(ORIGINALS);
    return (await files.readDir(ORIGINALS)).map(file => file.name);
  },
  async read(localPath) {
    const path = originalPath(localPath);
    return readBytes(fileUri(path), (await files.stat(path)).size);
  },
  remove: localPath => removeIfPresent(originalPath(localPath)),
};

/** Android's dialog needs a type, and numbers a duplicate before the extension only if they agree. */
const MIME_TYPES = new Map([
  ['jpeg', 'image/jpeg'],
  ['jpg', 'image/jpeg'],
  ['json', 'application/json'],
  ['pdf', 'application/pdf'],
  ['png', 'image/png'],
]);
const PIECES_PER_WRITE = 100;

/**
 * iOS names the saved file after its source, so `write` makes one of that name. It uses blob-util,
 * since react-native-fs takes the # or % of a name for part of a URL on Android.
 */
function saveAs(wantedName: string, write: (path: string) => Promise<unknown>): Promise<boolean> {
  const fileName = safeFileName(wantedName);
  const extension = fileName.slice(fileName.lastIndexOf('.') + 1).toLowerCase();
  const mimeType = MIME_TYPES.get(extension) ?? 'application/octet-stream';
  return withScratchFile(fileName, async path => {
    await write(path);
    const [saved] = await unlessCancelled(
      saveDocuments({ sourceUris: [fileUri(path)], fileName, mimeType, copy: true }),
    );
    if (saved?.error) throw new Error(saved.error);
    return saved !== undefined;
  });
}

/** False if the user cancelled. */
export const saveOriginal = (localPath: string, fileName: string): Promise<boolean> =>
  saveAs(fileName, path => blobs.fs.cp(originalPath(localPath), path));

/** False if the user cancelled. */
export const saveText = (fileName: string, pieces: readonly string[]): Promise<boolean> =>
  saveAs(fileName, async path => {
    await blobs.fs.writeFile(path, '', 'utf8');
    for (const some of chunk(pieces, PIECES_PER_WRITE)) {
      await blobs.fs.appendFile(path, some.join(''), 'utf8');
    }
  });
