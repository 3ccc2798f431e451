import { spawnSync } from "node:child_process";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const root = path.resolve(fileURLToPath(import.meta.url), "../../..");

export const quietTools = {
  NEXT_TELEMETRY_DISABLED: "1",
  TURBO_TELEMETRY_DISABLED: "1",
};

/**
 * Runs a command with the terminal attached, and exits with its status if it fails.
 * @param {string} command
 * @param {string[]} args
 * @param {string} [folder] relative to the checkout
 * @param {{ quiet?: boolean }} [options] `quiet` shows its output only if it fails
 */
export function run(command, args, folder = ".", { quiet = false } = {}) {
  const { status, stdout, stderr } = spawnSync(command, args, {
    cwd: path.resolve(root, folder),
    stdio: quiet ? "pipe" : "inherit",
    maxBuffer: Infinity,
    // npx is a batch file on Windows.
    shell: process.platform === "win32" && command === "npx",
    env: { ...process.env, ...quietTools },
  });
  if (status === 0) return;
  if (quiet) console.error(`${stdout ?? ""}${stderr ?? ""}`);
  process.exit(status ?? 1);
}
