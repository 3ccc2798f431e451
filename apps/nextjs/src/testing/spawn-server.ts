import { execFileSync, spawn, spawnSync } from "node:child_process";
import type { SpawnSyncReturns } from "node:child_process";
import { once } from "node:events";
import { tmpdir } from "node:os";
import { fileURLToPath } from "node:url";

import { eventually, providersAt } from "@field/api/testing";

import { freePort } from "./free-port";

export interface ServerProcess {
  url: string;
  pid: number;
  /** Everything printed so far, logs included. */
  output: () => string;
  /** The signal that ended it, if one did. */
  exited: Promise<NodeJS.Signals | null>;
  /** SIGKILL stands for a crash. */
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

type Environment = Record<string, string>;

const inCheckout = (path: string): string =>
  fileURLToPath(new URL(`../../../../${path}`, import.meta.url));

let built = false;

function builtCommand(): string {
  if (!built)
    execFileSync(process.execPath, [inCheckout("scripts/build.mjs"), "server"]);
  built = true;
  return inCheckout("apps/nextjs/dist/server/main.mjs");
}

/** Only the given settings count: none is inherited from the shell or from a `.env` file. */
function isolated(environment: Environment): {
  cwd: string;
  env: NodeJS.ProcessEnv;
} {
  return {
    cwd: tmpdir(),
    env: { PATH: process.env.PATH, NODE_ENV: "production", ...environment },
  };
}

/** Runs the `campaign-field` command to its end. */
export function runCommand(
  args: string[],
  environment: Environment,
): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, [builtCommand(), ...args], {
    ...isolated(environment),
    encoding: "utf8",
    timeout: 200_000,
  });
}

/**
 * Starts the built server as its own process, on a free loopback port unless PORT is given, and waits until it is ready.
 * With `installedIn`, it is the package installed in that folder.
 */
export async function spawnServer(
  environment: Environment,
  installedIn?: string,
): Promise<ServerProcess> {
  const PORT = environment.PORT ?? (await freePort());
  const options = isolated({
    ...providersAt(`http://127.0.0.1:${PORT}`),
    ...environment,
    PORT,
  });
  const child = installedIn
    ? spawn(`${installedIn}/node_modules/.bin/campaign-field`, ["start"], {
        ...options,
        cwd: installedIn,
      })
    : spawn(process.execPath, [builtCommand(), "start"], options);
  const exited = once(child, "exit").then(() => child.signalCode);
  const killWithUs = (): boolean => child.kill("SIGKILL");
  process.on("exit", killWithUs);
  let output = "";
  for (const stream of [child.stdout, child.stderr])
    stream.on("data", (chunk: Buffer) => (output += String(chunk)));
  await eventually(() => {
    if (child.exitCode !== null)
      throw new Error(`The server stopped at start-up: ${output}`);
    return Promise.resolve(output.includes("is ready at"));
  });
  return {
    url: `http://127.0.0.1:${PORT}`,
    pid: child.pid!,
    output: () => output,
    exited,
    stop: async (signal = "SIGTERM") => {
      child.kill(signal);
      await exited;
      process.off("exit", killWithUs);
    },
  };
}
