import { useCallback, useState } from 'react';
import { z } from 'zod';
import { isVerseKey, type VerseKey } from '../../../domain/bible/verseKey';
import { toPoints, type Points } from '../../../domain/outline/points';
import type { OutlineScope } from '../../../domain/outline/scope';
import { applyEdit, openSession, tapVerse, type Session } from '../../../domain/outline/session';
import type { OutlineItem } from '../../../domain/records';
import { useStoredDraft } from '../../../state/useDraft';

const verse = z.number().refine(isVerseKey);
const draftSchema = z.array(
  z.object({ id: z.number(), heading: z.string(), start: verse, end: verse, level: z.number() }),
);

export type Edit = (points: Points) => Points;

export interface OutlineSession {
  session: Session;
  update: (next: (session: Session) => Session) => void;
  edit: (edit: Edit) => void;
  /** The points as they were saved. */
  saved: Points;
  draftName: string;
  restored: boolean;
}

/** A draft comes back as an edit of the saved outline, so that Undo returns to that. */
export function useOutlineSession(
  scope: OutlineScope,
  items: readonly OutlineItem[],
  splitAt: VerseKey | undefined,
): OutlineSession {
  const draftName = `outline/${scope.book}/${scope.chapter}`;
  const draft = useStoredDraft(draftName, draftSchema);
  const [opened] = useState(() => openSession(scope, toPoints(items)));
  const [session, update] = useState(() => {
    const resumed = draft ? applyEdit(opened, () => draft) : opened;
    return splitAt ? tapVerse(resumed, splitAt) : resumed;
  });
  const edit = useCallback((change: Edit) => update(now => applyEdit(now, change)), []);
  return {
    session,
    update,
    edit,
    saved: opened.history.present,
    draftName,
    restored: Boolean(draft),
  };
}
