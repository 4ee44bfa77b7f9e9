import { z } from 'zod';
import { toPassageId } from '../../../src/domain/bible/passage';
import { findReferences } from '../../../src/domain/references/findReferences';
import type { Verb } from '../verb';

const request = z.object({ text: z.string() });

export const verb: Verb = async () => input =>
  findReferences(request.parse(input).text).map(({ passage }) => toPassageId(passage));
