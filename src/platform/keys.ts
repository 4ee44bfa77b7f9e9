/** Phones have no key handling of their own: every key has a button. */
export const onKey: (handle: (key: string) => void) => () => void = () => () => undefined;
