import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

export interface PinnedSource {
  repository: string;
  commit: string;
  sha256: Record<string, string>;
}

/** Each source's files, by their path in its repository. */
export type Sources = Record<string, Map<string, Buffer>>;

export class MissingSourceError extends Error {}

interface Origin {
  /** A mirror laid out as `<owner>/<repo>/<commit>/<path>`. */
  folder: string;
  /** Where files that the folder lacks are downloaded from; nowhere when absent. */
  downloadFrom?: string;
  onDownload?: (done: number, total: number) => void;
}

export const sha256 = (bytes: Buffer | string): string =>
  createHash('sha256').update(bytes).digest('hex');

async function download(url: string): Promise<Buffer> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(120_000) });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    return Buffer.from(await response.arrayBuffer());
  } catch (error) {
    throw new MissingSourceError(`${url} could not be downloaded (${String(error)})`);
  }
}

export async function loadSources(
  pinned: Record<string, PinnedSource>,
  { folder, downloadFrom, onDownload }: Origin,
): Promise<Sources> {
  const total = Object.values(pinned).flatMap(source => Object.keys(source.sha256)).length;
  const sources: Sources = {};
  let done = 0;
  for (const [name, { repository, commit, sha256: digests }] of Object.entries(pinned)) {
    const files = (sources[name] = new Map<string, Buffer>());
    for (const [path, digest] of Object.entries(digests)) {
      const file = join(folder, repository, commit, path);
      const present = existsSync(file);
      if (!present && !downloadFrom) throw new MissingSourceError(`${file} is missing`);
      const url = `${downloadFrom}/${repository}/${commit}/${encodeURI(path)}`;
      const bytes = present ? readFileSync(file) : await download(url);
      if (sha256(bytes) !== digest) {
        throw new MissingSourceError(`${present ? file : url} does not match its pinned SHA-256`);
      }
      done++;
      if (!present) {
        mkdirSync(dirname(file), { recursive: true });
        writeFileSync(file, bytes);
        onDownload?.(done, total);
      }
      files.set(path, bytes);
    }
  }
  return sources;
}
