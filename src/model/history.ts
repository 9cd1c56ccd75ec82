const MAX_UNDO_STEPS = 200;

export interface History<T> {
  past: T[];
  present: T;
  future: T[];
  /** Names the run of changes in progress, such as a slider drag or typing in one field. A run is one step. */
  run: string | null;
}

export const startHistory = <T>(present: T): History<T> => ({ past: [], present, future: [], run: null });

/** Makes `next` the present: a new step, unless it continues the run in progress. */
export function record<T>(history: History<T>, next: T, run: string | null = null): History<T> {
  const continues = run !== null && run === history.run;
  const past = continues ? history.past : [...history.past, history.present].slice(-MAX_UNDO_STEPS);
  return { past, present: next, future: [], run };
}

/** Takes back the run in progress if it has this name, leaving no step behind. */
export const withoutRun = <T>(history: History<T>, run: string): History<T> =>
  history.run === run ? { ...undo(history), future: [] } : history;

export const endRun = <T>(history: History<T>): History<T> => ({ ...history, run: null });

export function undo<T>(history: History<T>): History<T> {
  const { past, present, future } = history;
  if (past.length === 0) return history;
  return { past: past.slice(0, -1), present: past.at(-1)!, future: [present, ...future], run: null };
}

export function redo<T>(history: History<T>): History<T> {
  const { past, present, future } = history;
  if (future.length === 0) return history;
  return { past: [...past, present], present: future[0]!, future: future.slice(1), run: null };
}

/** Applies a change that undo must not take back to every step. */
export function rewrite<T>(history: History<T>, change: (step: T) => T): History<T> {
  const { past, present, future, run } = history;
  return { past: past.map(change), present: change(present), future: future.map(change), run };
}
