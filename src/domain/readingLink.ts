import { parsePassageId, type Passage } from './bible/passage';

/** The one or two passages of `read/MAT.6.9-MAT.6.13?with=LUK.11.2`; nothing for a bad link. */
export function parseReadingLink(path: string): [Passage] | [Passage, Passage] | undefined {
  const [, first = '', second] = /^read\/([^?/]+)\/?(?:\?with=([^&]+))?$/.exec(path) ?? [];
  const [a, b] = [first, second].map(id => (id ? parsePassageId(id.toUpperCase()) : undefined));
  if (!a || (second && !b)) return undefined;
  return b ? [a, b] : [a];
}
