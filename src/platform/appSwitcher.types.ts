export interface AppSwitcher {
  /** Keeps the screen out of the app switcher's picture until the returned function is called. */
  hide(this: void): () => void;
}
