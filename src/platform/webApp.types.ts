export interface WebApp {
  /** Keeps the app's files for offline use. Once a newer version is ready, it hands over the way to switch to it. */
  install(onUpdate: (switchOver: () => void) => void): void;
}
