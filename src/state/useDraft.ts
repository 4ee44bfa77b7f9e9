import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';
import type { z } from 'zod';
import { preferences } from '../platform/preferences';

const keyOf = (name: string): string => `draft/${name}`;

/** What an editor held when it was last left without saving or discarding. */
export function useStoredDraft<Value>(name: string, schema: z.ZodType<Value>): Value | undefined {
  return useState(() => schema.safeParse(preferences.read(keyOf(name))).data)[0];
}

export const dropDraft = (name: string): void => preferences.remove(keyOf(name));

/** Keeps a draft at every change. Returns whether there is anything unsaved. */
export function useKeepDraft<Value>(name: string, value: Value, saved: Value): boolean {
  const draft = isEqual(value, saved) ? undefined : JSON.stringify(value);
  useEffect(() => {
    try {
      if (draft) preferences.write(keyOf(name), JSON.parse(draft));
      else dropDraft(name);
    } catch {
      // Full storage must not take the editor down: its text is still there, and Save says why.
    }
  }, [name, draft]);
  return draft !== undefined;
}
