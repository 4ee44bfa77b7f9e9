import blobs from 'react-native-blob-util';
import files from 'react-native-fs';
import type { PickedFile } from '../extraction/device';
import { originalPath, ORIGINALS, removeIfPresent, withScratchFile } from './folders';
import { readBytes } from './readBytes';

interface Choice {
  /** A percent-encoded file URL, or on Android a content URI. */
  uri: string;
  name?: string | null;
  size?: number | null;
  /** Whether the picker made this file for us. Otherwise it is the user's own, and must stay. */
  isCopy: boolean;
}

export async function pickedFile({ uri, name, size, isCopy }: Choice): Promise<PickedFile> {
  // react-native-fs opens content URIs, but does not decode file URLs.
  const source = uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
  const withCopy = <Result>(work: (path: string) => Promise<Result>) =>
    withScratchFile('picked', async path => {
      await files.copyFile(source, path);
      return work(path);
    });
  return {
    name: name ?? source.slice(source.lastIndexOf('/') + 1),
    // Some of Android's providers state no size.
    size: size ?? (await withCopy(path => files.stat(path))).size,
    head: length => readBytes(uri, length),
    async text() {
      // react-native-fs would decode UTF-8 in JavaScript, which stalls the screen.
      const text: unknown = await withCopy(path => blobs.fs.readFile(path, 'utf8'));
      // iOS answers nothing for other bytes.
      if (typeof text !== 'string') throw new Error('The file is not UTF-8 text.');
      return text.replace(/^\ufeff/, '');
    },
    // The file gets its name only once it is whole.
    keepAs: localPath =>
      withCopy(async path => {
        await files.mkdir(ORIGINALS);
        await files.moveFile(path, originalPath(localPath));
      }),
    async release() {
      if (isCopy) await removeIfPresent(source);
    },
  };
}
