export const MAX_FILE_BYTES = 50 * 1024 * 1024;

export const EXTRACTION_PROBLEMS = [
  'password',
  'hwp3',
  'damaged',
  'unsupported',
  'too-large',
  'picture',
  'interrupted',
] as const;
export type ExtractionProblem = (typeof EXTRACTION_PROBLEMS)[number];

/** A file that cannot be read, for a reason that the screens can explain. */
export class ExtractionError extends Error {
  constructor(
    readonly problem: ExtractionProblem,
    message: string,
  ) {
    super(message);
  }
}
