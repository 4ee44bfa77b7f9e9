import { useCallback, useState } from 'react';
import { z } from 'zod';
import { containsVerse } from '../../../domain/bible/passage';
import { isVerseKey, type VerseKey } from '../../../domain/bible/verseKey';
import { toPoints, type Points } from '../../../domain/outline/points';
import { scopePassage, type OutlineScope } from '../../../domain/outline/scope';
import { applyEdit, openSession, tapVerse, type Session } from '../../../domain/outline/session';
import { sameOutline } from '../../../domain/outline/starters';
import type { OutlineItem } from '../../../domain/records';
import type { ReaderState } from '../../../state/reader/readerSlice';
import { useAppStore } from '../../../state/store';
import { useStoredDraft, type Editing } from '../../../state/useDraft';

interface Draft {
  points: Points;
  /** What is in the paste box, not yet applied. */
  pasted: string;
}

const verse = z.number().refine(isVerseKey);
const pointsSchema = z.array(
  z.object({ id: z.number(), heading: z.string(), start: verse, end: verse, level: z.number() }),
);
const draftSchema: z.ZodType<Draft> = z.union([
  z.object({ points: pointsSchema, pasted: z.string() }),
  // Earlier releases stored the points alone.
  pointsSchema.transform(points => ({ points, pasted: '' })),
]);

export type Edit = (points: Points) => Points;

export interface OutlineSession {
  session: Session;
  update: (next: (session: Session) => Session) => void;
  edit: (edit: Edit) => void;
  pasted: string;
  setPasted: (text: string) => void;
  editing: Editing<Draft>;
  restored: boolean;
}

const verseBeingRead = (reader: ReaderState, scope: OutlineScope): VerseKey | undefined =>
  [reader[reader.active], reader.a, reader.b].find(
    pane => pane && containsVerse(scopePassage(scope), pane.top),
  )?.top;

/** A draft comes back as an edit of the saved outline, so that Undo returns to that. */
export function useOutlineSession(
  scope: OutlineScope,
  items: OutlineItem[],
  splitAt: VerseKey | undefined,
): OutlineSession {
  const store = useAppStore();
  const draftName = `outline/${scope.book}/${scope.chapter}`;
  const draft = useStoredDraft(draftName, draftSchema);
  const [opened] = useState(() =>
    openSession(
      scope,
      toPoints(items),
      splitAt ? undefined : verseBeingRead(store.getState().reader, scope),
    ),
  );
  const saved = opened.history.present;
  const [session, update] = useState(() => {
    const edited = draft && !sameOutline(draft.points, saved);
    const resumed = edited ? applyEdit(opened, () => draft.points) : opened;
    return splitAt ? tapVerse(resumed, splitAt) : resumed;
  });
  const [pasted, setPasted] = useState(draft?.pasted ?? '');
  const edit = useCallback((change: Edit) => update(now => applyEdit(now, change)), []);
  return {
    session,
    update,
    edit,
    pasted,
    setPasted,
    editing: {
      draftName,
      value: { points: session.history.present, pasted },
      saved: { points: saved, pasted: '' },
      record: items.length > 0 ? { kind: 'outline', ...scope, items } : undefined,
    },
    restored: Boolean(draft),
  };
}
