import { str as crc32 } from 'crc-32';
import { z } from 'zod';
import { newId } from '../domain/ids';
import type { Version } from '../domain/records';
import { toStub } from '../domain/versions';
import type { CloudFile } from './cloudStore';
import { parseVersion } from './versionSchema';

const FORMAT = 1;
const BATCH_NAME = /^v(\d+)-[\w-]+-(\w+)\.json$/;

export class BatchError extends Error {
  constructor(readonly problem: 'damaged' | 'newer' | 'tooLarge') {
    super(problem);
  }
}

export const isBatchName = (name: string): boolean => BATCH_NAME.test(name);

const checksum = (text: string): string => (crc32(text) >>> 0).toString(16).padStart(8, '0');

/** A deleted record's content never leaves the device. */
export const encodeVersion = (version: Version): string =>
  JSON.stringify(version.deleted ? toStub(version) : version);

/** The text of a batch in pieces, since a backup can be too long for one string on a phone. */
export const batchPieces = (lines: readonly string[]): string[] => [
  `{"format":${FORMAT},"records":[`,
  ...lines.map((line, index) => `${index > 0 ? ',' : ''}\n${line}`),
  '\n]}\n',
];

export function toCloudFile(lines: readonly string[]): CloudFile {
  const text = batchPieces(lines).join('');
  return { name: `v${FORMAT}-${newId()}-${checksum(text)}.json`, text };
}

/** All of a batch's versions, or a `BatchError`. */
export function parseBatch(text: string): Version[] {
  try {
    const batch: unknown = JSON.parse(text);
    if (z.object({ format: z.int().min(1) }).parse(batch).format <= FORMAT) {
      return z
        .object({ records: z.array(z.unknown()) })
        .parse(batch)
        .records.map(parseVersion);
    }
  } catch {
    throw new BatchError('damaged');
  }
  throw new BatchError('newer');
}

export function parseCloudFile({ name, text }: CloudFile): Version[] {
  const [, format, expected] = BATCH_NAME.exec(name) ?? [];
  if (Number(format) > FORMAT) throw new BatchError('newer');
  if (checksum(text) !== expected) throw new BatchError('damaged');
  return parseBatch(text);
}

const BATCH_CHARACTERS = 1_400_000;
const BATCH_RECORDS = 4000;

/** 1 for a batch that takes no more. */
export const fullness = (characters: number, records: number): number =>
  Math.max(characters / BATCH_CHARACTERS, records / BATCH_RECORDS);
