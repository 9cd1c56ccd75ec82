import type { WebApp } from "./webApp.types";

/** The download is tens of megabytes, so the first screen's own pictures go before it. */
const HEAD_START_MS = 3000;

async function register(onUpdate: (switchOver: () => void) => void): Promise<void> {
  const { Workbox } = await import("workbox-window");
  const workbox = new Workbox("/sw.js");
  let asked = false;
  workbox.addEventListener("waiting", () =>
    onUpdate(() => {
      asked = true;
      workbox.messageSkipWaiting();
    }),
  );
  // Only the tab that asked is reloaded: another may have work open.
  workbox.addEventListener("controlling", ({ isUpdate, isExternal }) => {
    if (asked) location.reload();
    else if (isUpdate || isExternal) onUpdate(() => location.reload());
  });
  await workbox.register();
  // An app on a home screen can stay open for weeks.
  document.addEventListener("visibilitychange", () => {
    if (!document.hidden && navigator.onLine) workbox.update().catch(console.warn);
  });
}

export const webApp: WebApp = {
  install(onUpdate) {
    if (__DEV__ || !("serviceWorker" in navigator)) return;
    // Without a service worker the app still runs while it is online, and tries again at the next start.
    setTimeout(() => register(onUpdate).catch(console.warn), HEAD_START_MS);
  },
};
