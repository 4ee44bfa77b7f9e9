export const MAX_FILE_BYTES = 50 * 1024 * 1024;

export type ExtractionProblem = 'password' | 'hwp3' | 'damaged' | 'unsupported' | 'too-large';

/** A file that cannot be read, for a reason that the screens can explain. */
export class ExtractionError extends Error {
  constructor(
    readonly problem: ExtractionProblem,
    message: string,
  ) {
    super(message);
  }
}
