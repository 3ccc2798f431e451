import { readFileSync } from "node:fs";
import path from "node:path";

import { root, run } from "./run.mjs";
import { whenChanged } from "./when-changed.mjs";

const manifest = JSON.parse(
  readFileSync(path.join(root, "package.json"), "utf8"),
);

// The pinned pnpm runs through npx, so that users need only Node and npm.
const NPX_ARGS = ["--yes", "--loglevel=error", manifest.packageManager];
export const PNPM = `npx ${NPX_ARGS.join(" ")}`;

/** @param {string[]} args */
export function pnpm(args) {
  run("npx", [...NPX_ARGS, ...args]);
}

export function install() {
  const oldest = manifest.engines.node.replace(">=", "");
  if (
    process.versions.node.localeCompare(oldest, "en", { numeric: true }) < 0
  ) {
    console.error(
      `Campaign Field needs Node ${oldest} or newer; this is ${process.versions.node}.`,
    );
    process.exit(1);
  }
  const step = {
    name: "install",
    inputs: ["pnpm-lock.yaml", "pnpm-workspace.yaml"],
    output: "node_modules/.pnpm/lock.yaml",
  };
  whenChanged(step, () => {
    console.log("Installing libraries…");
    pnpm([
      "install",
      "--frozen-lockfile",
      "--prod=false",
      "--config.confirmModulesPurge=false",
    ]);
  });
}
