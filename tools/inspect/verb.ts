/** Opens whatever the verb needs, then returns the function that answers one input line. */
export type Verb = () => Promise<(input: unknown) => unknown>;

/** A refusal that the inspector prints as `{"error": code, "message": …}`. */
export class InspectError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}
