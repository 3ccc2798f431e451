// Node 20 workers load only JavaScript.
import { writeSync } from "node:fs";
import { Session } from "node:inspector";
import { parentPort, workerData } from "node:worker_threads";

const STANDARD_ERROR = 2;
const { beatMs, missedBeats } = /** @type {import("./watchdog").Patience} */ (
  workerData
);
const message = `The server has been stuck for ${(beatMs * missedBeats) / 1000} s, and stops so that it can be restarted.`;

/** The inspector interrupts running code, so the error's stack is that of the code that is stuck. */
function raiseInMainThread() {
  const session = new Session();
  session.connectToMainThread();
  session.post("Runtime.evaluate", {
    expression: `process.emit("uncaughtException", new Error(${JSON.stringify(message)}), "watchdog")`,
  });
}

/** A call into the system cannot be interrupted. The console would wait for the main thread too. */
function kill() {
  const line = {
    level: 50,
    time: Date.now(),
    origin: "watchdog",
    msg: message,
  };
  writeSync(
    STANDARD_ERROR,
    `${JSON.stringify({ ...line, frames: ["outside JavaScript"] })}\n`,
  );
  process.kill(process.pid, "SIGKILL");
}

// Turns are counted, not time: on a machine that is asleep or starved, this thread gets none either.
let missed = 0;
parentPort?.on("message", () => (missed = 0));
setInterval(() => {
  missed++;
  if (missed === missedBeats) raiseInMainThread();
  if (missed === missedBeats * 2) kill();
}, beatMs);
