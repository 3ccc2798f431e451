import { logFailure } from "../errors";
import type { Services } from "../services";
import type { Chore } from "./job";

/** Runs each chore on its timer, never twice at once, until the returned function is called. */
export function startChores(
  services: Services,
  chores: Chore[],
): () => Promise<void> {
  const running = new Map<Chore, Promise<unknown>>();
  const stopping = new AbortController();
  const start = (chore: Chore): void => {
    if (running.has(chore)) return;
    const run = chore
      .run(services, stopping.signal)
      .catch((error) => logFailure(services.log, error, { chore: chore.name }));
    running.set(
      chore,
      run.finally(() => running.delete(chore)),
    );
  };
  const timers = chores.map((chore) =>
    setInterval(start, chore.everyMs, chore),
  );
  chores.filter(({ atStart }) => atStart).forEach(start);
  return async () => {
    stopping.abort();
    timers.forEach(clearInterval);
    await Promise.all(running.values());
  };
}
