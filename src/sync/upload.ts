import chunk from 'lodash/chunk';
import type { RecordKey, Version } from '../domain/records';
import type { Library } from '../storage/library';
import { noteBatch, unqueue } from '../storage/queries/ledger';
import { encodeVersion, fullness, toCloudFile } from './batch';
import type { CloudStore } from './cloudStore';

/** Read at a time, so that memory does not grow with the library. */
export const READ_AT_ONCE = 250;

/** Sends records as they now stand, in as few files as will hold them. */
export async function upload(
  library: Library,
  store: CloudStore,
  keys: readonly (RecordKey & { turn?: number })[],
): Promise<void> {
  const turns = new Map(keys.map(({ kind, id, turn }) => [kind + id, turn]));
  let versions: Version[] = [];
  let lines: string[] = [];
  let characters = 0;

  async function send(): Promise<void> {
    if (lines.length === 0) return;
    const file = toCloudFile(lines);
    await store.put(file);
    await library.database.transact([
      ...noteBatch(file.name, fullness(characters, lines.length), versions),
      unqueue(versions.flatMap(({ kind, id }) => turns.get(kind + id) ?? [])),
    ]);
    [versions, lines, characters] = [[], [], 0];
  }

  for (const part of chunk(keys, READ_AT_ONCE)) {
    for (const version of await library.versions(part)) {
      const line = encodeVersion(version);
      if (fullness(characters + line.length, lines.length + 1) > 1) await send();
      versions.push(version);
      lines.push(line);
      characters += line.length;
    }
  }
  await send();
}
