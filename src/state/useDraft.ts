import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { wordingOf } from '../domain/conflicts';
import type { Content } from '../domain/records';
import { preferences } from '../platform/preferences';

const keyOf = (name: string): string => `draft/${name}`;
const baseKeyOf = (name: string): string => `draftBase/${name}`;
const EDITOR_KEY = 'openEditor';

const editorSchema = z.object({ name: z.string(), params: z.looseObject({}) });
type EditorRoute = z.infer<typeof editorSchema>;

/** The editor that the app was closed in. Told once, so that one that cannot open traps no one. */
export function takeOpenEditor(): EditorRoute | undefined {
  const route = editorSchema.safeParse(preferences.read(EDITOR_KEY)).data;
  preferences.remove(EDITOR_KEY);
  return route;
}

/** What an editor held when it was last left without saving or discarding. */
export function useStoredDraft<Value>(name: string, schema: z.ZodType<Value>): Value | undefined {
  return useState(() => schema.safeParse(preferences.read(keyOf(name))).data)[0];
}

export function dropDraft(name: string): void {
  preferences.remove(keyOf(name));
  preferences.remove(baseKeyOf(name));
  preferences.remove(EDITOR_KEY);
}

export interface Editing<Value> {
  draftName: string;
  value: Value;
  saved: Value;
  /** The stored record that is being edited. */
  record: Content | undefined;
}

/**
 * Keeps a draft at every change. `basedOn` names the words that the writing began from, which for
 * a draft that came back may be older than the record.
 */
export function useKeepDraft<Value>(
  { draftName, value, saved, record }: Editing<Value>,
  route: EditorRoute,
): {
  unsaved: boolean;
  basedOn: string;
} {
  const [basedOn] = useState(() =>
    preferences.read(keyOf(draftName)) === null
      ? wordingOf(record)
      : z
          .string()
          .catch('')
          .parse(preferences.read(baseKeyOf(draftName))),
  );
  const draft = isEqual(value, saved) ? undefined : JSON.stringify(value);
  useEffect(() => {
    if (!draft) return dropDraft(draftName);
    preferences.write(EDITOR_KEY, route);
    preferences.write(baseKeyOf(draftName), basedOn);
    preferences.write(keyOf(draftName), JSON.parse(draft));
  }, [draftName, draft, basedOn, route]);
  return { unsaved: draft !== undefined, basedOn };
}
