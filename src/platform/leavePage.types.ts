export interface LeavePage {
  /** Has the browser ask before the page closes while `isUnsafe`. Gives the function that stops it. */
  guard(this: void, isUnsafe: () => boolean): () => void;
}
