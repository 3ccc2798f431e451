import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const appRoot = path.dirname(
  path.dirname(fileURLToPath(import.meta.url)),
);

/** Runs the Expo CLI with no network, prompts or telemetry, and exits if it fails. */
export function runExpo(args, env = {}) {
  const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const { status } = spawnSync(process.execPath, [cli, ...args], {
    cwd: appRoot,
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      CI: "1",
      ...env,
    },
  });
  if (status !== 0) process.exit(status ?? 1);
}
