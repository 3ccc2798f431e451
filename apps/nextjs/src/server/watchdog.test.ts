import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { buildSync } from "esbuild";
import { test } from "vitest";

const PATIENCE = { beatMs: 50, missedBeats: 60 };
const PATIENCE_MS = PATIENCE.beatMs * PATIENCE.missedBeats;

/** Runs the work in a watched process that treats an uncaught exception as the server does. */
function watched(work) {
  const contents = `
    import { startWatchdog } from "./watchdog";
    process.on("uncaughtException", (error) => {
      console.error(error.stack);
      process.exit(1);
    });
    const alive = setInterval(() => {}, 1000);
    const block = (ms) => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms);
    const sleep = (ms) => new Promise((wake) => setTimeout(wake, ms));
    startWatchdog(${JSON.stringify(PATIENCE)}).on("online", async () => {
      console.log("watched");
      ${work}
      clearInterval(alive);
    });`;
  const [bundle] = buildSync({
    stdin: { contents, resolveDir: import.meta.dirname },
    define: { "import.meta.url": JSON.stringify(import.meta.url) },
    bundle: true,
    write: false,
    platform: "node",
    format: "esm",
  }).outputFiles;
  const child = spawn(process.execPath, [
    "--input-type=module",
    "--eval",
    bundle.text,
  ]);
  const ending = Promise.all([text(child.stderr), once(child, "exit")]).then(
    ([report, [status, signal]]) => ({ report, status: status ?? signal }),
  );
  return { child, ending };
}

test.concurrent(
  "code that never gives way is named, and the process exits",
  async ({ expect }) => {
    const { report, status } = await watched(
      "(function probeForEver() { for (;;); })();",
    ).ending;
    expect(report).toMatch(/stuck for 3 s.*at probeForEver/s);
    expect(status).toBe(1);
  },
);

test.concurrent(
  "so is a pattern that backtracks without end",
  async ({ expect }) => {
    const { report, status } = await watched(
      `(function matchForEver() { console.log(/^(a+)+$/.test("a".repeat(99) + "!")); })();`,
    ).ending;
    expect(report).toMatch(/stuck for 3 s.*at matchForEver/s);
    expect(status).toBe(1);
  },
);

test.concurrent(
  "a process that is stuck in a call to the system is killed",
  async ({ expect }) => {
    const { report, status } = await watched(
      `(await import("node:fs")).readFileSync(0);`,
    ).ending;
    expect(report).toMatch(/stuck for 3 s.*outside JavaScript/);
    expect(status).toBe("SIGKILL");
  },
);

test.concurrent(
  "a process that is busy for longer, but gives way now and then, goes on",
  async ({ expect }) => {
    const { ending } = watched(
      `for (let turn = 0; turn < 8; turn++) { block(${PATIENCE_MS / 5}); await sleep(1); }`,
    );
    expect(await ending).toEqual({ report: "", status: 0 });
  },
);

test.concurrent(
  "a process that was suspended for longer goes on",
  async ({ expect }) => {
    const { child, ending } = watched(
      `for await (const _ of process.stdin); await sleep(300);`,
    );
    await once(child.stdout, "data");
    child.kill("SIGSTOP");
    await sleep(PATIENCE_MS * 2);
    child.kill("SIGCONT");
    child.stdin.end();
    expect(await ending).toEqual({ report: "", status: 0 });
  },
);
