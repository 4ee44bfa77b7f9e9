/** A phone's screen reader follows `aria-modal` by itself. */
export const useDialogFocus = (): ((dialog: unknown) => void) | undefined => undefined;
