/** The state of an open outline editor, apart from anything that is drawn. */
import type { VerseKey } from '../bible/verseKey';
import { record, redo, startHistory, undo, type History } from './history';
import type { Points } from './points';
import { MAX_OUTLINE_ITEMS, scopePassage, type OutlineScope } from './scope';
import { addPointAfter, MAX_LEVEL, pointHolding, setHeading, startSectionAt } from './sections';
import { blankPoint, pointAt } from './tree';

export interface Session {
  scope: OutlineScope;
  history: History;
  /** The id of the point that the user is working on. */
  selected: number | undefined;
  /** The verse that the editor opened on. Until a point is taken up, no heading wants the keyboard. */
  readingAt: VerseKey | undefined;
  /** The last edit was refused, since it would have passed `MAX_OUTLINE_ITEMS`. */
  full: boolean;
}

const indexOf = (points: Points, id: number | undefined): number =>
  points.findIndex(point => point.id === id);

/** A written outline opens on the section being read, and a new one as a blank point to type in. */
export function openSession(scope: OutlineScope, saved: Points, reading?: VerseKey): Session {
  const whole = scopePassage(scope);
  const points = saved.length > 0 ? saved : [blankPoint([], whole, 0)];
  // At the very start, the reader is looking at the card and at no section.
  const beingRead =
    reading && reading > whole.start ? points[pointHolding(points, reading, MAX_LEVEL)] : undefined;
  return {
    scope,
    history: startHistory(points),
    selected: (beingRead ?? points[0])?.id,
    readingAt: saved.length > 0 ? (reading ?? whole.start) : undefined,
    full: false,
  };
}

export const selectPoint = (session: Session, id: number): Session =>
  session.selected === id && session.readingAt === undefined
    ? session
    : { ...session, selected: id, readingAt: undefined };

/** A new point takes the selection, and a removed one passes it to the point before. */
function withHistory(session: Session, history: History): Session {
  const [before, after] = [session.history.present, history.present];
  const known = new Set(before.map(point => point.id));
  const added = after.find(point => !known.has(point.id));
  const selected =
    after[indexOf(after, session.selected)] ??
    after[Math.min(indexOf(before, session.selected), after.length) - 1] ??
    after[0];
  const next = { ...session, history, selected: selected?.id, full: false };
  return added ? selectPoint(next, added.id) : next;
}

export function applyEdit(session: Session, edit: (points: Points) => Points): Session {
  const before = session.history.present;
  const after = edit(before);
  // Only growth is refused, so that a longer outline that came by sync can still be shortened.
  if (after.length > Math.max(MAX_OUTLINE_ITEMS, before.length)) return { ...session, full: true };
  return withHistory(session, record(session.history, after));
}

export const undoEdit = (session: Session): Session => withHistory(session, undo(session.history));
export const redoEdit = (session: Session): Session => withHistory(session, redo(session.history));

export function typeHeading(session: Session, id: number, typed: string): Session {
  const { history } = session;
  const heading = typed.replace(/[\r\n\u2028\u2029]+/g, ' ');
  const index = indexOf(history.present, id);
  // A keyboard can deliver its last syllable after the row is gone.
  if (index === -1) return session;
  return { ...session, history: record(history, setHeading(history.present, index, heading), id) };
}

/** Starts a section at the selected point's level, or selects the one that starts there already. */
export function tapVerse(session: Session, verse: VerseKey): Session {
  const points = session.history.present;
  const level = points[indexOf(points, session.selected)]?.level ?? 0;
  const started = startSectionAt(points, scopePassage(session.scope), verse, level);
  if (started !== points) return applyEdit(session, () => started);
  const holder = points[pointHolding(points, verse, level)];
  return holder ? selectPoint(session, holder.id) : session;
}

/** What Enter does: the next heading, or after the last a new point if verses are left for one. */
export function nextHeading(session: Session): Session {
  const points = session.history.present;
  const index = indexOf(points, session.selected);
  const next = points[index + 1];
  if (next) return selectPoint(session, next.id);
  const whole = scopePassage(session.scope);
  if (index === -1 || points.some(point => point.end === whole.end && point.level === 0))
    return session;
  let main = index;
  while (pointAt(points, main).level > 0) main--;
  return applyEdit(session, () => addPointAfter(points, main, whole));
}
