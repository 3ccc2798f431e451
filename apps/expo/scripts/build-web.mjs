// Exports the web app to dist/. `--quick` skips compression, for development.
import { copyFileSync, readdirSync } from "node:fs";
import path from "node:path";

import { precompress } from "./precompress.mjs";
import { appRoot, runExpo } from "./run-expo.mjs";
import { writeServiceWorker } from "./write-service-worker.mjs";

const dist = path.join(appRoot, "dist");

function builtFiles() {
  return readdirSync(dist, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

runExpo(["export", "--platform=web"], { EXPO_BASE_URL: "/app" });
// Metro cannot bundle the web map's worker.
const mapWorker = "maplibre-gl-worker.mjs";
copyFileSync(
  path.join(appRoot, "node_modules/maplibre-gl/dist", mapWorker),
  path.join(dist, mapWorker),
);
writeServiceWorker(dist, builtFiles());
if (!process.argv.includes("--quick")) await precompress(builtFiles());
