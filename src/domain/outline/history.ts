import type { Points } from './points';

export interface History {
  past: readonly Points[];
  present: Points;
  future: readonly Points[];
  /** The point whose heading is being typed: a run of keystrokes is one step. */
  typingIn?: number;
}

export const startHistory = (present: Points): History => ({ past: [], present, future: [] });

const samePoints = (a: Points, b: Points): boolean =>
  a.length === b.length && a.every((point, index) => point === b[index]);

export function record(history: History, present: Points, typingIn?: number): History {
  if (samePoints(present, history.present)) return history;
  const continues = typingIn !== undefined && typingIn === history.typingIn;
  const past = continues ? history.past : [...history.past, history.present];
  return { past, present, future: [], typingIn };
}

export function undo(history: History): History {
  const { past, present, future } = history;
  const previous = past[past.length - 1];
  if (!previous) return history;
  return { past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function redo(history: History): History {
  const [next, ...future] = history.future;
  return next ? { past: [...history.past, history.present], present: next, future } : history;
}
