// Long enough for the first screen to have the connection to itself.
const DELAY_MS = 3000;

/** Starts the service worker, which browsers offer only over HTTPS and on localhost. */
export function keepOfflineCopy(): void {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  setTimeout(() => {
    // It is tried again on the next visit.
    navigator.serviceWorker.register("/app/sw.js").catch(() => undefined);
  }, DELAY_MS);
}
