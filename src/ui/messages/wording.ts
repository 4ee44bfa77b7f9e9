type SameKeys<Korean> = { [Key in keyof Korean]: string };

/** Holds the English wording to the same keys as the Korean. */
export const wording = <Korean extends Record<string, string>>(
  ko: Korean,
  en: SameKeys<Korean>,
): Record<'ko' | 'en', SameKeys<Korean>> => ({ ko, en });
