import type { WebApp, WebAppListeners } from "./webApp.types";

/** The download is tens of megabytes, so the first screen's own pictures go before it. */
const HEAD_START_MS = 3000;

async function register({ onOffline, onUpdate }: WebAppListeners): Promise<void> {
  const { Workbox } = await import("workbox-window");
  const workbox = new Workbox("/sw.js");
  const offerUpdate = (): void => onUpdate(() => location.replace("/updating.html"));
  workbox.addEventListener("waiting", offerUpdate);
  // Another tab has switched over. This one may have work open, so it is asked and not reloaded.
  workbox.addEventListener("controlling", ({ isUpdate, isExternal }) => {
    if (isUpdate || isExternal) offerUpdate();
  });
  const registration = await workbox.register();
  if (!registration?.active) {
    onOffline("downloading");
    await new Promise((resolve, reject) => {
      workbox.addEventListener("redundant", () => reject(new Error("The download was interrupted.")));
      void navigator.serviceWorker.ready.then(resolve);
    });
  }
  // An app on a home screen can stay open for weeks.
  const lookForUpdate = (): void => {
    if (!document.hidden && navigator.onLine) workbox.update().catch(console.warn);
  };
  document.addEventListener("visibilitychange", lookForUpdate);
  addEventListener("online", lookForUpdate);
}

/** The files that did arrive are kept, so each attempt goes on from where the last one stopped. */
function keepTrying(listeners: WebAppListeners): void {
  register(listeners).catch(() => {
    if (navigator.serviceWorker.controller) return;
    listeners.onOffline("interrupted");
    addEventListener("online", () => keepTrying(listeners), { once: true });
  });
}

export const webApp: WebApp = {
  install(listeners) {
    if (__DEV__ || !("serviceWorker" in navigator)) return listeners.onOffline("unavailable");
    listeners.onOffline("downloading");
    void navigator.serviceWorker.ready.then(() => listeners.onOffline("ready"));
    setTimeout(() => keepTrying(listeners), HEAD_START_MS);
  },
};
