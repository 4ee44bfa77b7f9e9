import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { readHwp } from '../../../src/extraction/hwp/readHwp';
import { ExtractionError } from '../../../src/extraction/problems';
import { InspectError, type Verb } from '../verb';

const request = z.object({ file: z.string() });

export const verb: Verb = async () => async input => {
  const bytes = await readFile(request.parse(input).file).catch((error: Error) => {
    throw new InspectError('bad-input', error.message);
  });
  try {
    return await readHwp(bytes, () => undefined);
  } catch (error) {
    throw error instanceof ExtractionError ? new InspectError(error.problem, error.message) : error;
  }
};
