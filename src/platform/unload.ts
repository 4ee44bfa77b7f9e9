/** A phone gives no chance to ask before the app is closed; drafts cover that. */
export const guardUnload = (): (() => void) => () => undefined;
