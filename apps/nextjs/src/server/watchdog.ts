import { Worker } from "node:worker_threads";

export interface Patience {
  beatMs: number;
  missedBeats: number;
}

/**
 * Watches the event loop from another thread. Once it has missed so many beats in a row, the code that
 * holds it is reported as an uncaught exception, whose handler must end the process.
 */
export function startWatchdog(
  patience: Patience = { beatMs: 1_000, missedBeats: 60 },
): Worker {
  const watchdog = new Worker(
    new URL("./watchdog-worker.mjs", import.meta.url),
    {
      workerData: patience,
      execArgv: [],
    },
  );
  watchdog.unref();
  setInterval(() => watchdog.postMessage("beat"), patience.beatMs).unref();
  return watchdog;
}
