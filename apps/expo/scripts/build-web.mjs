// Exports the web app to dist/. `--quick` skips compression, for development.
import { readdirSync } from "node:fs";
import path from "node:path";
import { buildSync } from "esbuild";

import { checkJoinWeight } from "./check-join-weight.mjs";
import { precompress } from "./precompress.mjs";
import { appRoot, runExpo } from "./run-expo.mjs";
import { writeBrowserCheck } from "./write-browser-check.mjs";
import { writePage } from "./write-page.mjs";
import { writeServiceWorker } from "./write-service-worker.mjs";

const dist = path.join(appRoot, "dist");

function builtFiles() {
  return readdirSync(dist, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

runExpo(["export", "--platform=web"], { EXPO_BASE_URL: "/app" });
// Metro cannot bundle the web map's worker, which is published with syntax that needs Safari 16.4.
const mapWorker = "maplibre-gl-worker.mjs";
buildSync({
  entryPoints: [path.join(appRoot, "node_modules/maplibre-gl/dist", mapWorker)],
  outfile: path.join(dist, mapWorker),
  minify: true,
  target: "safari16",
});
writeBrowserCheck(dist);
const joinScripts = await writePage(dist);
writeServiceWorker(dist, builtFiles());
if (!process.argv.includes("--quick")) {
  await precompress(builtFiles());
  checkJoinWeight(dist, joinScripts);
}
