export function onWake(listener: () => void): () => void {
  const stop = new AbortController();
  addEventListener("online", listener, { signal: stop.signal });
  document.addEventListener(
    "visibilitychange",
    () => !document.hidden && listener(),
    { signal: stop.signal },
  );
  return () => stop.abort();
}
