// Workers are processes, because a thread that runs out of memory can abort the server with it.
import { fork } from "node:child_process";
import type { ChildProcess } from "node:child_process";
import { on } from "node:events";
import { Semaphore } from "es-toolkit";

import { PARSE_LIMITS, TOO_MUCH_MEMORY, TOO_SLOW } from "./parse-limits";
import type { ParseMessage, ParseTask } from "./run-parser";
import { unreadable } from "./table-limits";

/** An ended worker gives its memory back. */
const IDLE_MS = 60_000;
/** From the worker's own watchdog or the kernel, and from V8. */
const OUT_OF_MEMORY_SIGNALS = ["SIGKILL", "SIGABRT", "SIGTRAP"];

const turns = new Semaphore(PARSE_LIMITS.workers);
const idle = new Map<ChildProcess, NodeJS.Timeout>();

/** Runs a task within `PARSE_LIMITS`, and gives its summary. */
export async function runInWorker(
  task: Omit<ParseTask, "memoryBytes">,
  onSlice: (slice: string | null) => void,
): Promise<unknown> {
  await turns.acquire();
  let deadline: NodeJS.Timeout | undefined;
  try {
    const worker = takeIdleWorker() ?? startWorker();
    const { memoryBytes, seconds } = PARSE_LIMITS;
    deadline = setTimeout(() => worker.kill("SIGKILL"), seconds * 1000);
    worker.send({ ...task, memoryBytes }, leaveToExit);
    const messages = on(worker, "message", { close: ["exit"] });
    for await (const [message] of messages as AsyncIterable<[ParseMessage]>) {
      if ("slice" in message) {
        onSlice(message.slice);
        continue;
      }
      // What one file left behind must not count against the next.
      if (message.heldBytes > memoryBytes / 4) worker.kill();
      else keepIdle(worker);
      if ("fault" in message) throw unreadable(message.fault);
      if ("failure" in message) throw message.failure;
      return message.summary;
    }
    if (worker.killed) throw unreadable(TOO_SLOW);
    if (OUT_OF_MEMORY_SIGNALS.includes(worker.signalCode ?? ""))
      throw unreadable(TOO_MUCH_MEMORY);
    throw new Error(
      `A parser ended with ${worker.signalCode ?? worker.exitCode}`,
    );
  } finally {
    clearTimeout(deadline);
    turns.release();
  }
}

/** A task cannot be sent to a worker that has ended, and its exit says why. */
const leaveToExit = (): void => undefined;

function startWorker(): ChildProcess {
  const worker = fork(new URL("./parse-worker.mjs", import.meta.url), {
    execArgv: [
      `--max-old-space-size=${Math.ceil(PARSE_LIMITS.memoryBytes / 2 ** 20)}`,
      // Parsers make millions of short-lived arrays.
      "--max-semi-space-size=64",
    ],
    serialization: "advanced",
    stdio: ["ignore", "ignore", "ignore", "ipc"],
  });
  // Only a task's deadline keeps the server from exiting.
  worker.unref();
  worker.channel?.unref();
  return worker.on("exit", () => leaveIdle(worker));
}

function keepIdle(worker: ChildProcess): void {
  const end = (): void => {
    leaveIdle(worker);
    worker.kill();
  };
  idle.set(worker, setTimeout(end, IDLE_MS).unref());
}

function takeIdleWorker(): ChildProcess | undefined {
  const [worker] = idle.keys();
  if (worker) leaveIdle(worker);
  return worker;
}

function leaveIdle(worker: ChildProcess): void {
  clearTimeout(idle.get(worker));
  idle.delete(worker);
}
