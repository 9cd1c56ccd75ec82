/** How far the browser is with its copy of the app's files. */
export type OfflineState = "downloading" | "ready" | "interrupted" | "unavailable";

export interface WebAppListeners {
  onOffline(this: void, state: OfflineState): void;
  /** Hands over the way to switch to a newer version, once one is ready. */
  onUpdate(this: void, switchOver: () => void): void;
}

export interface WebApp {
  /** Keeps the app's files for offline use. */
  install(listeners: WebAppListeners): void;
}
