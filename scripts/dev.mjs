// Serves like `npm start`, and rebuilds and restarts when a source file changes. Reload the page to see the app's changes.
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { readdirSync, watch } from "node:fs";
import path from "node:path";

import { root } from "./lib/run.mjs";

/** @type {import("node:child_process").ChildProcess | undefined} */
let server;

async function rebuildAndRestart() {
  if (server?.exitCode === null && server.kill()) await once(server, "exit");
  const built = spawnSync(
    process.execPath,
    [path.join(root, "scripts/build.mjs")],
    { stdio: "inherit" },
  );
  if (built.status !== 0)
    return console.log("The build failed. Waiting for a change…");
  const command = path.join(root, "apps/nextjs/dist/server/main.mjs");
  server = spawn(process.execPath, [command, ...process.argv.slice(2)], {
    stdio: "inherit",
  });
}

let turn = rebuildAndRestart();
/** @type {NodeJS.Timeout | undefined} */
let settling;

for (const group of ["apps", "packages"])
  for (const name of readdirSync(path.join(root, group)))
    watch(path.join(root, group, name, "src"), { recursive: true }, () => {
      clearTimeout(settling);
      settling = setTimeout(() => (turn = turn.then(rebuildAndRestart)), 200);
    });
