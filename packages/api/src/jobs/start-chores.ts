import { logFailure } from "../errors";
import type { Services } from "../services";
import type { Chore } from "./job";

/** Runs each chore on its timer, never twice at once, until the returned function is called. */
export function startChores(
  services: Services,
  chores: Chore[],
): () => Promise<void> {
  const running = new Map<Chore, Promise<unknown>>();
  const timers = chores.map((chore) =>
    setInterval(() => {
      if (running.has(chore)) return;
      const run = chore
        .run(services)
        .catch((error) =>
          logFailure(services.log, error, { chore: chore.name }),
        );
      running.set(
        chore,
        run.finally(() => running.delete(chore)),
      );
    }, chore.everyMs),
  );
  return async () => {
    timers.forEach(clearInterval);
    await Promise.all(running.values());
  };
}
