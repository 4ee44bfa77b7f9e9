/** A phone runs one copy of the app, so there is nothing to wait for. */
export const becomeSoleWindow: (onTaken: (takeOver: () => void) => void) => Promise<void> = () =>
  Promise.resolve();
