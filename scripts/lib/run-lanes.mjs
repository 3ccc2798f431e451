import { spawn } from "node:child_process";
import { once } from "node:events";
import { availableParallelism, freemem, totalmem } from "node:os";
import path from "node:path";

import { quietTools, root } from "./run.mjs";

/**
 * @typedef {object} Lane Work that keeps about one core busy.
 * @property {string} name
 * @property {string} command for the shell, with the workspace's programs on its path
 * @property {string} [folder] relative to the checkout
 * @property {Record<string, string>} [env]
 * @property {Lane} [after] must have passed first
 * @property {number} [shards] splits a test runner's files over this many lanes
 */

const GB = 2 ** 30;
const LANE_BYTES = 2.5 * GB;

/**
 * Runs lanes side by side, as many as the machine has room for, and sets the exit code.
 * They start in the order given, so the longest should come first.
 * @param {Lane[]} work
 */
export async function runLanes(work) {
  const lanes = work.flatMap(inShards);
  const memory = Math.min(totalmem(), process.constrainedMemory() || Infinity);
  const width = Math.max(
    1,
    Math.min(availableParallelism(), Math.floor(memory / LANE_BYTES)),
  );
  const seconds = stopwatch();
  const peakGb = memoryWatch();

  const waiting = new Set(lanes);
  /** @type {Map<Lane, Promise<void>>} */
  const running = new Map();
  /** @type {Set<Lane>} */
  const passed = new Set();
  for (;;) {
    const lane = [...waiting].find(({ after }) => !after || passed.has(after));
    if (lane && running.size < width) {
      waiting.delete(lane);
      const ended = runLane(lane).then((ok) => {
        running.delete(lane);
        if (ok) passed.add(lane);
      });
      running.set(lane, ended);
    } else if (running.size > 0) await Promise.race(running.values());
    else break;
  }

  console.log(
    `\n${passed.size} of ${lanes.length} lanes passed in ${seconds()} s, ${width} at a time, in at most ${peakGb()} GB.`,
  );
  for (const lane of lanes)
    if (!passed.has(lane))
      console.error(
        `${waiting.has(lane) ? "Not run" : "Failed"}: ${lane.name}`,
      );
  if (passed.size < lanes.length) process.exitCode = 1;
}

/** @param {Lane} lane @returns {Lane[]} */
function inShards(lane) {
  const { name, command, shards = 1 } = lane;
  if (shards === 1) return [lane];
  return Array.from({ length: shards }, (_, at) => `${at + 1}/${shards}`).map(
    (shard) => ({
      ...lane,
      name: `${name} ${shard}`,
      command: `${command} --shard=${shard}`,
    }),
  );
}

/** Prints a lane's output in one piece, once it ends. @param {Lane} lane @returns {Promise<boolean>} */
async function runLane({ name, command, folder = ".", env }) {
  console.log(`Started: ${name}`);
  const seconds = stopwatch();
  const cwd = path.join(root, folder);
  const programs = [cwd, root].map((at) => path.join(at, "node_modules/.bin"));
  const child = spawn(command, {
    cwd,
    shell: true,
    stdio: ["ignore", "pipe", "pipe"],
    env: {
      ...process.env,
      ...quietTools,
      ...env,
      PATH: [...programs, process.env.PATH].join(path.delimiter),
    },
  });
  /** @type {Buffer[]} */
  const output = [];
  for (const stream of [child.stdout, child.stderr])
    stream.on("data", (chunk) => output.push(chunk));
  const [status] = await once(child, "close");
  console.log(
    `\n== ${name} ${status === 0 ? "passed" : "FAILED"} in ${seconds()} s\n${Buffer.concat(output)}`,
  );
  return status === 0;
}

/** @returns {() => number} */
function stopwatch() {
  const start = performance.now();
  return () => Math.round((performance.now() - start) / 1000);
}

/** How far the machine's free memory has fallen at worst. @returns {() => string} */
function memoryWatch() {
  const before = freemem();
  let least = before;
  setInterval(() => (least = Math.min(least, freemem())), 500).unref();
  return () => ((before - least) / GB).toFixed(1);
}
