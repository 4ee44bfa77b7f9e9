import files from 'react-native-fs';
import { v4 as uuid } from 'uuid';

// Android's data_extraction_rules.xml names this folder too.
export const ORIGINALS = `${files.DocumentDirectoryPath}/originals`;

export const originalPath = (localPath: string): string => `${ORIGINALS}/${localPath}`;

export const fileUri = (path: string): string =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** A new name among the caches, which the system clears if a crash leaves the file behind. */
const scratchPath = (): string => `${files.CachesDirectoryPath}/${uuid()}`;

export async function removeIfPresent(path: string): Promise<void> {
  if (await files.exists(path)) await files.unlink(path);
}

/** Lends `work` the path of a file to make, and removes the file afterwards. */
export async function withScratchFile<Result>(
  name: string,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  const folder = scratchPath();
  await files.mkdir(folder);
  try {
    return await work(`${folder}/${name}`);
  } finally {
    await removeIfPresent(folder);
  }
}
