import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SHARED_PATH } from '../tools/paths';

export const sharedPath = (...parts: string[]) => join(SHARED_PATH, ...parts);

/** Tests on samples and expected results skip where those are absent, except in CI. */
export const hasShared = existsSync(sharedPath('samples')) || Boolean(process.env.CI);

export const readJsonLines = (path: string) =>
  readFileSync(path, 'utf8')
    .split('\n')
    .filter(Boolean)
    .map(line => JSON.parse(line));
