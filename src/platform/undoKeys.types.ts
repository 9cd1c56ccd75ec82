export interface UndoKeys {
  /** Follows the undo and redo shortcuts of a hardware keyboard. Gives the function that stops it. */
  listen(this: void, undo: () => void, redo: () => void): () => void;
}
